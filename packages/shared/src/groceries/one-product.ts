import { isNoun } from './aisle';
import { isLooseName, mayQualify, phraseKey, senseOf } from './lexicon';
import type { Term } from './terms';
import { isPlural, loneStemOf } from './words';

const MOST_NOUNS = 3;

/** "corn tortilla" and "chips" share the name "tortilla chips". */
function overlaps(lead: Term, noun: Term): boolean {
  const shared = [
    lead.words.length > 1 && phraseKey(lead.last.key, noun.key),
    noun.words.length > 1 && phraseKey(lead.key, noun.first.key),
  ];
  return shared.some((key) => key && senseOf(key)?.wordCount === 2 && !isLooseName(key));
}

function isFlavorOf(lead: Term, noun: Term): boolean {
  // "cream of mushroom soup" has its flavour already.
  const nounKeys = noun.words.length > 2 ? [noun.key] : [noun.key, loneStemOf(noun.last.key)];
  return nounKeys.some((key) => mayQualify(lead.key, key));
}

/** Whether words that are set apart from other things name one product: "chicken apple sausage". */
export function isOneProduct(terms: Term[]): boolean {
  const nouns = terms.slice(terms.findIndex(isNoun));
  const [leads, head] = [nouns.slice(0, -1), nouns.at(-1)];
  if (!head || leads.length === 0 || nouns.length > MOST_NOUNS || !nouns.every(isNoun)) return false;
  return leads.every(
    (lead) =>
      !isPlural(lead.last) && (isFlavorOf(lead, head) || (leads.length === 1 && overlaps(lead, head))),
  );
}
