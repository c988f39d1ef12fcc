import { LIMITS } from '@organizer/shared';
import { AppState } from 'react-native';
import { keepClip } from '@/lib/audio/clip';
import { cue, restorePlayback } from '@/lib/audio/cues';
import { askForMicrophone } from '@/lib/audio/microphone';
import { startRecording } from '@/lib/audio/recording';
import { newId } from '@/lib/ids';
import { createDeviceTranscriber } from '@/lib/transcriber/device-transcriber';
import type { RecognizerPlan } from '@/lib/transcriber/recognizer-types';
import type { Failure, Words } from '@/lib/transcriber/transcriber';
import { changeDraft, clipsPrefix, findDraft, putDraft } from './drafts.store';
import { isBlank, isTooLong, withSpoken, type Draft } from './drafts/draft';
import { warmParser } from './drafts/parse-draft';
import { liveLists } from './list-target';
import { useRecords } from './records.store';

const LIMIT_WARNING_SEC = 100;

export interface DictationState {
  /** `recording` keeps only sound, because no recogniser can run; `failure` then says why. */
  phase: 'idle' | 'starting' | 'listening' | 'recording';
  startedAt: number | null;
  isNearLimit: boolean;
  failure: Failure | null;
  plan: RecognizerPlan | null;
  /** How much of the draft's text will not change any more. */
  settledChars: number;
}

export const IDLE: DictationState = {
  phase: 'idle',
  startedAt: null,
  isNearLimit: false,
  failure: null,
  plan: null,
  settledChars: Infinity,
};

interface DictationListener {
  onChange: (change: Partial<DictationState>) => void;
  onLevel: (level: number) => void;
  /** The speaker is done and there are words. The recogniser may still add its last ones to the draft. */
  onDone: () => void;
}

let lastEnding: Promise<void> = Promise.resolve();

/** Resolves once the microphone is free and the last words are in their draft. */
export const dictationEnded = (): Promise<void> => lastEnding;

/** Listens into the draft, storing each word as it comes. Returns the function that stops it. */
export function dictate(draft: Draft, { onChange, onLevel, onDone }: DictationListener): () => void {
  const timers: ReturnType<typeof setTimeout>[] = [];
  let base = draft;
  let startedAt: number | null = null;
  let stopRecording: (() => void) | null = null;
  let written: string | null = null;
  let isDone = false;
  let isStopped = false;
  let isInterrupted = false;
  let markEnded = (): void => undefined;

  const transcriber = createDeviceTranscriber({
    hints: liveLists(useRecords.getState().tables.list).map(({ name }) => name),
    onListening: (plan) => begin({ phase: 'listening', plan }),
    onLevel,
    onSilence: () => onChange({ failure: 'no-speech' }),
    onSignOff: stop,
  });

  // A permission prompt also sends the app to the background, but that comes before the start.
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'background' || startedAt === null || isStopped) return;
    isInterrupted = true;
    stop();
  });

  function begin(change: Partial<DictationState>): void {
    if (startedAt === null) {
      startedAt = Date.now();
      cue('start');
      timers.push(
        setTimeout(() => warmParser(base)),
        setTimeout(warnOfLimit, LIMIT_WARNING_SEC * 1000),
        setTimeout(stop, LIMITS.recordingSec * 1000),
      );
    }
    onChange({ ...change, startedAt });
  }

  function warnOfLimit(): void {
    cue('limit');
    onChange({ isNearLimit: true });
  }

  const secondsSoFar = (): number =>
    base.durationSec + Math.round((Date.now() - (startedAt ?? Date.now())) / 1000);

  function onWords(words: Words): void {
    const spoken = withSpoken(base, words);
    // Words that arrive after Stop must not undo what has been typed since.
    if (findDraft(base.id)?.text !== (written ?? base.text)) return;
    written = spoken.text;
    changeDraft(base.id, (current) => ({ ...current, ...spoken, durationSec: secondsSoFar() }));
    onChange({ failure: null, settledChars: spoken.text.length - words.text.length + words.settledChars });
    if (isTooLong({ ...base, ...spoken })) stop();
  }

  function end(failure: Failure | null): void {
    isStopped = true;
    timers.forEach(clearTimeout);
    appState.remove();
    changeDraft(base.id, (current) => ({ ...current, durationSec: secondsSoFar() }));
    onChange({ ...IDLE, failure });
    void restorePlayback().then(() => {
      if (startedAt !== null && failure !== 'denied') cue('stop');
      markEnded();
    });
  }

  async function recordInstead(cause: Failure): Promise<void> {
    try {
      if (!(await askForMicrophone()) || isStopped) return end(cause);
      const finishRecording = await startRecording(onLevel);
      await new Promise<void>((resolve) => {
        stopRecording = resolve;
        if (isStopped) resolve();
        else begin({ phase: 'recording', failure: cause });
      });
      const uri = await finishRecording();
      const clips = uri === null ? [] : [await keepClip(uri, clipsPrefix() + newId())];
      changeDraft(base.id, (current) => ({ ...current, clips: [...current.clips, ...clips] }));
    } catch {
      // The cause is still the thing to tell, and the text box is still there.
    }
    end(cause);
  }

  function reportDone(): void {
    if (isDone || isInterrupted) return;
    isDone = true;
    onDone();
  }

  function onEnd(failure: Failure | null): void {
    if (failure === 'offline' || failure === 'no-recognizer') return void recordInstead(failure);
    if (failure !== null || isInterrupted) return end(failure ?? 'interrupted');
    const hasSomething = !isBlank(findDraft(base.id) ?? base);
    end(hasSomething || isDone ? null : 'no-speech');
    if (hasSomething) reportDone();
  }

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    if (stopRecording) return stopRecording();
    if (written?.trim()) reportDone();
    transcriber.stop();
  }

  putDraft(draft);
  onChange({ ...IDLE, phase: 'starting' });
  const previous = lastEnding;
  lastEnding = new Promise((resolve) => (markEnded = resolve));
  void previous.then(() => {
    base = findDraft(draft.id) ?? draft;
    if (isStopped) end(null);
    else transcriber.start({ onWords, onEnd });
  });
  return stop;
}
