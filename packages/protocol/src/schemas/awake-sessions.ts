import { z } from 'zod';

import { durationMinutesSchema, idSchema, timestampSchema } from './primitives';

export const awakeSessionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  endsAt: timestampSchema,
});
export type AwakeSession = z.infer<typeof awakeSessionSchema>;

export const startSessionRequestSchema = z.object({
  id: idSchema,
  durationMinutes: durationMinutesSchema,
  /** In server time. The session starts at the earlier of `tappedAt` and the time of receipt. */
  tappedAt: timestampSchema.optional(),
});
export type StartSessionRequest = z.infer<typeof startSessionRequestSchema>;

export const sessionIdParamsSchema = z.object({ id: idSchema });
