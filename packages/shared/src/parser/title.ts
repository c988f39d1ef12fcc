import { LIMITS } from '../schemas/limits';
import { Gap, type Token } from './words/token';

const PAIRS = ['()', '[]', '{}', '“”', '«»', '‘’'];
const LOOSE_END = /[\s.,;:—–…-]+$/;

function closingMarks(token: Token, next: Token | undefined): string {
  if (next?.position === token.position + 1) return token.close;
  // Words were left out after it, so a comma may have been theirs.
  const marks = token.close.replace(/[*_]/g, '');
  return next && next.gap >= Gap.Comma ? marks : marks.replace(/[,;:—–… -]|\.(?!.*[^.])/g, '');
}

function withoutLoneMarks(text: string): string {
  const count = (mark: string): number => text.split(mark).length - 1;
  const lone = PAIRS.flatMap(([open = '', close = '']) => {
    if (count(open) > count(close)) return [open];
    // A closing single quote is an apostrophe too.
    return count(close) > count(open) && close !== '’' ? [close] : [];
  });
  return [...lone, ...(count('"') % 2 ? ['"'] : [])].reduce((rest, mark) => rest.replaceAll(mark, ''), text);
}

/** The words as they were written, with the marks between them. */
export function textOf(tokens: Token[]): string {
  const text = tokens
    .map((token, index) => token.open + token.text + closingMarks(token, tokens[index + 1]))
    .join(' ');
  if (!/[^\w ]/.test(text)) return text;
  const trimmed = withoutLoneMarks(text.replace(/^[*_]+|[*_]+$/g, '')).replace(LOOSE_END, '');
  return trimmed.replace(/^["“]([^"“”]+)["”]$/, '$1').trim() || tokens.map((token) => token.text).join(' ');
}

/** Capitalises the first word, unless its spelling is its own ("iPhone", a link), and the word "I". */
export function sentenceCase(text: string): string {
  const cased = text.replace(/(^|\s)i(?=['’](?:m|ve|ll|d)\b|\s|$)/g, '$1I');
  return /^\S*(\p{Lu}|[@/]|\.\p{L})/u.test(cased)
    ? cased
    : cased.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Cuts a text that is too long for a title at the end of a sentence, or else of a word. */
export function fitTitle(text: string): { title: string; overflow: string } {
  if (text.length <= LIMITS.titleChars) return { title: text, overflow: '' };
  const head = text.slice(0, LIMITS.titleChars).replace(/[\ud800-\udbff]$/, '');
  const sentenceEnd = Math.max(...['. ', '? ', '! '].map((mark) => head.lastIndexOf(mark))) + 1;
  const cut = [sentenceEnd, head.lastIndexOf(' ')].find((at) => at > LIMITS.titleChars / 5) ?? head.length;
  return { title: text.slice(0, cut).trim(), overflow: text.slice(cut).trim() };
}
