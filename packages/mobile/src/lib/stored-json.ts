import type { ZodType } from 'zod';

/** A value from the device's storage, or null when it is missing or damaged. */
export function parseStored<Value>(schema: ZodType<Value>, text: string | null | undefined): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
