import type { List, Member } from '@organizer/shared';
import { notFound } from '../../common/refusal';
import { Prisma } from '../../generated/client';
import type { Change } from '../rows/change';
import type { Stored } from '../rows/row-tables';

export function isMember(list: Pick<List, 'members'> | undefined, userId: string): boolean {
  return list?.members.some((member) => member.userId === userId) ?? false;
}

/** A loaded list that the user belongs to. To anyone else it does not exist. */
export function listOfMember(change: Change, listId: string, userId: string): Stored<'list'> {
  const list = change.get('list', listId);
  if (!list || !isMember(list, userId)) throw notFound('list');
  return list;
}

export async function lockList(change: Change, listId: string): Promise<Stored<'list'> | undefined> {
  await change.lock(Prisma.sql`${[listId]}`);
  return (await change.load('list', [listId]))[0];
}

/** Locks and loads a list, but never for a stranger, who must not make its members wait. */
export async function lockListOfMember(
  change: Change,
  listId: string,
  userId: string,
): Promise<Stored<'list'>> {
  if (await change.tx.membership.count({ where: { listId, userId } })) await lockList(change, listId);
  return listOfMember(change, listId, userId);
}

export function addMember(change: Change, list: Stored<'list'>, member: Omit<Member, 'displayName'>): void {
  // Names are read from the accounts whenever a list is.
  change.put('list', { ...list, members: [...list.members, { ...member, displayName: '' }] });
  change.beforeCommit(() => change.tx.membership.create({ data: { ...member, listId: list.id } }));
  change.afterCommit(() => {
    change.live.join(member.userId, list.id);
    change.live.announce('member:changed', list.id);
  });
}

export function removeMembers(change: Change, list: Stored<'list'>, userIds: string[]): void {
  change.put('list', { ...list, members: list.members.filter(({ userId }) => !userIds.includes(userId)) });
  change.beforeCommit(() =>
    change.tx.membership.deleteMany({ where: { listId: list.id, userId: { in: userIds } } }),
  );
  change.afterCommit(() => {
    for (const userId of userIds) change.live.leave(userId, list.id);
    change.live.announce('member:changed', list.id);
  });
}
