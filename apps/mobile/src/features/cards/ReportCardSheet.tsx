import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { terminateCard } from '@corporate-card/core/client/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { RadioGroup } from '../../ui/RadioGroup';
import { showToast } from '../../ui/toast-store';
import { useCardAction } from './use-card-action';
import { formatMaskedNumber } from './use-card-name';
import { useCard } from './use-cards';

const REASONS = ['stolen', 'lost'] as const;

export function ReportCardSheet({ route, navigation }: RootScreenProps<'ReportCard'>) {
  const { cardId } = route.params;
  const { t } = useTranslation('cards');
  const api = useApi();
  const getErrorText = useErrorText();
  const { card } = useCard(cardId);
  const [reason, setReason] = useState<(typeof REASONS)[number]>('stolen');
  const mutation = useCardAction(() => terminateCard(api, cardId, reason));

  function submitReport() {
    mutation.mutate(undefined, {
      onSuccess: () => {
        navigation.goBack();
        showToast({ tone: 'success', message: t('report.done') });
      },
      // The termination is stored, and Card detail shows that it is not confirmed yet.
      onError: (error) => {
        if (hasErrorCode(error, 'issuer_unavailable')) navigation.goBack();
      },
    });
  }

  return (
    <ConfirmationSheet
      title={t('report.title', { number: card ? formatMaskedNumber(card) : '' })}
      message={t('report.message')}
      confirmLabel={t('report.confirm')}
      isDestructive
      isLoading={mutation.isPending}
      errorText={mutation.error && getErrorText(mutation.error)}
      onConfirm={submitReport}
      onCancel={() => navigation.goBack()}
    >
      <RadioGroup
        label={t('report.reason')}
        options={REASONS.map((value) => ({
          value,
          label: t(`report.${value}.label`),
          description: t(`report.${value}.description`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmationSheet>
  );
}
