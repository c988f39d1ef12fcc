import { setItems } from 'expo-quick-actions';
import { useQuickActionRouting } from 'expo-quick-actions/router';
import { useEffect } from 'react';

const SHORTCUTS = [
  { id: 'speak', title: 'Speak', icon: 'symbol:mic.fill', params: { href: '/capture' } },
  { id: 'type', title: 'Type', icon: 'compose', params: { href: '/capture?mode=type' } },
];

/** A long press on the app's icon starts a capture. */
export function useCaptureShortcut(): void {
  useQuickActionRouting();
  useEffect(() => void setItems(SHORTCUTS).catch(() => undefined), []);
}
