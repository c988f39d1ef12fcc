import { randomUUID } from 'node:crypto';
import { noTiming, toSchedule } from '@organizer/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { network } from 'axios';
import { registerTaskAsync } from 'expo-background-task';
import { device } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { sockets } from 'socket.io-client';
import { listenForNews } from '@/api/socket';
import '@/stores/background-sync';
import { edit } from '@/stores/changes';
import { closeRecords, commit, requestSync, useRecords } from '@/stores/records.store';
import { restoreSession, useSession } from '@/stores/session.store';
import { PROFILE, serve, signIn } from './support/app';
import { answerSync } from './support/sync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => undefined),
}));

const [[taskName, runTask]] = defineTask.mock.calls;
const rename = (displayName) => commit([edit('profile', PROFILE.id, { displayName })]);
const sentWrites = (route) => route.mock.calls.flatMap(([{ writes }]) => writes.map(({ fields }) => fields));

/** Forgets what is in memory and keeps the storage, as when the system ends the app. */
async function kill() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await closeRecords();
  await AsyncStorage.multiSet(stored);
  useSession.setState({ session: null, isRestored: false });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

describe('the background task', () => {
  test('is defined and registered by loading the bundle', () => {
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test('with no screen, sends the queue and sets the reminder that was made on another device', async () => {
    device.status = 'granted';
    await signIn();
    await rename('Sam');
    await kill();
    const at = new Date(Date.now() + 3_600_000).toISOString();
    const item = {
      ...PROFILE,
      ...toSchedule('task', { ...noTiming('UTC'), at, remindMin: 0 }, Date.now()),
      ...{ id: randomUUID(), ownerId: PROFILE.id, type: 'task', title: 'Leave for pickup', status: 'open' },
      ...{ body: null, listId: null, captureId: null, extEventId: null, syncState: 'synced' },
    };
    const sync = jest.fn(answerSync({ item: [item] }));
    serve({ 'POST /sync': sync });

    expect(await runTask()).toBe('success');
    expect(sentWrites(sync)).toEqual([{ displayName: 'Sam' }]);
    expect([...device.scheduled.values()]).toMatchObject([{ content: { title: 'Leave for pickup' } }]);
  });

  test('sends nothing when nobody is signed in, and fails when offline', async () => {
    expect([await runTask(), network.mock.calls]).toEqual(['success', []]);
    await signIn();
    expect(await runTask()).toBe('failed');
  });
});

test('failed syncs are tried again at growing intervals, up to 30 s', async () => {
  const times = [];
  serve({ 'POST /sync': () => times.push(Date.now()) && [503, {}] });
  await signIn();
  await requestSync();
  await jest.advanceTimersByTimeAsync(95_000);
  expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  expect([useRecords.getState().isOffline, network.mock.calls[0][0].timeout]).toEqual([true, 15_000]);
});

test('a time zone that this phone does not know blocks no sync', async () => {
  const profile = { ...PROFILE, rev: 2, displayName: 'Sam', homeZone: 'America/Newly_Named' };
  serve({ 'POST /sync': answerSync({ profile: [profile] }) });
  await signIn({ homeZone: 'UTC' });
  expect(await requestSync()).toBe(true);
  expect(useRecords.getState().tables.profile.get(PROFILE.id)).toEqual({
    ...profile,
    homeZone: 'America/New_York',
  });
});

test('a 401 keeps the queue, which only its own account sends', async () => {
  serve({ 'POST /sync': () => [401, {}] });
  await signIn();
  await rename('Sam');
  await requestSync();
  expect(useSession.getState().session).toBeNull();

  const sync = jest.fn(answerSync());
  serve({ 'POST /sync': sync });
  await signIn({ id: randomUUID() });
  await requestSync();
  expect(sentWrites(sync)).toEqual([]);
  await signIn();
  await requestSync();
  expect(sentWrites(sync)).toEqual([{ displayName: 'Sam' }]);
});

test.each([
  ['damaged', '{"id":'],
  ["another account's", JSON.stringify({ ...PROFILE, id: randomUUID() })],
])('a stored profile that is %s asks for a sign-in and keeps the queue', async (_, stored) => {
  await signIn();
  await rename('Sam');
  await kill();
  await AsyncStorage.setItem('signed-in-profile', stored);
  await restoreSession();
  expect(useSession.getState()).toEqual({ isRestored: true, session: null });

  await signIn();
  expect(useRecords.getState().tables.profile.get(PROFILE.id).displayName).toBe('Sam');
});

test('the socket pulls on every event, and polls only while it is down', () => {
  const pull = jest.fn();
  const stop = listenForNews('secret', pull);
  const socket = Object.assign(sockets.at(-1), { connected: true });
  expect(socket.options.auth).toEqual({ token: 'secret' });
  socket.hear('entry:changed');
  jest.advanceTimersByTime(60_000);
  expect(pull).toHaveBeenCalledTimes(1);

  Object.assign(socket, { connected: false, active: false }).hear('disconnect');
  jest.advanceTimersByTime(60_000);
  expect([pull.mock.calls.length, socket.connect.mock.calls.length]).toEqual([4, 2]);

  stop();
  jest.advanceTimersByTime(60_000);
  expect([pull.mock.calls.length, socket.disconnect.mock.calls.length]).toEqual([4, 1]);
});
