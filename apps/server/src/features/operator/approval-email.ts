import { formatMoney } from '@corporate-card/core/money';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { renderEmail } from '../../emails/render-email.ts';
import { defineTopic } from '../../jobs/definitions.ts';
import { enqueueMessage } from '../../jobs/outbox.ts';
import { selectActiveAdmins } from '../companies/active-admins.ts';

const TEXTS = {
  en: {
    subject: 'Your company is approved',
    introduction: 'You can now issue cards in the app and invite your team.',
    company: 'Company',
    creditLimit: 'Credit limit',
    button: 'Invite your team',
  },
  de: {
    subject: 'Dein Unternehmen ist freigeschaltet',
    introduction: 'Du kannst jetzt in der App Karten ausstellen und dein Team einladen.',
    company: 'Unternehmen',
    creditLimit: 'Kreditrahmen',
    button: 'Team einladen',
  },
};

export const approvalEmailTopic = defineTopic('approval-email-requested', z.object({ userId: z.uuid() }));

export async function enqueueApprovalEmails(transaction: Database, companyId: string): Promise<void> {
  const admins = await selectActiveAdmins(transaction, companyId).select('id as userId').execute();
  for (const admin of admins) await enqueueMessage(transaction, approvalEmailTopic, admin);
}

export async function sendApprovalEmail(
  { database, mailer, settings }: ServerContext,
  { userId }: { userId: string },
): Promise<void> {
  const { name, currency, creditLimitMinor, ...recipient } = await database
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['email', 'locale', 'name', 'currency', 'creditLimitMinor'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const texts = TEXTS[recipient.locale];
  const creditLimit = formatMoney(creditLimitMinor, currency, recipient.locale, { omitZeroFraction: true });

  await mailer.sendEmail(
    renderEmail(recipient, {
      subject: texts.subject,
      blocks: [
        { type: 'paragraph', text: texts.introduction },
        {
          type: 'fields',
          fields: [
            [texts.company, name],
            [texts.creditLimit, creditLimit],
          ],
        },
        { type: 'button', label: texts.button, url: new URL(WEB_PATHS.team, settings.webUrl).href },
      ],
    }),
  );
}
