import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GOOGLE_SCOPES, type GoogleAccess } from './google-access-types';
import { forgetSecret, keepSecret, readSecret } from './vault';

// How the two native libraries say that the grant is gone, as opposed to the network being down.
const GRANT_GONE = /invalid_grant|NeedPermission|NeedRemoteConsent|BadAuthentication|UserRecoverable/i;

const secretOf = (userId: string): string => `google-token.${userId}`;

function clientId(): string | undefined {
  const ids = Constants.expoConfig?.extra?.googleClientIds as Partial<Record<string, string>> | undefined;
  return ids?.[Platform.OS];
}

/** Android knows its client by the app's package and signature, so only iOS is given the id. */
function signIn(): typeof GoogleSignin {
  GoogleSignin.configure({
    scopes: GOOGLE_SCOPES,
    ...(Platform.OS === 'ios' && { iosClientId: clientId() }),
  });
  return GoogleSignin;
}

async function keepCurrentToken(userId: string): Promise<string> {
  const { accessToken } = await GoogleSignin.getTokens();
  await keepSecret(secretOf(userId), accessToken);
  return accessToken;
}

export const googleAccess: GoogleAccess = {
  isSetUp: () => clientId() !== undefined,

  async ask(userId) {
    try {
      await signIn().hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise Android answers with the last account and its dead token, without asking.
      const stale = await readSecret(secretOf(userId));
      if (stale !== null) await GoogleSignin.clearCachedAccessToken(stale);
      await GoogleSignin.signOut();
      if ((await GoogleSignin.signIn()).type === 'cancelled') return false;
      await keepCurrentToken(userId);
      return true;
    } catch (error) {
      const code = isErrorWithCode(error) ? ` (${error.code})` : '';
      throw new Error(`Google's sign-in did not go through${code}. Try again.`);
    }
  },

  token: (userId) => readSecret(secretOf(userId)),

  async renew(userId, refused) {
    try {
      if ((await signIn().signInSilently()).type !== 'success') return null;
      await GoogleSignin.clearCachedAccessToken(refused);
      return await keepCurrentToken(userId);
    } catch (error) {
      if (GRANT_GONE.test(`${String(error)} ${isErrorWithCode(error) && error.code}`)) return null;
      throw error;
    }
  },

  async forget(userId) {
    const token = await readSecret(secretOf(userId));
    if (token === null) return;
    await forgetSecret(secretOf(userId));
    await signIn().clearCachedAccessToken(token);
    await GoogleSignin.signOut();
  },

  async revoke() {
    if (clientId() !== undefined && (await signIn().signInSilently()).type === 'success')
      await GoogleSignin.revokeAccess();
  },
};
