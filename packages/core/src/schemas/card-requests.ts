import { z } from 'zod';
import { COMPANY_CURRENCIES } from '../currencies.ts';
import { MAX_REQUEST_NOTE_LENGTH } from '../limits.ts';
import { cardLabelSchema, cardTypeSchema, limitMinorSchema, nameOnCardSchema } from './cards.ts';
import { addressSchema, idSchema, instantSchema, listScopeSchema, pageQuerySchema } from './primitives.ts';

const limitDurationSchema = z.enum(['this_month', 'permanent']);
export type LimitDuration = z.infer<typeof limitDurationSchema>;

export const cardRequestSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['higher_limit', 'new_card']),
  status: z.enum(['open', 'approved', 'rejected', 'withdrawn']),
  holderId: z.uuid(),
  holderName: z.string(),
  cardId: z.uuid().nullable().describe('For new_card, null until the request is approved'),
  cardType: cardTypeSchema,
  cardLabel: z.string().nullable(),
  cardLast4: z.string().nullable(),
  currency: z.enum(COMPANY_CURRENCIES),
  requestedLimitMinor: z.int().describe('The whole monthly limit, not the increase'),
  reason: z.string().nullable(),
  transactionId: z.uuid().nullable().describe('The declined transaction that led to the request'),
  shippingAddress: addressSchema.nullable(),
  approvedLimitMinor: z.int().nullable(),
  approvedDuration: limitDurationSchema.nullable(),
  decisionNote: z.string().nullable(),
  deciderName: z.string().nullable(),
  closedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type CardRequest = z.infer<typeof cardRequestSchema>;

const noteSchema = z
  .string()
  .trim()
  .max(MAX_REQUEST_NOTE_LENGTH)
  .regex(/^(?:[^\p{Cc}\p{Cs}]|[\t\r\n])*$/u, 'Must not contain control characters')
  .transform((text) => (text === '' ? null : text))
  .nullish();

const requestFields = { id: idSchema, requestedLimitMinor: limitMinorSchema, reason: noteSchema };

export const createCardRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    ...requestFields,
    kind: z.literal('higher_limit'),
    cardId: idSchema,
    transactionId: idSchema.nullish(),
  }),
  z
    .object({
      ...requestFields,
      kind: z.literal('new_card'),
      cardType: cardTypeSchema,
      cardLabel: cardLabelSchema.nullish(),
      shippingAddress: addressSchema.nullish(),
    })
    .refine((request) => request.cardType === 'virtual' || Boolean(request.shippingAddress), {
      path: ['shippingAddress'],
      error: 'Required for a physical card',
    }),
]);
export type CreateCardRequestInput = z.infer<typeof createCardRequestSchema>;

export const listCardRequestsQuerySchema = pageQuerySchema.extend({
  scope: listScopeSchema,
  state: z.enum(['open', 'closed']).optional(),
  cardId: idSchema.optional(),
});
export type ListCardRequestsQuery = z.infer<typeof listCardRequestsQuerySchema>;

export const approveCardRequestSchema = z.strictObject({
  limitMinor: limitMinorSchema.optional().describe('Default: requestedLimitMinor'),
  duration: limitDurationSchema.optional().describe('Required for higher_limit'),
  nameOnCard: nameOnCardSchema.optional().describe("For new_card. Default: the holder's name"),
  note: noteSchema,
});
export type ApproveCardRequestInput = z.infer<typeof approveCardRequestSchema>;

export const rejectCardRequestSchema = z.strictObject({ note: noteSchema });
export type RejectCardRequestInput = z.infer<typeof rejectCardRequestSchema>;
