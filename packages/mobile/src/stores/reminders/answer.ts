import { DAY_MS, occurrenceAfter, SNOOZE_MINUTES } from '@organizer/shared';
import { openItem, openReview } from '@/lib/navigation';
import type { AnswerKind } from '@/lib/notifications/types';
import { loadDeviceMemory, remember } from '../device-memory.store';
import { finishItem, snoozeItem } from '../item-actions';
import { selectProfile, useRecords } from '../records.store';
import { isStillDue, subjectOf } from './alarms';
import { isDraftAlarm } from './draft-alarms';
import { reconcileReminders } from './reconcile';

/** Any answer ends "keep reminding me". One that comes twice, or after the item was done elsewhere, changes nothing. */
export async function answerAlarm(alarmId: string, kind: AnswerKind | 'dismiss'): Promise<void> {
  const subject = subjectOf(alarmId);
  const { answeredAt } = await loadDeviceMemory(selectProfile(useRecords.getState()).id);
  const now = Date.now();
  const recent = Object.entries(answeredAt).filter(([, time]) => time > now - DAY_MS);
  remember({ answeredAt: { ...Object.fromEntries(recent), [subject.itemId]: now } });

  const item = useRecords.getState().tables.item.get(subject.itemId);
  if (kind === 'open') (isDraftAlarm(subject) ? openReview : openItem)(subject.itemId);
  if (isStillDue(subject, item)) {
    // Done is for the occurrence that rang: answering yesterday's leaves today's open.
    if (kind === 'done') finishItem(item, subject.at === null ? null : occurrenceAfter(item, subject.at));
    if (kind === 'snooze') snoozeItem(item, SNOOZE_MINUTES);
  }
  await reconcileReminders();
}
