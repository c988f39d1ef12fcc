import { derivedEntryId, foldText, type Entry } from '@organizer/shared';
import { creation, edit } from './changes';
import type { ListTarget } from './list-target';
import { POSITION_STEP } from './lists/order';
import { entriesOf, isLive, keyOf, partsOf, rowsByThing } from './lists/things';
import type { Change, Tables } from './sync/tables';

export interface PlannedEntry {
  id: string;
  /** As the row will read. */
  text: string;
  /** Anything but 'added' means that the list already had the thing. */
  outcome: 'added' | 'unticked' | 'new-amount' | 'already-there';
}

export interface EntryPlan {
  /** One for each distinct thing, in the order given. */
  entries: PlannedEntry[];
  changes: Change[];
  undo: Change[];
}

const amountOf = (text: string): string => foldText(partsOf(text).amount ?? '');
const hasNewAmount = (text: string, old: string): boolean => !['', amountOf(old)].includes(amountOf(text));

function distinctThings(texts: string[]): Map<string, string> {
  const things = new Map<string, string>();
  for (const text of texts.map((each) => each.trim()).filter(Boolean)) {
    const earlier = things.get(keyOf(text));
    if (earlier === undefined || hasNewAmount(text, earlier)) things.set(keyOf(text), text);
  }
  return things;
}

/** The thing's own id, unless that row was reworded into another thing; everyone then takes the same next id. */
function idForThing(entries: Tables['entry'], listId: string, key: string): string {
  for (let attempt = 0; ; attempt += 1) {
    const id = derivedEntryId(listId, attempt === 0 ? key : `${key}\n${attempt}`);
    const holder = entries.get(id);
    if (!holder || keyOf(holder.text) === key) return id;
  }
}

function addAgain(plan: EntryPlan, row: Entry, wanted: string): void {
  const { id, listId, position, aisle, timesAdded, checked } = row;
  const text = hasNewAmount(wanted, row.text) ? wanted : row.text;
  if (checked) {
    plan.entries.push({ id, text, outcome: 'unticked' });
    plan.changes.push(
      creation('entry', id, { listId, text, position, aisle, checked: false, timesAdded: timesAdded + 1 }),
    );
    plan.undo.push(edit('entry', id, { text: row.text, checked, timesAdded }));
  } else if (text !== row.text) {
    plan.entries.push({ id, text, outcome: 'new-amount' });
    plan.changes.push(edit('entry', id, { text }));
    plan.undo.push(edit('entry', id, { text: row.text }));
  } else {
    plan.entries.push({ id, text, outcome: 'already-there' });
  }
}

/** What it takes to have these things open on the list, each once. The list is made if it is not there. */
export function planEntries(tables: Tables, target: ListTarget, texts: string[]): EntryPlan {
  const { id: listId, name, kind } = target;
  const plan: EntryPlan = { entries: [], changes: [], undo: [] };
  const things = distinctThings(texts);
  const rows = entriesOf(tables.entry, listId);
  const list = tables.list.get(listId);
  const isNewList = !list || !isLive(list);
  if (isNewList && things.size > 0) {
    plan.changes.push(creation('list', listId, { name, kind, aisleOrder: [] }));
    // A deleted list comes back empty.
    for (const { id } of rows.filter(isLive)) plan.changes.push(edit('entry', id, { deleted: true }));
  }

  const known = rowsByThing(rows);
  let position = rows.filter(isLive).reduce((last, row) => Math.max(last, row.position), 0);
  for (const [key, text] of things) {
    const row = known.get(key);
    if (row && isLive(row) && !isNewList) {
      addAgain(plan, row, text);
      continue;
    }
    const id = idForThing(tables.entry, listId, key);
    const memory = { aisle: row?.aisle ?? null, timesAdded: (row?.timesAdded ?? 0) + 1 };
    position += POSITION_STEP;
    plan.entries.push({ id, text, outcome: 'added' });
    plan.changes.push(creation('entry', id, { listId, text, position, checked: false, ...memory }));
    plan.undo.push(edit('entry', id, { deleted: true, timesAdded: row?.timesAdded ?? 1 }));
  }
  return plan;
}
