import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { FormTextField } from '../../forms/FormTextField';

export function useEmailSchema() {
  const { t } = useTranslation('signIn');
  return string().trim().required(t('emailInvalid')).email(t('emailInvalid'));
}

export function EmailField<Values extends FieldValues>(
  props: Omit<ComponentProps<typeof FormTextField<Values>>, 'label'>,
) {
  const { t } = useTranslation('signIn');
  return (
    <FormTextField
      label={t('email')}
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      inputMode="email"
      {...props}
    />
  );
}
