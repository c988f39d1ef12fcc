import type { Item } from '@organizer/shared';
import { notifier } from '@/lib/notifications/notifier';
import { useRecords, type RecordsState } from '../records.store';
import { answerAlarm } from './answer';
import { watchDrafts } from './draft-alarms';
import { reconcileReminders } from './reconcile';
import { onReminderSaved, reportReminderFailure, useReminderStatus } from './status';

const hasReminder = (item: Item | undefined): boolean => Boolean(item?.snoozedUntil ?? item?.reminderAt);

/** Only this device's own writes are pending, so a reminder that syncs in never brings up the prompt. */
function isReminderSaved({ tables, pendingIds }: RecordsState, before: RecordsState): boolean {
  return [...pendingIds].some(
    (id) => hasReminder(tables.item.get(id)) && !hasReminder(before.tables.item.get(id)),
  );
}

/** Keeps the notifications in step with every edit and sync, and takes their answers. Returns what stops it. */
export function watchReminders(): () => void {
  const reconcile = (): void => void reconcileReminders();
  const stops = [
    useRecords.subscribe((records, before) => {
      const { item, profile } = records.tables;
      if (item === before.tables.item && profile === before.tables.profile) return;
      if (isReminderSaved(records, before)) onReminderSaved().catch(reportReminderFailure);
      reconcile();
    }),
    useReminderStatus.subscribe(({ isAsking }, before) => before.isAsking && !isAsking && reconcile()),
    watchDrafts(reconcile),
    notifier.listen({ onRing: reconcile, onAnswer: (id, kind) => void answerAlarm(id, kind) }),
  ];
  return () => stops.forEach((stop) => stop());
}
