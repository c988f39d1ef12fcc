import type { Phrase } from './phrase';
import { Gap, type Token } from './token';

export interface Match {
  start: number;
  /** The index of the first word after the match. */
  end: number;
  parts: Record<string, string | undefined>;
}

export function countWords(part: string | undefined): number {
  let count = 0;
  for (let at = part?.indexOf(' ') ?? -1; at >= 0; at = part?.indexOf(' ', at + 1) ?? -1) count++;
  return count;
}

/** A run of tokens that phrases can be matched against. */
export class Words {
  readonly length: number;
  private readonly line: string;
  private readonly offsets: number[] = [];

  constructor(readonly tokens: Token[]) {
    let line = ' ';
    for (const { word } of tokens) {
      this.offsets.push(line.length);
      line += `${word} `;
    }
    this.offsets.push(line.length);
    this.line = line;
    this.length = tokens.length;
  }

  word(index: number): string {
    return this.tokens[index]?.word ?? '';
  }

  /** Past the last word, the gap is that of a line's end. */
  gap(index: number): Gap {
    return this.tokens[index]?.gap ?? Gap.Line;
  }

  has(phrase: Phrase, index = 0): boolean {
    const { here } = phrase;
    here.lastIndex = this.offsets[index] ?? Infinity;
    return here.test(this.line);
  }

  match(phrase: Phrase, start = 0): Match | undefined {
    const { here } = phrase;
    here.lastIndex = this.offsets[start] ?? Infinity;
    const found = here.exec(this.line);
    return found ? { start, end: start + countWords(found[0]), parts: found.groups ?? {} } : undefined;
  }

  /** The index after the phrase, or `index` itself when the phrase is not there. */
  skip(phrase: Phrase, index = 0): number {
    return this.match(phrase, index)?.end ?? index;
  }

  find(phrase: Phrase): Match | undefined {
    const found = phrase.anywhere.exec(this.line);
    if (!found) return undefined;
    const start = countWords(this.line.slice(0, found.index));
    return { start, end: start + countWords(found[0]) - 1, parts: found.groups ?? {} };
  }

  slice(start: number, end?: number): Words {
    return start === 0 && (end ?? this.length) === this.length
      ? this
      : new Words(this.tokens.slice(start, end));
  }

  without({ start, end }: Pick<Match, 'start' | 'end'>): Words {
    return new Words([...this.tokens.slice(0, start), ...this.tokens.slice(end)]);
  }

  /** Whether no gap of this size or more falls inside the stretch. */
  isUnbroken(start: number, end: number, by: Gap = Gap.Stop): boolean {
    for (let index = start + 1; index < end; index++) if (this.gap(index) >= by) return false;
    return true;
  }
}
