import { HttpStatus } from '@nestjs/common';
import type { Mergeable, RowKind, Stamp, Write } from '@organizer/shared';
import { Refusal } from '../../common/refusal';
import type { Change } from '../rows/change';

type Stamped<Given> = Given extends Write
  ? Pick<Given, 'kind' | 'action' | 'rowId' | 'fields'> & { stamp: Stamp }
  : never;

/** A valid write, timed by the server's clock. */
export type Edit<Kind extends RowKind = RowKind> = Stamped<Extract<Write, { kind: Kind }>>;

/** What a member did that the others are told of. */
export interface Activity {
  verb: 'added' | 'checked off';
  text: string;
}

/** One user's writes in one transaction. A write that is refused must throw before it changes anything. */
export interface Batch {
  userId: string;
  change: Change;
  /** The lists that are locked. */
  listIds: string[];
  /** Among the ids of the lists to be created, those that are an account's. */
  accountIds: string[];
  /** The first activity on each list. */
  activity: Map<string, Activity>;
}

/** A row before its first write. */
export function blankRow({ rowId, stamp }: Edit): Mergeable & { id: string } {
  return {
    id: rowId,
    rev: 0,
    updatedAt: new Date(stamp.time).toISOString(),
    deletedAt: null,
    contenders: {},
  };
}

/** An edit restores a deleted row. */
export function restoring<Fields extends object>(fields: Fields): Fields & { deleted: boolean } {
  return { ...fields, deleted: 'deleted' in fields && fields.deleted === true };
}

export const idTaken = (): Refusal =>
  new Refusal(
    HttpStatus.CONFLICT,
    'id_taken',
    'This could not be saved because its id is taken. Please add it again.',
  );
