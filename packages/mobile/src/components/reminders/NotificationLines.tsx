import type { ReactElement } from 'react';
import { SettingLine } from '@/components/settings/SettingLine';
import { useNotifyPermission } from '@/hooks/queries/useReminderState';
import { exactAlarmAccess, openExactAlarmSettings } from '@/lib/notifications/exact-alarms';
import { notifier } from '@/lib/notifications/notifier';

const ON_A_PHONE = { granted: 'On', unasked: 'Not turned on yet', denied: 'Off, so reminders will not ring' };
const IN_A_BROWSER = {
  ...ON_A_PHONE,
  granted: 'On while this tab is open',
  denied: "Off. Allow them in the browser's settings for this site.",
};
const EXACT_ALARMS = {
  always: { detail: 'On, so reminders ring on the minute' },
  revocable: {
    detail: 'Keep "Alarms & reminders" allowed, or they may ring late',
    onPress: openExactAlarmSettings,
  },
};

export function NotificationLines(): ReactElement {
  const { permission, change } = useNotifyPermission();
  const access = exactAlarmAccess();
  const detail = permission ? (notifier.ringsInPage ? IN_A_BROWSER : ON_A_PHONE)[permission] : undefined;
  return (
    <>
      <SettingLine icon="notifications-outline" label="Notifications" detail={detail} onPress={change} />
      {access !== 'unneeded' && (
        <SettingLine icon="alarm-outline" label="Exact alarms" {...EXACT_ALARMS[access]} />
      )}
    </>
  );
}
