import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '../limits.ts';
import { emailSchema } from './accounts.ts';
import { createLineSchema, idSchema } from './primitives.ts';

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type LoginInput = z.infer<typeof loginSchema>;

export const challengeSchema = z.object({ challengeId: z.uuid() });
export type Challenge = z.infer<typeof challengeSchema>;

export const verifySchema = z.object({
  challengeId: idSchema,
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .length(SIGN_IN_CODE_LENGTH)
    .regex(/^\d+$/, 'Expected digits'),
  deviceName: createLineSchema(100).optional(),
  platform: z.enum(['ios', 'android', 'web']).optional(),
});
export type VerifyInput = z.infer<typeof verifySchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const verifiedSessionSchema = tokensSchema.extend({ enrollmentToken: z.string() });
export type VerifiedSession = z.infer<typeof verifiedSessionSchema>;

export const logoutSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const refreshSchema = logoutSchema.extend({ requestId: createLineSchema(100) });
export type RefreshInput = z.infer<typeof refreshSchema>;
