import { create } from 'zustand';
import { messageOf } from '@/lib/failure';
import { notifier } from '@/lib/notifications/notifier';
import type { NotifyPermission } from '@/lib/notifications/types';
import { hideBanner, showBanner, type Banner } from '../banner.store';
import { remember, useDeviceMemory } from '../device-memory.store';

const OFF = 'reminders-off';
const TAB_ONLY = 'reminders-in-tab';
const FAILED = 'reminders-failed';

/** `permission` is null until it has first been read. `isAsking` holds while the system's prompt is up. */
export const useReminderStatus = create<{ permission: NotifyPermission | null; isAsking: boolean }>(() => ({
  permission: null,
  isAsking: false,
}));

export async function askToNotify(): Promise<void> {
  useReminderStatus.setState({ isAsking: true });
  remember({ hasAskedToNotify: true });
  try {
    await notifier.askPermission();
    useReminderStatus.setState({ permission: await notifier.permission() });
  } finally {
    useReminderStatus.setState({ isAsking: false });
  }
}

/** Someone who saves a reminder counts on it, so they hear again that it will not ring. */
export async function onReminderSaved(): Promise<void> {
  remember({ dismissed: useDeviceMemory.getState().dismissed.filter((id) => id !== OFF) });
  if (useDeviceMemory.getState().hasAskedToNotify) return;
  useReminderStatus.setState({ isAsking: true });
  if ((await notifier.permission()) === 'unasked') await askToNotify();
  else useReminderStatus.setState({ isAsking: false });
}

function offBanner(permission: NotifyPermission): Banner {
  const { ringsInPage, openSettings } = notifier;
  const message = ringsInPage
    ? 'Reminders are off outside this page. Allow notifications for this site, and keep the tab open.'
    : 'Reminders are off. Your items are saved, but nothing will ring.';
  if (permission === 'unasked') return { id: OFF, message, action: { label: 'Turn on', run: askToNotify } };
  return {
    id: OFF,
    message,
    action: openSettings ? { label: 'Open settings', run: openSettings } : undefined,
  };
}

function showUntilDismissed(banner: Banner, isWanted: boolean): void {
  const dismissed = (): string[] => useDeviceMemory.getState().dismissed;
  if (!isWanted || dismissed().includes(banner.id)) return hideBanner(banner.id);
  showBanner({ ...banner, onDismiss: () => remember({ dismissed: [...dismissed(), banner.id] }) });
}

export function reportReminderStatus(permission: NotifyPermission, hasReminders: boolean): void {
  useReminderStatus.setState({ permission });
  const isOn = permission === 'granted';
  // A browser may keep its prompt tucked away for good, so there the banner does not wait for an answer.
  const isDeciding = useReminderStatus.getState().isAsking && !notifier.ringsInPage;
  hideBanner(FAILED);
  showUntilDismissed(offBanner(permission), hasReminders && !isOn && !isDeciding);
  showUntilDismissed(
    { id: TAB_ONLY, message: 'In a browser, reminders ring only while this tab is open.' },
    hasReminders && isOn && notifier.ringsInPage,
  );
}

export function reportReminderFailure(failure: unknown): void {
  showBanner({ id: FAILED, message: `Reminders could not be set. ${messageOf(failure)}` });
}
