import {
  foldText,
  ON_DEMAND_LIST_NAMES,
  onDemandListId,
  type List,
  type ListKind,
  type OnDemandKind,
} from '@organizer/shared';
import { newId } from '@/lib/ids';
import { isLive } from './lists/things';
import type { Tables } from './sync/tables';

/** A list to add to. It need not exist yet. */
export type ListTarget = Pick<List, 'id' | 'name' | 'kind'>;

export const liveLists = (lists: Tables['list']): List[] => [...lists.values()].filter(isLive);

function lastUsed(tables: Tables, lists: List[]): List | undefined {
  if (lists.length < 2) return lists[0];
  const ids = new Set(lists.map(({ id }) => id));
  const uses = lists.map(({ id, createdAt }) => ({ listId: id, updatedAt: createdAt }));
  let latest = uses.reduce((a, b) => (b.updatedAt > a.updatedAt ? b : a));
  for (const entry of tables.entry.values()) {
    if (entry.updatedAt > latest.updatedAt && ids.has(entry.listId)) latest = entry;
  }
  return tables.list.get(latest.listId);
}

/** A shared list comes first, so that a partner's "buy nappies" does not land where nobody else looks. */
function likeliest(tables: Tables, lists: List[]): List | undefined {
  const shared = lists.filter(({ members }) => members.length > 1);
  return lastUsed(tables, shared.length > 0 ? shared : lists);
}

/** Where spoken groceries or errands go when no list is named. */
export function usualTarget(tables: Tables, kind: OnDemandKind): ListTarget {
  const [profile] = tables.profile.values();
  if (!profile) throw new Error('A list was chosen before an account was opened');
  const lists = liveLists(tables.list).filter((list) => list.kind === kind);
  const chosen = lists.find(({ id }) => id === profile.groceryListId) ?? likeliest(tables, lists);
  return chosen ?? { id: onDemandListId(profile.id, kind), name: ON_DEMAND_LIST_NAMES[kind], kind };
}

/** The list that a spoken name means, or a new one of that name and kind. */
export function namedTarget(tables: Tables, name: string, kind: ListKind): ListTarget {
  const isNamed = (other: string): boolean => foldText(other) === foldText(name);
  const usual = kind === 'general' ? undefined : usualTarget(tables, kind);
  if (usual && isNamed(usual.name)) return usual;
  const named = likeliest(
    tables,
    liveLists(tables.list).filter((list) => isNamed(list.name)),
  );
  if (named) return named;
  const meansUsual = usual && kind !== 'general' && isNamed(ON_DEMAND_LIST_NAMES[kind]);
  return meansUsual ? usual : { id: newId(), name, kind };
}
