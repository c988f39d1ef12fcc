/**
 * Vocabulary is written as phrases, which are matched word by word:
 *
 *     remind (me|us) to?     a choice, and an optional word; `*`, `+` and `{1,3}` repeat
 *     meeting[s]             an optional ending
 *     _  #  $                any word, a whole number in digits, the end
 *     (=…) (!…)              what must or must not come next
 *     (name: …)              a part to read afterwards
 *     /\d+th/                one word, as a regular expression
 */
export interface Phrase {
  /** Matches at `lastIndex`, in a line in which every word is followed by a space. */
  readonly here: RegExp;
  /** Finds the phrase in such a line, with the space before it. */
  readonly anywhere: RegExp;
}

const PART = /\/[^/]+\/|\((?:[a-zA-Z]+:|[!=])?|[)|?*+$]|\{[\d,]+\}|[^\s()|?*+${}]+|\s+/g;
const WILDCARDS: Record<string, string> = { _: '\\S+', '#': '\\d+' };

function compilePart(part: string): string {
  if (part === '(') return '(?:';
  if (part.startsWith('(')) return part.endsWith(':') ? `(?<${part.slice(1, -1)}>` : `(?${part.slice(1)}`;
  if (/^[\s)|?*+${]/.test(part)) return part.trim();
  if (part.startsWith('/')) return `(?:(?:${part.slice(1, -1)}) )`;
  const wildcard = part.length === 1 ? WILDCARDS[part] : undefined;
  return `(?:${wildcard ?? part.replaceAll('.', '\\.').replace(/\[(.+?)\]/g, '(?:$1)?')} )`;
}

/** Compiles on first use, which keeps the app's start fast. */
export function phrase(source: string): Phrase {
  let here: RegExp | undefined;
  let anywhere: RegExp | undefined;
  const compile = (): string => `(?:${source.replace(PART, compilePart)})`;
  return {
    get here() {
      return (here ??= new RegExp(compile(), 'y'));
    },
    get anywhere() {
      return (anywhere ??= new RegExp(` ${compile()}`));
    },
  };
}

/** A phrase that matches any one of the words. */
export const anyOf = (words: Iterable<string>): string => `(${[...words].join('|')})`;
