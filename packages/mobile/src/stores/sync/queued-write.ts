import type { Write } from '@organizer/shared';
import { z } from 'zod';
import { parseStored } from '@/lib/stored-json';
import { ROW_KINDS } from './tables';

export interface QueuedWrite {
  write: Write;
  /** What the row was called on screen, so that a refused tick can be named after its list is gone. */
  about?: string;
  /** The server's reason. A refused write is kept, text intact, until the user dismisses it. */
  refusal?: string;
}

/** The fields that hold the user's own words, the one that names a row first. */
const WORD_FIELDS = ['title', 'text', 'name', 'displayName', 'body', 'transcript'];
const WORDS_IN_JSON = new RegExp(`"(?:${WORD_FIELDS.join('|')})":"((?:[^"\\\\]|\\\\.)*)`, 'g');

export function wordsIn(fields: object = {}): string[] {
  const values = WORD_FIELDS.map((name) => (fields as Record<string, unknown>)[name]);
  return values.filter((value): value is string => typeof value === 'string' && value !== '');
}

// Only what the device itself relies on. Whether a write is valid is for the server to say.
const actionSchema = z.array(
  z.looseObject({
    write: z.looseObject({
      opId: z.string(),
      rowId: z.string(),
      kind: z.enum(ROW_KINDS),
      fields: z.looseObject({}),
    }),
  }),
);

/** Stands in for a damaged value in "Not saved", with whatever words can still be made out. */
function salvage(key: string, damaged: string): QueuedWrite {
  const words = [...damaged.matchAll(WORDS_IN_JSON)].map(
    ([, escaped]) => parseStored(z.string(), `"${escaped}"`) ?? escaped,
  );
  const stamp = { opId: key, rowId: key, deviceId: '', updatedAt: '', baseRev: 0 };
  return {
    write: { ...stamp, action: 'update', kind: 'item', fields: { body: words.join('\n') } },
    refusal: "This change was damaged in the device's storage before it could be sent.",
  };
}

export function readAction(key: string, stored: string): QueuedWrite[] {
  return (parseStored(actionSchema, stored) as QueuedWrite[] | null) ?? [salvage(key, stored)];
}
