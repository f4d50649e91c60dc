import { terminateCard } from '@corporate-card/core/client/cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { RadioGroup } from '../../ui/RadioGroup';
import { RestrictCardSheet } from './RestrictCardSheet';
import { formatMaskedNumber } from './use-card-name';
import { useCard } from './use-cards';

const REASONS = ['stolen', 'lost'] as const;

export function ReportCardSheet({ route }: RootScreenProps<'ReportCard'>) {
  const { cardId } = route.params;
  const { t } = useTranslation('cards');
  const api = useApi();
  const { card } = useCard(cardId);
  // A requested card shows no digits and cannot be locked. State keeps the texts while the sheet closes.
  const [activatedCard] = useState(card?.status === 'requested' ? undefined : card);
  const [reason, setReason] = useState<(typeof REASONS)[number]>(activatedCard ? 'stolen' : 'lost');
  const descriptions = {
    stolen: t('report.stolen.description'),
    lost: t(activatedCard ? 'report.lost.description' : 'report.undelivered.lostDescription'),
  };

  return (
    <RestrictCardSheet
      title={
        activatedCard
          ? t('report.title', { number: formatMaskedNumber(activatedCard) })
          : t('report.undelivered.title')
      }
      message={t(activatedCard ? 'report.message' : 'report.undelivered.message')}
      confirmLabel={t('report.confirm')}
      isDestructive
      successMessage={t('report.done')}
      restrictCard={() => terminateCard(api, cardId, reason)}
    >
      <RadioGroup
        label={t('report.reason')}
        options={REASONS.map((value) => ({
          value,
          label: t(`report.${value}.label`),
          description: descriptions[value],
        }))}
        value={reason}
        onChange={setReason}
      />
    </RestrictCardSheet>
  );
}
