import { verifyPassword } from '@corporate-card/core/client/profile';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useAppLifecycleState } from '../../app/use-app-lifecycle-state';
import { useServices } from '../../services/ServicesContext';
import { useApi } from '../../session/SessionContext';
import { useProfile } from '../../session/use-profile';
import { useSignOut } from '../../session/use-sign-out';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { PasswordConfirmationForm } from '../sign-in/PasswordConfirmationForm';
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
    <FormScreen
      hasTopInset
      footer={
        <>
          <Button label={t('lock.unlock')} isLoading={isPending} onPress={showPrompt} />
          <Button label={t('usePassword')} variant="plain" onPress={onFallback} />
        </>
      }
    >
      <EmptyState illustration="lock" title={t('lock.title')} message={t('lock.message')} />
      {failureCount > 0 && !isPending && <Notice tone="danger" message={t('lock.notRecognized')} />}
    </FormScreen>
  );
}

export function LockScreen({ onUnlock }: LockScreenProps) {
  const { t } = useTranslation('appLock');
  const api = useApi();
  const { email } = useProfile().user;
  const signOut = useSignOut();
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);

  // Android's back button would otherwise navigate in the hidden screens.
  useEffect(() => {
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
      message={t('lock.passwordMessage', { email })}
      submitLabel={t('lock.unlock')}
      secondaryAction={<Button label={t('lock.signOut')} variant="plain" onPress={signOut} />}
      onSubmit={(password) => verifyPassword(api, password).then(onUnlock)}
    />
  );
}
