import { HAVING } from '../vocabulary/lead-ins';
import { WHEN } from '../words/token';
import { Sign } from './joints';
import { dateAhead, opensRequest, plainlyOpensRequest } from './openings';
import { type Place, isAfterTelling } from './place';

export function startsRequest(place: Place): boolean {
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
