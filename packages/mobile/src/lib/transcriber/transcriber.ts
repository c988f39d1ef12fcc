export interface Words {
  text: string;
  /** Offsets into `text` at which the speaker paused. */
  pauses: number[];
  /** Where the part that may still change begins. */
  settledChars: number;
}

export type Failure = 'denied' | 'no-speech' | 'offline' | 'no-recognizer' | 'no-microphone' | 'interrupted';

export interface TranscriberListener {
  /** Everything so far, each time it changes. */
  onWords: (words: Words) => void;
  /** The last call. Words that came before a failure stand. */
  onEnd: (failure: Failure | null) => void;
}

/** A source of words: the device's recogniser, or the keyboard. */
export interface Transcriber {
  start: (listener: TranscriberListener) => void;
  /** Last words may still arrive before `onEnd`. */
  stop: () => void;
}
