import type { Failure } from './transcriber';

const MAX_FALSE_STARTS = 3;

export interface EndedRun {
  /** The last error code of the run. */
  error: string | null;
  heardWords: boolean;
  wasOnDevice: boolean;
  /** How many runs in a row, this one included, ended at once with nothing heard. */
  falseStarts: number;
}

/** What follows a run of the recogniser that ended without being asked to. */
export function afterRun(run: EndedRun): 'restart' | 'use-network' | Failure {
  const { error, heardWords, wasOnDevice, falseStarts } = run;
  switch (error) {
    case 'not-allowed':
      return 'denied';
    case 'aborted':
    case 'interrupted':
      return 'interrupted';
    case 'service-not-allowed':
    case 'language-not-supported':
      return wasOnDevice ? 'use-network' : 'no-recognizer';
    // iOS reports its one-minute limit as either of these, so a run that was working gets another go.
    case 'network':
      return heardWords ? 'restart' : 'offline';
    case 'audio-capture':
      return heardWords ? 'restart' : 'no-microphone';
    case null:
    case 'no-speech':
    case 'speech-timeout':
      return falseStarts < MAX_FALSE_STARTS ? 'restart' : 'no-speech';
    // `busy`, `client` and `too-many-requests` usually pass.
    default:
      return falseStarts < MAX_FALSE_STARTS ? 'restart' : 'no-recognizer';
  }
}
