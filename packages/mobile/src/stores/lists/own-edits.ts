import { create } from 'zustand';
import { say } from '../notice.store';
import { commit } from '../records.store';
import type { Change } from '../sync/tables';

/** The user's latest edit, other than a tick. An open list rearranges for it, and scrolls to `revealId`. */
export const useOwnEdit = create<{ revealId?: string }>(() => ({}));

export function commitOwn(changes: Change[], revealId?: string): Promise<boolean> {
  const stored = commit(changes);
  useOwnEdit.setState({ revealId });
  return stored;
}

/** Commits, says what happened, and offers Undo when there is something to take back. */
export function commitAndSay(
  message: string,
  { changes, undo }: { changes: Change[]; undo: Change[] },
  revealId?: string,
): Promise<boolean> {
  say(message, undo.length > 0 ? () => commitOwn(undo) : undefined);
  return commitOwn(changes, revealId);
}
