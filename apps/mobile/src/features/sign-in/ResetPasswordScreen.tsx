import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { useAnnouncement } from '../../ui/use-announcement';
import { toWrappableEmail } from '../../ui/wrappable-email';
import { EmailField, useEmailSchema } from './EmailField';
import { FormHeading } from './FormHeading';
import type { SignInScreenProps } from './SignInNavigator';
import { usePasswordReset } from './use-password-reset';

export function ResetPasswordScreen({ route, navigation }: SignInScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('signIn');
  const reset = usePasswordReset();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: route.params.email },
    resolver: yupResolver(object({ email: useEmailSchema() })),
  });
  const sentMessage = reset.isSuccess
    ? t('reset.sentIfKnown', { email: toWrappableEmail(reset.variables) })
    : null;
  useAnnouncement(sentMessage);

  async function submitForm() {
    if (!reset.isPending) await handleSubmit(({ email }) => reset.mutate(email))();
  }

  if (sentMessage) {
    return (
      <FormScreen
        footer={
          <>
            <Button label={t('reset.back')} onPress={() => navigation.goBack()} />
            <Button label={t('reset.repeat')} variant="plain" onPress={reset.reset} />
          </>
        }
      >
        <EmptyState illustration="mail" title={t('code.title')} message={sentMessage} />
      </FormScreen>
    );
  }
  return (
    <FormScreen footer={<SubmitFooter label={t('reset.submit')} mutation={reset} onSubmit={submitForm} />}>
      <FormHeading title={t('reset.title')} message={t('reset.message')} />
      <EmailField
        autoFocus
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
