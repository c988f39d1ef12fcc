import { LIMITS, TranscriptTooLongError } from '@organizer/shared';
import { useEffect, useMemo, useRef } from 'react';
import { feelSuccess } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { createTypedTranscriber } from '@/lib/transcriber/typed-transcriber';
import { dictationEnded } from '@/stores/dictation';
import { findDraft, putDraft } from '@/stores/drafts.store';
import { emptyDraft, isBlank, resumed, withText } from '@/stores/drafts/draft';
import { discardDraft, saveDraft } from '@/stores/drafts/save';

export function lengthError(text: string): string | undefined {
  return text.length > LIMITS.transcriptChars ? new TranscriptTooLongError(text.length).message : undefined;
}

/** Returns the function that takes a text box's content into the draft, which it begins if need be. */
export function useTyping(draftId: string): (text: string) => void {
  const transcriber = useMemo(() => createTypedTranscriber(), []);
  useEffect(() => {
    let isFirstKey = true;
    transcriber.start({
      onWords({ text }) {
        const found = findDraft(draftId);
        const draft =
          found && !isBlank(found) ? found : emptyDraft(draftId, found?.listId ?? null, Date.now());
        // What is typed beside a recording was said when the recording was made.
        const isNewSitting = isFirstKey && draft.clips.length === 0;
        isFirstKey = false;
        putDraft(withText(isNewSitting ? resumed(draft, Date.now()) : draft, text));
      },
      onEnd: () => undefined,
    });
    return transcriber.stop;
  }, [transcriber, draftId]);
  return transcriber.type;
}

/** The two ways out of a draft. Each leaves the screen, once. */
export function useDraftExits(draftId: string): { save: () => Promise<void>; discard: () => void } {
  const isLeaving = useRef(false);
  function isFirstExit(): boolean {
    const isFirst = !isLeaving.current;
    isLeaving.current = true;
    return isFirst;
  }
  return {
    async save() {
      if (!isFirstExit()) return;
      await dictationEnded();
      goBack();
      feelSuccess();
      await saveDraft(draftId);
    },
    discard() {
      if (!isFirstExit()) return;
      goBack();
      discardDraft(draftId);
    },
  };
}
