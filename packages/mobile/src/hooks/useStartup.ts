import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FILES } from '@/lib/fonts';
import { say } from '@/stores/notice.store';
import { restoreSession, useSession } from '@/stores/session.store';
import { useIsSignedIn } from './queries/useIsSignedIn';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored account are in, so that nothing flashes by. */
export function useStartup(): { isReady: boolean; isSignedIn: boolean } {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useSession((state) => state.isRestored);
  const isSignedIn = useIsSignedIn();
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    restoreSession().catch(() => say("This device's storage could not be read. Sign in again."));
  }, []);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return { isReady, isSignedIn };
}
