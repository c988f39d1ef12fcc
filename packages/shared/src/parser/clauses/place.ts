import { wordSet } from '../words/token';
import type { Words } from '../words/words';
import { type Joint } from './joints';
import type { OpenClause } from './open-clause';

/** A place where the open clause could end. */
export interface Place {
  words: Words;
  clause: OpenClause;
  joint: Joint;
  /** The first word after the joint, and the last before it. */
  at: number;
  before: string;
}

const TELLING = wordSet('tell told telling remind know warn text message');

export const isAfterTelling = ({ words, joint }: Place): boolean =>
  [1, 2, 3].some((back) => TELLING.has(words.word(joint.start - back)));
