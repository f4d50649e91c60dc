import { z } from 'zod';
import { defineTopic } from '../../jobs/definitions.ts';

const transactionChangeSchema = z.object({
  transactionId: z.uuid(),
  holderId: z.uuid(),
  /** The state that the transaction entered. `settled` with isNew is a capture without a prior hold. */
  change: z.enum(['authorized', 'declined', 'increment_declined', 'released', 'settled', 'refunded']),
  isNew: z.boolean(),
});
export type TransactionChange = z.infer<typeof transactionChangeSchema>;

export const transactionChangedTopic = defineTopic('transaction-changed', transactionChangeSchema);
