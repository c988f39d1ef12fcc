import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { askForMicrophone } from '../audio/microphone';
import { deviceLocale } from '../device';
import { FALLBACK_LANGUAGE, speechLanguage } from './language';
import type { RecognizerEvent, RecognizerPlan, RecognizerRun } from './recognizer-types';

const LOUDEST = 10;
const LEVEL_INTERVAL_MS = 100;
const NO_LOCALES = { locales: [] as string[], installedLocales: [] as string[] };

/** Null when the phone has no recogniser. */
export async function planRecognition(): Promise<RecognizerPlan | null> {
  // Android lists locales only from version 13, and its service may refuse to.
  const { locales, installedLocales } = await Speech.getSupportedLocales({}).catch(() => NO_LOCALES);
  const wanted = [speechLanguage(), FALLBACK_LANGUAGE];
  const installed = wanted.find((tag) => installedLocales.includes(tag));
  const lang = installed ?? wanted.find((tag) => locales.includes(tag)) ?? speechLanguage();
  const isOnDevice = installed !== undefined && Speech.supportsOnDeviceRecognition();
  if (!isOnDevice && !Speech.isRecognitionAvailable()) return null;
  return {
    lang,
    isOnDevice,
    // iOS answers for the device's own locale only, and uses the network without a word when it lacks a model.
    mayLeaveDevice: !isOnDevice || (Platform.OS === 'ios' && lang !== deviceLocale()),
    canDownloadModel: Platform.OS === 'android' && !isOnDevice && locales.includes(lang),
  };
}

/** iOS has a second permission, for recognition that may use Apple's servers. */
export async function askToRecognize({ mayLeaveDevice }: RecognizerPlan): Promise<boolean> {
  if (!(await askForMicrophone())) return false;
  if (Platform.OS !== 'ios' || !mayLeaveDevice) return true;
  return (await Speech.requestSpeechRecognizerPermissionsAsync()).granted;
}

/** Resolves to whether the model is there now; Android may only open a dialog or schedule the download. */
export async function downloadModel(lang: string): Promise<boolean> {
  return (await Speech.androidTriggerOfflineModelDownload({ locale: lang })).status === 'download_success';
}

export function runRecognizer(
  { lang, isOnDevice }: RecognizerPlan,
  hints: string[],
  emit: (event: RecognizerEvent) => void,
): RecognizerRun {
  const subscriptions = [
    Speech.addListener('result', ({ results, isFinal }) =>
      emit({ type: 'result', text: results[0]?.transcript ?? '', isFinal }),
    ),
    Speech.addListener('volumechange', ({ value }) =>
      emit({ type: 'level', level: Math.min(1, Math.max(0, value / LOUDEST)) }),
    ),
    Speech.addListener('error', ({ error }) => emit({ type: 'error', code: error })),
    Speech.addListener('end', () => {
      unsubscribe();
      emit({ type: 'end' });
    }),
  ];
  const unsubscribe = (): void => subscriptions.forEach((subscription) => subscription.remove());
  Speech.start({
    lang,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    requiresOnDeviceRecognition: isOnDevice,
    contextualStrings: hints,
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });
  return {
    stop: () => Speech.stop(),
    abort() {
      unsubscribe();
      Speech.abort();
    },
  };
}

/** The library leaves iOS's audio session active, which would keep the user's music paused. */
export function releaseRecognizer(): void {
  if (Platform.OS !== 'ios') return;
  try {
    Speech.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while a call holds the session, and then there is nothing to give back.
  }
}
