import { setAudioModeAsync } from 'expo-audio';
import limit from '../../../assets/sounds/limit.wav';
import start from '../../../assets/sounds/start.wav';
import stop from '../../../assets/sounds/stop.wav';
import { feelSuccess, feelTick } from '../haptics';
import { playOnce } from './clip';

const SOUNDS = { start, limit, stop };

/** A soft sound and a haptic, for people who cannot look. */
export function cue(name: keyof typeof SOUNDS): void {
  if (name === 'stop') feelSuccess();
  else feelTick();
  playOnce(SOUNDS[name]);
}

/** Gives the speaker back after listening: iOS plays very quietly in the recogniser's mode. */
export async function restorePlayback(): Promise<void> {
  const mode = {
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  } as const;
  await setAudioModeAsync(mode).catch(() => undefined);
}
