import { renderEmail, type EmailRecipient } from '../../emails/render-email.ts';
import type { Email } from '../../integrations/mailer.ts';
import { CODE_LIFETIME_MINUTES } from './challenges.ts';

const TEXTS = {
  en: {
    subject: 'Your sign-in code',
    instruction: `Enter this code to finish signing in. It’s valid for ${CODE_LIFETIME_MINUTES} minutes.`,
    warning:
      'Never share this code. If you didn’t try to sign in, someone else knows your password. Change it now.',
  },
  de: {
    subject: 'Dein Anmeldecode',
    instruction: `Gib diesen Code ein, um dich anzumelden. Er ist ${CODE_LIFETIME_MINUTES}\u00a0Minuten gültig.`,
    warning:
      'Gib diesen Code nie weiter. Falls du dich nicht anmelden wolltest, kennt jemand dein Passwort: Bitte ändere es jetzt.',
  },
};

export function renderSignInCodeEmail(recipient: EmailRecipient, code: string): Email {
  const texts = TEXTS[recipient.locale];
  return renderEmail(recipient, {
    subject: texts.subject,
    blocks: [
      { type: 'paragraph', text: texts.instruction },
      { type: 'code', text: code },
      { type: 'note', text: texts.warning },
    ],
  });
}
