import { NUMBER_WORDS } from '../words/numbers';
import { Gap, type Token } from '../words/token';

/** The transcript as the date parsers read it, with the tokens that start and end at each offset. */
export interface DateLine {
  text: string;
  firstTokenAt: Map<number, number>;
  lastTokenAt: Map<number, number>;
}

const NUMERIC_DATE = /^\d{1,4}([-/.])\d{1,2}\1\d{2,4}$/;
const IS_PLAIN = /^[a-z']+$/;

/** "3:30pm" is "3:30 pm", "2-4" is "2 - 4", "twenty-first" is "21th" and "1st" is "1th". */
function spell(word: string): string {
  if (IS_PLAIN.test(word)) return NUMBER_WORDS.get(word) ?? word.replace(/^(noon|\w+(?=ish$))ish$/, spellIsh);
  if (NUMERIC_DATE.test(word)) return word;
  return word
    .replace(/^@(?=\d)/, 'at ')
    .replace(/^([a-z]{3,9})[-/.](\d\d?)(?:[-/.](\d{4}))?$/, '$1 $2 $3')
    .replace(/(\d)(?:st|nd|rd|th)(?:'s)?\b/g, '$1th')
    .replace(/(\d)(?!th\b|[ap]$)([a-z])/g, '$1 $2')
    .replace(/^(\D{3,9})(\d)/, '$1 $2')
    .replace(/(\d|[ap]m|th|day|noon|mon) ?[-–] ?(?=\d|noon|[a-z]+day|fri)/g, '$1 ~ ')
    .replace(/[a-z]+/g, (part) => NUMBER_WORDS.get(part) ?? part)
    .replace(/\b([2-5])0-(\d(?:th)?)$/, '$1$2')
    .replace(/ ?[-–] ?/g, ' ')
    .replace('~', '-')
    .trim();
}

function spellIsh(word: string, stem: string): string {
  return stem === 'noon' || NUMBER_WORDS.has(stem) ? `${NUMBER_WORDS.get(stem) ?? stem} ish` : word;
}

function markBefore(token: Token, previous: Token | undefined): string {
  if (!previous || token.gap <= Gap.Hesitation) return '';
  if (token.gap >= Gap.Stop) return '. ';
  if (/[-–—]/.test(previous.close)) return '- ';
  return token.gap === Gap.Pause ? '' : ', ';
}

/** Writes numbers as digits, and keeps commas and full stops as words of their own. */
export function toDateLine(tokens: Token[]): DateLine {
  const line: DateLine = { text: ' ', firstTokenAt: new Map(), lastTokenAt: new Map() };
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] as Token;
    const next = tokens[index + 1];
    let word = spell(token.word) || token.word;
    line.text += markBefore(token, tokens[index - 1]);
    line.firstTokenAt.set(line.text.length - 1, index);
    const isTens = word !== token.word && /^[2-9]0$/.test(word);
    const unit =
      (isTens || word === 'oh') && next?.gap === Gap.None ? NUMBER_WORDS.get(next.word) : undefined;
    if (unit && /^[1-9](th)?$/.test(unit)) {
      word = (isTens ? word.charAt(0) : '0') + unit;
      index++;
    }
    line.text += `${word} `;
    line.lastTokenAt.set(line.text.length - 1, index);
  }
  return line;
}
