import { resolve } from 'node:path';
import express from 'express';
import { z } from 'zod';
import { StartupError } from './common/startup-error';
import { BUILT_WEB_DIR } from './paths';

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

function isProxySetting(value: string | number): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const folder = (fallback: string): z.ZodType<string> =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));

export const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000).describe('Port to listen on; 0 takes any free one (3000)'),
    HOST: z.string().default('127.0.0.1').describe('Address to listen on; 0.0.0.0 is all (127.0.0.1)'),
    DATA_DIR: folder('data').describe('Folder of the embedded database (./data)'),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:password@host/database' })
      .optional()
      .describe('A PostgreSQL database to use instead'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' })
      .optional()
      .describe('Mail server for sign-in codes; without it they are printed here'),
    MAIL_FROM: z
      .string()
      .includes('@', 'must hold an email address')
      .optional()
      .describe('Sender of that mail'),
    TRUST_PROXY: z
      .string()
      .default('loopback')
      .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
      .refine(isProxySetting, 'must be a number of proxies, or their addresses or subnets')
      .describe('Proxies whose X-Forwarded-For counts: a number, or addresses (loopback)'),
    REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(1200).describe('For each session and route (1200)'),
    SIGN_INS_PER_HOUR: wholeNumber(1, 1e9).default(600).describe('Codes for each network address (600)'),
    GOOGLE_WEB_CLIENT_ID: z
      .string()
      .endsWith('.apps.googleusercontent.com', 'must end in .apps.googleusercontent.com')
      .optional()
      .describe('OAuth client with which browsers connect Google Calendar'),
    GOOGLE_API_URL: z
      .url({ protocol: /^https?$/, error: 'must look like https://www.googleapis.com' })
      .default('https://www.googleapis.com')
      .describe("Address of Google's Calendar API (https://www.googleapis.com)"),
    WEB_DIR: folder(BUILT_WEB_DIR).describe('Folder of the web app (the built one)'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set together with SMTP_URL',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** The token under which the settings are injected. */
export const SETTINGS = Symbol('settings');

/** A blank variable counts as unset. Values are never echoed, since some hold passwords. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new StartupError([...new Set(faults)].join(' '));
}
