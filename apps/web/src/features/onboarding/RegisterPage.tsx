import type { RegistrationInput } from '@corporate-card/core/schemas/onboarding';
import { submitRegistration } from '@corporate-card/core/client/registration';
import { useMutation } from '@tanstack/react-query';
import { MailCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { publicApi } from '../../session/session';
import { Button } from '../../ui/Button';
import { StandalonePage } from '../../ui/StandalonePage';
import { AdminStep } from './AdminStep';
import { CompanyStep } from './CompanyStep';
import { useAdminForm, useCompanyForm } from './registration-forms';
import { RegistrationSteps } from './RegistrationSteps';

/** Both forms live here, so that going back a step loses nothing. */
export function RegisterPage() {
  const { t } = useTranslation('onboarding');
  const locale = useLocale();
  const companyForm = useCompanyForm();
  const adminForm = useAdminForm();
  const [company, setCompany] = useState<RegistrationInput['company'] | null>(null);
  const registration = useMutation({
    mutationFn: (input: RegistrationInput) => submitRegistration(publicApi, input),
  });

  if (!company) return <CompanyStep form={companyForm} onSubmit={setCompany} />;
  if (!registration.isSuccess) {
    return (
      <AdminStep
        form={adminForm}
        companyName={company.name}
        submission={registration}
        onSubmit={(admin) => registration.mutate({ company, admin, locale })}
        onBack={() => setCompany(null)}
      />
    );
  }
  return (
    <StandalonePage
      icon={MailCheck}
      title={t('sent.title')}
      description={t('sent.description', { email: registration.variables.admin.email })}
      card={{ companyName: company.name }}
    >
      <RegistrationSteps currentStep="confirmation" />
      <Button variant="secondary" size="large" onClick={registration.reset}>
        {t('sent.repeat')}
      </Button>
    </StandalonePage>
  );
}
