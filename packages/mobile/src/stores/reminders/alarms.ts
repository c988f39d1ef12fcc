import { isOpen, timingOf, toWall, type Item, type Ring } from '@organizer/shared';
import { formatTiming } from '@/lib/format-timing';
import type { Alarm } from '@/lib/notifications/types';

/** What an alarm is about. It is all in the id, which is all that both platforms hand back reliably. */
export interface AlarmSubject {
  itemId: string;
  at: string | null;
  time: number;
}

export function toAlarm({ item, at, time }: Ring, homeZone: string): Alarm {
  // The words are read on the day that it rings.
  const viewpoint = { homeZone, today: toWall(time, homeZone).day };
  return {
    id: [item.id, at ?? '', time].join('_'),
    time,
    title: item.title,
    body: formatTiming({ at, until: null, zone: item.zone, repeat: null }, viewpoint),
  };
}

export function subjectOf(alarmId: string): AlarmSubject {
  const [itemId = '', at, time] = alarmId.split('_');
  return { itemId, at: at || null, time: Number(time) };
}

/** Whether the occurrence still waits: it is not done, deleted or moved to later. */
export function isStillDue({ at }: AlarmSubject, item: Item | undefined): item is Item {
  return item !== undefined && isOpen(item) && (timingOf(item).at ?? '') <= (at ?? '');
}
