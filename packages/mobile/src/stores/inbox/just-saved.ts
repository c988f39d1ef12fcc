import { create } from 'zustand';
import { useRecords } from '../records.store';

/** The items of the last save on this device. */
export const useJustSavedIds = create<{ ids: ReadonlySet<string> }>(() => ({ ids: new Set() }));

/** Returns what stops the watch. */
export function watchJustSaved(): () => void {
  return useRecords.subscribe(({ tables, pendingIds }, before) => {
    if (tables.item.size <= before.tables.item.size) return;
    const ids = [...pendingIds].filter((id) => tables.item.has(id) && !before.tables.item.has(id));
    if (ids.length > 0) useJustSavedIds.setState({ ids: new Set(ids) });
  });
}

export function forgetJustSaved(): void {
  useJustSavedIds.setState({ ids: new Set() });
}
