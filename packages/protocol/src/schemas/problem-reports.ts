import { z } from 'zod';

import { errorCodeSchema } from '../errors';
import { LIMITS } from '../limits';
import { idSchema } from './primitives';

/** PostgreSQL's `text` type cannot store U+0000. */
const storableTextSchema = z
  .string()
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character');

/** `maxLength` is in code points. zod's `max` would count an emoji as two UTF-16 code units. */
function createTextSchema(maxLength: number): z.ZodString {
  return storableTextSchema
    .check(({ value, issues }) => {
      if (Array.from(value).length > maxLength) {
        issues.push({ code: 'too_big', origin: 'string', maximum: maxLength, input: value });
      }
    })
    .meta({ maxLength });
}

const deviceDetailSchema = createTextSchema(LIMITS.maxDeviceDetailLength);

export const problemReportSchema = z.object({
  id: idSchema,
  appVersion: deviceDetailSchema,
  osVersion: deviceDetailSchema,
  deviceModel: deviceDetailSchema,
  errorCodes: z.array(errorCodeSchema).max(LIMITS.maxReportedErrorCodeCount),
  note: createTextSchema(LIMITS.maxNoteLength),
});
export type ProblemReport = z.infer<typeof problemReportSchema>;
