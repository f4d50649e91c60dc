import { z } from 'zod';
import { defineTopic } from '../../jobs/definitions.ts';

/** The issuer may disagree with the card's stored status or limit. */
export const cardSyncTopic = defineTopic(
  'card-sync',
  z.object({
    cardId: z.uuid(),
    /** Otherwise only an unconfirmed status is sent, so that a late job cannot undo a newer change at the issuer. */
    mustResendStatus: z.boolean(),
  }),
);

/** The issuer may have outdated details of the user. */
export const cardholderSyncTopic = defineTopic('cardholder-sync', z.object({ userId: z.uuid() }));
