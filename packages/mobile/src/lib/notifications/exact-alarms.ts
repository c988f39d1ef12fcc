import { Linking, Platform } from 'react-native';

const ANDROID_12 = 31;
const ANDROID_13 = 33;

/**
 * Without exact alarms Android may ring an hour late. From 13 on, USE_EXACT_ALARM grants them for good.
 * On 12 they start granted but the user can take them away, and expo-notifications cannot tell.
 */
export function exactAlarmAccess(): 'unneeded' | 'always' | 'revocable' {
  if (Platform.OS !== 'android') return 'unneeded';
  return Platform.Version >= ANDROID_12 && Platform.Version < ANDROID_13 ? 'revocable' : 'always';
}

export function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}
