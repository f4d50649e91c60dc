import { useTranslation } from 'react-i18next';
import { Steps } from '../../ui/Steps';

const STEP_NAMES = ['confirmation', 'review', 'start'] as const;

export function RegistrationSteps({ currentStep }: { currentStep: (typeof STEP_NAMES)[number] }) {
  const { t } = useTranslation('onboarding');
  const steps = STEP_NAMES.map((name) => ({
    title: t(`steps.${name}.title`),
    description: t(`steps.${name}.description`),
  }));
  return <Steps steps={steps} currentIndex={STEP_NAMES.indexOf(currentStep)} />;
}
