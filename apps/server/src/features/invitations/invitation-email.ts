import { z } from 'zod';
import { renderEmail } from '../../emails/render-email.ts';
import { defineJob, defineTopic } from '../../jobs/definitions.ts';
import { createEmailLink, LINK_LIFETIME_HOURS } from '../email-links/email-links.ts';
import { selectRecipients } from '../email-links/link-recipient.ts';

const LIFETIME_DAYS = LINK_LIFETIME_HOURS.invitation / 24;

const TEXTS = {
  en: {
    getSubject: (companyName: string) => `Join ${companyName} on Corporate Card`,
    getIntroduction: (inviterName: string) =>
      `${inviterName} has invited you. With Corporate Card you pay work expenses with your own company card and add receipts from your phone.`,
    button: 'Accept invitation',
    note: `The link works once and expires in ${LIFETIME_DAYS}\u00a0days. If you didn’t expect this invitation, ignore this email.`,
  },
  de: {
    getSubject: (companyName: string) => `${companyName} lädt dich zu Corporate Card ein`,
    getIntroduction: (inviterName: string) =>
      `${inviterName} hat dich eingeladen. Mit Corporate Card zahlst du berufliche Ausgaben mit deiner eigenen Firmenkarte und erfasst Belege mit dem Handy.`,
    button: 'Einladung annehmen',
    note: `Der Link ist ${LIFETIME_DAYS}\u00a0Tage gültig und nur einmal nutzbar. Falls du keine Einladung erwartet hast, ignoriere diese E-Mail.`,
  },
};

export const invitationRequestedTopic = defineTopic(
  'invitation-requested',
  z.object({ userId: z.uuid(), inviterId: z.uuid() }),
);

export const sendInvitationEmailJob = defineJob({
  name: 'send-invitation-email',
  topic: invitationRequestedTopic,
  async run(context, { userId, inviterId }) {
    const { database, mailer } = context;
    const invitee = await selectRecipients(database, 'invited')
      .where('users.id', '=', userId)
      .executeTakeFirst();
    if (!invitee) return;

    const inviter = await database
      .selectFrom('users')
      .select('fullName')
      .where('id', '=', inviterId)
      .executeTakeFirstOrThrow();
    const url = await createEmailLink(context, 'invitation', userId);
    const texts = TEXTS[invitee.locale];
    await mailer.sendEmail(
      renderEmail(invitee, {
        subject: texts.getSubject(invitee.companyName),
        blocks: [
          { type: 'paragraph', text: texts.getIntroduction(inviter.fullName) },
          { type: 'button', label: texts.button, url },
          { type: 'note', text: texts.note },
        ],
      }),
    );
  },
});
