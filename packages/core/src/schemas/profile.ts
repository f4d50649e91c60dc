import { z } from 'zod';
import { MAX_PERSON_NAME_LENGTH } from '../email-list.ts';
import { MAX_PASSWORD_LENGTH, MAX_PHONE_NUMBER_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.ts';
import { LOCALES } from '../locales.ts';
import { notificationKindSchema } from './notifications.ts';
import { createLineSchema } from './primitives.ts';

export const personNameSchema = createLineSchema(MAX_PERSON_NAME_LENGTH);
/** As the user typed it. The server converts it to E.164. */
export const phoneNumberInputSchema = createLineSchema(MAX_PHONE_NUMBER_LENGTH);

export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const updateProfileSchema = z
  .strictObject({
    firstName: personNameSchema,
    lastName: personNameSchema,
    phoneNumber: phoneNumberInputSchema,
    locale: z.enum(LOCALES),
    biometricEnabled: z.boolean(),
    notificationSettings: z.partialRecord(notificationKindSchema, z.boolean()),
  })
  .partial();
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;

export const verifyPasswordSchema = z.object({ password: currentPasswordSchema });

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
