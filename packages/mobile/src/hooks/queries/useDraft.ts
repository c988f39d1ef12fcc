import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useDrafts, waitingDrafts } from '@/stores/drafts.store';
import type { Draft } from '@/stores/drafts/draft';
import { useRecords } from '@/stores/records.store';

export type { Draft, DraftCard } from '@/stores/drafts/draft';
export type { CardGroup } from '@/stores/drafts/review';

export const useAreDraftsLoaded = (): boolean => useDrafts(({ isLoaded }) => isLoaded);

export const useDraft = (id: string): Draft | undefined => useDrafts(({ drafts }) => drafts[id]);

export function useWaitingDrafts(): Draft[] {
  const drafts = useDrafts((state) => state.drafts);
  const captures = useRecords(({ tables }) => tables.capture);
  return useMemo(() => waitingDrafts(drafts, captures), [drafts, captures]);
}

/** A screen that is sliding away goes on showing the draft that it has just saved. */
export function useShownDraft(id: string): Draft | undefined {
  const draft = useDraft(id);
  const isFocused = useIsFocused();
  const [last, setLast] = useState(draft);
  if (draft && draft !== last) setLast(draft);
  return draft ?? (isFocused ? undefined : last);
}
