import { useState } from 'react';
import { postCode, postEmail } from '@/api/endpoints/sign-in';
import { deviceZone } from '@/lib/device';
import { startSession } from '@/stores/session.store';

interface SignIn {
  email: string;
  isCodeSent: boolean;
  sendCode: (email: string) => Promise<void>;
  verify: (code: string) => Promise<void>;
  changeEmail: () => void;
}

/** `sendCode` and `verify` reject with a message fit to show. */
export function useSignIn(): SignIn {
  const [{ email, requestId }, setAttempt] = useState({ email: '', requestId: '' });
  return {
    email,
    isCodeSent: requestId !== '',
    sendCode: async (address) => setAttempt({ email: address, ...(await postEmail({ email: address })) }),
    verify: async (code) => startSession(await postCode({ requestId, code, zone: deviceZone() })),
    changeEmail: () => setAttempt({ email, requestId: '' }),
  };
}
