import type { Entry } from '@organizer/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { entriesOf, isOpen } from '@/stores/lists/things';
import { arrivalNotice } from '@/stores/lists/wording';
import { sayQuietly, useNoticeStore } from '@/stores/notice.store';
import { selectProfile, useRecords } from '@/stores/records.store';

/** Says "Sam added eggs" while the list is in view, but never in place of an Undo that is still on offer. */
export function useListNews(listId: string): void {
  useFocusEffect(
    useCallback(() => {
      const unsaid: Entry[] = [];
      const tell = (): void => {
        const records = useRecords.getState();
        const list = records.tables.list.get(listId);
        if (!list || useNoticeStore.getState().notice?.undo) return;
        const news = arrivalNotice(unsaid.splice(0), list, selectProfile(records).id);
        if (news) sayQuietly(news);
      };
      const stops = [
        useNoticeStore.subscribe(tell),
        useRecords.subscribe(({ tables: { entry: now } }, { tables: { entry: before } }) => {
          if (now === before) return;
          const wasAdded = (entry: Entry): boolean =>
            isOpen(entry) && entry.timesAdded > (before.get(entry.id)?.timesAdded ?? 0);
          unsaid.push(...entriesOf(now, listId).filter(wasAdded));
          tell();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    }, [listId]),
  );
}
