import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { requestSignInCode } from '@corporate-card/core/client/sign-in';
import type { LoginInput } from '@corporate-card/core/schemas/sign-in';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { object, string } from 'yup';
import { useStore } from 'zustand';
import { useRuntime } from '../../app/runtime';
import { FormTextField } from '../../forms/FormTextField';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { PasswordField } from './PasswordField';
import { SignInArtwork } from './SignInArtwork';
import type { SignInScreenProps } from './SignInNavigator';
import { useSignInErrorText } from './use-sign-in-error-text';

/** In a lower window the artwork would push the password field out of view. */
const MIN_ARTWORK_WINDOW_HEIGHT = 740;

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const { publicApi, preferencesStore, sessionStore, services } = useRuntime();
  const hasSessionExpired = useStore(sessionStore, (state) => state.hasExpired);
  const hasArtwork = useWindowDimensions().height >= MIN_ARTWORK_WINDOW_HEIGHT;
  const getErrorText = useSignInErrorText();

  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { email: preferencesStore.getState().lastEmail, password: '' },
    resolver: yupResolver(
      object({
        email: string().trim().required(t('emailInvalid')).email(t('emailInvalid')),
        password: string().required(t('passwordMissing')),
      }),
    ),
  });

  const login = useMutation({
    mutationFn: (credentials: LoginInput) => requestSignInCode(publicApi, credentials),
    onSuccess: ({ challengeId }, credentials) => navigation.navigate('Code', { credentials, challengeId }),
    onError(error) {
      services.haptics.play('error');
      const message = getErrorText(error);
      if (hasErrorCode(error, 'account_not_found')) setError('email', { message });
      if (hasErrorCode(error, 'validation_failed')) setError('email', { message: t('emailInvalid') });
      if (hasErrorCode(error, 'invalid_credentials')) setError('password', { message });
    },
  });
  const isFieldError: boolean = hasErrorCode(
    login.error,
    'account_not_found',
    'validation_failed',
    'invalid_credentials',
  );

  function submitForm() {
    if (!login.isPending) void handleSubmit((credentials) => login.mutate(credentials))();
  }

  return (
    <FormScreen
      hasTopInset
      footer={
        <View style={styles.footer}>
          {login.isError && !isFieldError && <Notice tone="danger" message={getErrorText(login.error)} />}
          <Button label={t('continue', { ns: 'general' })} isLoading={login.isPending} onPress={submitForm} />
        </View>
      }
    >
      {hasArtwork && <SignInArtwork />}
      <View style={[styles.heading, !hasArtwork && styles.topHeading]}>
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        <Text color="secondary">{t('subtitle')}</Text>
      </View>
      {hasSessionExpired && <Notice message={t('sessionExpired')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <View>
        <PasswordField control={control} name="password" label={t('password')} onSubmitEditing={submitForm} />
        <ForgotPasswordButton />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginBottom: 8 },
  topHeading: { marginTop: 24 },
  footer: { gap: 12 },
});
