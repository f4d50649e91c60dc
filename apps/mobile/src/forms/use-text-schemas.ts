import { useTranslation } from 'react-i18next';
import { string } from 'yup';

/** Pasted text can contain line breaks and tabs, which the API rejects in a single-line field. */
function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function useTextSchemas() {
  const { t } = useTranslation('forms');
  const createOptionalLineSchema = (max: number) =>
    string().defined().transform(collapseWhitespace).max(max, t('tooLong', { max }));
  return {
    createOptionalLineSchema,
    createLineSchema: (max: number) => createOptionalLineSchema(max).required(t('required')),
  };
}
