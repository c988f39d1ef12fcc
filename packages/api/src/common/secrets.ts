import { createHash, randomBytes } from 'node:crypto';

/** 32 URL-safe characters, 192 random bits. */
export function randomToken(): string {
  return randomBytes(24).toString('base64url');
}

/** What is stored in place of a token, so that a copy of the database opens no account and no list. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
