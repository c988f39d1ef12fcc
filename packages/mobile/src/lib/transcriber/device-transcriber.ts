import { afterRun } from './after-run';
import { askToRecognize, planRecognition, releaseRecognizer, runRecognizer } from './recognizer';
import type { RecognizerEvent, RecognizerPlan, RecognizerRun } from './recognizer-types';
import type { Failure, Transcriber, TranscriberListener } from './transcriber';
import {
  EMPTY_TRANSCRIPT,
  endsWithSignOff,
  reduceTranscript,
  wordsOf,
  type TranscriptEvent,
} from './transcript';

// Both phones have paths on which `end` never follows a stop or an error.
const END_TIMEOUT_MS = 2000;
const FALSE_START_MS = 1000;
const RETRY_MS = 300;
// Long enough for "that's all the milk we have" to go on.
const SIGN_OFF_MS = 1200;

interface DeviceOptions {
  /** Names that the recogniser should expect. */
  hints: string[];
  onListening: (plan: RecognizerPlan) => void;
  onLevel: (level: number) => void;
  /** A whole run passed and still nothing has been heard. */
  onSilence: () => void;
  onSignOff: () => void;
}

/** Keeps the platform's recogniser running, however often it gives up, until it is stopped. */
export function createDeviceTranscriber(options: DeviceOptions): Transcriber {
  let listener: TranscriberListener | null = null;
  let transcript = EMPTY_TRANSCRIPT;
  let run: RecognizerRun | null = null;
  let giveUpOnRun = (): void => undefined;
  let falseStarts = 0;
  let runTimer: ReturnType<typeof setTimeout> | undefined;
  let signOffTimer: ReturnType<typeof setTimeout> | undefined;

  function later(action: () => void, delayMs: number): void {
    clearTimeout(runTimer);
    runTimer = setTimeout(action, delayMs);
  }

  function finish(failure: Failure | null): void {
    const ending = listener;
    listener = null;
    clearTimeout(runTimer);
    clearTimeout(signOffTimer);
    if (ending) releaseRecognizer();
    ending?.onEnd(failure);
  }

  function apply(event: TranscriptEvent): void {
    const next = reduceTranscript(transcript, event);
    if (next === transcript) return;
    transcript = next;
    if (event.type !== 'result') return;
    clearTimeout(signOffTimer);
    if (endsWithSignOff(next)) signOffTimer = setTimeout(options.onSignOff, event.isFinal ? 0 : SIGN_OFF_MS);
    listener?.onWords(wordsOf(next));
  }

  function listen(plan: RecognizerPlan): void {
    const startedAt = Date.now();
    let error: string | null = null;
    let heardWords = false;

    function onRunEnd(): void {
      run = null;
      clearTimeout(runTimer);
      apply({ type: 'end' });
      if (transcript.isStopping) return finish(null);
      falseStarts = !heardWords && Date.now() - startedAt < FALSE_START_MS ? falseStarts + 1 : 0;
      const next = afterRun({ error, heardWords, falseStarts, wasOnDevice: plan.isOnDevice });
      if (next === 'use-network') return begin({ ...plan, isOnDevice: false, mayLeaveDevice: true });
      if (next !== 'restart') return finish(next);
      if (transcript.segments.length === 0) options.onSilence();
      if (falseStarts > 0) later(() => listen(plan), RETRY_MS * falseStarts);
      else listen(plan);
    }

    function onEvent(event: RecognizerEvent): void {
      if (event.type === 'end') return onRunEnd();
      if (event.type === 'level') return options.onLevel(event.level);
      if (event.type === 'error') {
        error = event.code;
        return later(giveUpOnRun, END_TIMEOUT_MS);
      }
      heardWords ||= event.text.trim() !== '';
      apply({ ...event, at: Date.now() });
    }

    giveUpOnRun = () => {
      run?.abort();
      onRunEnd();
    };
    try {
      run = runRecognizer(plan, options.hints, onEvent);
    } catch {
      finish('no-recognizer');
    }
  }

  function begin(planned: RecognizerPlan | Promise<RecognizerPlan | null>): void {
    const prepare = async (): Promise<void> => {
      const plan = await planned;
      if (!plan) return finish('no-recognizer');
      if (listener && !(await askToRecognize(plan))) return finish('denied');
      if (!listener) return;
      options.onListening(plan);
      listen(plan);
    };
    prepare().catch(() => finish('no-recognizer'));
  }

  return {
    start(next) {
      listener = next;
      begin(planRecognition());
    },
    stop() {
      if (transcript.isStopping) return;
      apply({ type: 'stop' });
      if (!run) return finish(null);
      later(giveUpOnRun, END_TIMEOUT_MS);
      run.stop();
    },
  };
}
