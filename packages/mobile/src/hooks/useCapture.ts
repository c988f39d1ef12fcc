import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { newId } from '@/lib/ids';
import type { Failure } from '@/lib/transcriber/transcriber';
import { findDraft } from '@/stores/drafts.store';
import { isBlank, isTooLong, type Draft } from '@/stores/drafts/draft';
import { useDraft } from './queries/useDraft';
import { FAILURE_MESSAGES, useDictation, type Dictation } from './useDictation';

const NEEDS_TEXT_BOX = new Set<Failure | null>(['denied', 'offline', 'no-recognizer', 'no-microphone']);

export interface Capture {
  view: 'listening' | 'typing' | 'paused' | 'review';
  draftId: string;
  /** Undefined until there is something in it. */
  draft: Draft | undefined;
  dictation: Dictation;
  failure: Failure | null;
  speak: () => void;
  type: () => void;
  review: () => void;
}

/**
 * The Capture screen's course. `/capture` starts listening and `mode=type` opens the text box.
 * With `draft` it shows those words, and `mode=more` goes on listening into them.
 * Review follows on the same screen, since a new one takes too long to mount; `mode=review` opens there.
 */
export function useCapture(): Capture {
  const params = useLocalSearchParams<{ draft?: string; mode?: string; failure?: string }>();
  const [opening] = useState(() => {
    // A link may name a draft that is gone, and its id is then taken.
    const waiting = findDraft(params.draft ?? '');
    return {
      draftId: waiting?.id ?? newId(),
      speaks: params.mode === 'more' || (params.mode !== 'type' && params.draft === undefined),
      failure:
        params.failure !== undefined && params.failure in FAILURE_MESSAGES
          ? (params.failure as Failure)
          : null,
    };
  });
  const { draftId } = opening;
  const stored = useDraft(draftId);
  const draft = stored && !isBlank(stored) ? stored : undefined;
  const [isTyping, setIsTyping] = useState(params.mode === 'type' || (draft?.clips.length ?? 0) > 0);
  const [hasSpoken, setHasSpoken] = useState(false);
  const [isReviewing, setIsReviewing] = useState(params.mode === 'review');
  const wantsReview = useRef(true);

  const review = (): void => setIsReviewing(true);

  const dictation = useDictation(() => {
    const heard = findDraft(draftId);
    if (wantsReview.current && heard && heard.text.trim() !== '' && !isTooLong(heard)) review();
    else setIsTyping(true);
  });
  const { start, stop, phase } = dictation;

  useLayoutEffect(() => {
    if (!opening.speaks) return;
    setIsTyping(false);
    start(draftId);
  }, [opening, draftId, start]);

  const failure = dictation.failure ?? (hasSpoken ? null : opening.failure);
  const isSpeaking = phase !== 'idle' && !isTyping;
  const showsTextBox = isTyping || (!isSpeaking && NEEDS_TEXT_BOX.has(failure));

  // A reload then shows these words, and does not start listening again.
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const hasWords = draft !== undefined;
  // Deferred, as new params redraw the navigator.
  const mode = useDeferredValue(isReviewing ? 'review' : showsTextBox ? 'type' : undefined);
  useEffect(() => {
    if (hasWords) navigation.setParams({ draft: draftId, mode, failure: undefined });
  }, [navigation, hasWords, draftId, mode]);

  return {
    view: isReviewing ? 'review' : showsTextBox ? 'typing' : isSpeaking ? 'listening' : 'paused',
    draftId,
    draft,
    dictation,
    failure,
    review,
    speak() {
      wantsReview.current = true;
      setIsTyping(false);
      setHasSpoken(true);
      start(draftId);
    },
    type() {
      wantsReview.current = false;
      setIsTyping(true);
      stop();
    },
  };
}

/** Counts up when a link or the icon's shortcut asks for another capture while this screen is in Review. */
export function useCaptureVisit(): number {
  const isReviewing = useLocalSearchParams<{ mode?: string }>().mode === 'review';
  const [last, setLast] = useState({ isReviewing, visit: 0 });
  if (last.isReviewing !== isReviewing) setLast({ isReviewing, visit: last.visit + (isReviewing ? 0 : 1) });
  return last.visit;
}
