import { deviceLocale } from '../device';

export const FALLBACK_LANGUAGE = 'en-US';

/** The parser reads English, so the device's locale picks only the accent. */
export function speechLanguage(): string {
  const locale = deviceLocale();
  return /^en-[A-Z]{2}$/.test(locale) ? locale : FALLBACK_LANGUAGE;
}
