import { isOnDemandList, mayUseListId } from '@organizer/shared';
import { ownerOnly } from '../../common/refusal';
import { Prisma } from '../../generated/client';
import { addMember, listOfMember, removeMembers } from '../members/membership';
import type { Stored } from '../rows/row-tables';
import { type Batch, blankRow, type Edit, idTaken, restoring } from './batch';

type Creation = Edit<'list'> & { action: 'create' };

/** "Buy milk" after deleting Groceries must bring back neither its old entries nor its old members. */
async function reviveEmpty(
  batch: Batch,
  list: Stored<'list'>,
  deletedAt: string,
  edit: Creation,
): Promise<void> {
  const { change, userId } = batch;
  const overriding = { ...edit.stamp, baseRev: Infinity };
  // The entries went with the list, so whatever was added offline since then still wins.
  const deletion = { ...overriding, time: Date.parse(deletedAt) };
  await change.load('entry', Prisma.sql`t."listId" = ${list.id}::uuid`);
  for (const entry of change.all('entry')) {
    if (entry.listId === list.id && !entry.deletedAt)
      change.merge('entry', entry, { deleted: true }, deletion);
  }
  const others = list.members.map((member) => member.userId).filter((id) => id !== userId);
  removeMembers(change, change.merge('list', list, restoring(edit.fields), overriding), others);
  await change.tx.invite.deleteMany({ where: { listId: list.id } });
}

async function createList(batch: Batch, edit: Creation): Promise<void> {
  const { change, userId } = batch;
  const { rowId, fields, stamp } = edit;
  const known = change.get('list', rowId);
  const isForeign = known ? known.ownerId !== userId : batch.accountIds.includes(rowId);
  if (isForeign || !mayUseListId(userId, rowId)) throw idTaken();

  if (!known) {
    const blank = blankRow(edit);
    const fresh = { ...blank, ...fields, ownerId: userId, createdAt: blank.updatedAt, members: [] };
    change.addScope(rowId);
    const list = change.merge('list', fresh, restoring(fields), stamp);
    addMember(change, list, { userId, role: 'owner', joinedAt: list.createdAt });
  } else if (!isOnDemandList(userId, rowId)) {
    change.merge('list', known, restoring(fields), stamp);
  } else if (known.deletedAt) {
    await reviveEmpty(batch, known, known.deletedAt, edit);
  }
}

export async function applyList(batch: Batch, edit: Edit<'list'>): Promise<void> {
  if (edit.action === 'create') return createList(batch, edit);
  const { change, userId } = batch;
  const list = listOfMember(change, edit.rowId, userId);
  if (list.ownerId === userId) {
    change.merge('list', list, restoring(edit.fields), edit.stamp);
    return;
  }
  const isDeleted = list.deletedAt !== null;
  const { aisleOrder, name = list.name, kind = list.kind, deleted = isDeleted } = edit.fields;
  if (name !== list.name || kind !== list.kind) throw ownerOnly('rename it or change its kind');
  if (deleted !== isDeleted) throw ownerOnly('delete or restore it');
  change.merge('list', list, { aisleOrder }, edit.stamp);
}
