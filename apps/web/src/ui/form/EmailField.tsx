import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      type="email"
      autoComplete="username"
      label={t('field.email')}
      invalidText={t('field.invalidEmail')}
      {...props}
    />
  );
}
