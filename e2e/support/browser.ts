import { findBrowser } from '../../scripts/find-browser.mjs';

export const LAUNCH_OPTIONS = { executablePath: findBrowser(), args: ['--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
