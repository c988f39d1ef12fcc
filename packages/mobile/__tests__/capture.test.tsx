import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { addListener, setItems } from 'expo-quick-actions';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { ExpoSpeechRecognitionModule as Speech, hear } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import { useRecords } from '@/stores/records.store';
import { openApp, signIn } from './support/app';

jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(async () => undefined),
  addListener: jest.fn(() => ({ remove() {} })),
}));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pickTime(label, hour) {
  const picked = [{}, new Date(2001, 0, 15, hour)];
  if (Platform.OS === 'ios') return fireEvent(screen.getByLabelText(label), 'valueChange', ...picked);
  await press(new RegExp(`^${label}:`));
  await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(...picked));
}

beforeEach(() => jest.clearAllMocks());

test("the icon's shortcut listens, and the phone's own picker changes the card before it is saved offline", async () => {
  await signIn();
  const app = await openApp();
  jest.setSystemTime(new Date('2027-01-04T09:00:00-05:00'));
  await act(async () => addListener.mock.lastCall[0](setItems.mock.lastCall[0][0]));
  await waitFor(() => expect(Speech.start).toHaveBeenCalled());
  await act(async () => hear('Dentist appointment Thursday at 2pm and also buy milk'));
  await press('Stop');

  await press(/^Date: Thu, Jan 7/);
  await press('Pick a date and time');
  await pickTime('Starts', 16);
  await press('Done');
  await press('Save all');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  const { item, entry } = useRecords.getState().tables;
  expect([...item.values()]).toMatchObject([
    { startAt: '2027-01-07T21:00:00.000Z', endAt: '2027-01-07T22:00:00.000Z' },
  ]);
  expect([...entry.values()]).toMatchObject([{ text: 'Milk' }]);
});

test("the icon's shortcut starts another capture from Review, and the first one waits", async () => {
  await signIn();
  await openApp();
  await press('Speak');
  await waitFor(() => expect(Speech.start).toHaveBeenCalled());
  await act(async () => hear('Call the plumber'));
  await press('Stop');
  await screen.findByRole('button', { name: 'Save all' });

  await act(async () => addListener.mock.lastCall[0](setItems.mock.lastCall[0][1]));
  expect((await screen.findByLabelText("What's on your mind?")).props.value).toBe('');
  await press('Close');
  expect(await screen.findByText('1 to review')).toBeTruthy();
});

test("a refused microphone leaves the text box and the way to the phone's settings", async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await signIn();
  await openApp();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();

  await press('Speak');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("What's on your mind?")).toBeTruthy();
  expect(Speech.start).not.toHaveBeenCalled();
});
