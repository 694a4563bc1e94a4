import { z } from 'zod';

/** PostgreSQL returns UUIDs in lower case, so input is lowered before ids are compared. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

export const phoneNumberSchema = z.string().regex(/^\+[1-9]\d{6,14}$/, 'must be in E.164 format');

export const phoneHashSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'must be 64 lower-case hexadecimal characters');

export const DURATION_OPTIONS_MINUTES = [30, 60, 90, 120] as const;
export const durationMinutesSchema = z.literal(DURATION_OPTIONS_MINUTES);
export type DurationMinutes = z.infer<typeof durationMinutesSchema>;
