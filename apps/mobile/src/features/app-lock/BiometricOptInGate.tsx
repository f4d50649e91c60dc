import { useMutation } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../app/runtime';
import type { BiometricMethod } from '../../services/biometrics';
import { Button } from '../../ui/Button';
import { useTokenEnrollment } from '../card-details/use-token-enrollment';
import { BiometricPromptLayout } from './BiometricPromptLayout';
import { useAppLockSetting } from './use-app-lock-setting';
import { useBiometricMethod, usePromptTexts } from './use-biometrics';

function BiometricOptInScreen({ method, onClose }: { method: BiometricMethod; onClose: () => void }) {
  const { t } = useTranslation('appLock');
  const { biometrics } = useRuntime().services;
  const { setIsEnabled } = useAppLockSetting();
  const enrollWithToken = useTokenEnrollment();
  const promptTexts = usePromptTexts()(t('optIn.prompt'));
  const methodName = t(`methods.${method}`);

  const optIn = useMutation({
    async mutationFn() {
      // One prompt confirms the lock and stores the secret that "Show details" needs.
      const deviceSecret = await enrollWithToken();
      if (deviceSecret === null) return biometrics.authenticate(promptTexts);
      return biometrics.writeSecret(deviceSecret, promptTexts);
    },
    onSuccess(result) {
      if (result !== 'success') return;
      setIsEnabled(true);
      onClose();
    },
  });
  const hasFailed = optIn.isError || optIn.data === 'failure' || optIn.data === 'unavailable';

  return (
    <BiometricPromptLayout
      title={t('optIn.title', { method: methodName })}
      message={t('optIn.message')}
      hasFailed={hasFailed}
    >
      <Button
        label={t('optIn.enable', { method: methodName })}
        isLoading={optIn.isPending}
        onPress={optIn.mutate}
      />
      <Button label={t('optIn.skip')} variant="plain" isDisabled={optIn.isPending} onPress={onClose} />
    </BiometricPromptLayout>
  );
}

/** Offers the app lock once after a sign-in, on a device that has biometrics, and then shows `children`. */
export function BiometricOptInGate({ children }: PropsWithChildren) {
  const { sessionStore } = useRuntime();
  const [isOffered, setIsOffered] = useState(() => sessionStore.getState().enrollmentToken !== null);
  const method = useBiometricMethod();

  if (isOffered && method === null) setIsOffered(false);
  if (!isOffered) return children;
  return method ? <BiometricOptInScreen method={method} onClose={() => setIsOffered(false)} /> : null;
}
