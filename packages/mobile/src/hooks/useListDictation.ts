import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { newId } from '@/lib/ids';
import { dictationEnded } from '@/stores/dictation';
import { findDraft, removeDraft, useDrafts } from '@/stores/drafts.store';
import { isBlank, type Draft } from '@/stores/drafts/draft';
import { parseDraft } from '@/stores/drafts/parse-draft';
import { say } from '@/stores/notice.store';
import { FAILURE_MESSAGES, useDictation } from './useDictation';
import { AUDIO_MAY_LEAVE, useIsAudioLeavingNews } from './useSpeechPrivacy';

interface ListDictation {
  isListening: boolean;
  /** What has been heard so far. */
  text: string;
  /** The entries in it. */
  things: string[];
  start: () => void;
  stop: () => void;
  /** Stops, and drops the words. */
  cancel: () => void;
}

const thingsIn = (draft: Draft): string[] => parseDraft(draft).map(({ title }) => title);

/**
 * The mic inside a list. `add` gets one text for each thing, and resolves to whether they are stored.
 * Until then the words are a draft, so a kill or a failure leaves them in the Inbox.
 */
export function useListDictation(listId: string, add: (texts: string[]) => Promise<boolean>): ListDictation {
  const [draftId, setDraftId] = useState('');
  const heard = useDrafts(({ drafts }) => drafts[draftId]);
  const things = useMemo(() => (heard ? thingsIn(heard) : []), [heard]);

  async function addSpoken(id: string): Promise<void> {
    await dictationEnded();
    const draft = findDraft(id);
    if (!draft) return;
    const texts = thingsIn(draft);
    if (texts.length === 0) say(FAILURE_MESSAGES['no-speech']);
    if (texts.length === 0 || (await add(texts))) removeDraft(id);
  }

  const { phase, failure, plan, start, stop } = useDictation((id) => void addSpoken(id));

  const isAudioLeavingNews = useIsAudioLeavingNews(plan);
  useEffect(() => {
    if (isAudioLeavingNews) say(AUDIO_MAY_LEAVE);
  }, [isAudioLeavingNews]);

  // Capture has the text box, the way to settings and the recording's player.
  useEffect(() => {
    if (phase !== 'idle' || failure === null) return;
    const draft = findDraft(draftId);
    const isWorthOpening = failure === 'denied' || (draft !== undefined && !isBlank(draft));
    if (isWorthOpening) router.navigate({ pathname: '/capture', params: { draft: draftId, failure } });
    else if (draft) say(FAILURE_MESSAGES[failure]);
  }, [phase, failure, draftId]);

  return {
    isListening: phase !== 'idle',
    text: phase === 'recording' ? 'Recording, for you to play back' : (heard?.text ?? ''),
    things,
    start() {
      const id = newId();
      setDraftId(id);
      start(id, listId);
    },
    stop,
    cancel() {
      removeDraft(draftId);
      stop();
    },
  };
}
