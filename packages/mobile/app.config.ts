import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { withGoogleServices } from './google-services';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.voicetaskorganizer';
const MICROPHONE_REASON = 'The microphone lets you say tasks, events and notes instead of typing them.';

const config: ExpoConfig = {
  name: 'Voice Organizer',
  slug: 'voice-task-organizer',
  version,
  scheme: 'voiceorganizer',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/glyph.png', backgroundColor: '#6450c8' },
    // Without these, expo-notifications sets inexact alarms, which can be an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    ['expo-notifications', { icon: './assets/glyph.png', color: '#6450c8' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/glyph.png', imageWidth: 200, backgroundColor: '#6450c8' }],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_REASON,
        speechRecognitionPermission: 'Speech recognition turns what you say into text for you to review.',
      },
    ],
  ],
  extra: { serverUrl: process.env.SERVER_URL },
};

// Android's default of 6 MB for AsyncStorage holds fewer than 10,000 items.
export default withGradleProperties(withGoogleServices(config), (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
  gradle.modResults = [...others, { type: 'property', key, value: '200' }];
  return gradle;
});
