import { verifyPassword } from '@corporate-card/core/client/profile';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useAppLifecycleState } from '../../app/use-app-lifecycle-state';
import { useServices } from '../../services/ServicesContext';
import { useApi } from '../../session/SessionContext';
import { useSignOut } from '../../session/use-sign-out';
import { Button } from '../../ui/Button';
import { PasswordConfirmationForm } from '../sign-in/PasswordConfirmationForm';
import { BiometricPromptLayout } from './BiometricPromptLayout';
import { usePromptTexts } from './use-biometrics';

const MAX_FAILURE_COUNT = 3;

interface LockScreenProps {
  onUnlock: () => void;
}

function BiometricUnlock({ onUnlock, onFallback }: LockScreenProps & { onFallback: () => void }) {
  const { t } = useTranslation('appLock');
  const { biometrics } = useServices();
  const createPromptTexts = usePromptTexts();
  const isActive = useAppLifecycleState() === 'active';
  const [failureCount, setFailureCount] = useState(0);

  const {
    mutate: showPrompt,
    isIdle,
    isPending,
  } = useMutation({
    mutationFn: () => biometrics.authenticate(createPromptTexts(t('lock.prompt'))),
    onSuccess(result) {
      if (result === 'success') onUnlock();
      if (result === 'failure') setFailureCount(failureCount + 1);
      const isLastFailure = result === 'failure' && failureCount + 1 === MAX_FAILURE_COUNT;
      if (isLastFailure || result === 'unavailable') onFallback();
    },
    onError: onFallback,
  });

  // The system rejects a prompt from an app that is not in the foreground.
  useEffect(() => {
    if (isIdle && isActive) showPrompt();
  }, [isIdle, isActive, showPrompt]);

  return (
    <BiometricPromptLayout
      title={t('lock.title')}
      message={t('lock.message')}
      hasFailed={failureCount > 0 && !isPending}
    >
      <Button label={t('lock.unlock')} isLoading={isPending} onPress={showPrompt} />
      <Button label={t('usePassword')} variant="plain" onPress={onFallback} />
    </BiometricPromptLayout>
  );
}

export function LockScreen({ onUnlock }: LockScreenProps) {
  const { t } = useTranslation('appLock');
  const api = useApi();
  const signOut = useSignOut();
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);

  // Android's back button would otherwise navigate in the hidden screens.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  if (!isPasswordRequired)
    return <BiometricUnlock onUnlock={onUnlock} onFallback={() => setIsPasswordRequired(true)} />;
  return (
    <PasswordConfirmationForm
      hasTopInset
      title={t('lock.passwordTitle')}
      message={t('lock.passwordMessage')}
      submitLabel={t('lock.unlock')}
      secondaryAction={<Button label={t('lock.signOut')} variant="plain" onPress={signOut} />}
      onSubmit={(password) => verifyPassword(api, password).then(onUnlock)}
    />
  );
}
