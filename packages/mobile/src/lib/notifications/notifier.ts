import { SNOOZE_MINUTES } from '@organizer/shared';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AnswerKind, Notifier } from './types';

const CHANNEL = 'reminders';
const CATEGORY = 'reminder';
const BUTTONS = { done: 'Done', snooze: `Snooze ${SNOOZE_MINUTES} min` } satisfies Partial<
  Record<AnswerKind, string>
>;

let hasButtons = false;

async function setUpButtons(): Promise<void> {
  if (hasButtons) return;
  // A button that does not open the app is lost on iOS when the app is not running.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(
    CATEGORY,
    Object.entries(BUTTONS).map(([identifier, buttonTitle]) => ({ identifier, buttonTitle, options })),
  );
  hasButtons = true;
}

/** Android 13 shows no permission prompt until a channel exists. Returns false when the user has muted it. */
async function setUpChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

export const notifier: Notifier = {
  ringsInPage: false,

  async permission() {
    const [isChannelOn] = await Promise.all([setUpChannel(), setUpButtons()]);
    // Android reports "denied" before it has ever asked, and `granted` even when notifications are switched off.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return isChannelOn ? 'granted' : 'denied';
    return canAskAgain && !granted ? 'unasked' : 'denied';
  },
  askPermission: () => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  openSettings: () => Linking.openSettings(),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: ({ id, time, title, body, onlyOpens }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        categoryIdentifier: onlyOpens ? undefined : CATEGORY,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(time),
        channelId: CHANNEL,
      },
    }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  shownIds: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  listen({ onRing, onAnswer }) {
    // Without a handler, nothing is shown while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    const answer = ({ actionIdentifier, notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      onAnswer(
        notification.request.identifier,
        actionIdentifier in BUTTONS ? (actionIdentifier as AnswerKind) : 'open',
      );
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onRing),
      Notifications.addNotificationResponseReceivedListener(answer),
    ];
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) answer(launchedBy);
    return () => subscriptions.forEach((each) => each.remove());
  },
};
