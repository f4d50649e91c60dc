import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { z } from 'zod';
import { renderEmail } from '../../emails/render-email.ts';
import { defineJob, defineTopic } from '../../jobs/definitions.ts';
import { createEmailLink, LINK_LIFETIME_HOURS } from '../email-links/email-links.ts';

// Anyone can make the server send these emails, so they contain nothing that the registrant typed.
const TEXTS = {
  en: {
    confirmation: {
      subject: 'Confirm your email',
      introduction:
        'You’re one step away from registering your company. Confirm this address and choose your password.',
      button: 'Confirm email',
      note: `The link works once and expires in ${LINK_LIFETIME_HOURS.registration}\u00a0hours. If you didn’t register, ignore this email: no account is created.`,
    },
    existingAccount: {
      subject: 'You already have an account',
      introduction:
        'This address was just used to register a company, but it already has an account. Sign in, or register the new company with another address.',
      button: 'Sign in',
      note: 'If that wasn’t you, ignore this email: your account is unchanged.',
    },
  },
  de: {
    confirmation: {
      subject: 'Bestätige deine E-Mail-Adresse',
      introduction:
        'Nur noch ein Schritt bis zur Registrierung deines Unternehmens: Bestätige diese Adresse und wähle dein Passwort.',
      button: 'Adresse bestätigen',
      note: `Der Link ist ${LINK_LIFETIME_HOURS.registration}\u00a0Stunden gültig und nur einmal nutzbar. Falls du dich nicht registriert hast, ignoriere diese E-Mail: Es wird kein Konto angelegt.`,
    },
    existingAccount: {
      subject: 'Du hast schon ein Konto',
      introduction:
        'Jemand wollte gerade mit dieser Adresse ein Unternehmen registrieren. Für sie gibt es aber schon ein Konto. Melde dich an oder registriere das neue Unternehmen mit einer anderen Adresse.',
      button: 'Anmelden',
      note: 'Falls du das nicht warst, musst du nichts tun: Dein Konto bleibt unverändert.',
    },
  },
};

export const registrationSubmittedTopic = defineTopic(
  'registration-submitted',
  z.object({ registrationId: z.uuid() }),
);

export const sendConfirmationEmailJob = defineJob({
  name: 'send-registration-confirmation-email',
  topic: registrationSubmittedTopic,
  async run(context, { registrationId }) {
    const registration = await context.database
      .selectFrom('registrations')
      .leftJoin('users', (join) =>
        join.onRef('users.email', '=', 'registrations.email').on('users.status', '<>', 'invited'),
      )
      .select(['registrations.email', 'registrations.locale', 'users.id as existingUserId'])
      .where('registrations.id', '=', registrationId)
      .executeTakeFirst();
    if (!registration) return;

    const hasAccount = registration.existingUserId !== null;
    const texts = TEXTS[registration.locale][hasAccount ? 'existingAccount' : 'confirmation'];
    const url = hasAccount
      ? context.settings.webUrl + WEB_PATHS.signIn
      : await createEmailLink(context, 'registration', registrationId);
    await context.mailer.sendEmail(
      renderEmail(registration, {
        subject: texts.subject,
        blocks: [
          { type: 'paragraph', text: texts.introduction },
          { type: 'button', label: texts.button, url },
          { type: 'note', text: texts.note },
        ],
      }),
    );
  },
});
