import { buildSearchIndex, search, type SearchHit, type SearchQuery } from '@organizer/shared';
import { useMemo } from 'react';
import { useProfile } from './useProfile';
import { useTablesInView } from './useTablesInView';

/** Null until there is a word or a filter to search by. Everything is on the device, so it needs no network. */
export function useSearch(query: SearchQuery): SearchHit[] | null {
  const { homeZone } = useProfile();
  const { item, entry, list, capture } = useTablesInView();
  const index = useMemo(() => buildSearchIndex({ item, entry, list, capture }), [item, entry, list, capture]);
  return useMemo(() => {
    const { q, ...filters } = query;
    const isAsking = q.trim() !== '' || Object.values(filters).some((value) => value !== undefined);
    return isAsking ? search(index, query, homeZone) : null;
  }, [index, query, homeZone]);
}
