import { z } from 'zod';
import { COMPANY_CURRENCIES } from '../currencies.ts';
import { MAX_EMAIL_LENGTH } from '../limits.ts';
import { LOCALES } from '../locales.ts';
import { notificationSettingsSchema } from './notifications.ts';
import { addressSchema } from './primitives.ts';

export const roleSchema = z.enum(['cardholder', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const userStatusSchema = z.enum(['invited', 'active', 'disabled']);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const userSchema = z.object({
  id: z.uuid(),
  companyId: z.uuid(),
  email: z.string(),
  fullName: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  phoneNumber: z.string().nullable(),
  formattedPhoneNumber: z.string().nullable().describe('phoneNumber for display, such as +49 171 2345678'),
  role: roleSchema,
  status: userStatusSchema,
  locale: z.enum(LOCALES),
  biometricEnabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const companySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  status: z.enum(['under_review', 'approved']),
  currency: z.enum(COMPANY_CURRENCIES),
  timeZone: z.string(),
  cashbackBasisPoints: z.int(),
  address: addressSchema,
});
export type Company = z.infer<typeof companySchema>;

/** Response of GET /me. */
export const profileSchema = z.object({
  user: userSchema,
  company: companySchema,
  notificationSettings: notificationSettingsSchema,
});
export type Profile = z.infer<typeof profileSchema>;
