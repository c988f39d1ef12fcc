import { profileSchema, sessionSchema, type Session } from '@organizer/shared';
import { create } from 'zustand';
import { postSignOut } from '@/api/endpoints/sign-in';
import { provideCredentials } from '@/api/http';
import { takeTurns } from '@/lib/in-turn';
import { hearOtherTabs, tellOtherTabs } from '@/lib/other-tabs';
import { storage } from '@/lib/storage';
import { parseStored } from '@/lib/stored-json';
import { forgetSecret, keepSecret, readSecret } from '@/lib/vault';
import { closeRecords, openRecords } from './records.store';

const TOKEN_SECRET = 'session-token';
// Kept apart from the token, which iOS would otherwise hand to a reinstalled app.
const PROFILE_KEY = 'signed-in-profile';

// The token names its account, so that no kill or second tab can pair it with another's queue.
const secretSchema = sessionSchema.pick({ token: true }).extend({ userId: profileSchema.shape.id });

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ isRestored: false, session: null }));

/** One account has finished closing before the next one opens. */
const inTurn = takeTurns();

async function readStoredSession(): Promise<Session | null> {
  const [secretText, profileText] = await Promise.all([readSecret(TOKEN_SECRET), storage.get(PROFILE_KEY)]);
  const secret = parseStored(secretSchema, secretText);
  const profile = parseStored(profileSchema, profileText);
  return secret && profile?.id === secret.userId ? { token: secret.token, profile } : null;
}

function leave(): Promise<void> {
  useSession.setState({ session: null });
  return closeRecords();
}

async function enter(session: Session): Promise<void> {
  await leave();
  await openRecords(session.profile);
  useSession.setState({ session });
}

async function followStoredSession(): Promise<void> {
  const stored = await readStoredSession();
  if (stored?.token !== useSession.getState().session?.token) await (stored ? enter(stored) : leave());
}

/** Opens the stored account with no network. Safe to call again, as the background task does. */
export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    try {
      if (useSession.getState().session === null) await followStoredSession();
    } finally {
      useSession.setState({ isRestored: true });
    }
  });
}

export function startSession(session: Session): Promise<void> {
  return inTurn(async () => {
    await keepSecret(TOKEN_SECRET, JSON.stringify({ token: session.token, userId: session.profile.id }));
    await storage.set([[PROFILE_KEY, JSON.stringify(session.profile)]]);
    await enter(session);
    tellOtherTabs('session');
  });
}

/** Back to sign-in, in every tab. Unsent writes and drafts stay on the device for this account. */
export function endSession(): Promise<void> {
  const ended = useSession.getState().session;
  const leaving = leave();
  return inTurn(async () => {
    await leaving;
    // Another tab may have signed in since, and that session is not this one's to end.
    if ((await readStoredSession())?.token !== ended?.token) return;
    await Promise.all([forgetSecret(TOKEN_SECRET), storage.remove([PROFILE_KEY])]);
    tellOtherTabs('session');
  });
}

export async function signOut(): Promise<void> {
  // Offline the server cannot be told, and the device forgets the token all the same.
  await Promise.allSettled([postSignOut(), endSession()]);
}

provideCredentials({
  token: () => useSession.getState().session?.token ?? null,
  onRefused: () => void endSession(),
});
hearOtherTabs('session', () => inTurn(followStoredSession));
