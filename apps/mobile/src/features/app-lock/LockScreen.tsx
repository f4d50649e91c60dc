import { verifyPassword } from '@corporate-card/core/client/profile';
import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useAppLifecycleState } from '../../app/use-app-lifecycle-state';
import { useServices } from '../../services/ServicesContext';
import { useApi } from '../../session/SessionContext';
import { useSignOut } from '../../session/use-sign-out';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { TextButton } from '../../ui/TextButton';
import { PasswordConfirmationForm } from '../sign-in/PasswordConfirmationForm';
import { BiometricPromptLayout } from './BiometricPromptLayout';
import { usePromptTexts } from './use-biometrics';

const MAX_FAILURE_COUNT = 3;

interface LockScreenProps {
  onUnlock: () => void;
}

interface BiometricUnlockProps extends LockScreenProps {
  failureCount: number;
  onPasswordChosen: () => void;
  onFailure: () => void;
  onUnavailable: () => void;
}

function BiometricUnlock({
  failureCount,
  onUnlock,
  onPasswordChosen,
  onFailure,
  onUnavailable,
}: BiometricUnlockProps) {
  const { t } = useTranslation('appLock');
  const { biometrics } = useServices();
  const createPromptTexts = usePromptTexts();
  const isActive = useAppLifecycleState() === 'active';

  const {
    mutate: showPrompt,
    isIdle,
    isPending,
  } = useMutation({
    mutationFn: () => biometrics.authenticate(createPromptTexts(t('lock.prompt'))),
    onSuccess(result) {
      if (result === 'success') onUnlock();
      if (result === 'failure') onFailure();
      if (result === 'unavailable') onUnavailable();
    },
    onError: onUnavailable,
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
      <Button label={t('usePassword')} variant="plain" onPress={onPasswordChosen} />
    </BiometricPromptLayout>
  );
}

export function LockScreen({ onUnlock }: LockScreenProps) {
  const { t } = useTranslation('appLock');
  const api = useApi();
  const signOut = useSignOut();
  const [failureCount, setFailureCount] = useState(0);
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const isPasswordRequired = failureCount >= MAX_FAILURE_COUNT;
  const canReturnToPrompt = isPasswordChosen && !isPasswordRequired;

  // Android's back button would otherwise navigate in the hidden screens.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (canReturnToPrompt) setIsPasswordChosen(false);
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [canReturnToPrompt]);

  if (!isPasswordRequired && !isPasswordChosen) {
    return (
      <BiometricUnlock
        failureCount={failureCount}
        onUnlock={onUnlock}
        onPasswordChosen={() => setIsPasswordChosen(true)}
        onFailure={() => setFailureCount(failureCount + 1)}
        onUnavailable={() => setFailureCount(MAX_FAILURE_COUNT)}
      />
    );
  }
  return (
    <PasswordConfirmationForm
      header={
        <View style={styles.header}>
          {/* The password needs a connection, so an offline user must be able to return to the prompt. */}
          {canReturnToPrompt && (
            <IconButton
              icon={ChevronLeft}
              label={t('lock.back')}
              onPress={() => setIsPasswordChosen(false)}
            />
          )}
          <View style={styles.signOut}>
            <TextButton label={t('lock.signOut')} onPress={signOut} />
          </View>
        </View>
      }
      title={t('lock.passwordTitle')}
      message={t('lock.passwordMessage')}
      submitLabel={t('lock.unlock')}
      onSubmit={(password) => verifyPassword(api, password).then(onUnlock)}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  signOut: { marginLeft: 'auto' },
});
