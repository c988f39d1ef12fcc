import {
  IRREGULAR_PARTICIPLES,
  IRREGULAR_PASTS,
  NOUN_VERBS,
  PLAIN_VERBS,
  REPORTING_VERBS,
  STATE_VERBS,
} from '../vocabulary/verbs';
import {
  ADJECTIVES,
  ADVERBS,
  AUXILIARIES,
  CONTRACTIONS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../vocabulary/word-classes';
import { WHEN, wordSet } from './token';

const TIME_WORDS =
  /^([a-z]{3,6}days?|today|tomorrow|tonight|next|daily|weekly|weekdays|lunchtime|eastern|central|pacific|mountain|[ecmp][sd]t)$/;
const LOOSE_WORDS = wordSet(
  'and but then plus oh okay please yeah wait sorry instead anyway remind gotta need make scratch never',
);
const NOT_PAST = wordSet(
  'need feed seed speed weed bed red shed bleed breed shred indeed hundred ted ned fred jared ahmed mohammed med',
);

export const isVerb = (word: string): boolean => PLAIN_VERBS.has(word) || NOUN_VERBS.has(word);

export const isPossessive = (word: string): boolean =>
  word.endsWith("'s") && !CONTRACTIONS.has(word) && word !== "let's";

export const endsInEd = (word: string): boolean =>
  word.length > 3 && word.endsWith('ed') && !NOT_PAST.has(word);

export const isParticiple = (word: string): boolean => endsInEd(word) || IRREGULAR_PARTICIPLES.has(word);

export const isPastTense = (word: string): boolean => IRREGULAR_PASTS.has(word) || endsInEd(word);

/** A verb that shows a tense, and so makes a statement. Words in "ed" are left out: most describe a thing. */
export const isFinite = (word: string): boolean =>
  AUXILIARIES.has(word) || CONTRACTIONS.has(word) || STATE_VERBS.has(word) || IRREGULAR_PASTS.has(word);

export const isFunctionWord = (word: string): boolean =>
  DETERMINERS.has(word) ||
  PREPOSITIONS.has(word) ||
  SUBORDINATORS.has(word) ||
  SUBJECT_PRONOUNS.has(word) ||
  OBJECT_PRONOUNS.has(word) ||
  AUXILIARIES.has(word) ||
  CONTRACTIONS.has(word) ||
  PARTICLES.has(word) ||
  ADVERBS.has(word) ||
  word === 'and' ||
  word === 'but';

/** Whether a number before this word stands alone, and so can be a time, instead of counting it. */
export const canFollowNumber = (word: string): boolean =>
  !/^[a-z]/.test(word) ||
  isFunctionWord(word) ||
  LOOSE_WORDS.has(word) ||
  TIME_WORDS.test(word) ||
  PLAIN_VERBS.has(word) ||
  /^(call|meeting|appointment|lunch|dinner|drop)$/.test(word);

/** Whether a thought that stopped at this word would be unfinished. */
export const isDangling = (word: string): boolean =>
  word !== WHEN &&
  ((DETERMINERS.has(word) && !/^(her|this|these|those|all|both)$/.test(word)) ||
    (PREPOSITIONS.has(word) && !PARTICLES.has(word)) ||
    (SUBORDINATORS.has(word) && word !== 'that') ||
    (SUBJECT_PRONOUNS.has(word) && !/^(it|there|you)$/.test(word)) ||
    AUXILIARIES.has(word) ||
    CONTRACTIONS.has(word) ||
    REPORTING_VERBS.has(word) ||
    /^(and|but|please|let's|gonna|gotta|wanna|be|not|never|always|really|just|also|only|usually|probably)$/.test(
      word,
    ));

/** Whether the next word is likely to be a noun that this one describes. */
export const isModifier = (word: string): boolean =>
  ADJECTIVES.has(word) || isPossessive(word) || DETERMINERS.has(word);
