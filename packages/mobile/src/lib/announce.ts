import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read a live region by themselves; VoiceOver has to be told. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
