import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAppLockSetting } from '../app-lock/use-app-lock-setting';
import { useBiometricMethod, usePromptTexts } from '../app-lock/use-biometrics';

export function AppLockSwitch() {
  const { t } = useTranslation(['settings', 'appLock']);
  const { biometrics } = useServices();
  const { isEnabled, setIsEnabled } = useAppLockSetting();
  const method = useBiometricMethod();
  const promptTexts = usePromptTexts()(t('appLock:optIn.prompt'));

  // After biometrics were removed from the phone, the lock can still be turned off, without a prompt.
  async function changeSetting(shouldEnable: boolean) {
    const isConfirmed = method === null || (await biometrics.authenticate(promptTexts)) === 'success';
    if (isConfirmed) setIsEnabled(shouldEnable);
  }

  return (
    <SwitchRow
      icon={method === 'faceId' || method === 'face' ? ScanFace : Fingerprint}
      title={t('appLock.title')}
      subtitle={method ? t('appLock.description', { method: t(`appLock:methods.${method}`) }) : undefined}
      disabledReason={method === null && !isEnabled ? t('appLock.unavailable') : null}
      value={isEnabled}
      onValueChange={(value) => void changeSetting(value)}
    />
  );
}
