import { randomUUID } from 'node:crypto';
import { noTiming, toSchedule } from '@organizer/shared';
import { act } from '@testing-library/react-native';
import { creation } from '@/stores/changes';
import { commit, useRecords } from '@/stores/records.store';
import { PROFILE } from './app';

export function newItem(type, title, timing = {}) {
  const schedule = toSchedule(type, { ...noTiming(PROFILE.homeZone), ...timing }, Date.now());
  return creation('item', randomUUID(), {
    type,
    title,
    body: null,
    status: 'open',
    listId: null,
    captureId: null,
    ...schedule,
  });
}

/** Runs `action`, and lets everything that follows from it without a timer come to rest. */
export async function settle(action = () => undefined) {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export const save = (...changes) => settle(() => commit(changes));

export const stored = (title) =>
  [...useRecords.getState().tables.item.values()].find((item) => item.title === title);
