import { Activity, useEffect, type ReactElement } from 'react';
import { DraftReview } from '@/components/review/DraftReview';
import { useShownDraft } from '@/hooks/queries/useDraft';
import { useCapture } from '@/hooks/useCapture';
import { useSteady } from '@/hooks/useSteady';
import { announce } from '@/lib/announce';
import { SpeakingView } from './SpeakingView';
import { TypingView } from './TypingView';

/** While the user talks, Review is drawn out of sight in idle moments, so that Stop has only to show it. */
export function CaptureView(): ReactElement {
  const capture = useCapture();
  const { view } = capture;
  const draft = useShownDraft(capture.draftId);
  const soFar = useSteady(view === 'listening' ? capture.draft : undefined);
  const isReviewing = view === 'review';
  useEffect(() => {
    if (isReviewing) announce('Review');
  }, [isReviewing]);
  return (
    <>
      {view === 'typing' && <TypingView capture={capture} />}
      {(view === 'listening' || view === 'paused') && <SpeakingView capture={capture} />}
      <Activity mode={isReviewing ? 'visible' : 'hidden'}>
        {(isReviewing || soFar) && <DraftReview draft={isReviewing ? draft : soFar} />}
      </Activity>
    </>
  );
}
