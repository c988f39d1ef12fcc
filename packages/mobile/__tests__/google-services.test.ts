import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { secrets } from 'expo-secure-store';
import { reportCrash, startCrashReports } from '@/lib/crash';
import { useBanners } from '@/stores/banner.store';
import { standingOf, useCalendar } from '@/stores/calendar.store';
import { calendarConnection, openCalendar } from '@/stores/calendar/session';
import { endSession, useSession } from '@/stores/session.store';
import { PROFILE, serve, signIn } from './support/app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = { googleClientIds: { ios: 'ios-id', android: 'android-id' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra } } };
});

describe('Google Calendar on a phone', () => {
  const heldToken = () => secrets.get(`google-token.${PROFILE.id}`);
  const standing = () => standingOf(useCalendar.getState());
  const linked = (status) => ({
    webClientId: null,
    removedItemIds: [],
    hasMore: false,
    link: { provider: 'google', calendarId: 'main', calendarName: 'Personal', status, lastSyncAt: null },
  });
  let goodToken, close;

  beforeEach(async () => {
    goodToken = 'google-token';
    serve({
      'GET /calendar': () => [200, linked('active')],
      'PUT /calendar/link': () => [200, linked('active')],
      'POST /calendar/sync': ({ canRenew }, { headers }) => {
        if (headers['x-google-token'] === goodToken) return [200, linked('active')];
        const refusal = { statusCode: 403, code: 'google_token_refused', message: 'Refused', requestId: '1' };
        return canRenew ? [403, refusal] : [200, linked('revoked')];
      },
    });
    await signIn();
    close = openCalendar(PROFILE.id);
    await calendarConnection().connect();
    await calendarConnection().sync();
  });
  afterEach(() => close());

  test('an expired token is renewed unasked, kept in the secure store, and forgotten at sign-out', async () => {
    expect([heldToken(), standing()]).toEqual(['google-token', 'on']);
    goodToken = 'newer';
    GoogleSignin.getTokens.mockResolvedValueOnce({ accessToken: 'newer' });
    await calendarConnection().sync();
    expect([heldToken(), standing()]).toEqual(['newer', 'on']);
    await endSession();
    close();
    await new Promise((resolve) => setTimeout(resolve));
    expect(heldToken()).toBeUndefined();
  });

  test('a withdrawn grant shows the reconnect banner and signs no one out', async () => {
    goodToken = null;
    GoogleSignin.signInSilently.mockRejectedValueOnce(new Error('invalid_grant: Token has been revoked.'));
    await calendarConnection().sync();
    expect([heldToken(), standing()]).toEqual([undefined, 'revoked']);
    expect(useBanners.getState().banners).toMatchObject([{ action: { label: 'Reconnect' } }]);
    expect(useSession.getState().session).not.toBeNull();
  });

  test('a renewal that only lacks a network revokes nothing', async () => {
    goodToken = 'newer';
    GoogleSignin.getTokens.mockRejectedValueOnce(new Error('NetworkError'));
    expect(await calendarConnection().sync()).toBe(false);
    expect([heldToken(), standing()]).toEqual(['google-token', 'on']);
  });
});

test("crashes are reported only with Firebase's files, and never with what the user said", () => {
  const crash = new TypeError('Cannot read "Call Dr Lee"\n    at the clinic 10:30:00');
  startCrashReports();
  reportCrash(crash);
  expect(getCrashlytics).not.toHaveBeenCalled();

  Constants.expoConfig.extra.hasCrashlytics = true;
  const uncaught = jest.fn();
  ErrorUtils.setGlobalHandler(uncaught);
  startCrashReports();
  reportCrash(crash);
  const inRelease = jest.replaceProperty(globalThis, '__DEV__', false);
  ErrorUtils.getGlobalHandler()(crash, true);
  inRelease.restore();
  for (const sent of [recordError.mock.calls[0][1], uncaught.mock.calls[0][0]]) {
    expect(sent.stack).toMatch(/^TypeError\n.*google-services\.test/);
    expect(sent.message + sent.stack).not.toMatch(/Lee|clinic/);
  }
});
