import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../limits.ts';
import { emailSchema } from './accounts.ts';
import { platformSchema } from './devices.ts';
import { createLineSchema, digitsSchema, idSchema, secretSchema } from './primitives.ts';
import { currentPasswordSchema } from './profile.ts';

export const loginSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type LoginInput = z.infer<typeof loginSchema>;

export const challengeSchema = z.object({ challengeId: z.uuid() });
export type Challenge = z.infer<typeof challengeSchema>;

export const verifySchema = z.object({
  challengeId: idSchema,
  code: digitsSchema.length(SIGN_IN_CODE_LENGTH),
  deviceName: createLineSchema(100).optional(),
  platform: platformSchema.optional(),
});
export type VerifyInput = z.infer<typeof verifySchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const verifiedSessionSchema = tokensSchema.extend({ enrollmentToken: z.string() });
export type VerifiedSession = z.infer<typeof verifiedSessionSchema>;

export const logoutSchema = z.object({ refreshToken: secretSchema });

export const refreshSchema = logoutSchema.extend({ requestId: createLineSchema(100) });
export type RefreshInput = z.infer<typeof refreshSchema>;
