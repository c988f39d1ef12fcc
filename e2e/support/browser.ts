import { findBrowser } from '../../scripts/find-browser.mjs';

/** Leads to this machine, as a name on a home network would. */
export const HOME_NETWORK_HOST = 'organizer.test';

export const LAUNCH_OPTIONS = {
  executablePath: findBrowser(),
  args: ['--disable-quic', `--host-resolver-rules=MAP ${HOME_NETWORK_HOST} 127.0.0.1`],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
