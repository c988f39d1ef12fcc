import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DraftReview } from '@/components/review/DraftReview';
import { useAreDraftsLoaded, useShownDraft } from '@/hooks/queries/useDraft';

export default function ReviewScreen(): ReactElement | null {
  const draft = useShownDraft(useLocalSearchParams<{ draft?: string }>().draft ?? '');
  return useAreDraftsLoaded() ? <DraftReview draft={draft} /> : null;
}
