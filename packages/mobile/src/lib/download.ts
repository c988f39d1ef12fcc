import { Linking } from 'react-native';

/** The phone's browser saves the file, at any size and with no storage permission. */
export async function download(url: string): Promise<void> {
  await Linking.openURL(url);
}
