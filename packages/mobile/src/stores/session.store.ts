import { profileSchema, type Session } from '@organizer/shared';
import { create } from 'zustand';
import { postSignOut } from '@/api/endpoints/sign-in';
import { provideCredentials } from '@/api/http';
import { storage } from '@/lib/storage';
import { forgetSecret, keepSecret, readSecret } from '@/lib/vault';
import { closeRecords, openRecords } from './records.store';

const TOKEN_SECRET = 'session-token';
// Kept apart from the token, which iOS would otherwise hand to a reinstalled app.
const PROFILE_KEY = 'signed-in-profile';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ isRestored: false, session: null }));

async function enter(session: Session): Promise<void> {
  await openRecords(session.profile);
  useSession.setState({ session });
}

/** Opens the stored account with no network. Safe to call again, as the background task does. */
export async function restoreSession(): Promise<void> {
  if (useSession.getState().isRestored) return;
  try {
    const [token, profile] = await Promise.all([readSecret(TOKEN_SECRET), storage.get(PROFILE_KEY)]);
    if (token !== null && profile !== null)
      await enter({ token, profile: profileSchema.parse(JSON.parse(profile)) });
  } finally {
    useSession.setState({ isRestored: true });
  }
}

export async function startSession(session: Session): Promise<void> {
  await keepSecret(TOKEN_SECRET, session.token);
  await storage.set([[PROFILE_KEY, JSON.stringify(session.profile)]]);
  await enter(session);
}

/** Back to sign-in. Unsent writes and drafts stay on the device for this account. */
export async function endSession(): Promise<void> {
  useSession.setState({ session: null });
  await Promise.all([closeRecords(), forgetSecret(TOKEN_SECRET), storage.remove([PROFILE_KEY])]);
}

export async function signOut(): Promise<void> {
  // Offline the server cannot be told, and the device forgets the token all the same.
  await Promise.allSettled([postSignOut(), endSession()]);
}

provideCredentials({
  token: () => useSession.getState().session?.token ?? null,
  onRefused: () => void endSession(),
});
