import {
  codeSentSchema,
  sessionSchema,
  type CodeRequest,
  type CodeSent,
  type Session,
  type VerifyRequest,
} from '@organizer/shared';
import { z } from 'zod';
import { request } from '../http';
import { localProfileSchema } from '../local-zones';

export const postEmail = (data: CodeRequest): Promise<CodeSent> =>
  request(codeSentSchema, { method: 'POST', url: '/auth/email', data });

export const postCode = (data: VerifyRequest): Promise<Session> =>
  request(sessionSchema.extend({ profile: localProfileSchema }), {
    method: 'POST',
    url: '/auth/verify',
    data,
  });

export const postSignOut = (): Promise<unknown> =>
  request(z.unknown(), { method: 'POST', url: '/auth/sign-out' });
