import type { DeviceToken } from '@organizer/shared';
import { getDevicePushTokenAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from './notifications/notifier';

/**
 * The phone's own address with Apple or Google. It never asks for permission, because a server without
 * a push vendor would deliver nothing for it. Rejects in a build that is not set up for push.
 */
export async function readPushToken(): Promise<DeviceToken | null> {
  if ((await notifier.permission()) !== 'granted') return null;
  const token = await getDevicePushTokenAsync();
  return { pushId: String(token.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}
