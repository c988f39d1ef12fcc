import { CONTRACTIONS, PREPOSITIONS, SUBJECT_PRONOUNS, SUBORDINATORS } from '../vocabulary/word-classes';
import { phrase } from '../words/phrase';
import { Gap, WHEN } from '../words/token';
import { isDangling, isFinite, isFunctionWord, isModifier } from '../words/word-kind';
import type { Words } from '../words/words';
import { Sign, type Joint } from './joints';
import type { OpenClause } from './open-clause';
import { opensRequest, plainlyOpensRequest } from './openings';
import { startsAction, statementVerbAt } from './shape';
import { startsNewAction } from './new-action';
import { startsNewOccasion, startsWithDate, startsSecondDatedThing } from './new-dated-thought';
import { startsRequest } from './new-request';
import { startsNewStatement } from './new-statement';
import type { Place } from './place';

const SAVING_IT = phrase('(add|put) (it|that|them|this) (on|to|in|onto) (my|the|our) _{0,3} (list|calendar)');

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
