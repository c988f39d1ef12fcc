import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { newId } from '@/lib/ids';
import { dictationEnded } from '@/stores/dictation';
import { findDraft, removeDraft, useDrafts } from '@/stores/drafts.store';
import { isBlank } from '@/stores/drafts/draft';
import { parseDraft } from '@/stores/drafts/parse-draft';
import { say } from '@/stores/notice.store';
import { FAILURE_MESSAGES, useDictation } from './useDictation';

interface ListDictation {
  isListening: boolean;
  /** What has been heard so far. */
  text: string;
  start: () => void;
  stop: () => void;
}

/**
 * The mic inside a list. `add` gets one text for each thing, and resolves to whether they are stored.
 * Until then the words are a draft, so a kill or a failure leaves them in the Inbox.
 */
export function useListDictation(listId: string, add: (texts: string[]) => Promise<boolean>): ListDictation {
  const [draftId, setDraftId] = useState('');
  const text = useDrafts(({ drafts }) => drafts[draftId]?.text ?? '');

  async function addSpoken(id: string): Promise<void> {
    await dictationEnded();
    const draft = findDraft(id);
    const texts = draft ? parseDraft(draft).map(({ title }) => title) : [];
    if (texts.length === 0) say(FAILURE_MESSAGES['no-speech']);
    if (texts.length === 0 || (await add(texts))) removeDraft(id);
  }

  const { phase, failure, start, stop } = useDictation((id) => void addSpoken(id));

  // Capture has the text box, the way to settings and the recording's player.
  useEffect(() => {
    if (phase !== 'idle' || failure === null) return;
    const draft = findDraft(draftId);
    const isWorthOpening = failure === 'denied' || (draft !== undefined && !isBlank(draft));
    if (isWorthOpening) router.navigate({ pathname: '/capture', params: { draft: draftId, failure } });
    else say(FAILURE_MESSAGES[failure]);
  }, [phase, failure, draftId]);

  return {
    isListening: phase !== 'idle',
    text: phase === 'recording' ? 'Recording, for you to play back' : text,
    start() {
      const id = newId();
      setDraftId(id);
      start(id, listId);
    },
    stop,
  };
}
