import type { Capture } from '../schemas/capture.schema';
import type { Entry } from '../schemas/entry.schema';
import type { Item } from '../schemas/item.schema';
import type { List } from '../schemas/list.schema';
import type { SearchHit, SearchQuery } from '../schemas/search.schema';
import { foldText } from '../text/fold';
import { DAY_MS, dayOfMoment, fromWall } from '../time/wall-clock';
import { occurrencesFrom } from './repeat';

/** Rows by id, deleted ones included. */
export interface SearchTables {
  item: ReadonlyMap<string, Item>;
  entry: ReadonlyMap<string, Entry>;
  list: ReadonlyMap<string, List>;
  capture: ReadonlyMap<string, Capture>;
}

/** A row made ready for matching. The texts are folded. */
interface Searchable {
  hit: { kind: 'item'; row: Item } | { kind: 'entry'; row: Entry };
  type: SearchQuery['type'];
  status: Item['status'];
  hasReminder: boolean;
  /** The first and last instant that it takes up. Something undated counts as of when it was made. */
  first: number;
  last: number;
  allDay: boolean;
  title: string;
  body: string;
  transcript: string;
}

type SearchIndex = readonly Searchable[];

// Rows are replaced, never changed, so each is folded once however often the index is rebuilt.
const searchables = new WeakMap<Item | Entry, Searchable>();
const transcripts = new WeakMap<Capture, string>();

function once<Row extends object, Value>(cache: WeakMap<Row, Value>, row: Row, make: () => Value): Value {
  const value = cache.get(row) ?? make();
  cache.set(row, value);
  return value;
}

function fromItem(row: Item): Searchable {
  const at = row.startAt ?? row.dueAt;
  const first = Date.parse(at ?? row.createdAt);
  return {
    hit: { kind: 'item', row },
    type: row.type,
    status: row.status,
    hasReminder: row.remindMin !== null || row.reminderAt !== null,
    first,
    // An event that ends at midnight takes up nothing of the next day.
    last: row.endAt ? Math.max(first, Date.parse(row.endAt) - Number(!row.allDay)) : first,
    allDay: row.allDay && at !== null,
    title: foldText(row.title),
    body: row.body ? foldText(row.body) : '',
    transcript: '',
  };
}

function fromEntry(row: Entry): Searchable {
  const time = Date.parse(row.updatedAt);
  return {
    hit: { kind: 'entry', row },
    type: 'entry',
    status: row.checked ? 'done' : 'open',
    hasReminder: false,
    first: time,
    last: time,
    allDay: false,
    title: foldText(row.text),
    body: '',
    transcript: '',
  };
}

function openThenNewest(a: Searchable, b: Searchable): number {
  const [left, right] = [a.hit.row, b.hit.row];
  if ((a.status === 'open') !== (b.status === 'open')) return a.status === 'open' ? -1 : 1;
  if (left.updatedAt !== right.updatedAt) return left.updatedAt > right.updatedAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/** Everything that can be found. Build it when the tables change, and search it on every keystroke. */
export function buildSearchIndex(tables: SearchTables): SearchIndex {
  const index: Searchable[] = [];
  for (const item of tables.item.values()) {
    if (item.deletedAt) continue;
    const searchable = once(searchables, item, () => fromItem(item));
    const capture = item.captureId ? tables.capture.get(item.captureId) : undefined;
    const transcript =
      capture && !capture.deletedAt ? once(transcripts, capture, () => foldText(capture.transcript)) : '';
    index.push({ ...searchable, transcript });
  }
  for (const entry of tables.entry.values()) {
    const isOnLiveList = tables.list.get(entry.listId)?.deletedAt === null;
    if (isOnLiveList && !entry.deletedAt) index.push(once(searchables, entry, () => fromEntry(entry)));
  }
  return index.sort(openThenNewest);
}

function dateFilter({ from, to }: SearchQuery, zone: string): (searchable: Searchable) => boolean {
  // Whole days are stored as UTC midnights, and are the same dates in every zone.
  const firstDay = from ? Date.parse(from) : -Infinity;
  const dayAfter = to ? Date.parse(to) + DAY_MS : Infinity;
  const start = from ? fromWall({ day: from, minutes: 0 }, zone) : -Infinity;
  const end = to ? fromWall({ day: to, minutes: 24 * 60 }, zone) : Infinity;
  return ({ hit, allDay, first, last }) => {
    if (first >= (allDay ? dayAfter : end)) return false;
    if (last >= (allDay ? firstDay : start)) return true;
    if (hit.kind === 'entry' || hit.row.repeat === null) return false;
    const [next] = occurrencesFrom(hit.row, start, zone);
    return next !== undefined && (!to || dayOfMoment(next.at, zone) <= to);
  };
}

/** The furthest place that it takes to find every word, or null when one is nowhere. */
function placeOf({ title, body, transcript }: Searchable, words: string[]): SearchHit['foundIn'] | null {
  let place: SearchHit['foundIn'] = 'title';
  for (const word of words) {
    if (title.includes(word)) continue;
    if (body.includes(word)) place = place === 'transcript' ? place : 'body';
    else if (transcript.includes(word)) place = 'transcript';
    else return null;
  }
  return place;
}

/** What has every word of the query, in any order, and passes its filters. Matches in the title come first. */
export function search(index: SearchIndex, query: SearchQuery, zone: string): SearchHit[] {
  const { type, status, listId, hasReminder } = query;
  const words = foldText(query.q).split(' ').filter(Boolean);
  const isInRange = dateFilter(query, zone);
  const hits: Record<SearchHit['foundIn'], SearchHit[]> = { title: [], body: [], transcript: [] };
  for (const searchable of index) {
    const passes =
      (type === undefined || searchable.type === type) &&
      (status === undefined || searchable.status === status) &&
      (listId === undefined || searchable.hit.row.listId === listId) &&
      (hasReminder === undefined || searchable.hasReminder === hasReminder);
    const foundIn = passes && placeOf(searchable, words);
    if (foundIn && isInRange(searchable)) hits[foundIn].push({ ...searchable.hit, foundIn });
  }
  return hits.title.concat(hits.body, hits.transcript);
}
