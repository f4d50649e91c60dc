import { FILE_ERROR_CODES } from '@corporate-card/core/error-codes';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { defineTopic } from '../../jobs/definitions.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';

export const MAX_FILE_COUNT = 20;

export const fileErrorCodeSchema = z.enum(FILE_ERROR_CODES);

const rejectionSchema = z.object({
  fileName: z.string().nullable(),
  reason: z.enum([
    ...FILE_ERROR_CODES,
    'too_many_files',
    'nested_too_deeply',
    'no_content',
    'message_too_large',
    'message_unreadable',
  ]),
});
export type Rejection = z.infer<typeof rejectionSchema>;

const reportSchema = z.object({
  userId: z.uuid(),
  subject: z.string(),
  storedCount: z.int(),
  rejections: z.array(rejectionSchema),
});
export type RejectionReport = z.infer<typeof reportSchema>;

export const emailRejectedTopic = defineTopic('email-rejected', reportSchema);

/** Queues the report once for each `fingerprint`. */
export async function reportRejections(
  context: ServerContext,
  fingerprint: string,
  report: RejectionReport,
): Promise<void> {
  await context.database.transaction().execute(async (database) => {
    const insertedRow = await database
      .insertInto('reportedEmails')
      .values({ userId: report.userId, fingerprint })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (insertedRow) await enqueueMessage(database, emailRejectedTopic, report);
  });
}

/** The sending server's bounce goes to the sender, which after automatic forwarding is the merchant. */
export async function reportRejectedMessage(
  { database }: ServerContext,
  userId: string,
  reason: 'message_too_large' | 'message_unreadable',
): Promise<void> {
  const report = { userId, subject: '', storedCount: 0, rejections: [{ fileName: null, reason }] };
  await enqueueMessage(database, emailRejectedTopic, report);
}
