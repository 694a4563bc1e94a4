import { z } from 'zod';

import { durationMinutesSchema } from './primitives';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Only some runtimes accept a UTC offset such as `+05:30`, which is not an IANA zone.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be in HH:mm format');

const quietHoursSchema = z
  .object({ isEnabled: z.boolean(), startTime: timeOfDaySchema, endTime: timeOfDaySchema })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'must differ from startTime',
  });
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const settingsSchema = z.object({
  defaultDurationMinutes: durationMinutesSchema.nullable(),
  timeZone: z.string(),
  quietHours: quietHoursSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultDurationMinutes: null,
  timeZone: 'UTC',
  quietHours: { isEnabled: false, startTime: '01:00', endTime: '05:00' },
};

export const settingsPatchSchema = z.object({
  defaultDurationMinutes: durationMinutesSchema.optional(),
  timeZone: z.string().max(64).refine(isKnownTimeZone, 'must be an IANA time zone').optional(),
  quietHours: quietHoursSchema.optional(),
});
export type SettingsPatch = z.infer<typeof settingsPatchSchema>;

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

export const deviceTokenRequestSchema = z.object({
  platform: devicePlatformSchema,
  /** APNs takes the token as a URL path segment, so only the providers' alphabets are accepted. */
  pushToken: z
    .string()
    .max(1024)
    .regex(/^[\w:-]+$/, 'must contain only letters, digits, "_", ":" and "-"'),
});
export type DeviceTokenRequest = z.infer<typeof deviceTokenRequestSchema>;
