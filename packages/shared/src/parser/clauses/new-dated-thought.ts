import { endsWithGrocery, startsWithGrocery } from '../thoughts/groceries';
import { NAME_STARTERS } from '../vocabulary/events';
import { ARRANGING, HAVING, REMINDER } from '../vocabulary/lead-ins';
import { DETERMINERS, PARTICLES } from '../vocabulary/word-classes';
import { competes, hasDay, isDate } from '../when/when';
import { Gap, WHEN } from '../words/token';
import { isFunctionWord, isModifier, isPossessive } from '../words/word-kind';
import { jointAt, Sign } from './joints';
import { dateAhead, opensOccasion, opensRequest } from './openings';
import { startsAction, statementVerbAt } from './shape';
import type { Place } from './place';

export function startsNewOccasion({ words, clause, at, joint, before }: Place): boolean {
  if (clause.kind === 'name' && !clause.when) return false;
  // "Bring them dinner".
  if (
    joint.sign === Sign.None &&
    clause.contentWords === 2 &&
    /^(bring|make|cook|buy|take|get|order)$/.test(words.word(clause.bodyStart)) &&
    /^(them|her|him|us)$/.test(before)
  )
    return false;
  if (at === words.skip(HAVING, clause.bodyStart)) return false;
  const nameStart = words.skip(ARRANGING, clause.bodyStart);
  // "Book a wine tasting session" names one occasion.
  if (
    /^(an?|one)$/.test(words.word(nameStart - 1)) &&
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

/** A date between two thoughts goes with the second when the first has no use for it. */
export function startsWithDate(place: Place): boolean {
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
export function startsSecondDatedThing({ words, clause, at, before }: Place): boolean {
  if (before !== WHEN || !clause.when || (isFunctionWord(words.word(at)) && !DETERMINERS.has(words.word(at))))
    return false;
  const date = dateAhead(words, at);
  return date !== undefined && competes(clause.when, date);
}
