import type { ListRef } from '../thoughts/destination';
import { Gap, type Token } from '../words/token';
import type { Words } from '../words/words';
import { endsClause } from './boundaries';
import { jointAt, Sign, type Joint } from './joints';
import { extend, openClause } from './open-clause';

export interface Clause {
  words: Words;
  /** What led into it, and the words of that. */
  joint: Joint;
  chatter: Token[];
}

/** Cuts the words into clauses of one thought each, leaving out the chatter between them. */
export function splitClauses(words: Words, lists: ListRef[], isInList: boolean): Clause[] {
  const clauses: Clause[] = [];
  let isBulleted = false;
  for (let opening = jointAt(words, 0); opening.end < words.length;) {
    const clause = openClause(words, opening.end, lists, isInList);
    if (opening.gap >= Gap.Line) isBulleted = opening.gap === Gap.Bullet;
    let joint: Joint;
    for (let at = clause.start; ;) {
      extend(clause, words, at++);
      joint = jointAt(words, at);
      if (at >= words.length) break;
      // A bulleted line is one thought, whatever it holds.
      if (isBulleted && joint.gap < Gap.Line) continue;
      if (at < clause.bodyStart && joint.gap < Gap.Stop) continue;
      if (!endsClause(words, clause, joint)) {
        while (at < joint.end && joint.end < words.length) extend(clause, words, at++);
      } else if (clause.isCondition && joint.sign < Sign.Sure) {
        Object.assign(clause, openClause(words, joint.end, lists, isInList), { start: clause.start });
        at = joint.end;
        if (at >= words.length) break;
      } else {
        break;
      }
    }
    clauses.push({
      words: words.slice(clause.start, joint.start),
      joint: opening,
      chatter: words.tokens.slice(opening.start, opening.end),
    });
    opening = joint;
  }
  return clauses;
}
