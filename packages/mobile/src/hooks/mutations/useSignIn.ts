import type { CodeSent } from '@organizer/shared';
import { useState } from 'react';
import { postCode, postEmail } from '@/api/endpoints/sign-in';
import { deviceZone } from '@/lib/device';
import { startSession } from '@/stores/session.store';

interface SignIn {
  email: string;
  /** Null until a code is on its way. */
  sent: CodeSent | null;
  sendCode: (email: string) => Promise<void>;
  verify: (requestId: string, code: string) => Promise<void>;
  changeEmail: () => void;
}

/** `sendCode` and `verify` reject with a message fit to show. */
export function useSignIn(): SignIn {
  const [attempt, setAttempt] = useState<Pick<SignIn, 'email' | 'sent'>>({ email: '', sent: null });
  return {
    ...attempt,
    sendCode: async (email) => setAttempt({ email, sent: await postEmail({ email }) }),
    verify: async (requestId, code) => startSession(await postCode({ requestId, code, zone: deviceZone() })),
    changeEmail: () => setAttempt({ ...attempt, sent: null }),
  };
}
