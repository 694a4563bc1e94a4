import { z } from 'zod';

import { LIMITS } from '../limits';
import { idSchema, phoneHashSchema } from './primitives';

export const pepperResponseSchema = z.object({ pepper: z.string() });

export const matchRequestSchema = z.object({
  phoneHashes: z.array(phoneHashSchema).max(LIMITS.maxPhoneHashesPerRequest),
});

const contactMatchSchema = z.object({ phoneHash: phoneHashSchema, userId: idSchema });
export type ContactMatch = z.infer<typeof contactMatchSchema>;

export const matchResponseSchema = z.object({ matches: z.array(contactMatchSchema) });
