const { firebaseFiles } = require('./google-services');

const unlinked = { platforms: { android: null, ios: null } };

// A build without Firebase's files holds none of its native code.
module.exports = {
  dependencies: firebaseFiles()
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
