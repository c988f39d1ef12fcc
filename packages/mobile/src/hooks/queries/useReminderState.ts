import { notifier } from '@/lib/notifications/notifier';
import { useRinging } from '@/lib/notifications/ringing';
import type { Alarm, NotifyPermission } from '@/lib/notifications/types';
import { answerAlarm } from '@/stores/reminders/answer';
import { askToNotify, useReminderStatus } from '@/stores/reminders/status';

/** `change` asks for the permission, or opens the place where it is changed. */
export function useNotifyPermission(): { permission: NotifyPermission | null; change?: () => unknown } {
  const permission = useReminderStatus((status) => status.permission);
  return {
    permission,
    change: permission === 'unasked' ? askToNotify : (notifier.openSettings ?? undefined),
  };
}

export function useRingingAlarm(): { alarm: Alarm | undefined; answer: typeof answerAlarm } {
  return { alarm: useRinging(({ alarms }) => alarms[0]), answer: answerAlarm };
}
