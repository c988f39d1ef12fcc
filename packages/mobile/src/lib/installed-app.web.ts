import Constants from 'expo-constants';

// A page cannot tell whether the app is there; without it the browser stays where it is.
export const openInstalledApp = (path: string): void =>
  window.location.assign(`${String(Constants.expoConfig?.scheme)}:/${path}`);
