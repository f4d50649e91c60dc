import { z } from 'zod';
import { COMPANY_CURRENCIES } from '../currencies.ts';
import { MAX_INVITEE_COUNT } from '../email-list.ts';
import { LOCALES } from '../locales.ts';
import { emailSchema, roleSchema } from './accounts.ts';
import { addressSchema, createLineSchema, secretSchema, timeZoneSchema } from './primitives.ts';
import { newPasswordSchema, personNameSchema, phoneNumberInputSchema } from './profile.ts';

const MAX_COMPANY_NAME_LENGTH = 100;

const optionalPersonNameSchema = personNameSchema.or(z.literal('')).default('');

/** What a card issuer needs to know about a cardholder. */
const personSchema = z.object({
  firstName: personNameSchema,
  lastName: personNameSchema,
  phoneNumber: phoneNumberInputSchema.describe("International, or national in the company's country"),
});

/** The secret of an emailed link. It travels in a body, never in a URL that a server could log. */
export const linkTokenSchema = z.object({ token: secretSchema });

export const passwordLinkSchema = linkTokenSchema.extend({ password: newPasswordSchema });
export type PasswordLinkInput = z.infer<typeof passwordLinkSchema>;

export const registrationSchema = z.object({
  company: z.object({
    name: createLineSchema(MAX_COMPANY_NAME_LENGTH),
    address: addressSchema,
    currency: z.enum(COMPANY_CURRENCIES),
    timeZone: timeZoneSchema,
  }),
  admin: personSchema.extend({ email: emailSchema }),
  locale: z.enum(LOCALES),
});
export type RegistrationInput = z.infer<typeof registrationSchema>;

/** Whom a link is for, shown before the recipient uses it. */
export const linkPreviewSchema = z.object({
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  companyName: z.string(),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const createInvitationsSchema = z.object({
  invitees: z
    .array(
      z.object({
        email: emailSchema,
        firstName: optionalPersonNameSchema,
        lastName: optionalPersonNameSchema,
      }),
    )
    .min(1)
    .max(MAX_INVITEE_COUNT),
  role: roleSchema.default('cardholder'),
});
export type CreateInvitationsInput = z.input<typeof createInvitationsSchema>;
export type NewInvitations = z.output<typeof createInvitationsSchema>;

const invitationResultSchema = z.object({
  email: z.string(),
  outcome: z
    .enum(['invited', 'already_invited', 'already_member', 'email_taken'])
    .describe('Only `invited` sends an email. email_taken: the address belongs to another company.'),
});
export type InvitationResult = z.infer<typeof invitationResultSchema>;

export const invitationResultsSchema = z.object({ results: z.array(invitationResultSchema) });

export const acceptInvitationSchema = passwordLinkSchema.extend({
  ...personSchema.shape,
  locale: z.enum(LOCALES),
});
export type AcceptInvitationInput = z.infer<typeof acceptInvitationSchema>;

export const passwordResetRequestSchema = z.object({ email: emailSchema });
