import { isServerUnreachable } from '@corporate-card/core/client/api-error';
import { requestSignInCode } from '@corporate-card/core/client/sign-in';
import { SIGN_IN_CODE_LENGTH } from '@corporate-card/core/limits';
import type { Challenge, LoginInput } from '@corporate-card/core/schemas/sign-in';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { publicApi, signIn } from '../../session/session';
import { Button } from '../../ui/Button';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { StandalonePage } from '../../ui/StandalonePage';
import { CodeField } from './CodeField';
import styles from './CodeStep.module.css';

interface CodeStepProps {
  credentials: LoginInput;
  firstChallenge: Challenge;
  returnPath: string;
  onBack: () => void;
}

export function CodeStep({ credentials, firstChallenge, returnPath, onBack }: CodeStepProps) {
  const { t } = useTranslation(['signIn', 'general']);
  const [{ challengeId }, setChallenge] = useState(firstChallenge);
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => signIn({ challengeId, code: enteredCode }, returnPath),
    onError(error) {
      if (!isServerUnreachable(error)) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(publicApi, credentials),
    onMutate: verification.reset,
    onSuccess(challenge) {
      setChallenge(challenge);
      setCode('');
    },
  });
  const isSigningIn = verification.isPending || verification.isSuccess;
  const canRepeatCode = verification.isError && code.length === SIGN_IN_CODE_LENGTH;

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length !== SIGN_IN_CODE_LENGTH) return;
    resend.reset();
    verification.mutate(newCode);
  }

  return (
    <StandalonePage title={t('checkEmail')} description={t('code.sentTo', { email: credentials.email })}>
      {/* A new challenge mounts the field again, which gives it the focus. */}
      <CodeField
        key={challengeId}
        value={code}
        isReadOnly={isSigningIn}
        isInvalid={verification.isError && code === ''}
        onChange={changeCode}
      />
      <ErrorNotice error={verification.error ?? resend.error} />
      {isSigningIn && <Notice tone="progress">{t('code.checking')}</Notice>}
      {resend.isSuccess && <Notice tone="positive">{t('code.resent')}</Notice>}
      <div className={styles.actions}>
        {canRepeatCode && (
          <Button size="large" onClick={() => verification.mutate(code)}>
            {t('general:retry')}
          </Button>
        )}
        <Button variant="secondary" size="large" isLoading={resend.isPending} onClick={() => resend.mutate()}>
          {t('code.resend')}
        </Button>
        <Button variant="plain" onClick={onBack}>
          {t('general:back')}
        </Button>
      </div>
    </StandalonePage>
  );
}
