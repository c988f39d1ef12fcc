import { memo, type ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import type { Draft } from '@/hooks/queries/useDraft';
import { ReviewView } from './ReviewView';

export const DraftReview = memo(function DraftReview({ draft }: { draft: Draft | undefined }): ReactElement {
  if (draft) return <ReviewView draft={draft} />;
  return (
    <Screen>
      <TopBar title="Review" />
      <Blank title="Nothing to review" hint="These words have been saved or discarded." />
    </Screen>
  );
});
