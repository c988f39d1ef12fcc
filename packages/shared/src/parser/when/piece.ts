import { ParsingResult } from 'chrono-node/en';
import type { Parser } from 'chrono-node';
import { phrase, type Phrase } from '../words/phrase';
import type { When } from './when';

export type Context = Parameters<Parser['extract']>[0];
export type Parts = Record<string, string | undefined>;

/** The words around a match: the nearest one on each side, and the rest of the line for looking further. */
export interface Around {
  before: string;
  after: string;
  isFollowedBy: (next: Phrase) => boolean;
}

/**
 * A piece that is an ordinary word too ("sun", "3", "morning") counts only with support:
 * after another piece, beside one on either side, or either of those or a preposition.
 */
export type Support = 'after' | 'beside' | 'preposition';

export type Reading = When & { needs?: Support };

/** chrono's result, with the meaning kept symbolic so that the device's own zone never enters. */
export class Piece extends ParsingResult {
  constructor(
    context: Context,
    index: number,
    text: string,
    public when: When,
    public needs?: Support,
  ) {
    super(context.reference, index, text);
  }

  /** Where the space after the last word is. `index` is that of the space before the first. */
  get stop(): number {
    return this.index + this.text.length;
  }
}

export const wordBefore = (line: string, index: number): string =>
  index === 0 ? '' : line.slice(line.lastIndexOf(' ', index - 1) + 1, index);

/** A chrono parser for one way of speaking about time. `read` turns a match down by returning nothing. */
export function pieceParser(
  source: string,
  read: (parts: Parts, around: Around) => Reading | undefined | false,
): Parser {
  const pattern = phrase(source);
  return {
    pattern: () => pattern.anywhere,
    extract(context, match) {
      const line = context.text;
      const index = match.index ?? 0;
      const next = index + match[0].length;
      const parts: Parts = { all: match[0].trim() };
      for (const name in match.groups) parts[name] = match.groups[name]?.trim();
      const reading = read(parts, {
        before: wordBefore(line, index),
        after: line.slice(next, Math.max(next, line.indexOf(' ', next))),
        isFollowedBy({ here }) {
          here.lastIndex = next;
          return here.test(line);
        },
      });
      if (!reading) return null;
      const { needs, ...when } = reading;
      return new Piece(context, index, match[0].slice(0, -1), when, needs);
    },
  };
}
