import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

/** Looks before asking, because on Android even a granted request sends the app to the background. */
export async function askForMicrophone(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
}
