import { requestSignInCode } from '@corporate-card/core/client/sign-in';
import { loginSchema, type LoginInput } from '@corporate-card/core/schemas/sign-in';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { publicApi } from '../../session/session';
import { EmailField } from '../../ui/form/EmailField';
import { Form } from '../../ui/form/Form';
import { PasswordField } from '../../ui/form/PasswordField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { StandalonePage } from '../../ui/StandalonePage';
import { CodeStep } from './CodeStep';
import { useSignInState } from './sign-in-state';
import styles from './SignInPage.module.css';

export function SignInPage() {
  const { t } = useTranslation(['signIn', 'general']);
  const { email: knownEmail = '', returnPath = WEB_PATHS.home } = useSignInState();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: knownEmail, password: '' },
  });
  const email = useWatch({ control, name: 'email' });
  const login = useMutation({ mutationFn: (input: LoginInput) => requestSignInCode(publicApi, input) });

  if (login.isSuccess) {
    return (
      <CodeStep
        credentials={login.variables}
        firstChallenge={login.data}
        returnPath={returnPath}
        onBack={login.reset}
      />
    );
  }
  return (
    <StandalonePage
      title={t('general:signIn')}
      description={t('description')}
      footer={
        <>
          {t('registerPrompt')} <Link to={WEB_PATHS.register}>{t('register')}</Link>
        </>
      }
    >
      <Form onSubmit={handleSubmit((input) => login.mutate(input))}>
        <EmailField control={control} name="email" autoFocus={!knownEmail} />
        <PasswordField
          control={control}
          name="password"
          label={t('password')}
          autoFocus={Boolean(knownEmail)}
        />
        <Link className={styles.resetLink} to={WEB_PATHS.resetPassword} state={{ email }}>
          {t('forgotPassword')}
        </Link>
        <SubmitButton submission={login}>{t('continue')}</SubmitButton>
      </Form>
    </StandalonePage>
  );
}
