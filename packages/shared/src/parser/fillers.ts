import { FILLER, SET_OFF_FILLER } from './vocabulary/chatter';
import { isNumber } from './words/numbers';
import { Gap, widerGap, wordSet, type Token } from './words/token';
import { isDangling, isFunctionWord } from './words/word-kind';
import { Words } from './words/words';

const FILLER_STARTS = wordSet("like er you y'know kind sort basically literally what's what how");
const BEFORE_IDLE_LIKE = wordSet(
  'to of need and get grab buy at for in by gotta should some oh okay so then also maybe about',
);
const BEFORE_REAL_YOU_KNOW = wordSet("do did don't if let as that who when");
const AFTER_REAL_YOU_KNOW = wordSet("how that where who if when why it's");
const LONGEST_STUTTER = 4;

/** How many words of filler start here. */
function fillerLength(words: Words, at: number): number {
  const [before, word] = [words.word(at - 1), words.word(at)];
  if (FILLER.test(word)) return word === 'mm' && isNumber(before) ? 0 : 1;
  if (word === 'em' && /^(to|and|so|)$/.test(before)) return 1;
  if (!FILLER_STARTS.has(word)) return 0;
  const end = words.skip(SET_OFF_FILLER, at);
  const after = words.word(end);
  const isSetOff =
    (words.gap(at) > Gap.None && words.gap(end) > Gap.None) ||
    (FILLER.test(before) && !isDangling(words.word(at - 2)));
  const isIdle =
    (word === 'like' && (BEFORE_IDLE_LIKE.has(before) || FILLER.test(before) || FILLER.test(after))) ||
    (/^(what|how)/.test(word) && FILLER.test(before)) ||
    (word === 'er' && !/^(the|an|to)$/.test(before)) ||
    (word === 'you' && !BEFORE_REAL_YOU_KNOW.has(before) && !AFTER_REAL_YOU_KNOW.has(after));
  if (!isSetOff && !isIdle) return 0;
  return end - at + Number(word === 'you' && end > at && after === 'what');
}

/** How many words here are said again at once: "I need to I need to", "the the". */
function stutterLength(tokens: Token[], at: number): number {
  const first = tokens[at]?.word ?? '';
  for (let length = 1; length <= LONGEST_STUTTER; length++) {
    const again = tokens[at + length];
    if (!again || again.gap >= Gap.Stop) break;
    if (again.word !== first || isNumber(first) || (length === 1 && !isFunctionWord(first))) continue;
    // "Half and half and grapes" repeats nothing.
    if (length > 1 && (first === 'and' || tokens[at + length - 1]?.word === 'and')) continue;
    if (length === 1 && /^(on|in|up|off|it|that|her|you)$/.test(first)) continue;
    if (tokens.slice(at, at + length).every(({ word }, step) => word === tokens[at + length + step]?.word))
      return length;
  }
  return 0;
}

function dropStutters(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  let gap: Gap | undefined;
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    const length = stutterLength(tokens, at);
    if (length === 0) kept.push(gap === undefined ? token : { ...token, gap });
    gap = length === 0 ? undefined : (gap ?? token.gap);
    at += length || 1;
  }
  return kept;
}

/** Leaves out "um", an idle "like" and stutters. Where a filler stood, a hesitation is remembered. */
export function dropFillers(tokens: Token[]): Token[] {
  const words = new Words(tokens);
  const kept: Token[] = [];
  let gap: Gap = Gap.None;
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    const length = fillerLength(words, at);
    if (length === 0 && gap === Gap.None) {
      kept.push(token);
    } else {
      // The commas around a filler are its own, unless a finished phrase came before them.
      const isOwnComma = token.gap === Gap.Comma && (length === 0 || isDangling(kept.at(-1)?.word ?? ''));
      gap = widerGap(gap, isOwnComma ? Gap.Hesitation : widerGap(token.gap, Gap.Hesitation));
      if (length === 0) kept.push({ ...token, gap });
    }
    if (length === 0) gap = Gap.None;
    at += length || 1;
  }
  return dropStutters(kept);
}
