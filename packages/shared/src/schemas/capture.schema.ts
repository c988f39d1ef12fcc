import { z } from 'zod';
import { idSchema, instantSchema, rowSchema, textSchema } from './fields.schema';
import { LIMITS } from './limits';

export const captureFieldsSchema = z.object({
  transcript: textSchema('The transcript', LIMITS.transcriptChars),
  lang: textSchema('The language', 35),
  recordedAt: instantSchema,
  durationSec: z.int32().min(0),
  status: z.enum(['parsing', 'reviewed', 'discarded']),
});

export const captureSchema = rowSchema.extend(captureFieldsSchema.shape).extend({ userId: idSchema });

export type CaptureFields = z.infer<typeof captureFieldsSchema>;
export type Capture = z.infer<typeof captureSchema>;
