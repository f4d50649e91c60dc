import { setCardPin } from '@corporate-card/core/client/cards';
import { PIN_LENGTH } from '@corporate-card/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';
import type { RootScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { useDeviceSecretGate } from '../card-details/use-device-secret-gate';
import { DigitForm } from './DigitForm';

/** The PIN lives in this screen's state only: never in a store or in a mutation's variables. */
export function SetPinScreen({ route, navigation }: RootScreenProps<'SetPin'>) {
  const { t } = useTranslation(['physicalCards', 'general']);
  const { api, services } = useSession();
  const getErrorText = useErrorText();
  const runWithDeviceSecret = useDeviceSecretGate();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [digits, setDigits] = useState('');
  const [isMismatch, setIsMismatch] = useState(false);

  const mutation = useMutation({
    mutationFn: () =>
      runWithDeviceSecret(t('pin.prompt'), (deviceSecret) =>
        setCardPin(api, route.params.cardId, { pin: digits, deviceSecret }),
      ),
    onSuccess: (result) => {
      if (result === null) return;
      if (navigation.isFocused()) navigation.goBack();
      showToast({ tone: 'success', message: t('pin.done') });
    },
    onError: () => services.haptics.play('error'),
  });

  function submitDigits() {
    if (chosenPin === null) {
      setChosenPin(digits);
      setDigits('');
    } else if (digits === chosenPin) {
      mutation.mutate();
    } else {
      services.haptics.play('error');
      setIsMismatch(true);
      setChosenPin(null);
      setDigits('');
    }
  }

  const step = chosenPin === null ? 'choose' : 'repeat';
  // On a small screen, the keyboard pushes the heading out of view, so the title also names the step.
  const title = t(step === 'choose' ? 'pin.title' : 'pin.repeatTitle');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <DigitForm
      label={t(`pin.${step}`)}
      message={t(`pin.${step}Message`)}
      length={PIN_LENGTH}
      secureTextEntry
      value={digits}
      onChange={(text) => {
        if (mutation.isError) mutation.reset();
        setIsMismatch(false);
        setDigits(text);
      }}
      errorText={isMismatch ? t('pin.mismatch') : null}
      failureText={mutation.error && getErrorText(mutation.error)}
      submitLabel={t(step === 'choose' ? 'general:continue' : 'pin.submit')}
      isLoading={mutation.isPending}
      onSubmit={submitDigits}
    />
  );
}
