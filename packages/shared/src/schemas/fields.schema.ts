import { z } from 'zod';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

export function textSchema(label: string, maxChars: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxChars, `${label} can be at most ${maxChars} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a character that cannot be saved`);
}

export function requiredTextSchema(label: string, maxChars: number): z.ZodString {
  return textSchema(label, maxChars).min(1, `${label} cannot be empty`);
}

const knownZones = new Set<string>();

function isZone(zone: string): boolean {
  if (knownZones.has(zone)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
  } catch {
    return false;
  }
  knownZones.add(zone);
  return true;
}

export const idSchema = z.uuid().toLowerCase();
/** Always UTC with milliseconds, so that instants sort as text. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()))
  .refine((text) => /^[1-9]\d{3}-/.test(text), 'Not a date between the years 1000 and 9999');
export const daySchema = z.iso.date();
export const zoneSchema = z.string().max(64).refine(isZone, 'Not a known time zone');
export const repeatSchema = z
  .string()
  .max(200)
  .regex(/^FREQ=[A-Z]+(;[A-Z]+=[A-Z\d,+-]+)*$/, 'Not a repeat rule');

/** What the server keeps on every synced row. `rev` orders the versions of a row; 0 is "not sent yet". */
export const rowSchema = z.object({
  id: idSchema,
  rev: z.int().min(0),
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
