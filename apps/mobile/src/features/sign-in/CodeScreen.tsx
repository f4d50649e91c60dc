import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { requestSignInCode, verifySignInCode } from '@corporate-card/core/client/sign-in';
import { SIGN_IN_CODE_LENGTH } from '@corporate-card/core/limits';
import type { VerifiedSession } from '@corporate-card/core/schemas/sign-in';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../app/runtime';
import { startSession } from '../../session/start-session';
import { DigitInput } from '../../ui/DigitInput';
import { FieldError } from '../../ui/FieldError';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { toWrappableEmail } from '../../ui/wrappable-email';
import { FormHeading } from './FormHeading';
import { ResendCodeButton } from './ResendCodeButton';
import type { SignInScreenProps } from './SignInNavigator';
import { useSignInErrorText } from './use-sign-in-error-text';

function isCodeRejected(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_code', 'code_expired');
}

export function CodeScreen({ route, navigation }: SignInScreenProps<'Code'>) {
  const { credentials, challengeId } = route.params;
  const { t } = useTranslation('signIn');
  const { colors } = useTheme();
  const runtime = useRuntime();
  const { device, haptics } = runtime.services;
  const getErrorText = useSignInErrorText();
  const [code, setCode] = useState('');
  // A code works once. If loading the profile fails, the retry continues with these tokens.
  const verifiedSession = useRef<VerifiedSession>(null);

  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const input = { challengeId, code: enteredCode, deviceName: device.name, platform: device.platform };
      const session = verifiedSession.current ?? (await verifySignInCode(runtime.publicApi, input));
      verifiedSession.current = session;
      await startSession(runtime, session);
    },
    onSuccess: () => haptics.play('success'),
    onError(error) {
      haptics.play('error');
      if (isCodeRejected(error)) setCode('');
    },
  });

  const resend = useMutation({
    mutationFn: () => requestSignInCode(runtime.publicApi, credentials),
    onSuccess(challenge) {
      navigation.setParams(challenge);
      verification.reset();
      setCode('');
    },
    onError: () => haptics.play('error'),
  });

  function changeCode(digits: string) {
    if (verification.isPending) return;
    setCode(digits);
    resend.reset();
    verification.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) verification.mutate(digits);
  }

  useAnnouncement(resend.isSuccess ? t('code.resent') : null);

  const isRejected = isCodeRejected(verification.error);
  return (
    <FormScreen>
      <FormHeading title={t('code.title')} message={t('code.sentTo')}>
        <Text weight={500}>{toWrappableEmail(credentials.email)} </Text>
      </FormHeading>
      <DigitInput
        autoFocus
        autoComplete="one-time-code"
        label={t('code.label')}
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        isInvalid={isRejected}
        onChange={changeCode}
      />
      {verification.isPending && (
        <View style={styles.progress}>
          <ActivityIndicator color={colors.secondary} />
          <Text variant="secondary" color="secondary">
            {t('code.checking')}
          </Text>
        </View>
      )}
      {isRejected && <FieldError message={getErrorText(verification.error)} />}
      {verification.isError && !isRejected && (
        <Notice
          tone="danger"
          message={getErrorText(verification.error)}
          action={{ label: t('code.recheck'), onPress: () => verification.mutate(code) }}
        />
      )}
      {resend.isError && <Notice tone="danger" message={getErrorText(resend.error)} />}
      {resend.isSuccess && <Notice tone="positive" message={t('code.resent')} />}
      <ResendCodeButton key={challengeId} isDisabled={resend.isPending} onPress={() => resend.mutate()} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
