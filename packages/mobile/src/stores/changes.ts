import { SCHEDULE_FIELDS, scheduleOf, type Item, type ItemFields, type RowKind } from '@organizer/shared';
import type { Change } from './sync/tables';

type FieldsOf<Action, Kind> = Extract<Change, { action: Action; kind: Kind }>['fields'];
type KindsFor<Action> = Extract<Change, { action: Action }>['kind'] & RowKind;

export function creation<Kind extends KindsFor<'create'>>(
  kind: Kind,
  rowId: string,
  fields: FieldsOf<'create', Kind>,
): Change {
  return { action: 'create', kind, rowId, fields } as Change;
}

/** Name only the fields that changed, so that other people's edits to the rest survive. */
export function edit<Kind extends KindsFor<'update'>>(
  kind: Kind,
  rowId: string,
  fields: FieldsOf<'update', Kind>,
): Change {
  return { action: 'update', kind, rowId, fields } as Change;
}

/** A change to any part of the schedule carries the whole of it. */
export function itemEdit(item: Item, fields: Partial<ItemFields>): Change {
  const movesSchedule = SCHEDULE_FIELDS.some((name) => name in fields);
  return edit('item', item.id, movesSchedule ? { ...scheduleOf(item), ...fields } : fields);
}
