import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountServices } from '@/components/common/AccountServices';
import { Crashed } from '@/components/common/Crashed';
import { SchemeContext, useSystemScheme } from '@/hooks/usePalette';
import { useStartup } from '@/hooks/useStartup';
import { startCrashReports } from '@/lib/crash';
import { PALETTES } from '@/theme/palette';

startCrashReports();

/** A crash takes down only its own screen; `ErrorBoundary` is for one in the layouts themselves. */
export const unstable_settings = { screenErrorBoundary: Crashed };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return (
    <SchemeContext value={useSystemScheme()}>
      <Crashed {...props} />
    </SchemeContext>
  );
}

export default function RootLayout(): ReactElement | null {
  const { isReady, isSignedIn } = useStartup();
  const scheme = useSystemScheme();
  const { background } = PALETTES[scheme];
  const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SchemeContext value={scheme}>
        <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
          <StatusBar />
          {isSignedIn && <AccountServices />}
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(welcome)/sign-in" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
      </SchemeContext>
    </GestureHandlerRootView>
  );
}
