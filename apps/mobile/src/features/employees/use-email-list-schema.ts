import { MAX_INVITEE_COUNT, parseEmailList } from '@corporate-card/core/email-list';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

const MAX_LISTED_INVALID_ENTRY_COUNT = 3;

export function useEmailListSchema() {
  const { t } = useTranslation('employees');

  function getErrorMessage(text: string): string | null {
    const { entries, invalidEntries } = parseEmailList(text);
    if (invalidEntries.length > 0) {
      return t('invite.invalid', {
        entries: invalidEntries.slice(0, MAX_LISTED_INVALID_ENTRY_COUNT).join(', '),
      });
    }
    if (entries.length > MAX_INVITEE_COUNT)
      return t('invite.tooMany', { max: MAX_INVITEE_COUNT, count: entries.length });
    return entries.length === 0 ? t('invite.empty') : null;
  }

  return string()
    .defined()
    .test('email-list', (text, context) => {
      const message = getErrorMessage(text);
      // yup would expand ${...} in a message string, and this one quotes the user's text.
      return message === null || context.createError({ message: () => message });
    });
}
