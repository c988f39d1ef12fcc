import type { Aisle } from '../schemas/aisle.schema';
import { phraseKey, senseOf, senseOfMisspelling, type Role } from './lexicon';
import { TELLING_ENDINGS } from './lexicon/grammar';
import { quantityAt } from './quantity';
import { isPossessive, loneStemOf, stemOf, type Word } from './words';

/** One or more words that act as one: a name from the lexicon, an amount, or a word that is not known. */
export interface Term {
  role: Role | 'amount' | 'break' | 'unknown';
  aisle: Aisle;
  key: string;
  first: Word;
  last: Word;
  words: Word[];
}

const LONGEST_NAME = 6;
const LONGEST_SUBJECT = 3;

// The cheapest reading wins, so the fewest terms do. A name spaced otherwise than in the lexicon costs more
// than two known words, which keeps "butter milk" two things.
const COST = { name: 100, amount: 101, modifier: 105, respaced: 215, unknown: 250 };

/** Guesses at a word outside the lexicon from its shape: "Nana's", "honey-glazed", "thimbleberry". */
function guessSense(word: Word): Pick<Term, 'role' | 'aisle'> {
  if (word.isBreak) return { role: 'break', aisle: 'other' };
  if (isPossessive(word) || /.{3}(?:[^e]ed|less|free|style|ful|ous)$|^\d+$/.test(word.key)) {
    return { role: 'modifier', aisle: 'other' };
  }
  const stem = stemOf(word.key);
  const ending = TELLING_ENDINGS.find(([letters]) => stem.endsWith(letters));
  if (ending) return { role: 'thing', aisle: ending[1] };
  const lastPart = word.text.slice(word.text.lastIndexOf('-') + 1).toLowerCase();
  const sense = word.text.includes('-') ? senseOf(loneStemOf(lastPart)) : senseOfMisspelling(stem);
  return sense?.role === 'thing' ? sense : { role: 'unknown', aisle: 'other' };
}

function readingsAt(words: Word[], start: number, first: Word): [Term, number][] {
  const readings: [Term, number][] = [];
  let leadingKeys = '';
  for (let wordCount = 1; wordCount <= LONGEST_NAME; wordCount += 1) {
    const last = words[start + wordCount - 1];
    if (!last || last.isBreak) break;
    const key = phraseKey(leadingKeys, last.key);
    const sense = senseOf(key);
    if (sense) {
      const usual = sense.role === 'thing' ? COST.name : COST.modifier;
      const cost = wordCount > sense.wordCount ? COST.respaced : usual;
      readings.push([
        {
          role: sense.role,
          aisle: sense.aisle,
          key,
          first,
          last,
          words: words.slice(start, start + wordCount),
        },
        cost,
      ]);
    }
    leadingKeys += last.key;
  }
  if (readings[0]?.[0].words.length !== 1) {
    const { role, aisle } = guessSense(first);
    readings.unshift([{ role, aisle, key: first.key, first, last: first, words: [first] }, COST.unknown]);
  }
  const end = quantityAt(words, start)?.end ?? start;
  const last = words[end - 1];
  if (end > start && last) {
    readings.push([
      { role: 'amount', aisle: 'other', key: '', first, last, words: words.slice(start, end) },
      COST.amount,
    ]);
  }
  return readings;
}

export function isGrocery(term: Term): boolean {
  return term.aisle !== 'other';
}

/** In "the cookies Everett likes", the tail starts at the one who likes them. */
function openTailBefore(terms: Term[]): void {
  for (let back = 2; back <= LONGEST_SUBJECT + 1; back += 1) {
    const noun = terms[terms.length - back];
    const subject = terms[terms.length - back + 1];
    if (!noun || !subject || subject.role === 'break' || subject.role === 'joiner') return;
    if (isGrocery(noun)) {
      Object.assign(subject, { role: 'tail', aisle: 'other' });
      return;
    }
  }
}

/** The likeliest reading of the words; of two that are as likely, the one with the longer first term. */
export function termsOf(words: Word[]): Term[] {
  const best = new Array<{ term: Term; cost: number } | undefined>(words.length + 1);
  for (let start = words.length - 1; start >= 0; start -= 1) {
    const first = words[start];
    for (const [term, ownCost] of first ? readingsAt(words, start, first) : []) {
      const cost = ownCost + (best[start + term.words.length]?.cost ?? 0);
      if (cost <= (best[start]?.cost ?? Infinity)) best[start] = { term, cost };
    }
  }
  const terms: Term[] = [];
  for (let start = 0, step = best[0]; step; step = best[start]) {
    if (step.term.role === 'tail-verb') openTailBefore(terms);
    terms.push(step.term);
    start += step.term.words.length;
  }
  return terms;
}
