import { devicePlatformSchema } from '@awake-now/protocol';
import { z } from 'zod';

export interface DevServerUrls {
  apiUrl: string;
  controlUrl: string;
}

const sentCodeSchema = z.object({ phoneNumber: z.string(), verificationCode: z.string() });
export type SentCode = z.infer<typeof sentCodeSchema>;

const sentPushSchema = z.object({
  platform: devicePlatformSchema,
  pushToken: z.string(),
  sessionId: z.string(),
  /** The APNs payload or FCM message that the production channel would send. */
  payload: z.unknown(),
});
export type SentPush = z.infer<typeof sentPushSchema>;

export const clockOffsetSchema = z.object({ clockOffsetMs: z.int() });

/** The lists are in the order of sending. */
export const serverStateSchema = clockOffsetSchema.extend({
  sentCodes: z.array(sentCodeSchema),
  sentPushes: z.array(sentPushSchema),
});
export type ServerState = z.infer<typeof serverStateSchema>;
