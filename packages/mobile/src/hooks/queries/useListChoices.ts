import type { List } from '@organizer/shared';
import { useMemo } from 'react';
import { liveLists, usualTarget } from '@/stores/list-target';
import { useRecords } from '@/stores/records.store';

export type ListChoice = Pick<List, 'id' | 'name' | 'kind'>;

/** The user's lists. With `offersUnmade`, also Groceries and Errands before their first use. */
export function useListChoices(offersUnmade: boolean): ListChoice[] {
  const tables = useRecords((state) => state.tables);
  return useMemo(() => {
    const usual = offersUnmade ? [usualTarget(tables, 'grocery'), usualTarget(tables, 'errand')] : [];
    const lists = [...usual, ...liveLists(tables.list)];
    return [...new Map(lists.map(({ id, name, kind }) => [id, { id, name, kind }])).values()];
  }, [tables, offersUnmade]);
}
