// What a released app has stored must open in every later one. Add samples; never change one.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { secrets } from 'expo-secure-store';
import { writeSchema } from '@organizer/shared';
import { draftsLoaded, useDrafts, waitingDrafts } from '@/stores/drafts.store';
import { requestSync, useRecords } from '@/stores/records.store';
import { restoreSession, useSession } from '@/stores/session.store';
import { describeRefused } from '@/stores/sync/describe-refused';
import sample from './samples/device-1.json';
import { serve } from './support/app';
import { answerSync } from './support/sync';

test('the first stored form opens with its rows, queue, refusal and draft, and syncs on from its cursor', async () => {
  const { 'secret/session-token': secret, ...pairs } = sample;
  secrets.set('session-token', secret);
  await AsyncStorage.multiSet(Object.entries(pairs));
  await restoreSession();
  await draftsLoaded();

  const { tables, refused } = useRecords.getState();
  expect(useSession.getState().session.profile.email).toBe('sam@example.com');
  expect([...tables.item.values()].map(({ title }) => title)).toEqual(['Dentist', 'The gate code is 4471']);
  const entries = Object.fromEntries([...tables.entry.values()].map(({ text, checked }) => [text, checked]));
  expect(entries).toEqual({ Rice: true, Tea: false });
  expect(refused.map(describeRefused)).toMatchObject([{ deed: 'Checked off', words: 'Jam' }]);
  const drafts = waitingDrafts(useDrafts.getState().drafts, tables.capture);
  expect(drafts.map((draft) => JSON.stringify(draft))).toEqual([
    expect.stringContaining('An idea for the garden'),
  ]);

  const sync = jest.fn(answerSync());
  serve({ 'POST /sync': sync });
  await requestSync();
  expect(sync).toHaveBeenCalledTimes(1);
  const [{ writes, cursor }] = sync.mock.lastCall;
  expect(writes.map((write) => writeSchema.parse(write).kind).sort()).toEqual(['capture', 'entry', 'item']);
  expect(Object.keys(cursor)).toHaveLength(2);
});
