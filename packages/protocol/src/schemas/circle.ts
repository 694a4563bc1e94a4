import { z } from 'zod';

import { awakeSessionSchema } from './awake-sessions';
import { idSchema, phoneHashSchema, timestampSchema } from './primitives';

export const circleQuerySchema = z.object({ knownVersion: z.string().max(128).optional() });

const circleMemberSchema = z.object({
  userId: idSchema,
  isMutual: z.boolean(),
  session: awakeSessionSchema.nullable(),
});
export type CircleMember = z.infer<typeof circleMemberSchema>;

export const circleResponseSchema = z.object({
  circleVersion: z.string(),
  serverTime: timestampSchema,
  ownSession: awakeSessionSchema.nullable(),
  members: z.array(circleMemberSchema),
});
export type CircleResponse = z.infer<typeof circleResponseSchema>;

export const addLinkRequestSchema = z.object({ phoneHash: phoneHashSchema });

export const addLinkResponseSchema = z.object({ userId: idSchema });

export const userIdParamsSchema = z.object({ userId: idSchema });

const blockSchema = z.object({ userId: idSchema, createdAt: timestampSchema });
export type Block = z.infer<typeof blockSchema>;

export const blocksResponseSchema = z.object({ blocks: z.array(blockSchema) });
