import { z } from 'zod';

import { errorCodeSchema } from '../errors';
import { LIMITS } from '../limits';
import { idSchema } from './primitives';

/** PostgreSQL's `text` type cannot store U+0000. */
const storableTextSchema = z
  .string()
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character');

const deviceDetailSchema = storableTextSchema.max(LIMITS.maxDeviceDetailLength);

export const problemReportSchema = z.object({
  id: idSchema,
  appVersion: deviceDetailSchema,
  osVersion: deviceDetailSchema,
  deviceModel: deviceDetailSchema,
  errorCodes: z.array(errorCodeSchema).max(LIMITS.maxReportedErrorCodeCount),
  note: storableTextSchema.max(LIMITS.maxNoteLength),
});
export type ProblemReport = z.infer<typeof problemReportSchema>;
