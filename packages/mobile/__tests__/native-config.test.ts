import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const ROOT = join(__dirname, '..');
const folder = mkdtempSync(join(tmpdir(), 'firebase-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const WITHOUT = {
  GOOGLE_SERVICES_JSON: join(folder, 'none.json'),
  GOOGLE_SERVICE_INFO_PLIST: join(folder, 'none.plist'),
};
const WITH = {
  GOOGLE_SERVICES_JSON: fileWith('google-services.json', '{}'),
  GOOGLE_SERVICE_INFO_PLIST: fileWith(
    'GoogleService-Info.plist',
    '<plist version="1.0"><dict></dict></plist>',
  ),
  GOOGLE_IOS_CLIENT_ID: '12-ios.apps.googleusercontent.com',
  GOOGLE_ANDROID_CLIENT_ID: '12-android.apps.googleusercontent.com',
};

function expo(settings, tool, ...args) {
  const env = { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const script = join(ROOT, 'node_modules/expo/bin', tool);
  return JSON.parse(
    execFileSync(process.execPath, [script, ...args, '--json'], { cwd: ROOT, env, stdio: 'pipe' }),
  );
}

const introspect = (settings) => expo(settings, 'cli', 'config', '--type', 'introspect');

function checkIos({ ios: { infoPlist } }, isWithGoogle) {
  expect(
    Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))),
  ).toEqual({
    NSMicrophoneUsageDescription:
      'The microphone lets you say tasks, events and notes instead of typing them.',
    NSSpeechRecognitionUsageDescription: 'Speech recognition turns what you say into text for you to review.',
  });
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  expect(schemes).toContain('voiceorganizer');
  expect(schemes.includes('com.googleusercontent.apps.12-ios')).toBe(isWithGoogle);
}

function checkAndroid({ android: { manifest } }) {
  const { application, 'uses-permission': permissions } = manifest.manifest;
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
  const links = application[0].activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  expect(links.map(({ $ }) => $['android:scheme'])).toContain('voiceorganizer');
}

test.each([
  ['without', WITHOUT],
  ['with', WITH],
])("the generated project asks only for what the app uses, %s Google's files and ids", (_, settings) => {
  const isWithGoogle = settings === WITH;
  const { extra, _internal } = introspect(settings);
  (Platform.OS === 'ios' ? checkIos : checkAndroid)(_internal.modResults, isWithGoogle);
  expect([extra.hasCrashlytics, Platform.OS in extra.googleClientIds]).toEqual([isWithGoogle, isWithGoogle]);

  const firebaseAmong = (names) => Object.keys(names).filter((name) => name.includes('firebase'));
  const firebase = isWithGoogle ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [];
  expect(firebaseAmong(_internal.pluginHistory)).toEqual(firebase);
  const linked = expo(settings, 'autolinking', 'react-native-config', '--platform', Platform.OS);
  expect(firebaseAmong(linked.dependencies)).toEqual(firebase);
});

test("one of Firebase's files without the other stops the build and names the missing one", () => {
  expect(() => introspect({ ...WITH, GOOGLE_SERVICES_JSON: WITHOUT.GOOGLE_SERVICES_JSON })).toThrow(
    'none.json is missing',
  );
});
