import { Chrono } from 'chrono-node/en';
import { WHEN, type Token } from '../words/token';
import { Words } from '../words/words';
import { clockParsers } from './clock-parsers';
import { toDateLine } from './date-line';
import { dayParsers } from './day-parsers';
import { lengthParsers } from './length-parsers';
import type { Piece } from './piece';
import { refiners } from './refiners';
import { repeatParsers } from './repeat-parsers';
import { zoneParsers } from './zone-parsers';

const chrono = new Chrono({
  parsers: [...repeatParsers, ...dayParsers, ...lengthParsers, ...clockParsers, ...zoneParsers],
  refiners,
});

// chrono asks for a reference time, which symbolic pieces never read.
const NO_REFERENCE = new Date(0);

/** Replaces the words of each date phrase with one token that carries its meaning. */
export function markDates(tokens: Token[]): Words {
  const line = toDateLine(tokens);
  const marked: Token[] = [];
  let next = 0;
  const keep = (token: Token): void => {
    // Folding words into one token must not make its neighbours look apart.
    const folded = (tokens[next - 1]?.position ?? 0) - (marked.at(-1)?.position ?? 0);
    marked.push(folded === 0 ? token : { ...token, position: token.position - folded });
  };
  for (const piece of chrono.parse(line.text, NO_REFERENCE) as Piece[]) {
    const [from, to] = [line.firstTokenAt.get(piece.index), line.lastTokenAt.get(piece.stop)];
    const [first, last] = [tokens[from ?? -1], tokens[to ?? -1]];
    if (from === undefined || to === undefined || !first || !last || from < next) continue;
    for (; next < from; next++) keep(tokens[next] as Token);
    const inner = tokens.slice(from, to).map(({ text, close }) => text + close);
    const text = [...inner, last.text].join(' ');
    keep({ ...first, word: WHEN, text, close: last.close, end: last.end, when: piece.when });
    next = to + 1;
  }
  for (; next < tokens.length; next++) keep(tokens[next] as Token);
  return new Words(marked);
}
