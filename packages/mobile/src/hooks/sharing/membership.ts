import type { List, Member } from '@organizer/shared';
import { deleteMember } from '@/api/endpoints/sharing';
import { goBack } from '@/lib/navigation';
import { say } from '@/stores/notice.store';
import { requestSync } from '@/stores/records.store';

export const nameOf = ({ displayName }: Pick<Member, 'displayName'>): string => displayName || 'Someone';

export async function removeMember(list: List, member: Member): Promise<void> {
  await deleteMember(list.id, member.userId);
  await requestSync();
  say(`${nameOf(member)} was removed`);
}

export async function leaveList(list: List, userId: string): Promise<void> {
  // What is still queued for the list would be refused afterwards.
  await requestSync();
  await deleteMember(list.id, userId);
  goBack();
  say(`You left ${list.name}`);
  await requestSync();
}
