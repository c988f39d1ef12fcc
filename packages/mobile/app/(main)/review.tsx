import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { ReviewView } from '@/components/review/ReviewView';
import { useAreDraftsLoaded, useShownDraft } from '@/hooks/queries/useDraft';

export default function ReviewScreen(): ReactElement | null {
  const draft = useShownDraft(useLocalSearchParams<{ draft?: string }>().draft ?? '');
  if (!useAreDraftsLoaded()) return null;
  if (draft) return <ReviewView draft={draft} />;
  return (
    <Screen>
      <TopBar title="Review" />
      <Blank title="Nothing to review" hint="These words have been saved or discarded." />
    </Screen>
  );
}
