import type { Transcriber, TranscriberListener } from './transcriber';

export interface TypedTranscriber extends Transcriber {
  /** Takes the whole content of the text box. */
  type: (text: string) => void;
}

/** Pasted text can hold other line ends, and characters that no database stores. */
const tidy = (text: string): string => text.replace(/\r\n?/g, '\n').replace(/[\0\p{Cs}]/gu, '');

export function createTypedTranscriber(): TypedTranscriber {
  let listener: TranscriberListener | null = null;
  return {
    start(next) {
      listener = next;
    },
    type(typed) {
      const text = tidy(typed);
      listener?.onWords({ text, pauses: [], settledChars: text.length });
    },
    stop() {
      listener?.onEnd(null);
      listener = null;
    },
  };
}
