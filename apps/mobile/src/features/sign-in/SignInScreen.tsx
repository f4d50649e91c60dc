import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { requestSignInCode } from '@corporate-card/core/client/sign-in';
import type { LoginInput } from '@corporate-card/core/schemas/sign-in';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { useStore } from 'zustand';
import { useRuntime } from '../../app/runtime';
import { SubmitFooter } from '../../forms/SubmitFooter';
import { useHasArtwork } from '../../forms/use-has-artwork';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { EmailField, useEmailSchema } from './EmailField';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { FormHeading } from './FormHeading';
import { PasswordField } from './PasswordField';
import { CompactSignInArtwork, SignInArtwork } from './SignInArtwork';
import type { SignInScreenProps } from './SignInNavigator';
import { useSignInErrorText } from './use-sign-in-error-text';

function getErrorField(error: unknown): keyof LoginInput | null {
  if (hasErrorCode(error, 'account_not_found', 'validation_failed')) return 'email';
  return hasErrorCode(error, 'invalid_credentials') ? 'password' : null;
}

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const { publicApi, preferencesStore, sessionStore, services } = useRuntime();
  const hasSessionExpired = useStore(sessionStore, (state) => state.hasExpired);
  const hasArtwork = useHasArtwork();
  const getErrorText = useSignInErrorText();

  const { control, getValues, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { email: preferencesStore.getState().lastEmail, password: '' },
    resolver: yupResolver(
      object({
        email: useEmailSchema(),
        password: string().required(t('passwordMissing')),
      }),
    ),
  });

  const login = useMutation({
    mutationFn: (credentials: LoginInput) => requestSignInCode(publicApi, credentials),
    onSuccess: ({ challengeId }, credentials) => navigation.navigate('Code', { credentials, challengeId }),
    onError(error) {
      services.haptics.play('error');
      const field = getErrorField(error);
      const message = hasErrorCode(error, 'validation_failed') ? t('emailInvalid') : getErrorText(error);
      if (field) setError(field, { message }, { shouldFocus: true });
    },
  });

  async function submitForm() {
    if (!login.isPending) await handleSubmit((credentials) => login.mutate(credentials))();
  }

  return (
    <FormScreen
      hasTopInset
      footer={
        <SubmitFooter
          label={t('continue', { ns: 'general' })}
          mutation={login}
          errorText={getErrorText(login.error)}
          isFieldError={getErrorField(login.error) !== null}
          onSubmit={submitForm}
        />
      }
    >
      {hasArtwork && <SignInArtwork />}
      <FormHeading
        title={t('title')}
        message={t('subtitle')}
        trailing={!hasArtwork && <CompactSignInArtwork />}
      />
      {hasSessionExpired && login.isIdle && <Notice message={t('sessionExpired')} />}
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <View>
        <PasswordField
          control={control}
          name="password"
          label={t('password')}
          onSubmitEditing={() => void submitForm()}
        />
        <ForgotPasswordButton
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      </View>
    </FormScreen>
  );
}
