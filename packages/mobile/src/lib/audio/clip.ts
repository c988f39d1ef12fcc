import {
  AudioModule,
  createAudioPlayer,
  type AudioPlayer,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

const players = new Map<number, AudioPlayer>();

export function playOnce(sound: number): void {
  try {
    // Without this option iOS closes the audio session, and the recogniser with it, as the sound ends.
    const player = players.get(sound) ?? createAudioPlayer(sound, { keepAudioSessionActive: true });
    players.set(sound, player);
    player.seekTo(0).catch(() => undefined);
    player.play();
  } catch {
    // iOS refuses to play during a call; the haptic still tells.
  }
}

export function createRecorder(options: RecordingOptions): AudioRecorder {
  return new AudioModule.AudioRecorder({
    ...options,
    ...(Platform.OS === 'ios' ? options.ios : options.android),
  });
}

/** A recording is already a file in the app's cache, which the system clears when it needs the room. */
export const keepClip = (uri: string, _key: string): Promise<string> => Promise.resolve(uri);
export const openClip = (clip: string): Promise<string | null> => Promise.resolve(clip);
