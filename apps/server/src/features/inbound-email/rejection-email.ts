import { defineTexts } from '@corporate-card/core/texts/define-texts';
import { errorTexts } from '@corporate-card/core/texts/error-texts';
import type { ServerContext } from '../../context.ts';
import { renderEmail } from '../../emails/render-email.ts';
import { MAX_FILE_COUNT, type RejectionReport } from './rejections.ts';

const TEXTS = defineTexts({
  en: {
    subject: 'A forwarded receipt wasn’t saved',
    introduction: 'You forwarded an email to us, but we couldn’t save all of it.',
    emailSubject: 'Subject',
    unnamedFile: 'Email',
    othersStored: 'The rest of the email was saved. You’ll find it in the app.',
    reasons: {
      too_many_files: `An email can have up to ${MAX_FILE_COUNT} files. Send this file and those after it again.`,
      file_password_protected: 'This PDF is password-protected. Send a copy without a password.',
      nested_too_deeply: 'This is an email inside several other emails. Forward the original email.',
      no_content: 'The email has no text and no file that could be a receipt.',
      message_too_large: 'The email is too large. Send its files in several emails.',
      message_unreadable: 'We couldn’t read the email. Add the receipt in the app instead.',
    },
  },
  de: {
    subject: 'Ein weitergeleiteter Beleg wurde nicht gespeichert',
    introduction: 'Du hast uns eine E-Mail weitergeleitet, die wir nicht vollständig speichern konnten.',
    emailSubject: 'Betreff',
    unnamedFile: 'E-Mail',
    othersStored: 'Der Rest der E-Mail wurde gespeichert. Du findest ihn in der App.',
    reasons: {
      too_many_files: `Eine E-Mail darf höchstens ${MAX_FILE_COUNT} Dateien enthalten. Sende diese und die folgenden noch einmal.`,
      file_password_protected: 'Dieses PDF ist passwortgeschützt. Sende eine Kopie ohne Passwort.',
      nested_too_deeply: 'Diese E-Mail steckt in mehreren anderen. Leite die ursprüngliche E-Mail weiter.',
      no_content: 'Die E-Mail enthält keinen Text und keine Datei, die ein Beleg sein könnte.',
      message_too_large: 'Die E-Mail ist zu groß. Verteile die Dateien auf mehrere E-Mails.',
      message_unreadable: 'Wir konnten die E-Mail nicht lesen. Füge den Beleg stattdessen in der App hinzu.',
    },
  },
});

/** Writes to the account's address and never to the sender's, which can be forged. */
export async function sendRejectionEmail(
  { database, mailer }: ServerContext,
  { userId, subject, storedCount, rejections }: RejectionReport,
): Promise<void> {
  const user = await database
    .selectFrom('users')
    .select(['email', 'locale'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const texts = TEXTS[user.locale];
  const reasonTexts = { ...errorTexts[user.locale], ...texts.reasons };
  const reasons = rejections.map(({ fileName, reason }) => ({
    type: 'warning' as const,
    title: fileName ?? texts.unnamedFile,
    text: reasonTexts[reason],
  }));

  await mailer.sendEmail(
    renderEmail(user, {
      subject: texts.subject,
      blocks: [
        { type: 'paragraph', text: texts.introduction },
        { type: 'fields', fields: [[texts.emailSubject, subject || '–']] },
        ...reasons,
        ...(storedCount > 0 ? [{ type: 'note' as const, text: texts.othersStored }] : []),
      ],
    }),
  );
}
