import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { useErrorText } from '../../i18n/use-error-text';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { FormHeading } from './FormHeading';
import { OwnPasswordReset } from './OwnPasswordReset';
import { PasswordField } from './PasswordField';

interface PasswordConfirmationFormProps {
  title: string;
  message: string;
  submitLabel: string;
  /** Replaces the navigation header on a screen outside the navigator. */
  header?: ReactNode;
  /** A rejection is shown beside the field. */
  onSubmit: (password: string) => Promise<void>;
}

/** Asks a signed-in user for their password. */
export function PasswordConfirmationForm({
  title,
  message,
  submitLabel,
  header,
  onSubmit,
}: PasswordConfirmationFormProps) {
  const { t } = useTranslation('signIn');
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isSubmitting },
  } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(object({ password: string().required(t('passwordMissing')) })),
  });

  function showError(error: unknown) {
    haptics.play('error');
    setError('password', { message: getErrorText(error) }, { shouldFocus: true });
  }

  function submitForm() {
    if (!isSubmitting) void handleSubmit(({ password }) => onSubmit(password).catch(showError))();
  }

  return (
    <FormScreen
      hasTopInset={header !== undefined}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {header}
      <FormHeading title={title} message={message} />
      <View>
        <PasswordField
          autoFocus
          control={control}
          name="password"
          label={t('password')}
          onSubmitEditing={submitForm}
        />
        <OwnPasswordReset />
      </View>
    </FormScreen>
  );
}
