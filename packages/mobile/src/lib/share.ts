import { Share } from 'react-native';

export type ShareResult = 'shared' | 'copied' | 'dismissed';

/** Opens the system's share sheet. */
export async function shareText(text: string): Promise<ShareResult> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
