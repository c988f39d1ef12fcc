import * as Haptics from 'expo-haptics';
import { device } from 'expo-notifications';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openApp, signIn } from './support/app';
import { newItem, save, settle, stored } from './support/items';

const press = (name: string | RegExp) =>
  settle(async () => fireEvent.press(screen.getByRole('button', { name })));

function swipe(translationX: number, ending = State.END) {
  const moves = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationX },
    { state: ending, translationX },
  ];
  return settle(() => fireGestureHandler(getByGestureTestId('swipe'), moves));
}

beforeEach(async () => {
  device.reset();
  await signIn();
});

test('a swipe ticks or deletes with a tap on the hand, and Undo lasts five seconds', async () => {
  const impact = jest.spyOn(Haptics, 'impactAsync');
  await openApp();
  await save(newItem('task', 'Call the vet'));
  await swipe(60);
  await swipe(140, State.CANCELLED);
  expect(stored('Call the vet').status).toBe('open');

  await swipe(140);
  expect(screen.getByRole('checkbox', { name: 'Call the vet' })).toBeChecked();
  impact.mockClear();
  await swipe(-140);
  expect(impact).toHaveBeenCalled();
  expect(screen.getByText('Say anything on your mind')).toBeTruthy();
  await settle(() => jest.advanceTimersByTime(4900));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy();
  await settle(() => jest.advanceTimersByTime(100));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a tap on the notification that starts the app opens its item, where words typed before a delete stay deleted', async () => {
  const task = newItem('task', 'Call the vet');
  await save(task);
  device.answer({ identifier: `${task.rowId}__${Date.now()}` });
  const app = await openApp();
  const title = await screen.findByLabelText('Title');
  expect(app.getPathname()).toBe(`/item/${task.rowId}`);

  fireEvent.changeText(title, 'Call\nDr Lee');
  await press('Delete');
  await settle(() => jest.advanceTimersByTime(1000));
  expect(app.getPathname()).toBe('/');
  expect(stored('Call Dr Lee').deletedAt).not.toBeNull();
});

test('Settings shows whether notifications are on, and on Android whether alarms are exact', async () => {
  await openApp('/settings');
  await screen.findByText('Not turned on yet');
  await press(/Notifications/);
  expect(screen.getByText('On')).toBeTruthy();
  expect(screen.queryByText('Exact alarms') !== null).toBe(Platform.OS === 'android');
});
