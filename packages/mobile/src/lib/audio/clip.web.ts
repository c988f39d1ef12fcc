import { Asset } from 'expo-asset';
import { AudioModule, type AudioRecorder, type RecordingOptions } from 'expo-audio';
import { storage } from '../storage';

/** Browsers refuse sound before the first tap, which expo-audio's player would report as a crash. */
export function playOnce(sound: number): void {
  new Audio(Asset.fromModule(sound).uri).play().catch(() => undefined);
}

export function createRecorder(options: RecordingOptions): AudioRecorder {
  const { AudioRecorderWeb } = AudioModule as unknown as Record<
    'AudioRecorderWeb',
    typeof AudioModule.AudioRecorder
  >;
  return new AudioRecorderWeb({ ...options, ...options.web });
}

/** A recording's address dies with the page, so its bytes go into storage under `key`. */
export async function keepClip(uri: string, key: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
  await storage.set([[key, dataUrl]]);
  URL.revokeObjectURL(uri);
  return key;
}

export const openClip = (clip: string): Promise<string | null> => storage.get(clip);
