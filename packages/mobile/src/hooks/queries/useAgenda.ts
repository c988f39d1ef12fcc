import { agendaOf, type AgendaDay } from '@organizer/shared';
import { useMemo } from 'react';
import { useProfile } from './useProfile';
import { useTablesInView } from './useTablesInView';

export function useAgenda(firstDay: string, dayCount: number): AgendaDay[] {
  const { homeZone } = useProfile();
  const { item, imported } = useTablesInView();
  return useMemo(
    () => agendaOf({ items: item.values(), imported: imported.values() }, firstDay, dayCount, homeZone),
    [item, imported, firstDay, dayCount, homeZone],
  );
}
