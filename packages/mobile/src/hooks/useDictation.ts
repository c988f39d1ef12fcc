import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Failure } from '@/lib/transcriber/transcriber';
import { dictate, IDLE, type DictationState } from '@/stores/dictation';
import { findDraft } from '@/stores/drafts.store';
import { emptyDraft, isBlank, resumed } from '@/stores/drafts/draft';

const AWAKE_TAG = 'dictation';

export const FAILURE_MESSAGES: Record<Failure, string> = {
  denied:
    'To hear you, the app needs the microphone and speech recognition. Allow them in settings, or type instead.',
  'no-speech': "Didn't catch that, try again",
  offline: "There's no network, and this device needs one to turn speech into text.",
  'no-recognizer': 'This device has no speech recognizer that can run right now.',
  'no-microphone': "The microphone isn't available. Another app may be using it.",
  interrupted: 'Listening was interrupted.',
};

/** Apart from the rest, because it changes ten times a second. */
export type LevelStore = StoreApi<{ level: number; at: number }>;

export interface Dictation extends DictationState {
  levels: LevelStore;
  /** Adds to the draft with this id, or begins it. */
  start: (draftId: string, listId?: string) => void;
  stop: () => void;
}

const ignore = (): void => undefined;

/** Listens into a draft. `onDone` is called when the speaker has finished and there are words. */
export function useDictation(onDone: (draftId: string) => void): Dictation {
  const [state, setState] = useState(IDLE);
  const [levels] = useState(() => createStore(() => ({ level: 0, at: 0 })));
  const current = useRef<{ stop: () => void } | null>(null);
  const latestOnDone = useRef(onDone);
  useEffect(() => {
    latestOnDone.current = onDone;
  });

  const stop = useCallback(() => current.current?.stop(), []);

  const start = useCallback(
    (draftId: string, listId?: string) => {
      stop();
      const turn = { stop: ignore };
      current.current = turn;
      const waiting = findDraft(draftId);
      const now = Date.now();
      const draft =
        waiting && !isBlank(waiting) ? resumed(waiting, now) : emptyDraft(draftId, listId ?? null, now);
      turn.stop = dictate(draft, {
        onChange: (change) => current.current === turn && setState((before) => ({ ...before, ...change })),
        onLevel: (level) => levels.setState({ level, at: Date.now() }),
        onDone: () => current.current === turn && latestOnDone.current(draftId),
      });
    },
    [levels, stop],
  );

  // Leaving the screen ends the recording, and its words wait in the Inbox.
  useEffect(
    () => () => {
      const leaving = current.current;
      current.current = null;
      leaving?.stop();
    },
    [],
  );

  const isActive = state.phase !== 'idle';
  useEffect(() => {
    if (!isActive) return;
    const awake = activateKeepAwakeAsync(AWAKE_TAG);
    awake.catch(ignore);
    return () => void awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(ignore);
  }, [isActive]);

  return { ...state, levels, start, stop };
}
