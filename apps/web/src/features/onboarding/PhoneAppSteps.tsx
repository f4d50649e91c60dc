import { useTranslation } from 'react-i18next';
import { Steps } from '../../ui/Steps';

const STEP_NAMES = ['install', 'signIn', 'card'] as const;

export function PhoneAppSteps({ email }: { email: string }) {
  const { t } = useTranslation('onboarding');
  const steps = STEP_NAMES.map((name) => ({
    title: t(`phoneApp.${name}.title`),
    description: t(`phoneApp.${name}.description`, { email }),
  }));
  return <Steps steps={steps} />;
}
