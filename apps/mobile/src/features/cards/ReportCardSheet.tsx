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
  const [reason, setReason] = useState<(typeof REASONS)[number]>('stolen');

  return (
    <RestrictCardSheet
      title={t('report.title', { number: card ? formatMaskedNumber(card) : '' })}
      message={t('report.message')}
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
          description: t(`report.${value}.description`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </RestrictCardSheet>
  );
}
