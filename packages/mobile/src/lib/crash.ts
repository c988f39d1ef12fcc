import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

const FRAME = /^\s+at .*(?::\d+:\d+|\(native\))\)?$/;

let record: ((error: Error) => void) | undefined;

/** An error's message can quote a title or a transcript, so only its kind and its place are reported. */
function withoutWords(failure: unknown): Error {
  if (!(failure instanceof Error)) return new Error('A value that is no error was thrown');
  const frames = (failure.stack ?? '').replace(failure.message, '').split('\n');
  const stack = [failure.name, ...frames.filter((line) => FRAME.test(line))].join('\n');
  return Object.assign(new Error(failure.name), { name: failure.name, stack });
}

/** Does nothing in a build without Firebase's files, where its native half is not linked either. */
export function startCrashReports(): void {
  if (record || Constants.expoConfig?.extra?.hasCrashlytics !== true) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws where it is not linked
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);
  // Crashlytics has just put in its own handler for uncaught errors, which would send their messages.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handle(__DEV__ ? error : withoutWords(error), isFatal));
}

export function reportCrash(failure: unknown): void {
  record?.(withoutWords(failure));
}
