import { isGroceryThing } from '../../groceries/aisle';
import { endsWithGrocery, startsWithGrocery } from '../thoughts/groceries';
import { TURN } from '../vocabulary/chatter';
import { NAME_STARTERS } from '../vocabulary/events';
import { ARRANGING, HAVING, REMINDER } from '../vocabulary/lead-ins';
import { CONTACT_VERBS, PLAIN_VERBS } from '../vocabulary/verbs';
import {
  CONTRACTIONS,
  DETERMINERS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../vocabulary/word-classes';
import { competes, hasDay, isDate } from '../when/when';
import { phrase } from '../words/phrase';
import { Gap, WHEN, wordSet } from '../words/token';
import { isDangling, isFinite, isFunctionWord, isModifier, isPossessive, isVerb } from '../words/word-kind';
import type { Words } from '../words/words';
import { jointAt, Sign, type Joint } from './joints';
import type { OpenClause } from './open-clause';
import { dateAhead, opensOccasion, opensRequest, plainlyOpensRequest } from './openings';
import { startsAction, statementVerbAt } from './shape';

/** A place where the open clause could end. */
interface Place {
  words: Words;
  clause: OpenClause;
  joint: Joint;
  /** The first word after the joint, and the last before it. */
  at: number;
  before: string;
}

const TELLING = wordSet('tell told telling remind know warn text message');
const TAKES_TWO_OBJECTS = wordSet('send give text show email bring buy get pay lend hand read make');
const SAME_OBJECT = phrase('_ (it|them|him|her (=$|up|out|back|off|to|a|the|about|if|<when>)|one (!more))');
const PURPOSE_OF_CONTACT = phrase(`
  (ask|tell|see|check|find out|let|say|thank|wish|remind|confirm|get|request) (=if|whether|about|for|when|what|how|why|that|to|him|her|them|a quote|thanks|thank|sorry|happy) |
  (book|schedule|make|set up|get|request) (a|an|the appointment) | (reschedule|cancel|confirm|complain|apologize|apologise|rebook) (!the (!appointment|booking|reservation|order)|my (!appointment))`);
const GOING = phrase(
  '(go|run|head|pop|stop|swing|drive|walk|log|sign) (to|by|at|into|in|on|over|down|back|out|online|and)',
);
const SAVING_IT = phrase('(add|put) (it|that|them|this) (on|to|in|onto) (my|the|our) _{0,3} (list|calendar)');
const ELABORATES = phrase(
  "it's | it (is|was|has|keeps|expires|needs) | he's | she's | they're | there's | (he|she|they) (said|keep|keeps|have|has|are|is|never|still|close|closes|/.+ed/) _ _",
);

const isAfterTelling = ({ words, joint }: Place): boolean =>
  [1, 2, 3].some((back) => TELLING.has(words.word(joint.start - back)));

function startsRequest(place: Place): boolean {
  const { words, at, joint, clause } = place;
  if (words.word(joint.start) === 'so' && words.word(at).startsWith('there')) return false;
  if (
    words.has(HAVING, at) &&
    /^(i|we|there)/.test(words.word(at)) &&
    (dateAhead(words, at) || joint.sign >= Sign.Link)
  ) {
    // "The meeting I have tomorrow" is one thought.
    return joint.sign > Sign.None || words.word(words.skip(HAVING, at)) !== WHEN;
  }
  if (joint.sign >= Sign.Link)
    return (
      opensRequest(words, at) &&
      !(clause.kind === 'statement' && /^(need|have|just|must)$/.test(words.word(at)))
    );
  const isSubjectless = words.word(at) === 'need' && clause.kind !== 'things' && clause.kind !== 'action';
  const isRelative = /^(things|stuff|everything|something|anything|all|ones?)$/.test(place.before);
  const isReported =
    isAfterTelling(place) &&
    /^(i|we)/.test(words.word(at)) &&
    !/^(text|message)$/.test(words.word(clause.bodyStart));
  if (clause.kind === 'things' && words.word(at) === 'need') return true;
  return plainlyOpensRequest(words, at) && !isSubjectless && !isRelative && !isReported;
}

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

function startsNewAction(place: Place): boolean {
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
    if (isLinked) return !clause.hasModal && hasObject;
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

function startsNewOccasion({ words, clause, at, joint, before }: Place): boolean {
  if (clause.kind === 'name' && !clause.when) return false;
  const nameStart = words.skip(ARRANGING, clause.bodyStart);
  // "Book a wine tasting session" names one occasion.
  if (
    /^an?$/.test(words.word(nameStart - 1)) &&
    at - nameStart <= 2 &&
    joint.sign === Sign.None &&
    !clause.when &&
    !/^(appointment|table|flight|haircut|reservation)$/.test(before)
  )
    return false;
  const isLinked = joint.sign > Sign.None || before === WHEN;
  const isAfterThings = clause.kind === 'things';
  if (!opensOccasion(words, at, isLinked || isAfterThings ? 3 : 0)) return false;
  const date = dateAhead(words, at);
  if (!date) return false;
  if (isAfterThings)
    return (
      !isModifier(before) &&
      (opensOccasion(words, at, 0) ||
        (!startsWithGrocery(words, at) &&
          (isLinked || endsWithGrocery(words.tokens.slice(Math.max(0, at - 3), at)) > 0)))
    );
  if (isLinked)
    return (
      before !== WHEN ||
      joint.sign >= Sign.Link ||
      competes(clause.when ?? {}, date) ||
      (clause.kind === 'action' && hasDay(date))
    );
  const isInsideName =
    isModifier(before) || NAME_STARTERS.has(before) || PARTICLES.has(before) || clause.contentWords < 2;
  const isSecondDate = clause.when !== undefined && competes(clause.when, date);
  return (
    !isInsideName &&
    (isSecondDate ||
      NAME_STARTERS.has(words.word(at)) ||
      words.word(at + 1) === 'with' ||
      isPossessive(words.word(at)))
  );
}

function startsNewStatement(place: Place): boolean {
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

/** A date between two thoughts goes with the second when the first has no use for it. */
function startsWithDate(place: Place): boolean {
  const { words, clause, joint } = place;
  const date = words.tokens[place.at]?.when ?? {};
  let at = place.at;
  while (words.word(at) === WHEN) at++;
  if (at >= words.length || words.gap(at) >= Gap.Stop || jointAt(words, at).end > at) return false;
  const isLinked = joint.end > joint.start || (joint.sign >= Sign.Link && words.gap(at) < Gap.Comma);
  if (!isDate(date))
    return (
      Boolean(date.isPast) &&
      isLinked &&
      clause.kind !== 'statement' &&
      statementVerbAt(words, at) !== undefined
    );
  const isSecondDate = clause.when !== undefined && competes(clause.when, date) && !date.isLoose;
  const isOccasion = opensOccasion(words, at, 2);
  const isRequest = opensRequest(words, at) && !(words.has(REMINDER, at) && !isLinked);
  if (!isOccasion && !isRequest && !startsAction(words, at) && statementVerbAt(words, at) === undefined) {
    return isSecondDate && isLinked && !isFunctionWord(words.word(at));
  }
  if (isLinked || isSecondDate) return true;
  if (/^(by|before) /i.test(words.tokens[place.at]?.text ?? '')) return false;
  const ownDate = dateAhead(words, at);
  if (ownDate && competes(date, ownDate)) return false;
  const isWant = clause.kind === 'things' && !/^(buy|get|grab|up)$/.test(words.word(clause.bodyStart - 1));
  return (
    isWant ||
    (isOccasion &&
      !isRequest &&
      !date.isLoose &&
      clause.kind !== 'name' &&
      clause.contentWords > 1 &&
      !startsAction(words, at) &&
      !isModifier(place.before))
  );
}

/** "Dentist Monday, soccer Tuesday". */
function startsSecondDatedThing({ words, clause, at, before }: Place): boolean {
  if (before !== WHEN || !clause.when || (isFunctionWord(words.word(at)) && !DETERMINERS.has(words.word(at))))
    return false;
  const date = dateAhead(words, at);
  return date !== undefined && competes(clause.when, date);
}

function followsTurn(place: Place): boolean {
  const { words, clause, at, joint } = place;
  const word = words.word(at);
  if (joint.isSecondThought && clause.kind !== 'statement' && !(clause.kind === 'name' && isFinite(word)))
    return true;
  if (clause.kind === 'name' && !clause.when && isFinite(word) && !CONTRACTIONS.has(word)) return false;
  if (word === WHEN) return /then|after/.test(words.word(at - 1)) || startsWithDate(place);
  if (joint.isSecondThought)
    return opensRequest(words, at) || startsAction(words, at) || statementVerbAt(words, at) !== undefined;
  return !(PREPOSITIONS.has(word) || SUBORDINATORS.has(word)) || /^(for|on|if|when|what)$/.test(word);
}

/** Whether the open clause ends at this joint. */
export function endsClause(words: Words, clause: OpenClause, joint: Joint): boolean {
  const place: Place = { words, clause, joint, at: joint.end, before: words.word(joint.start - 1) };
  const { at, before } = place;
  if (at >= words.length || joint.gap >= Gap.Line)
    return joint.sign >= Sign.Turn || isDangling(words.word(at - 1)) || joint.gap >= Gap.Comma;
  const isUnfinished = clause.contentWords === 0 && clause.when?.leadMinutes === undefined;
  // Recognisers put full stops at pauses, also in the middle of a thought.
  if (joint.gap >= Gap.Stop)
    return (
      joint.end > joint.start ||
      !(/^(the|a|my|our)$/.test(before) || (isUnfinished && /^(to|need|buy|of)$/.test(before))) ||
      opensRequest(words, at)
    );
  if (joint.start < clause.heldUntil) return false;
  if (joint.sign === Sign.Sure || (joint.sign >= Sign.Link && words.has(SAVING_IT, at))) return true;
  if (clause.contentWords === 0 && !isUnfinished && at >= clause.bodyStart && clause.start > 0) {
    // After "remind me an hour before", only the name of the occasion can go on.
    return (
      joint.sign > Sign.None ||
      !/^(the|my|our|it|that|this)$/.test(words.word(at)) ||
      statementVerbAt(words, at) !== undefined
    );
  }
  if (isUnfinished)
    return (
      joint.start >= clause.bodyStart &&
      joint.sign >= Sign.Link &&
      joint.end > joint.start &&
      clause.hasLeadIn
    );
  if (
    isDangling(before) &&
    !(
      joint.sign >= Sign.Link &&
      joint.end > joint.start &&
      !SUBJECT_PRONOUNS.has(before) &&
      !isFinite(before)
    )
  ) {
    // A false start: "I need to call the, I need to email Bob".
    return (
      /^(the|a|my|to)$/.test(before) && plainlyOpensRequest(words, at) && /^(i|we)$/.test(words.word(at))
    );
  }
  if (joint.sign === Sign.Turn) return followsTurn(place);
  if (words.word(at) === WHEN) return startsWithDate(place);
  if (joint.start === clause.heldUntil && joint.sign >= Sign.Link && !isFunctionWord(words.word(at)))
    return true;
  if (
    joint.gap === Gap.Pause &&
    !isFunctionWord(words.word(joint.start)) &&
    !isModifier(before) &&
    clause.contentWords > 1 &&
    !isFinite(words.word(at))
  )
    return true;
  if (startsRequest(place)) return true;
  if (joint.start <= clause.awaitsVerbUntil && joint.sign < Sign.Link) return false;
  return (
    startsNewOccasion(place) ||
    startsNewAction(place) ||
    startsNewStatement(place) ||
    startsSecondDatedThing(place)
  );
}
