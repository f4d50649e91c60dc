import { requestPasswordReset } from '@corporate-card/core/client/password-reset';
import { passwordResetRequestSchema } from '@corporate-card/core/schemas/onboarding';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { MailCheck } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { publicApi } from '../../session/session';
import { Button, LinkButton } from '../../ui/Button';
import { EmailField } from '../../ui/form/EmailField';
import { Form } from '../../ui/form/Form';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { StandalonePage } from '../../ui/StandalonePage';
import { useSignInState } from './sign-in-state';

export function ResetPasswordPage() {
  const { t } = useTranslation('signIn');
  const { email: knownEmail = '' } = useSignInState();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetRequestSchema),
    defaultValues: { email: knownEmail },
  });
  const request = useMutation({ mutationFn: (email: string) => requestPasswordReset(publicApi, email) });
  const backLink = (
    <LinkButton variant="plain" to={WEB_PATHS.signIn}>
      {t('backToSignIn')}
    </LinkButton>
  );

  if (request.isSuccess) {
    return (
      <StandalonePage
        icon={MailCheck}
        title={t('checkEmail')}
        description={t('reset.sent', { email: request.variables })}
      >
        <Button variant="secondary" size="large" onClick={request.reset}>
          {t('reset.repeat')}
        </Button>
        {backLink}
      </StandalonePage>
    );
  }
  return (
    <StandalonePage title={t('reset.title')} description={t('reset.description')}>
      <Form onSubmit={handleSubmit(({ email }) => request.mutate(email))}>
        <EmailField control={control} name="email" autoFocus />
        <SubmitButton submission={request}>{t('reset.submit')}</SubmitButton>
      </Form>
      {backLink}
    </StandalonePage>
  );
}
