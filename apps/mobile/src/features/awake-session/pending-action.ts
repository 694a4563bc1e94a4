import { awakeSessionSchema } from '@awake-now/protocol';
import { z } from 'zod';

import type { StoredValue } from '../../database/stored-value';

const pendingActionSchema = z.object({
  kind: z.enum(['start', 'end']),
  /** For a start, the session as the server will record it: `startedAt` is the time of the tap. */
  session: awakeSessionSchema,
});

/** A start or end that the server has not confirmed. */
export type PendingAction = z.infer<typeof pendingActionSchema>;

/** Oldest first. */
export const STORED_PENDING_ACTIONS: StoredValue<PendingAction[]> = {
  key: 'pending_actions',
  schema: z.array(pendingActionSchema),
  defaultValue: [],
};
