import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountServices } from '@/components/common/AccountServices';
import { Crashed } from '@/components/common/Crashed';
import { usePalette, useScheme } from '@/hooks/usePalette';
import { useStartup } from '@/hooks/useStartup';
import { startCrashReports } from '@/lib/crash';

startCrashReports();

/** A crash takes down only its own screen; `ErrorBoundary` is for one in the layouts themselves. */
export const unstable_settings = { screenErrorBoundary: Crashed };
export { Crashed as ErrorBoundary };

export default function RootLayout(): ReactElement | null {
  const { isReady, isSignedIn } = useStartup();
  const { background } = usePalette();
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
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
    </GestureHandlerRootView>
  );
}
