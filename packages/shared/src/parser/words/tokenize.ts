import { foldText } from '../../text/fold';
import { ABBREVIATIONS, SPELLINGS } from '../vocabulary/spellings';
import { Gap, widerGap, type Token } from './token';

const LINE = /[^\n\r\v\f\u0085\u2028\u2029]+/g;
const BULLET =
  /^\s*(?:(?:[-*+>–—]\s|-(?=\p{L})|[•◦▪‣·●○■□☐☑☒✓✔✅]\ufe0f?|\[[ xX]?\]|\(?\d{1,2}[.)](?=\s+\S|\p{L}{3}))\s*){1,3}/u;
const BLANK = '\\s\\p{Cc}\\p{Cs}\\u200b\\u200e\\u200f\\u2060';
// A word, with the marks that cling to it. Commas and semicolons part words, except inside a number.
const CHUNK = new RegExp(
  `[ap] ?\\. ?m(?![\\p{L}\\d])(?: ?\\.)?[,;!?]*|(?:\\d[,;]\\d|[^${BLANK},;—…])+[,;—…]*|[,;—…]+`,
  'giu',
);
const OPENING_MARKS = '"“‘\'([{*_¿¡«';
const CLOSING_MARKS = '"”’\')]}*_».,;:!?—…–- ';
const PLAIN_WORD = /^[a-zA-Z\d]+$/;
const MERIDIEM = /^([\d:.]*)([ap]) ?\. ?m$/;

function wordOf(text: string): string {
  const folded = PLAIN_WORD.test(text)
    ? text.toLowerCase()
    : foldText(text.replace(/[`´ʼ]/g, "'")).replace(MERIDIEM, '$1$2m').replaceAll(' ', '');
  return SPELLINGS.get(folded) ?? (folded || text);
}

function gapAfter(marks: string, word: string): Gap {
  if (marks === '') return Gap.None;
  if (/…|\.\./.test(marks)) return Gap.Hesitation;
  if (/[!?;]/.test(marks)) return Gap.Stop;
  if (marks.includes(':')) return Gap.Colon;
  if (/[,—–-]/.test(marks)) return Gap.Comma;
  if (!marks.includes('.') || ABBREVIATIONS.has(word)) return Gap.None;
  // The dot of "p.m.", "U.S." or an initial may or may not end the sentence too.
  return /^[\d:.]*[ap]m$|^(\p{L}\.)+\p{L}$/u.test(word) && marks === '.' ? Gap.Pause : Gap.Stop;
}

function splitMarks(chunk: string): [open: string, text: string, close: string] {
  let [start, end] = [0, chunk.length];
  while (end > 0 && CLOSING_MARKS.includes(chunk.charAt(end - 1))) end--;
  while (start < end && OPENING_MARKS.includes(chunk.charAt(start))) start++;
  return [chunk.slice(0, start), chunk.slice(start, end), chunk.slice(end)];
}

/** Cuts text into words that remember where they stood and what came between them. */
export function tokenize(transcript: string, pauses: number[] = []): Token[] {
  const tokens: Token[] = [];
  const isShouted = !/\p{Ll}/u.test(transcript) && /\p{Lu}{2} \p{Lu}+ \p{Lu}/u.test(transcript);
  const pausesLeft = [...pauses].sort((a, b) => b - a);
  for (const line of transcript.matchAll(LINE)) {
    const bullet = BULLET.exec(line[0])?.[0] ?? '';
    let gap: Gap = bullet ? Gap.Bullet : Gap.Line;
    for (const chunk of line[0].slice(bullet.length).matchAll(CHUNK)) {
      const [open, text, close] = splitMarks(chunk[0]);
      const previous = tokens.at(-1);
      if (text === '') {
        gap = widerGap(gap, gapAfter(close, ''));
        if (previous && gap < Gap.Line && previous.close.length < 3) {
          previous.close += /^[-–—]/.test(close) ? ` ${close.charAt(0)}` : close.charAt(0);
        }
        continue;
      }
      const start = line.index + bullet.length + chunk.index + open.length;
      while ((pausesLeft.at(-1) ?? Infinity) <= start) {
        pausesLeft.pop();
        gap = widerGap(gap, Gap.Pause);
      }
      const word = wordOf(text);
      const end = start + text.length;
      tokens.push({
        word,
        text: isShouted ? text.toLowerCase() : text,
        open,
        close,
        start,
        end,
        gap,
        position: tokens.length,
        when: undefined,
      });
      // Only a dotted "p.m." leaves the end of the sentence in doubt.
      gap = gapAfter(close, /[ap]m$/.test(word) && !text.includes('.') ? '' : word);
    }
  }
  return tokens;
}
