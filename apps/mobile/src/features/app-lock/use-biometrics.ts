import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BiometricMethod, BiometricPromptTexts } from '../../services/biometrics';
import { useServices } from '../../services/ServicesContext';

/** undefined while it loads; null on a device without usable biometrics. */
export function useBiometricMethod(): BiometricMethod | null | undefined {
  const { biometrics } = useServices();
  const query = useQuery({
    queryKey: ['biometric-method'],
    queryFn: biometrics.getMethod,
    // The user can set biometrics up in the system settings at any time.
    staleTime: 0,
    meta: { persist: false },
  });
  return query.isError ? null : query.data;
}

/** Returns the callback that completes the texts of a biometric prompt around its `message`. */
export function usePromptTexts(): (message: string) => BiometricPromptTexts {
  const { t } = useTranslation(['appLock', 'general']);
  return (message) => ({ message, cancelLabel: t('general:cancel'), passwordLabel: t('usePassword') });
}
