import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCaptureShortcut } from '@/hooks/useCaptureShortcut';

/** A screen opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  useCaptureShortcut();
  return <Stack screenOptions={{ headerShown: false }} />;
}
