import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useSessionInstance } from '../../session/SessionContext';
import { usePromptTexts } from '../app-lock/use-biometrics';

/** Carries the result back from ConfirmPasswordScreen: navigation parameters must not hold a function. */
export function createPasswordRequests(): { resolvers: ((deviceSecret: string | null) => void)[] } {
  return { resolvers: [] };
}

/**
 * Returns the callback that runs `request` with this device's secret. Biometrics release the stored secret.
 * Without biometrics, or without a secret that the server accepts, the password enrolls a new one.
 * The callback resolves to null when the user cancels.
 */
export function useDeviceSecretGate() {
  const { t } = useTranslation('cardDetails');
  const navigation = useNavigation();
  const { biometrics } = useServices();
  const createPromptTexts = usePromptTexts();
  const { resolvers } = useSessionInstance(createPasswordRequests);

  async function enrollWithPassword(hasBiometrics: boolean): Promise<string | null> {
    const deviceSecret = await new Promise<string | null>((resolve) => {
      resolvers.push(resolve);
      navigation.navigate('ConfirmPassword');
    });
    if (deviceSecret !== null && hasBiometrics) {
      await biometrics.writeSecret(deviceSecret, createPromptTexts(t('password.storePrompt')));
    }
    return deviceSecret;
  }

  return async function runWithDeviceSecret<Result>(
    promptMessage: string,
    request: (deviceSecret: string) => Promise<Result>,
  ): Promise<Result | null> {
    const hasBiometrics = (await biometrics.getMethod()) !== null;
    const stored = hasBiometrics ? await biometrics.readSecret(createPromptTexts(promptMessage)) : null;
    if (stored?.status === 'cancelled') return null;
    if (stored?.status === 'success') {
      try {
        return await request(stored.secret);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_device_secret')) throw error;
      }
    }

    const deviceSecret = await enrollWithPassword(hasBiometrics);
    return deviceSecret === null ? null : request(deviceSecret);
  };
}
