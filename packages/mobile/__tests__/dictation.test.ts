import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { getLocales } from 'expo-localization';
import { emit, ExpoSpeechRecognitionModule as Speech, hear } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';
import { useDictation } from '@/hooks/useDictation';
import { creation } from '@/stores/changes';
import { draftsLoaded, findDraft } from '@/stores/drafts.store';
import { commit } from '@/stores/records.store';
import { PROFILE, signIn } from './support/app';

const ID = '0b5e7c1a-8d34-4f6b-9a21-7c3d5e9f1b02';
const isIos = Platform.OS === 'ios';

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const play = (script) => act(async () => script());
const fail = (error) => play(() => [emit('error', { error }), emit('end')]);
const lastStart = () => Speech.start.mock.lastCall[0];

async function listen() {
  const onDone = jest.fn();
  const { result, unmount } = renderHook(() => useDictation(onDone));
  await play(() => result.current.start(ID));
  await pass();
  return { result, unmount, onDone };
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await signIn();
  await draftsLoaded();
});

test('with the model it listens on the device, expects list names, and needs only the microphone', async () => {
  await commit([creation('list', crypto.randomUUID(), { name: 'Costco', kind: 'grocery', aisleOrder: [] })]);
  expect(Audio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  const { result } = await listen();

  expect(Audio.requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Speech.requestSpeechRecognizerPermissionsAsync).not.toHaveBeenCalled();
  expect(lastStart()).toMatchObject({
    continuous: true,
    maxAlternatives: 1,
    requiresOnDeviceRecognition: true,
    contextualStrings: ['Costco'],
  });
  expect(Audio.createAudioPlayer.mock.lastCall[1]).toEqual({ keepAudioSessionActive: true });
  expect(Audio.recorder.record).not.toHaveBeenCalled();

  await play(() => [emit('volumechange', { value: 5 }), hear('sign the trip form and', false)]);
  await pass();
  expect(result.current.levels.getState().level).toBe(0.5);
  expect(await AsyncStorage.getItem(`${PROFILE.id}/drafts/${ID}`)).toContain('sign the trip form and');
});

test('without the model it says that audio may leave; iOS asks for that, and Android offers the download', async () => {
  Speech.getSupportedLocales.mockResolvedValueOnce({
    locales: ['en-US'],
    installedLocales: isIos ? ['en-US'] : [],
  });
  if (isIos) Speech.supportsOnDeviceRecognition.mockReturnValueOnce(false);
  const { result } = await listen();

  expect(result.current.plan).toMatchObject({ mayLeaveDevice: true, canDownloadModel: !isIos });
  expect(lastStart().requiresOnDeviceRecognition).toBe(false);
  expect(Speech.requestSpeechRecognizerPermissionsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('a locale that the recogniser lacks falls back to American English', async () => {
  getLocales.mockReturnValue([{ languageTag: 'en-DE' }]);
  const { result } = await listen();
  getLocales.mockReturnValue([{ languageTag: 'en-US' }]);
  expect(result.current.plan).toMatchObject({ lang: 'en-US', isOnDevice: true, mayLeaveDevice: isIos });
});

test('a model that turns out to be missing gives way to the network', async () => {
  const { result } = await listen();
  await fail('service-not-allowed');
  expect(lastStart().requiresOnDeviceRecognition).toBe(false);
  expect(result.current).toMatchObject({ phase: 'listening', plan: { mayLeaveDevice: true } });
});

test('silence and early stops restart it until the limit', async () => {
  const { result, onDone } = await listen();
  for (const error of ['no-speech', 'speech-timeout', 'network', 'audio-capture', 'busy']) {
    await play(() => hear(error, false));
    await pass(20_000);
    await fail(error);
  }
  expect(Speech.start).toHaveBeenCalledTimes(6);
  expect(result.current).toMatchObject({ phase: 'listening', isNearLimit: true });
  expect(onDone).not.toHaveBeenCalled();

  await pass(20_000);
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(findDraft(ID)).toMatchObject({
    text: 'no-speech speech-timeout network audio-capture busy',
    durationSec: 120,
  });
  expect(Speech.setAudioSessionActiveIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('a recogniser that keeps giving up at once is not restarted for ever', async () => {
  const { result } = await listen();
  for (let attempt = 0; attempt < 3; attempt++) {
    await fail('no-speech');
    await pass(700);
  }
  expect(result.current).toMatchObject({ phase: 'idle', failure: 'no-speech' });
});

test('"that\'s all" stops it with a cue, unless the sentence goes on', async () => {
  const { result, onDone } = await listen();
  await play(() => hear("that's all", false));
  await pass(500);
  await play(() => hear("that's all the milk", false));
  await pass(5000);
  expect(result.current.phase).toBe('listening');

  Audio.player.play.mockClear();
  await play(() => hear("that's all the milk that's all"));
  await pass();
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(findDraft(ID).text).toBe("that's all the milk");
  expect(Audio.player.play).toHaveBeenCalledTimes(1);
});

test('a stop that is never answered still ends, with its words', async () => {
  Speech.stop.mockImplementationOnce(() => undefined);
  const { result } = await listen();
  await play(() => [hear('buy foil', false), result.current.stop()]);
  await pass(2000);
  expect(Speech.abort).toHaveBeenCalledTimes(1);
  expect([result.current.phase, findDraft(ID).text]).toEqual(['idle', 'buy foil']);
});

test.each([
  ['a call', () => [emit('error', { error: 'interrupted' }), emit('end')]],
  ['leaving the app', () => AppState.addEventListener.mock.lastCall[1]('background')],
])('%s keeps the words and opens nothing', async (_name, interrupt) => {
  const { result, onDone } = await listen();
  await play(() => [hear('sign the trip form and', false), interrupt()]);
  await pass();
  expect(result.current).toMatchObject({ phase: 'idle', failure: 'interrupted' });
  expect(findDraft(ID).text).toBe('sign the trip form and');
  expect(onDone).not.toHaveBeenCalled();
});

test('leaving the screen frees the microphone', async () => {
  const { unmount, onDone } = await listen();
  await play(() => hear('buy foil', false));
  unmount();
  await pass();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(onDone).not.toHaveBeenCalled();
});

test('offline with no model it records instead, only after the recogniser has ended, for two minutes at most', async () => {
  const { result } = await listen();
  await play(() => emit('error', { error: 'network' }));
  expect(Audio.recorder.record).not.toHaveBeenCalled();
  await play(() => emit('end'));
  expect(result.current).toMatchObject({ phase: 'recording', failure: 'offline' });
  expect(Audio.recorder.record).toHaveBeenCalledTimes(1);

  await pass(120_000);
  expect(Audio.recorder.stop).toHaveBeenCalledTimes(1);
  expect(findDraft(ID).clips).toEqual([Audio.recorder.uri]);
});
