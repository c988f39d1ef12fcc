import { timingOf } from '@organizer/shared';
import { renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { useReminders } from '@/hooks/useReminders';
import { useBanners } from '@/stores/banner.store';
import { completeItem, deleteItem, retimeItem, rewordItem } from '@/stores/item-actions';
import { useNoticeStore } from '@/stores/notice.store';
import { selectProfile, useRecords } from '@/stores/records.store';
import { reconcileReminders } from '@/stores/reminders/reconcile';
import { endSession } from '@/stores/session.store';
import appConfig from '../app.config';
import { signIn } from './support/app';
import { newItem, save, settle, stored } from './support/items';

const { device } = Notifications;
const today = (clock) => new Date(`2027-03-10T${clock}-05:00`);
const dueAt = (clock, more = {}) => ({ at: today(clock).toISOString(), remindMin: 0, ...more });
const scheduledTimes = () =>
  [...device.scheduled.values()].map(({ trigger }) => trigger.date).sort((a, b) => a - b);
const banners = () => useBanners.getState().banners;

async function launch() {
  const app = renderHook(useReminders);
  await settle();
  return app;
}

function ringAt(time) {
  jest.setSystemTime(time);
  return device.deliver();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: today('15:00') });
  jest.clearAllMocks();
  device.reset();
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  await signIn();
});

test('acceptance check 5: due in 10 minutes with a 5-minute offset, it rings at due − 5 with the app closed', async () => {
  const app = await launch();
  await save(newItem('task', 'Take the cake out', dueAt('15:10', { remindMin: 5 })));
  app.unmount();
  await settle();

  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: expect.any(String),
        content: expect.objectContaining({
          title: 'Take the cake out',
          body: expect.stringMatching(/^Today · 3:10\sPM$/),
          sound: true,
        }),
        trigger: { type: 'date', date: today('15:05'), channelId: 'reminders' },
      },
    ],
  ]);
  expect(ringAt(today('15:04:59'))).toHaveLength(0);
  expect(ringAt(today('15:05'))).toHaveLength(1);
});

test('permission is asked once, when the first reminder is saved, and on Android after the channel is made', async () => {
  const ask = Notifications.requestPermissionsAsync;
  await launch();
  await save(newItem('task', 'No reminder', dueAt('16:00', { remindMin: null })));
  expect(ask).not.toHaveBeenCalled();

  await save(newItem('task', 'First', dueAt('16:00')));
  await save(newItem('task', 'Second', dueAt('17:00')));
  expect(ask).toHaveBeenCalledTimes(1);
  expect(banners()).toEqual([]);
  const channelMade = Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0];
  expect(channelMade < ask.mock.invocationCallOrder[0]).toBe(Platform.OS === 'android');
});

test('Android is asked for exact alarms, so that a locked phone rings on time', () => {
  expect(appConfig.android.permissions).toEqual(
    expect.arrayContaining(['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM']),
  );
});

test('refused, the item is saved and a banner says so until reminders are allowed', async () => {
  device.reply = 'denied';
  await launch();
  await save(newItem('task', 'Call the vet', dueAt('16:00')));
  expect(stored('Call the vet').reminderAt).toBe(today('16:00').toISOString());
  expect(banners()).toMatchObject([
    { message: expect.stringMatching(/^Reminders are off/), action: { label: 'Open settings' } },
  ]);

  device.status = 'granted';
  await settle(reconcileReminders);
  expect(banners()).toEqual([]);
  expect(scheduledTimes()).toEqual([today('16:00')]);
});

test('an edit reschedules; a delete cancels and its undo brings it back; signing out leaves none', async () => {
  await launch();
  await save(newItem('task', 'Call the vet', dueAt('16:00')));
  await settle(() =>
    retimeItem(stored('Call the vet'), { ...timingOf(stored('Call the vet')), ...dueAt('17:00') }),
  );
  await settle(() => rewordItem(stored('Call the vet').id, { title: 'Call Dr Lee' }));
  expect([...device.scheduled.values()]).toMatchObject([
    { content: { title: 'Call Dr Lee' }, trigger: { date: today('17:00') } },
  ]);

  await settle(() => deleteItem(stored('Call Dr Lee')));
  expect(scheduledTimes()).toEqual([]);
  await settle(useNoticeStore.getState().notice.undo);
  expect(scheduledTimes()).toEqual([today('17:00')]);
  await settle(endSession);
  expect(scheduledTimes()).toEqual([]);
});

test('with no screen mounted, as after a background sync, one call schedules what is stored', async () => {
  device.status = 'granted';
  await save(newItem('task', 'Call the vet', dueAt('16:00')));
  await reconcileReminders();
  expect(scheduledTimes()).toEqual([today('16:00')]);
});

test('of 81 reminders the soonest 60 are scheduled, and each launch tops them up', async () => {
  const hoursOn = (hours) => new Date(+today('15:00') + hours * 3_600_000);
  const hours = (from, count) => Array.from({ length: count }, (_, index) => hoursOn(from + index));
  const app = await launch();
  await save(...hours(1, 80).map((at) => newItem('task', 'Later', { at: at.toISOString(), remindMin: 0 })));
  await save(newItem('task', 'Soon', dueAt('15:10')));
  expect(scheduledTimes()).toEqual([today('15:10'), ...hours(1, 59)]);

  app.unmount();
  ringAt(hoursOn(10));
  await launch();
  expect(scheduledTimes()).toEqual(hours(11, 60));
});

test('"keep reminding me" rings every 5 minutes and stops at Done, which here starts the app', async () => {
  const app = await launch();
  await save(newItem('task', 'Leave for pickup', dueAt('15:10', { keepReminding: true })));
  app.unmount();
  const rung = ringAt(today('15:22'));
  expect(rung.map(({ trigger }) => trigger.date)).toEqual(['15:10', '15:15', '15:20'].map(today));
  expect(scheduledTimes()).toContainEqual(today('15:25'));

  device.answer(rung[2], 'done');
  await launch();
  expect(stored('Leave for pickup').status).toBe('done');
  expect([device.scheduled.size, device.shown.size]).toEqual([0, 0]);
});

test('Snooze rings again in 10 minutes, and a tap opens the item and ends the follow-ups', async () => {
  const navigate = jest.spyOn(router, 'navigate').mockImplementation();
  await launch();
  await save(newItem('task', 'Stretch', dueAt('15:10', { keepReminding: true })));
  await settle(() => device.answer(ringAt(today('15:11'))[0], 'snooze'));
  expect(scheduledTimes()[0]).toEqual(today('15:21'));
  expect(stored('Stretch').dueAt).toBe(today('15:10').toISOString());

  await settle(() => device.answer(ringAt(today('15:21'))[0]));
  expect(navigate).toHaveBeenCalledWith(`/item/${stored('Stretch').id}`);
  expect(scheduledTimes()).toEqual([]);
});

test("Done on yesterday's notification, even twice, leaves today's open", async () => {
  await launch();
  await save(newItem('task', 'Vitamins', dueAt('20:00', { repeat: 'FREQ=DAILY' })));
  const [yesterdays] = ringAt(new Date('2027-03-11T08:00-05:00'));
  await settle(() => device.answer(yesterdays, 'done'));
  await settle(() => device.answer(yesterdays, 'done'));
  expect(stored('Vitamins')).toMatchObject({ status: 'open', dueAt: '2027-03-12T01:00:00.000Z' });
});

test('an alarm that a dozing phone has not rung yet is kept, unless its item is done', async () => {
  await launch();
  await save(newItem('task', 'Stretch', dueAt('15:10')));
  jest.setSystemTime(today('15:12'));
  await settle(reconcileReminders);
  expect(scheduledTimes()).toEqual([today('15:10')]);
  await settle(() => completeItem(stored('Stretch')));
  expect(scheduledTimes()).toEqual([]);
});

describe('when the phone moves to Berlin', () => {
  async function arrive() {
    const atHome = await launch();
    await save(
      newItem('task', 'Vitamins', { at: '2027-03-11T08:00-05:00', remindMin: 0, repeat: 'FREQ=DAILY' }),
      newItem('event', 'Team call', { at: '2027-03-11T10:00-05:00', repeat: 'FREQ=WEEKLY' }),
    );
    expect(banners()).toEqual([]);
    atHome.unmount();
    getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
    return launch();
  }

  test('yes moves routines to the same wall time there, and events keep their instant', async () => {
    await arrive();
    await settle(banners()[0].action.run);
    expect(selectProfile(useRecords.getState()).homeZone).toBe('Europe/Berlin');
    expect(scheduledTimes().slice(0, 2)).toEqual([
      new Date('2027-03-11T08:00+01:00'),
      new Date('2027-03-12T08:00+01:00'),
    ]);
    expect(stored('Team call').startAt).toBe('2027-03-11T15:00:00.000Z');
    expect(banners()).toEqual([]);
  });

  test('no changes nothing, and is not asked again', async () => {
    const app = await arrive();
    await settle(banners()[0].onDismiss);
    app.unmount();
    await launch();
    expect(banners()).toEqual([]);
    expect(scheduledTimes()[0]).toEqual(new Date('2027-03-11T08:00-05:00'));
  });
});

test('a reminder that the system refuses is reported, and tried again', async () => {
  device.status = 'granted';
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms.'));
  await save(newItem('task', 'Stretch', dueAt('15:10')));
  await reconcileReminders();
  expect(banners()).toMatchObject([{ message: 'Reminders could not be set. Too many alarms.' }]);
  await reconcileReminders();
  expect([banners(), scheduledTimes()]).toEqual([[], [today('15:10')]]);
});
