import { DAY_MS, MOST_RINGS, upcomingRings, type Item } from '@organizer/shared';
import { notifier } from '@/lib/notifications/notifier';
import type { Alarm } from '@/lib/notifications/types';
import { loadDeviceMemory, type DeviceMemory } from '../device-memory.store';
import { draftsLoaded } from '../drafts.store';
import { selectProfile, useRecords } from '../records.store';
import { useSession } from '../session.store';
import { isStillDue, subjectOf, toAlarm } from './alarms';
import { draftAlarms, isDraftAlarm, waitingDraftOf } from './draft-alarms';
import { reportReminderFailure, reportReminderStatus } from './status';

/**
 * The words of each alarm that this run of the app has set. A fresh run sets them all again,
 * because Android still lists the alarms that a force stop has dropped.
 */
const armed = new Map<string, string>();
const wordsOf = ({ title, body }: Alarm): string => `${title}\n${body}`;

function isUnanswered(
  alarmId: string,
  items: ReadonlyMap<string, Item>,
  { answeredAt }: DeviceMemory,
): boolean {
  const subject = subjectOf(alarmId);
  if (isDraftAlarm(subject))
    return !!waitingDraftOf(subject) && subject.time > (answeredAt[subject.itemId] ?? 0);
  const item = items.get(subject.itemId);
  if (!isStillDue(subject, item)) return false;
  const snoozedUntil = item.snoozedUntil === null ? 0 : Date.parse(item.snoozedUntil);
  return subject.time >= snoozedUntil && subject.time > (answeredAt[item.id] ?? 0);
}

async function arm(alarms: Alarm[], scheduledIds: string[]): Promise<void> {
  const isSet = (alarm: Alarm): boolean =>
    scheduledIds.includes(alarm.id) && armed.get(alarm.id) === wordsOf(alarm);
  const missing = alarms.filter((alarm) => !isSet(alarm));
  armed.clear();
  for (const alarm of alarms) armed.set(alarm.id, wordsOf(alarm));
  const schedule = (alarm: Alarm): Promise<unknown> =>
    notifier.schedule(alarm).catch((failure: unknown) => {
      armed.delete(alarm.id);
      // iOS refuses a time that has slipped into the present meanwhile. Any other refusal must be shown.
      if (alarm.time > Date.now() + 1000) throw failure;
    });
  await Promise.all(missing.map(schedule));
}

async function reconcile(): Promise<void> {
  const [scheduledIds, shownIds] = await Promise.all([notifier.scheduledIds(), notifier.shownIds()]);
  const { session } = useSession.getState();
  if (session === null) {
    await Promise.all([
      ...scheduledIds.map((id) => notifier.cancel(id)),
      ...shownIds.map((id) => notifier.dismiss(id)),
    ]);
    return;
  }
  const [memory] = await Promise.all([loadDeviceMemory(session.profile.id), draftsLoaded()]);
  const permission = await notifier.permission();
  // Signing out meanwhile has queued a run of its own.
  if (useSession.getState().session === null) return;
  const records = useRecords.getState();
  const items = records.tables.item;
  const now = Date.now();
  const rings = upcomingRings(items.values(), now, memory.answeredAt);
  reportReminderStatus(permission, rings.length > 0);

  const canRing = permission === 'granted' || notifier.ringsInPage;
  const ofItems = canRing ? rings.map((ring) => toAlarm(ring, selectProfile(records).homeZone)) : [];
  const ofDrafts = permission === 'granted' ? draftAlarms(now) : [];
  const alarms = [...ofItems, ...ofDrafts].sort((a, b) => a.time - b.time).slice(0, MOST_RINGS);
  const wanted = new Set(alarms.map(({ id }) => id));
  // An alarm that is overdue but has not rung, as on a dozing phone, is better late than never.
  const isLate = (id: string): boolean => {
    const { time } = subjectOf(id);
    return time <= now && time > now - DAY_MS && isUnanswered(id, items, memory);
  };
  await Promise.all([
    ...scheduledIds.filter((id) => !wanted.has(id) && !isLate(id)).map((id) => notifier.cancel(id)),
    ...shownIds.filter((id) => !isUnanswered(id, items, memory)).map((id) => notifier.dismiss(id)),
  ]);
  await arm(alarms, scheduledIds);
}

let running: Promise<void> = Promise.resolve();
let isQueued = false;

/**
 * Makes the scheduled notifications match the stored items; signed out, that is none. It needs no screen.
 * Runs go one at a time, and calls made during a run share the next one.
 */
export function reconcileReminders(): Promise<void> {
  if (isQueued) return running;
  isQueued = true;
  running = running
    .then(() => {
      isQueued = false;
      return reconcile();
    })
    .catch(reportReminderFailure);
  return running;
}

// Not tied to a screen, because a background sync can also find that the session has ended.
useSession.subscribe(({ session }, before) => before.session && !session && void reconcileReminders());
