import { startsWithGrocery } from '../thoughts/groceries';
import { NAME_STARTERS } from '../vocabulary/events';
import { CONTRACTIONS, PEOPLE, SUBJECT_PRONOUNS } from '../vocabulary/word-classes';
import { phrase } from '../words/phrase';
import { Gap, WHEN, wordSet } from '../words/token';
import { isFinite, isFunctionWord, isModifier, isPossessive, isVerb } from '../words/word-kind';
import { Sign } from './joints';
import { dateAhead } from './openings';
import { statementVerbAt } from './shape';
import { type Place, isAfterTelling } from './place';

const TAKES_TWO_OBJECTS = wordSet('send give text show email bring buy get pay lend hand read make');
const ELABORATES = phrase(
  "it's | it (is|was|has|keeps|expires|needs) | he's | she's | they're | there's | (he|she|they) (said|keep|keeps|have|has|are|is|never|still|close|closes|/.+ed/) _ _",
);

export function startsNewStatement(place: Place): boolean {
  const { words, clause, at, joint, before } = place;
  const word = words.word(at);
  const verbAt = statementVerbAt(words, at);
  if (verbAt === undefined || (clause.kind === 'name' && !clause.when && !clause.hasLeadIn)) return false;
  const isPronoun = SUBJECT_PRONOUNS.has(word) || CONTRACTIONS.has(word);
  const isLinked = joint.sign >= Sign.Link;
  if (clause.kind === 'statement' && !clause.when) {
    // A note runs on through "and" and commas, unless something with a date of its own follows.
    if (isPronoun || !dateAhead(words, at))
      return (
        !isPronoun &&
        !isLinked &&
        words.word(verbAt) !== 'was' &&
        /^(the|my|our)$|'s$/.test(word) &&
        !isModifier(before) &&
        !isFinite(before) &&
        !isVerb(before) &&
        clause.contentWords > 3 &&
        /^(is|are|said|says)$/.test(words.word(verbAt))
      );
  }
  if (isLinked && words.word(joint.start) === 'so') return false;
  if (isPronoun)
    return (
      isLinked ||
      (!isAfterTelling(place) &&
        (words.has(ELABORATES, at) ||
          before === WHEN ||
          (clause.kind === 'things' &&
            !/^(it|you|they|there)$/.test(word) &&
            words.gap(verbAt + 2) === Gap.None)))
    );
  const isThingFirst = clause.kind === 'things' && verbAt > at + 1 && startsWithGrocery(words, at);
  if (joint.sign > Sign.None || before === WHEN) return !isThingFirst;
  if (isAfterTelling(place) && words.word(clause.bodyStart) !== 'text') return false;
  if (
    isModifier(before) ||
    (clause.kind !== 'things' && clause.contentWords < 2) ||
    words.gap(verbAt + 1) >= Gap.Stop
  )
    return false;
  if (/^(the|my|our)$/.test(word))
    return !(TAKES_TWO_OBJECTS.has(words.word(clause.bodyStart)) && clause.contentWords === 2);
  if (clause.kind === 'name') return false;
  const isFamiliarName = isPossessive(word) || PEOPLE.has(word) || NAME_STARTERS.has(word);
  const isPlainVerb =
    /^(is|are|was|has|said|says|needs|wants|likes|loves|thinks|reckons|owes|told|due|expires)$/.test(
      words.word(verbAt),
    );
  return (
    isPlainVerb &&
    !isFunctionWord(word) &&
    !NAME_STARTERS.has(before) &&
    (verbAt === at + 1 || (isFamiliarName && verbAt <= at + 3))
  );
}
