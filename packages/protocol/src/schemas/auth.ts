import { z } from 'zod';

import { idSchema, phoneNumberSchema } from './primitives';

export const VERIFICATION_CODE_LENGTH = 6;

export const requestCodeRequestSchema = z.object({ phoneNumber: phoneNumberSchema });

export const verifyCodeRequestSchema = z.object({
  phoneNumber: phoneNumberSchema,
  verificationCode: z
    .string()
    .length(VERIFICATION_CODE_LENGTH)
    .regex(/^\d+$/, 'must contain only ASCII digits'),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const verifyCodeResponseSchema = z.object({ authToken: z.string(), userId: idSchema });
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;
