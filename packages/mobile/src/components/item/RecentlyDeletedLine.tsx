import { LIMITS } from '@organizer/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SettingLine } from '@/components/settings/SettingLine';

export function RecentlyDeletedLine(): ReactElement {
  return (
    <SettingLine
      icon="arrow-undo-outline"
      label="Recently deleted"
      detail={`Kept for ${LIMITS.restoreDays} days`}
      onPress={() => router.navigate('/deleted')}
    />
  );
}
