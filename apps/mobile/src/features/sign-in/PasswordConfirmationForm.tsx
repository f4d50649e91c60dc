import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { useErrorText } from '../../i18n/use-error-text';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { PasswordField } from './PasswordField';

interface PasswordConfirmationFormProps {
  title: string;
  message: string;
  submitLabel: string;
  secondaryAction?: ReactNode;
  hasTopInset?: boolean;
  /** A rejection is shown beside the field. */
  onSubmit: (password: string) => Promise<void>;
}

/** Asks a signed-in user for their password. */
export function PasswordConfirmationForm({
  title,
  message,
  submitLabel,
  secondaryAction,
  hasTopInset,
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
    setError('password', { message: getErrorText(error) });
  }

  function submitForm() {
    if (!isSubmitting) void handleSubmit(({ password }) => onSubmit(password).catch(showError))();
  }

  return (
    <FormScreen
      hasTopInset={hasTopInset}
      footer={
        <>
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
          {secondaryAction}
        </>
      }
    >
      <View style={[styles.heading, hasTopInset && styles.headingWithoutHeader]}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
      <View>
        <PasswordField
          autoFocus
          control={control}
          name="password"
          label={t('password')}
          onSubmitEditing={submitForm}
        />
        <ForgotPasswordButton />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, marginVertical: 8 },
  headingWithoutHeader: { marginTop: 52 },
});
