import { terminateCard } from '@corporate-card/core/client/cards';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { CardLoader } from '../cards/CardLoader';
import { RestrictCardSheet } from '../cards/RestrictCardSheet';
import { formatMaskedNumber } from '../cards/use-card-name';

export function TerminateCardSheet({ route }: RootScreenProps<'TerminateCard'>) {
  const { t } = useTranslation(['cardAdmin', 'cards']);
  const api = useApi();
  return (
    <CardLoader cardId={route.params.cardId}>
      {(card) => (
        <RestrictCardSheet
          title={t('terminate.title', { number: formatMaskedNumber(card) })}
          message={t('terminate.message')}
          confirmLabel={t('cards:report.confirm')}
          isDestructive
          successMessage={t('cards:report.done')}
          restrictCard={() => terminateCard(api, card.id, 'admin')}
        />
      )}
    </CardLoader>
  );
}
