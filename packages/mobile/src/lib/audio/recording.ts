import { RecordingPresets, setAudioModeAsync, type RecordingOptions } from 'expo-audio';
import { createRecorder } from './clip';

const LEVEL_INTERVAL_MS = 100;
const QUIETEST_DB = -60;
const SPEECH_BITS_PER_SECOND = 48_000;

const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: SPEECH_BITS_PER_SECOND,
  isMeteringEnabled: true,
  web: { bitsPerSecond: SPEECH_BITS_PER_SECOND },
} as RecordingOptions;

/** Ends the recording and resolves to its address. */
type StopRecording = () => Promise<string | null>;

/** Only for when no recogniser is running: the two cannot share the microphone. */
export async function startRecording(onLevel: (level: number) => void): Promise<StopRecording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = createRecorder(SPEECH);
  await recorder.prepareToRecordAsync();
  recorder.record();
  const meter = setInterval(() => {
    const { metering = QUIETEST_DB } = recorder.getStatus();
    onLevel(Math.min(1, Math.max(0, 1 - metering / QUIETEST_DB)));
  }, LEVEL_INTERVAL_MS);
  return async () => {
    clearInterval(meter);
    await recorder.stop();
    return recorder.uri;
  };
}
