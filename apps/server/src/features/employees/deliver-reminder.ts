import { MISSING_RECEIPTS_URL } from '@corporate-card/core/deep-links';
import { formatDate } from '@corporate-card/core/format-date';
import type { Locale } from '@corporate-card/core/locales';
import { formatMoney } from '@corporate-card/core/money';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { EmailBlock, EmailListItem } from '../../emails/email-content.ts';
import { renderEmail } from '../../emails/render-email.ts';
import { defineJob, defineTopic } from '../../jobs/definitions.ts';
import { findActors } from '../access/actor.ts';
import { NOTIFICATION_TEXTS } from '../notifications/notification-texts.ts';
import { notifyUser } from '../notifications/notify-user.ts';

const MAX_LISTED_TRANSACTION_COUNT = 10;

const TEXTS = {
  en: {
    formatBody: (adminName: string) => `${adminName} has asked you to add your receipts.`,
    formatRemainder: (count: number) => `And ${count} more.`,
    buttonLabel: 'Add receipts in the app',
    instruction: 'Or open the Corporate Card app on your phone and tap the receipts banner on Home.',
  },
  de: {
    formatBody: (adminName: string) => `${adminName} bittet dich, deine Belege nachzureichen.`,
    formatRemainder: (count: number) => `Und ${count} weitere.`,
    buttonLabel: 'Belege nachreichen',
    instruction:
      'Oder öffne die Corporate-Card-App auf dem Handy und tippe unter „Start“ auf den Beleg-Hinweis.',
  },
};

const reminderSchema = z.object({ userId: z.uuid(), adminId: z.uuid() });

export const reminderRequestedTopic = defineTopic('reminder-requested', reminderSchema);

/** Returns a list item for each of the newest transactions without a receipt. */
async function describeMissingReceipts(database: Database, userId: string, locale: Locale) {
  const transactions = await database
    .selectFrom('transactions')
    .select(['spendDate', 'merchantName', 'amountMinor', 'currency'])
    .where('holderId', '=', userId)
    .where('isReceiptMissing', '=', true)
    .orderBy('occurredAt', 'desc')
    .limit(MAX_LISTED_TRANSACTION_COUNT)
    .execute();
  return transactions.map(({ spendDate, merchantName, amountMinor, currency }): EmailListItem => ({
    title: merchantName,
    subtitle: formatDate(spendDate, 'dayMonthShort', locale, 'UTC'),
    value: formatMoney(amountMinor, currency, locale),
  }));
}

/** Sends a push, or an email if no signed-in device of the user accepts receipt notifications. */
async function deliverReminder(
  context: ServerContext,
  { userId, adminId }: z.infer<typeof reminderSchema>,
): Promise<void> {
  const { database, mailer } = context;
  const recipient = await database
    .selectFrom('users')
    .innerJoin('missingReceiptCounts', 'holderId', 'users.id')
    .innerJoin('users as admins', (join) => join.on('admins.id', '=', adminId))
    .select(['users.email', 'users.locale', 'missingCount', 'admins.fullName as adminName'])
    .where('users.id', '=', userId)
    .where('users.status', '=', 'active')
    .where('missingCount', '>', 0)
    .executeTakeFirst();
  if (!recipient) return;

  const texts = TEXTS[recipient.locale];
  const title = NOTIFICATION_TEXTS[recipient.locale].formatMissingReceiptsTitle(recipient.missingCount);
  const body = texts.formatBody(recipient.adminName);
  const sessionIds = await notifyUser(database, {
    userId,
    kind: 'receipts',
    target: { type: 'missing_receipts' },
    getText: () => ({ title, body }),
  });
  const activeSessions = await findActors(context, sessionIds);
  if (activeSessions.length > 0) return;

  const items = await describeMissingReceipts(database, userId, recipient.locale);
  const unlistedCount = recipient.missingCount - items.length;
  const remainderBlocks: EmailBlock[] =
    unlistedCount > 0 ? [{ type: 'note', text: texts.formatRemainder(unlistedCount) }] : [];
  await mailer.sendEmail(
    renderEmail(recipient, {
      subject: title,
      blocks: [
        { type: 'paragraph', text: body },
        { type: 'list', items },
        ...remainderBlocks,
        { type: 'button', label: texts.buttonLabel, url: MISSING_RECEIPTS_URL },
        // Some mail clients remove links with a custom scheme.
        { type: 'note', text: texts.instruction },
      ],
    }),
  );
}

export const deliverReminderJob = defineJob({
  name: 'deliver-reminder',
  topic: reminderRequestedTopic,
  run: deliverReminder,
});
