import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useErrorText } from '../../i18n/use-error-text';
import { useServices } from '../../services/ServicesContext';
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
  /** A `wrong_password` error is shown beside the field, and any other above the button. */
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
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { password: '' },
    resolver: yupResolver(object({ password: string().required(t('passwordMissing')) })),
  });

  const mutation = useMutation({
    mutationFn: (password: string) => onSubmit(password),
    onError(error) {
      haptics.play('error');
      if (hasErrorCode(error, 'wrong_password'))
        setError('password', { message: getErrorText(error) }, { shouldFocus: true });
    },
  });

  async function submitForm() {
    if (!mutation.isPending) await handleSubmit(({ password }) => mutation.mutate(password))();
  }

  return (
    <FormScreen
      hasTopInset={header !== undefined}
      footer={
        <SubmitFooter
          label={submitLabel}
          mutation={mutation}
          isFieldError={hasErrorCode(mutation.error, 'wrong_password')}
          onSubmit={submitForm}
        />
      }
    >
      {header}
      <FormHeading title={title} message={message} />
      <View>
        <PasswordField
          autoFocus
          control={control}
          name="password"
          label={t('password')}
          onSubmitEditing={() => void submitForm()}
        />
        <OwnPasswordReset />
      </View>
    </FormScreen>
  );
}
