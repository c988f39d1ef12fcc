import type { When } from '../when/when';

/** What comes before a word, from the least sign of a break to the surest. */
export const Gap = {
  None: 0,
  Hesitation: 1,
  Comma: 2,
  Colon: 3,
  Pause: 4,
  Stop: 5,
  Line: 6,
  Bullet: 7,
} as const;
export type Gap = (typeof Gap)[keyof typeof Gap];

/** The `word` of a token that stands for a whole date phrase. */
export const WHEN = '<when>';

export interface Token {
  /** For matching: lower case, without accents, in its usual spelling. */
  word: string;
  /** For titles: as it was written, and the marks around it. */
  text: string;
  open: string;
  close: string;
  start: number;
  end: number;
  gap: Gap;
  /** Neighbours in the transcript have consecutive positions, so a title can tell where words were left out. */
  position: number;
  when: When | undefined;
}

export const widerGap = (a: Gap, b: Gap): Gap => (a > b ? a : b);

export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));
