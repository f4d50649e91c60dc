import type { Profile } from '@corporate-card/core/schemas/accounts';
import { Smartphone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../session/SignOutButton';
import { StandalonePage } from '../../ui/StandalonePage';
import { PhoneAppSteps } from './PhoneAppSteps';

export function CardholderPage({ profile: { user, company } }: { profile: Profile }) {
  const { t } = useTranslation('onboarding');
  return (
    <StandalonePage
      icon={Smartphone}
      title={t('cardholder.title')}
      description={t('cardholder.description')}
      card={{ companyName: company.name, holderName: user.fullName }}
    >
      <PhoneAppSteps email={user.email} />
      <SignOutButton variant="secondary" size="large" />
    </StandalonePage>
  );
}
