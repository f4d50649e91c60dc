import { z } from 'zod';
import { defineTopic } from '../../jobs/definitions.ts';

/** Has a message for each new receipt, once its file is durable. transactionId is null for the inbox. */
export const receiptStoredTopic = defineTopic(
  'receipt-stored',
  z.object({ receiptId: z.uuid(), transactionId: z.uuid().nullable() }),
);
