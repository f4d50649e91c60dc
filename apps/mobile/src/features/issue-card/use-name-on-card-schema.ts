import { MAX_NAME_ON_CARD_LENGTH } from '@corporate-card/core/limits';
import { PRINTED_NAME_PATTERN, transliterateName } from '@corporate-card/core/printed-name';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';

/** Yields the name as the issuer prints it. */
export function useNameOnCardSchema() {
  const { t } = useTranslation(['issueCard', 'forms']);
  return string()
    .transform(transliterateName)
    .required(t('forms:required'))
    .matches(PRINTED_NAME_PATTERN, { message: t('nameInvalid'), excludeEmptyString: true })
    .max(MAX_NAME_ON_CARD_LENGTH, ({ max, value: name }: { max: number; value: string }) =>
      t('nameTooLong', { max, name, count: name.length }),
    );
}
