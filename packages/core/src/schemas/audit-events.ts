import { z } from 'zod';
import { instantSchema } from './primitives.ts';

export const CARD_AUDIT_ACTIONS = [
  'card.issued',
  'card.updated',
  'card.locked',
  'card.unlocked',
  'card.terminated',
  'card.replaced',
  'card.activated',
  'card.shipment_updated',
  'card.details_revealed',
  'card.pin_set',
  'card.wallet_updated',
] as const;
export type CardAuditAction = (typeof CARD_AUDIT_ACTIONS)[number];

const auditValuesSchema = z.record(z.string(), z.unknown()).describe('Keyed by the field names of Card');

export const cardAuditEventSchema = z.object({
  id: z.uuid(),
  cardId: z.uuid(),
  actorId: z.uuid().nullable().describe('null when the issuer made the change'),
  actorName: z.string().nullable(),
  action: z.enum(CARD_AUDIT_ACTIONS),
  oldValues: auditValuesSchema,
  newValues: auditValuesSchema,
  at: instantSchema,
});
export type CardAuditEvent = z.infer<typeof cardAuditEventSchema>;
