import { foldText } from '@organizer/shared';
import type { Words } from './transcriber';

const PAUSE_MS = 1200;
// A recogniser sends its final only after it has itself waited for silence.
const FINAL_DELAY_MS = 3000;
const SIGN_OFF = /(?:^|[\s,]+)(?:(?:and|ok|okay),? )*that(?:['’]?s| is) all[\s.!]*$/i;

export interface Transcript {
  /** One for each stretch of speech. Only the last can still change. */
  segments: string[];
  /** `open` is an interim; `final` may be sent again, longer; `closed` belongs to a run that has ended. */
  last: 'open' | 'final' | 'closed';
  /** The number of words before each pause. */
  pauseWords: number[];
  heardAt: number;
  isStopping: boolean;
}

interface Result {
  type: 'result';
  text: string;
  isFinal: boolean;
  at: number;
}

export type TranscriptEvent = Result | { type: 'stop' } | { type: 'end' };

export const EMPTY_TRANSCRIPT: Transcript = {
  segments: [],
  last: 'closed',
  pauseWords: [],
  heardAt: 0,
  isStopping: false,
};

const split = (text: string): string[] => text.split(' ').filter(Boolean);
const comparable = (text: string): string[] =>
  split(foldText(text)).map((word) => word.replace(/[.,!?]/g, ''));
const countWords = (segments: string[]): number => split(segments.join(' ')).length;

/** iOS 18 can start a new interim without ever finishing the one before, which must then be kept. */
function revisesInterim(before: string[], after: string[], isFinal: boolean, isAfterPause: boolean): boolean {
  const present = new Set(after);
  const kept = before.filter((word) => present.has(word)).length;
  if (!isAfterPause) return before.length < 4 || after.length * 2 > before.length || kept * 2 >= after.length;
  const expected = isFinal ? Math.min(before.length, after.length) : before.length;
  const mayHaveChanged = Math.max(expected * 0.3, after.length > before.length ? 1 : 0);
  return kept > 0 && expected - kept <= mayHaveChanged;
}

/** Android Chrome, and iOS 18 at times, send a finished segment again with the new words after it. */
function repeatsFinal(before: string[], after: string[], isAfterPause: boolean): boolean {
  const isNewPhrase = isAfterPause && before.length === 1 && after.length > 1;
  return !isNewPhrase && before.every((word, index) => word === after[index]);
}

function hear(transcript: Transcript, { text: raw, isFinal, at }: Result): Transcript {
  const { segments, last, pauseWords, heardAt, isStopping } = transcript;
  const text = raw.replace(/\s+/g, ' ').trim();
  if (text === '') return isFinal && last === 'open' ? { ...transcript, last: 'final' } : transcript;

  const [before, after] = [comparable(segments.at(-1) ?? ''), comparable(text)];
  const silence = isStopping ? 0 : at - heardAt;
  const isAfterPause = silence >= PAUSE_MS;
  const replacesLast =
    last === 'open'
      ? revisesInterim(before, after, isFinal, isFinal ? silence >= FINAL_DELAY_MS : isAfterPause)
      : last === 'final' && repeatsFinal(before, after, isAfterPause);
  const hasNewWords = !replacesLast || after.length > before.length;
  const followsPause = segments.length > 0 && hasNewWords && (isAfterPause || !replacesLast);
  return {
    segments: [...(replacesLast ? segments.slice(0, -1) : segments), text],
    last: isFinal ? 'final' : 'open',
    pauseWords: followsPause ? [...pauseWords, countWords(segments)] : pauseWords,
    heardAt: hasNewWords ? at : heardAt,
    isStopping,
  };
}

/** Assembles one transcript from any platform's order of events, across restarts of the recogniser. */
export function reduceTranscript(transcript: Transcript, event: TranscriptEvent): Transcript {
  if (event.type === 'result') return hear(transcript, event);
  return event.type === 'stop' ? { ...transcript, isStopping: true } : { ...transcript, last: 'closed' };
}

export function endsWithSignOff({ segments }: Transcript): boolean {
  return SIGN_OFF.test(segments.join(' '));
}

export function wordsOf({ segments, last, pauseWords }: Transcript): Words {
  const text = segments.join(' ').replace(SIGN_OFF, '');
  const starts = [...text.matchAll(/\S+/g)].map(({ index }) => index);
  const settled = last === 'open' ? segments.slice(0, -1).join(' ') : text;
  return {
    text,
    pauses: [...new Set(pauseWords)].flatMap((count) => starts[count] ?? []),
    settledChars: Math.min(settled.length, text.length),
  };
}
