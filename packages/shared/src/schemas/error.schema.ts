import { z } from 'zod';

/** The body of every refusal. `message` is fit to show to the user. */
export const apiErrorSchema = z.object({
  statusCode: z.int(),
  code: z.string(),
  message: z.string(),
  requestId: z.string(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;
