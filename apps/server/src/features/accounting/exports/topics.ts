import { z } from 'zod';
import { defineTopic } from '../../../jobs/definitions.ts';

export const exportBatchDueTopic = defineTopic('export-batch-due', z.object({ exportId: z.uuid() }));

/** One message for each recipient, so that a failed delivery repeats no other email. */
export const exportEmailDueTopic = defineTopic(
  'export-email-due',
  z.object({ exportId: z.uuid(), userId: z.uuid() }),
);
