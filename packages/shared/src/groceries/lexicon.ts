import type { Aisle } from '../schemas/aisle.schema';
import { AISLE_WORDS } from './lexicon/aisles';
import {
  DETERMINERS,
  FORMS,
  IRREGULAR_PLURALS,
  JOINERS,
  MODIFIERS,
  TAIL_OPENERS,
  TAIL_VERBS,
} from './lexicon/grammar';
import { OTHER_GOODS } from './lexicon/other-goods';
import { BRAND_PAIRINGS, KIND_PAIRINGS, LOOSE_NAMES, LOOSE_PAIRINGS, type Pairing } from './lexicon/pairings';
import { loneStemOf, stemOf } from './words';

/**
 * A `head` ("sauce") completes the noun before it; a `maker` ("Heinz") leads the noun after it; a `form`
 * ("slices") is a head that leaves the aisle to that noun.
 */
export type Role =
  'thing' | 'head' | 'maker' | 'form' | 'modifier' | 'determiner' | 'joiner' | 'tail' | 'tail-verb';

export interface Sense {
  role: Role;
  /** 'other' for goods that no grocer sells, and for words that name no goods. */
  aisle: Aisle;
  wordCount: number;
}

const LABELLED_ROLES: Record<string, Role> = { heads: 'head', forms: 'form', makers: 'maker' };

/**
 * Spacing is left out, so that "corn starch" finds "cornstarch". Only the last word loses its plural, so that
 * "eggs noodles" does not find "egg noodles".
 */
export function phraseKey(leadingKeys: string, lastKey: string): string {
  return leadingKeys
    ? stemOf(leadingKeys + (IRREGULAR_PLURALS.get(lastKey) ?? lastKey))
    : loneStemOf(lastKey);
}

function keyOfName(name: string): string {
  const cut = name.lastIndexOf(' ');
  return cut < 0 ? loneStemOf(name) : phraseKey(name.slice(0, cut).replace(/ /g, ''), name.slice(cut + 1));
}

/** A line is `a, b`, or a role such as `heads: a, b`, or a pattern such as `* sauce: soy, fish`. */
export function forEachName(source: string, visit: (name: string, role?: Role) => void): void {
  for (const line of source.trim().split('\n')) {
    const cut = line.indexOf(': ');
    const label = cut < 0 ? '' : line.slice(0, cut);
    const role = LABELLED_ROLES[label];
    for (const name of line.slice(cut < 0 ? 0 : cut + 2).split(', ')) {
      visit(label && !role ? label.replace('*', name) : name, role);
    }
  }
}

function buildSenses(): Map<string, Sense> {
  const built = new Map<string, Sense>();
  const add = (source: string, usualRole: Role, aisle: Aisle = 'other'): void =>
    forEachName(source, (name, role = usualRole) => {
      const key = keyOfName(name);
      const wordCount = name.split(' ').length;
      const earlier = built.get(key);
      if (earlier) earlier.wordCount = Math.max(earlier.wordCount, wordCount);
      else built.set(key, { role, aisle, wordCount });
    });
  add(JOINERS, 'joiner');
  add(DETERMINERS, 'determiner');
  add(TAIL_OPENERS, 'tail');
  add(TAIL_VERBS, 'tail-verb');
  add(FORMS, 'form');
  for (const [aisle, source] of AISLE_WORDS) add(source, 'thing', aisle);
  add(MODIFIERS, 'modifier');
  add(OTHER_GOODS, 'thing');
  return built;
}

function keysOf(source: string): Set<string> {
  const keys = new Set<string>();
  forEachName(source, (name) => keys.add(keyOfName(name)));
  return keys;
}

// Every index is built on first use, to keep the app's start quick.
let senses: Map<string, Sense> | undefined;

export function senseOf(key: string): Sense | undefined {
  senses ??= buildSenses();
  return senses.get(key);
}

/** Below this, too many real words differ only in a vowel. */
const SHORTEST_MISSPELLING = 7;
const outlineOf = (key: string): string => key.replace(/[aeiouy]+/g, '*').replace(/(.)\1/g, '$1');
let sensesByOutline: Map<string, Sense> | undefined;

/** Finds a long word through a wrong vowel or a doubled letter: "canteloupe", "brocolli". */
export function senseOfMisspelling(key: string): Sense | undefined {
  if (key.length < SHORTEST_MISSPELLING) return undefined;
  senses ??= buildSenses();
  sensesByOutline ??= new Map(
    [...senses]
      .filter(
        ([name, { role, wordCount }]) =>
          role === 'thing' && wordCount === 1 && name.length >= SHORTEST_MISSPELLING,
      )
      .map(([name, sense]) => [outlineOf(name), sense]),
  );
  return sensesByOutline.get(outlineOf(key));
}

let looseNames: Set<string> | undefined;

export function isLooseName(key: string): boolean {
  looseNames ??= keysOf(LOOSE_NAMES);
  return looseNames.has(key);
}

/** With no noun given, asks whether the lead pairs with anything. */
type PairTest = (leadKey: string, nounKey?: string) => boolean;

function pairTestOf(pairings: Pairing[]): PairTest {
  let pairs: { leads: Set<string>; nouns: Set<string> }[] | undefined;
  return (leadKey, nounKey) => {
    pairs ??= pairings.map(([leads, nouns]) => ({ leads: keysOf(leads), nouns: keysOf(nouns) }));
    return pairs.some(({ leads, nouns }) => leads.has(leadKey) && (!nounKey || nouns.has(nounKey)));
  };
}

/** Whether one thing names a kind of another: "mango" of "yogurt". */
export const qualifies: PairTest = pairTestOf(KIND_PAIRINGS);

export const isBrandOf: PairTest = pairTestOf(BRAND_PAIRINGS);

export const mayQualify: PairTest = pairTestOf(LOOSE_PAIRINGS);
