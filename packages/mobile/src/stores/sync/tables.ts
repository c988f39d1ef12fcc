import { rowsSchema, type RowKind, type RowOf, type Write } from '@organizer/shared';

export const ROW_KINDS = rowsSchema.keyof().options;

export type Row = RowOf<RowKind>;

/** Rows by kind and id, deleted ones included. A table or row is a new object only when it changed. */
export type Tables = { readonly [Kind in RowKind]: ReadonlyMap<string, RowOf<Kind>> };

export type RowMaps = Record<RowKind, Map<string, Row>>;

export function emptyRowMaps(): RowMaps {
  return Object.fromEntries(ROW_KINDS.map((kind) => [kind, new Map()])) as RowMaps;
}

export function copyTables(rows: RowMaps): Tables {
  return Object.fromEntries(ROW_KINDS.map((kind) => [kind, new Map(rows[kind])])) as RowMaps as Tables;
}

export interface RowRef {
  kind: RowKind;
  rowId: string;
}

type Unstamped<Each> = Each extends Write ? Pick<Each, 'action' | 'kind' | 'rowId' | 'fields'> : never;

/** What the user did to one row; the replica stamps it into a write. */
export type Change = Unstamped<Write>;
