import { confirmPasswordReset, previewPasswordReset } from '@corporate-card/core/client/password-reset';
import type { PasswordLinkInput } from '@corporate-card/core/schemas/onboarding';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { useMutation } from '@tanstack/react-query';
import { ShieldCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { publicApi } from '../../session/session';
import { LinkButton } from '../../ui/Button';
import { StandalonePage } from '../../ui/StandalonePage';
import { EmailLinkGate, type EmailLink } from './EmailLinkGate';
import { PasswordForm } from './PasswordForm';

function NewPasswordStep({ token, preview: { email } }: EmailLink) {
  const { t } = useTranslation(['signIn', 'general']);
  const reset = useMutation({
    mutationFn: (input: PasswordLinkInput) => confirmPasswordReset(publicApi, input),
  });

  if (reset.isSuccess) {
    return (
      <StandalonePage
        icon={ShieldCheck}
        title={t('newPassword.doneTitle')}
        description={t('newPassword.doneDescription')}
      >
        <LinkButton to={WEB_PATHS.signIn} state={{ email }} size="large" replace>
          {t('general:signIn')}
        </LinkButton>
      </StandalonePage>
    );
  }
  return (
    <StandalonePage title={t('newPassword.title')} description={t('newPassword.description', { email })}>
      <PasswordForm
        token={token}
        email={email}
        fieldLabel={t('newPassword.label')}
        submitLabel={t('newPassword.submit')}
        mutation={reset}
      />
    </StandalonePage>
  );
}

export function NewPasswordPage() {
  const { t } = useTranslation('signIn');
  return (
    <EmailLinkGate
      previewLink={previewPasswordReset}
      Step={NewPasswordStep}
      recovery={{
        description: t('newPassword.invalidLink'),
        label: t('newPassword.requestLink'),
        path: WEB_PATHS.resetPassword,
      }}
    />
  );
}
