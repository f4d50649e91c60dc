import { z } from 'zod';
import { defineTopic } from '../../jobs/definitions.ts';

/** The issuer may disagree with the card's stored status or limit. */
export const cardSyncTopic = defineTopic('card-sync', z.object({ cardId: z.uuid() }));
