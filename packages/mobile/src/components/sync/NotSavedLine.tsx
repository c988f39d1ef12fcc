import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SettingLine } from '@/components/settings/SettingLine';
import { useNotSaved } from '@/hooks/queries/useNotSaved';

/** The way to "Not saved" once its banner was closed. */
export function NotSavedLine(): ReactElement | null {
  const { length } = useNotSaved();
  if (length === 0) return null;
  return (
    <SettingLine
      label="Not saved"
      icon="alert-circle-outline"
      detail={length === 1 ? 'One change' : `${length} changes`}
      onPress={() => router.navigate('/not-saved')}
    />
  );
}
