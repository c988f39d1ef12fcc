import type { ListKind } from '../../schemas/list.schema';
import { foldText } from '../../text/fold';
import { sentenceCase, textOf } from '../title';
import { AFTER_HEADING, BEFORE_LIST_NAME, DESTINATION, HEADING, NEW_LIST } from '../vocabulary/destinations';
import { ADDING, BUYING, NEEDING } from '../vocabulary/lead-ins';
import { PLAIN_VERBS } from '../vocabulary/verbs';
import { Gap, wordSet } from '../words/token';
import { isFinite, isFunctionWord } from '../words/word-kind';
import { countWords, type Match, type Words } from '../words/words';

export interface ListRef {
  name: string;
  /** Left out for a list that does not exist yet, whose things decide. */
  kind?: ListKind;
}

/** Where the speaker said that something goes. "The list" alone is `any`. */
export type Place = 'calendar' | 'chores' | 'errands' | 'shopping' | 'notes' | 'any' | ListRef;

export interface Destination {
  start: number;
  end: number;
  place: Place;
}

const KINDS = ['calendar', 'chores', 'errands', 'shopping', 'notes'] as const;
const LINKS = wordSet('to on onto in into under for from at my');
const VAGUE_NAME = /^(|current|new|usual|same|main|running|<when>)$/;
const LONGEST_NAME = 5;

const keyOf = (name: string): string =>
  foldText(name)
    .replace(/&/g, 'and')
    .replace(/^(the|my|our) | list$/g, '')
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/s$/, '');

const listKeys = new WeakMap<ListRef[], string[]>();

function listCalled(name: string, lists: ListRef[]): ListRef | undefined {
  const keys = listKeys.get(lists) ?? lists.map((list) => keyOf(list.name));
  listKeys.set(lists, keys);
  const key = keyOf(name);
  return key === '' ? undefined : lists[keys.indexOf(key)];
}

/** One of the user's own lists, by its name alone or with "list" after it. */
function ownListAt(words: Words, at: number, lists: ListRef[]): { list: ListRef; end: number } | undefined {
  if (lists.length === 0) return undefined;
  let found: { list: ListRef; end: number } | undefined;
  let name = '';
  for (
    let end = at + 1;
    end <= Math.min(at + LONGEST_NAME, words.length) && words.isUnbroken(at, end, Gap.Comma);
    end++
  ) {
    name += ` ${words.tokens[end - 1]?.text}`;
    const list = listCalled(name, lists);
    if (list) found = { list, end };
  }
  return found;
}

function placeOf(words: Words, { parts, end }: Match, lists: ListRef[]): Place {
  const kind = KINDS.find((name) => parts[name] !== undefined);
  if (kind) return kind;
  if (VAGUE_NAME.test(parts.name?.trim() ?? '')) return 'any';
  const name = textOf(words.tokens.slice(end - 1 - countWords(parts.name), end - 1));
  // "My packing list" finds "Beach packing", if no other list would do.
  const alike = lists.filter((list) =>
    foldText(list.name)
      .split(' ')
      .some((word) => keyOf(word) === keyOf(name)),
  );
  return (
    listCalled(name, lists) ?? (alike.length === 1 ? alike[0] : undefined) ?? { name: sentenceCase(name) }
  );
}

/** Finds "to my Costco list", "on the calendar" or "to Costco". */
export function findDestination(words: Words, lists: ListRef[]): Destination | undefined {
  for (let start = 0; start < words.length; start++) {
    const isInfinitive =
      words.word(start) === 'to' &&
      PLAIN_VERBS.has(words.word(start + 1)) &&
      words.word(start + 1) !== 'do' &&
      words.word(start + 2) !== 'list';
    if (!LINKS.has(words.word(start)) || isInfinitive) continue;
    const match = words.match(DESTINATION, start);
    const own = ownListAt(words, words.skip(BEFORE_LIST_NAME, start), lists);
    const after = own && words.word(own.end);
    const endsPhrase =
      own &&
      (words.gap(own.end) > Gap.None ||
        words.word(own.end - 1) === 'list' ||
        isFunctionWord(after ?? '') ||
        after === 'please' ||
        !match);
    if (own && endsPhrase && own.end >= (match?.end ?? 0) && !/^(from|at|for|my)$/.test(words.word(start)))
      return { start, end: own.end, place: own.list };
    if (match && words.isUnbroken(start, match.end, Gap.Comma))
      return { start, end: match.end, place: placeOf(words, match, lists) };
    if (own && own.end === words.length && words.word(start) !== 'my')
      return { start, end: own.end, place: own.list };
  }
  return undefined;
}

function newListPlace(words: Words, { start, parts }: Match, lists: ListRef[]): Place {
  const nameAt = start + countWords(parts.opening);
  const match = words.match(HEADING, nameAt);
  return match ? placeOf(words, match, lists) : 'any';
}

/** A destination that is said first: "Errands: …", "for Costco we need …". */
export function headingAt(words: Words, start: number, lists: ListRef[]): Destination | undefined {
  const newList = words.match(NEW_LIST, start);
  if (newList) return { start, end: newList.end, place: newListPlace(words, newList, lists) };
  const match = words.match(HEADING, start);
  const nameAt = words.skip(BEFORE_LIST_NAME, start);
  const own = ownListAt(words, nameAt, lists);
  const end = Math.max(match?.end ?? 0, own?.end ?? 0);
  const linkEnd = words.skip(AFTER_HEADING, end);
  const isSubject = linkEnd === end && isFinite(words.word(end)) && !/^(i|we)'/.test(words.word(end));
  if (end === 0 || isSubject || !words.isUnbroken(start, end, Gap.Comma)) return undefined;
  const place = own?.end === end ? own.list : match && placeOf(words, match, lists);
  const hasColon = words.tokens[end - 1]?.close.includes(':');
  const isRequestNext = [ADDING, NEEDING, BUYING].some((request) => words.has(request, end));
  const isNamedAsList =
    words.word(end - 1) === 'list' ||
    /^(errands|groceries)$/.test(words.word(end - 1)) ||
    (place === 'calendar' && end > start + 1);
  const isKnown = own?.end === end || (typeof place === 'string' && place !== 'any');
  const hasVerbInName =
    match?.end === end &&
    nameAt === start &&
    words.tokens
      .slice(start, end)
      .some(({ word }) => isFunctionWord(word) && !/^(to|for|of|my|the)$/.test(word));
  const isHeading =
    (hasColon && !hasVerbInName) ||
    (nameAt > start && isRequestNext) ||
    (isKnown && (isNamedAsList || words.gap(end) === Gap.Comma) && end < words.length);
  return place && isHeading ? { start, end: linkEnd, place } : undefined;
}
