import { isGroceryThing } from '../../groceries/aisle';
import { startsWithGrocery } from '../thoughts/groceries';
import { TURN } from '../vocabulary/chatter';
import { NAME_STARTERS } from '../vocabulary/events';
import { CONTACT_VERBS, PLAIN_VERBS } from '../vocabulary/verbs';
import { DETERMINERS, PARTICLES, PEOPLE, PREPOSITIONS, SUBJECT_PRONOUNS } from '../vocabulary/word-classes';
import { phrase } from '../words/phrase';
import { Gap, WHEN } from '../words/token';
import { isFunctionWord, isModifier, isPossessive, isVerb } from '../words/word-kind';
import { Sign } from './joints';
import { startsAction } from './shape';
import type { Place } from './place';

const SAME_OBJECT = phrase('_ (it|them|him|her (=$|up|out|back|off|to|a|the|about|if|<when>)|one (!more))');
const PURPOSE_OF_CONTACT = phrase(`
  (ask|tell|see|check|find out|let|say|thank|wish|remind|confirm|get|request) (=if|whether|about|for|when|what|how|why|that|to|him|her|them|a quote|thanks|thank|sorry|happy) |
  (book|schedule|make|set up|get|request) (a|an|the appointment) | (reschedule|cancel|confirm|complain|apologize|apologise|rebook) (!the (!appointment|booking|reservation|order)|my (!appointment))`);
const GOING = phrase(
  '(go|run|head|pop|stop|swing|drive|walk|log|sign) (to|by|at|into|in|on|over|down|back|out|online|and)',
);

/** "Call the bank and ask about the fee" and "print the form and sign it" are one job each. */
function continuesAction({ words, clause, at, before, joint }: Place): boolean {
  if (clause.kind !== 'action' || joint.sign > Sign.Link || joint.gap >= Gap.Pause) return false;
  const sharesObject =
    isVerb(before) &&
    (clause.contentWords === 1 || (PLAIN_VERBS.has(before) && words.word(joint.start - 2) === 'to')) &&
    joint.end > joint.start &&
    joint.gap === Gap.None;
  const isPurpose =
    (CONTACT_VERBS.has(words.word(clause.bodyStart)) && words.has(PURPOSE_OF_CONTACT, at)) ||
    (words.has(GOING, clause.bodyStart) && joint.gap === Gap.None && joint.end > joint.start && !clause.when);
  return (
    (sharesObject && !/^(exercise|meditate|study|vacuum|stretch|floss|shower)$/.test(before)) ||
    isPurpose ||
    words.has(SAME_OBJECT, at)
  );
}

export function startsNewAction(place: Place): boolean {
  const { words, clause, at, joint, before } = place;
  const [verb, next] = [
    words.word(at),
    words.gap(at + 1) > Gap.Hesitation || words.has(TURN, at + 1) ? '' : words.word(at + 1),
  ];
  const isLinked = joint.sign >= Sign.Link;
  if (
    (!isVerb(verb) && (!isLinked || clause.kind !== 'action')) ||
    !startsAction(words, at) ||
    continuesAction(place)
  )
    return false;
  if (
    !isLinked &&
    joint.sign === Sign.None &&
    words.gap(at + 2) >= Gap.Stop &&
    PARTICLES.has(next) &&
    !PLAIN_VERBS.has(verb)
  )
    return false;
  const hasObject =
    /^(the|my|our|his|her|their|your)$/.test(next) ||
    PEOPLE.has(next) ||
    isPossessive(next) ||
    (/^(up|out|off|back)$/.test(next) && !isGroceryThing(`${verb} ${next}`));
  const isSureVerb =
    PLAIN_VERBS.has(verb) ||
    (CONTACT_VERBS.has(verb) && next !== '' && !isFunctionWord(next) && next !== WHEN);
  if (clause.kind === 'things')
    return (
      hasObject ||
      ((isSureVerb || (isLinked && /^(a|an)$/.test(next))) && next !== '' && !startsWithGrocery(words, at))
    );
  if (clause.kind === 'statement') {
    if (before === WHEN) return hasObject || isSureVerb;
    if (isLinked)
      return (
        !clause.hasModal && (hasObject || (/^(buy|get|grab)$/.test(verb) && startsWithGrocery(words, at + 1)))
      );
    return (
      (hasObject || (isSureVerb && next !== '' && !PREPOSITIONS.has(next))) &&
      !isVerb(before) &&
      !isModifier(before) &&
      !SUBJECT_PRONOUNS.has(before) &&
      clause.contentWords > 3
    );
  }
  if (clause.kind === 'name' && !clause.when && !clause.hasLeadIn)
    return isLinked && joint.gap >= Gap.Comma && hasObject;
  if (isLinked)
    return (
      hasObject ||
      isSureVerb ||
      (next !== '' &&
        next !== 'and' &&
        (DETERMINERS.has(next) || !startsWithGrocery(words, at)) &&
        (next !== WHEN || clause.when !== undefined))
    );
  if (verb === 'buy' && clause.contentWords > 1 && next !== '' && !isModifier(before) && before !== 'best')
    return true;
  if (clause.contentWords < 2 && clause.kind === 'action' && before !== WHEN) return false;
  if (
    isModifier(before) ||
    (NAME_STARTERS.has(before) && PARTICLES.has(next) && /^an?$/.test(words.word(at - 2)))
  )
    return false;
  return (
    hasObject ||
    (/^(a|an|some)$/.test(next) && (isSureVerb || /^(book|order|schedule|plan)$/.test(verb))) ||
    (next !== '' &&
      (isSureVerb || before === WHEN) &&
      !PREPOSITIONS.has(next) &&
      next !== WHEN &&
      next !== 'and')
  );
}
