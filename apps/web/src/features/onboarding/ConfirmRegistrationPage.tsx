import { confirmRegistration, previewRegistration } from '@corporate-card/core/client/registration';
import type { PasswordLinkInput } from '@corporate-card/core/schemas/onboarding';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { publicApi } from '../../session/session';
import { LinkButton } from '../../ui/Button';
import { StandalonePage } from '../../ui/StandalonePage';
import { EmailLinkGate, type EmailLink } from '../sign-in/EmailLinkGate';
import { PasswordForm } from '../sign-in/PasswordForm';
import { UnderReviewPage } from './UnderReviewPage';

function ConfirmationStep({ token, preview: { email, companyName } }: EmailLink) {
  const { t } = useTranslation(['onboarding', 'general']);
  const confirmation = useMutation({
    mutationFn: (input: PasswordLinkInput) => confirmRegistration(publicApi, input),
  });

  if (confirmation.isSuccess) {
    return (
      <UnderReviewPage companyName={companyName} email={email}>
        <LinkButton to={WEB_PATHS.signIn} state={{ email }} variant="secondary" size="large" replace>
          {t('general:signIn')}
        </LinkButton>
      </UnderReviewPage>
    );
  }
  return (
    <StandalonePage
      title={t('confirm.title')}
      description={t('confirm.description', { companyName, email })}
      card={{ companyName }}
    >
      <PasswordForm
        token={token}
        email={email}
        fieldLabel={t('password')}
        submitLabel={t('confirm.submit')}
        mutation={confirmation}
      />
    </StandalonePage>
  );
}

export function ConfirmRegistrationPage() {
  const { t } = useTranslation('onboarding');
  return (
    <EmailLinkGate
      previewLink={previewRegistration}
      Step={ConfirmationStep}
      recovery={{
        description: t('confirm.invalidLink'),
        label: t('confirm.registerAgain'),
        path: WEB_PATHS.register,
      }}
    />
  );
}
