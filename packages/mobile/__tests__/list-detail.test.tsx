import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { hear } from 'expo-speech-recognition';
import { Share } from 'react-native';
import { EntryWords } from '@/components/lists/EntryWords';
import { addEntries } from '@/hooks/mutations/entry-actions';
import { createList } from '@/hooks/mutations/list-actions';
import { useRecords } from '@/stores/records.store';
import { openApp, signIn } from './support/app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@/components/lists/EntryWords', () => ({
  EntryWords: jest.fn(jest.requireActual('@/components/lists/EntryWords').EntryWords),
}));

const box = (name) => screen.getByRole('checkbox', { name });
const press = (element, ...event) => act(async () => fireEvent.press(element, ...event));
const pressButton = (name) => press(screen.getByRole('button', { name }));

async function openList(texts) {
  await signIn();
  const id = createList({ name: 'Groceries', kind: 'grocery' });
  await addEntries(useRecords.getState().tables.list.get(id), texts);
  await openApp(`/list/${id}`);
  await screen.findAllByRole('checkbox');
}

test('a tick is felt and redraws only its row, and the display stays on until the last one', async () => {
  await openList(['Milk', 'Eggs', 'Bananas']);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('open-list');

  fireEvent(box('Milk'), 'startShouldSetResponderCapture', { nativeEvent: { pageX: 80, pageY: 300 } });
  await press(box('Milk'), { nativeEvent: { pageX: 200, pageY: 300 } });
  expect(box('Milk')).not.toBeChecked();

  EntryWords.mockClear();
  await press(box('Milk'));
  expect(box('Milk')).toBeChecked();
  expect(EntryWords.mock.calls.map(([{ text }]) => text)).toEqual(['Milk']);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);

  await press(box('Eggs'));
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith('open-list');
  await press(box('Bananas'));
  expect(screen.getByText('All done')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledWith('open-list');
});

test("the phone's return key, recogniser, screen reader and share sheet all reach the list", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openList(['Milk']);
  const field = screen.getByLabelText('Add to Groceries');
  expect(field).toHaveProp('submitBehavior', 'submit');
  fireEvent.changeText(field, 'eggs');
  await act(async () => fireEvent(field, 'submitEditing'));

  await pressButton('Add by voice');
  await act(async () => hear('bananas'));
  await pressButton('Add 1');
  await screen.findByRole('checkbox', { name: 'Bananas' });

  fireEvent(box('Milk'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await pressButton('Remove');
  await pressButton('List options');
  await pressButton('Send as text');
  expect(share).toHaveBeenCalledWith({
    message: 'Groceries:\n\nProduce:\n- Bananas\n\nDairy and eggs:\n- Eggs',
  });
});
