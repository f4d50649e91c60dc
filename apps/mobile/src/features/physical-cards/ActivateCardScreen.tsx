import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { activateCard } from '@corporate-card/core/client/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { showToast } from '../../ui/toast-store';
import { useCardAction } from '../cards/use-card-action';
import { DigitForm } from './DigitForm';

const DIGIT_COUNT = 4;

export function ActivateCardScreen({ route, navigation }: RootScreenProps<'ActivateCard'>) {
  const { cardId } = route.params;
  const { t } = useTranslation('physicalCards');
  const api = useApi();
  const getErrorText = useErrorText();
  const [last4, setLast4] = useState('');
  const mutation = useCardAction(() => activateCard(api, cardId, last4));
  const errorText = mutation.error && getErrorText(mutation.error);
  const isMismatch = hasErrorCode(mutation.error, 'last4_mismatch');

  function submitDigits() {
    mutation.mutate(undefined, {
      onSuccess: () => {
        navigation.goBack();
        showToast({ tone: 'success', message: t('activation.done') });
      },
    });
  }

  return (
    <DigitForm
      label={t('activation.label')}
      message={t('activation.message')}
      length={DIGIT_COUNT}
      value={last4}
      onChange={(digits) => {
        if (mutation.isError) mutation.reset();
        setLast4(digits);
      }}
      errorText={isMismatch ? errorText : null}
      failureText={isMismatch ? null : errorText}
      submitLabel={t('activation.submit')}
      isLoading={mutation.isPending}
      onSubmit={submitDigits}
    />
  );
}
