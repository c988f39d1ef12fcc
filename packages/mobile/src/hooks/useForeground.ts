import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls back on mounting and each time the app returns to the foreground. */
export function useForeground(onForeground: () => unknown): void {
  useEffect(() => {
    onForeground();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onForeground());
    return () => subscription.remove();
  }, [onForeground]);
}
