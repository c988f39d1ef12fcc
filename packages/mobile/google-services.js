// What a phone build takes from Google. Each part is left out unless its files or ids are given.
const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const CLIENT_ID_END = '.apps.googleusercontent.com';

/** Firebase's plugins need both files, so one alone is a mistake that should not pass in silence. */
function firebaseFiles() {
  const files = {
    android: resolve(__dirname, process.env.GOOGLE_SERVICES_JSON || 'google-services.json'),
    ios: resolve(__dirname, process.env.GOOGLE_SERVICE_INFO_PLIST || 'GoogleService-Info.plist'),
  };
  const missing = Object.values(files).filter((file) => !existsSync(file));
  if (missing.length === 1)
    throw new Error(`Crashlytics needs both of Firebase's files; ${missing[0]} is missing.`);
  return missing.length === 0 ? files : null;
}

function clientId(name) {
  const id = process.env[name]?.trim() || undefined;
  if (id && !id.endsWith(CLIENT_ID_END)) throw new Error(`${name} must end in ${CLIENT_ID_END}.`);
  return id;
}

function withGoogleServices(config) {
  const files = firebaseFiles();
  const googleClientIds = {
    ios: clientId('GOOGLE_IOS_CLIENT_ID'),
    android: clientId('GOOGLE_ANDROID_CLIENT_ID'),
  };
  const plugins = [...config.plugins];
  if (googleClientIds.ios) {
    const iosUrlScheme = googleClientIds.ios.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  if (files) {
    // Through CocoaPods, like Google Sign-In, so that the libraries which the two share are linked once.
    plugins.push(
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
    );
  }
  return {
    ...config,
    plugins,
    ios: { ...config.ios, googleServicesFile: files?.ios },
    android: { ...config.android, googleServicesFile: files?.android },
    extra: { ...config.extra, googleClientIds, hasCrashlytics: files !== null },
  };
}

module.exports = { firebaseFiles, withGoogleServices };
