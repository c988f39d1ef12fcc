import { Linking } from 'react-native';

/** Returns what to tell the user where the app cannot open the settings itself. */
export function openMicrophoneSettings(): string | null {
  void Linking.openSettings();
  return null;
}
