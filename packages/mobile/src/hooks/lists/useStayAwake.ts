import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const TAG = 'open-list';

// A device that is saving power refuses, and the list works as well without.
const ignore = (): void => undefined;

/** Keeps the display on while the screen is in view. */
export function useStayAwake(isWanted: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return;
      let held = activateKeepAwakeAsync(TAG).catch(ignore);
      // A browser lets go whenever the page is hidden.
      const presence = AppState.addEventListener('change', (state) => {
        if (state === 'active') held = activateKeepAwakeAsync(TAG).catch(ignore);
      });
      return () => {
        presence.remove();
        held.then(() => deactivateKeepAwake(TAG)).catch(ignore);
      };
    }, [isWanted]),
  );
}
