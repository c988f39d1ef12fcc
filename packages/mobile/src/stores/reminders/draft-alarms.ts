import { reminderTime } from '@organizer/shared';
import { AppState } from 'react-native';
import type { Alarm } from '@/lib/notifications/types';
import { useDrafts, waitingDrafts } from '../drafts.store';
import type { Draft } from '../drafts/draft';
import { reviewOf } from '../drafts/review';
import { useRecords } from '../records.store';
import type { AlarmSubject } from './alarms';

// Stands where an item's alarm has its occurrence; the draft's id stands for the item's.
const DRAFT_MARK = 'draft';
// Words arrive many times a second.
const SETTLE_MS = 1000;

const allWaiting = (): Draft[] =>
  waitingDrafts(useDrafts.getState().drafts, useRecords.getState().tables.capture);

export const isDraftAlarm = ({ at }: AlarmSubject): boolean => at === DRAFT_MARK;
export const waitingDraftOf = ({ itemId }: AlarmSubject): Draft | undefined =>
  allWaiting().find(({ id }) => id === itemId);

/** Words that never got through Review still speak up at the time that was spoken. */
export function draftAlarms(now: number): Alarm[] {
  const alarms = allWaiting().flatMap((draft) =>
    reviewOf(draft).cards.flatMap(({ type, title, timing: { at, zone } }): Alarm[] => {
      const time = at === null || type === 'note' || type === 'entry' ? null : reminderTime(at, 0, zone, now);
      if (time === null) return [];
      const id = [draft.id, DRAFT_MARK, time].join('_');
      return [{ id, time, title, body: 'Not saved yet. Tap to review.', onlyOpens: true }];
    }),
  );
  return [...new Map(alarms.map((alarm) => [alarm.id, alarm])).values()];
}

/** Calls back soon after the drafts change, and at once if the app is left first. Returns what stops it. */
export function watchDrafts(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function flush(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    onChange();
  }
  const unsubscribe = useDrafts.subscribe(() => (timer ??= setTimeout(flush, SETTLE_MS)));
  const appState = AppState.addEventListener('change', flush);
  return () => {
    clearTimeout(timer);
    unsubscribe();
    appState.remove();
  };
}
