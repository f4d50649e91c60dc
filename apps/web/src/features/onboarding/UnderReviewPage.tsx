import { Hourglass } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StandalonePage } from '../../ui/StandalonePage';
import { RegistrationSteps } from './RegistrationSteps';

interface UnderReviewPageProps {
  companyName: string;
  email: string;
  children: ReactNode;
}

export function UnderReviewPage({ companyName, email, children }: UnderReviewPageProps) {
  const { t } = useTranslation('onboarding');
  return (
    <StandalonePage
      icon={Hourglass}
      title={t('review.title')}
      description={t('review.description', { companyName, email })}
      card={{ companyName }}
    >
      <RegistrationSteps currentStep="review" />
      {children}
    </StandalonePage>
  );
}
