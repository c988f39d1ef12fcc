import { foldText } from '../text/fold';
import { ABBREVIATIONS, DISTINCT_PLURALS, IRREGULAR_PLURALS, SPELLINGS } from './lexicon/grammar';

export interface Word {
  /** Folded, without apostrophes, and without the hyphens and dots that stand beside a letter. */
  key: string;
  text: string;
  start: number;
  end: number;
  /** Punctuation that parts two things. */
  isBreak: boolean;
  isBracketed: boolean;
}

const LETTERS = String.raw`[\p{L}\p{N}\p{M}\p{So}\p{Sk}\u200d]+`;
const WORD_OR_MARK = new RegExp(
  String.raw`(?:\.(?=\d))?${LETTERS}(?:(?:['’‘.⁄-]|(?<=\d)[,/](?=\d))${LETTERS})*[+#]*|[&+%()]|([,;.!?\n\r•、，。])`,
  'gu',
);
const PLAIN_WORD = /^[a-z]+$/;
/** In other scripts a mark is part of the letter: without it, another word is left. */
const SCRIPT_WITH_ACCENTS = /^[\p{Script=Latin}\p{Script=Greek}\d]/u;

function keyOf(text: string): string {
  const lower = text.toLowerCase();
  if (PLAIN_WORD.test(lower)) return SPELLINGS.get(lower) ?? lower;
  const folded = SCRIPT_WITH_ACCENTS.test(lower) ? foldText(lower) : lower.normalize('NFC');
  const key = folded.replace(/'|\ufe0f|[.-](?!\d)/g, '').replace(/(\D)-/g, '$1');
  return SPELLINGS.get(key) ?? key;
}

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let isBracketed = false;
  for (const { 0: found, 1: mark, index: start } of text.matchAll(WORD_OR_MARK)) {
    const isBracket = found === '(' || found === ')';
    if (isBracket || found === '\n') isBracketed = found === '(';
    const endsAbbreviation = mark === '.' && ABBREVIATIONS.has(words.at(-1)?.key ?? '');
    if (isBracket || endsAbbreviation || (mark && isBracketed)) continue;
    words.push({
      key: keyOf(found),
      text: found,
      start,
      end: start + found.length,
      isBreak: !!mark,
      isBracketed,
    });
  }
  return words;
}

/** One spelling for a word's singular and plural; not always a real word ("berri"). */
export function stemOf(key: string): string {
  const irregular = IRREGULAR_PLURALS.get(key);
  if (irregular) return irregular;
  const stem = key.length > 3 && key.endsWith('s') && !key.endsWith('ss') ? key.slice(0, -1) : key;
  if (stem.endsWith('y')) return `${stem.slice(0, -1)}i`;
  return stem.endsWith('e') && /(?:[iox]|[cs]h|ss)e$/.test(stem) ? stem.slice(0, -1) : stem;
}

/** The stem of a word that stands alone, where "peppers" is not more than one "pepper". */
export function loneStemOf(key: string): string {
  return DISTINCT_PLURALS.has(key) ? key : stemOf(key);
}

export function isPossessive(word: Word): boolean {
  return /['’‘]s$/i.test(word.text);
}

export function isPlural(word: Word): boolean {
  return /[^su]s$/.test(word.key) && !isPossessive(word);
}
