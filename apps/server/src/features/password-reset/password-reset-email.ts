import { renderEmail, type EmailRecipient } from '../../emails/render-email.ts';
import type { Email } from '../../integrations/mailer.ts';
import { LINK_LIFETIME_HOURS } from '../email-links/email-links.ts';

const LIFETIME_MINUTES = LINK_LIFETIME_HOURS.password_reset * 60;

const TEXTS = {
  en: {
    subject: 'Reset your password',
    instruction:
      'Choose a new password for your Corporate Card account. This signs you out on all your devices.',
    button: 'Choose a new password',
    note: `The link works once and expires in ${LIFETIME_MINUTES}\u00a0minutes. If you didn’t ask for it, ignore this email: your password stays as it is.`,
  },
  de: {
    subject: 'Setze dein Passwort zurück',
    instruction:
      'Wähle ein neues Passwort für dein Konto bei Corporate Card. Du wirst dabei auf allen Geräten abgemeldet.',
    button: 'Neues Passwort wählen',
    note: `Der Link ist ${LIFETIME_MINUTES}\u00a0Minuten gültig und nur einmal nutzbar. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail: Dein Passwort bleibt, wie es ist.`,
  },
};

export function renderPasswordResetEmail(recipient: EmailRecipient, url: string): Email {
  const texts = TEXTS[recipient.locale];
  return renderEmail(recipient, {
    subject: texts.subject,
    blocks: [
      { type: 'paragraph', text: texts.instruction },
      { type: 'button', label: texts.button, url },
      { type: 'note', text: texts.note },
    ],
  });
}
