import { getCalendars, getLocales } from 'expo-localization';

export const deviceZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
export const deviceLocale = (): string => getLocales()[0].languageTag;
