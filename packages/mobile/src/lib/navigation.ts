import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so the way back is the Inbox. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openCapture(mode: 'speak' | 'type'): void {
  router.navigate(mode === 'type' ? '/capture?mode=type' : '/capture');
}

export function openItem(id: string): void {
  router.navigate(`/item/${id}`);
}

export function openList(id: string): void {
  router.navigate(`/list/${id}`);
}

export function openReview(draftId: string): void {
  router.navigate({ pathname: '/review', params: { draft: draftId } });
}
