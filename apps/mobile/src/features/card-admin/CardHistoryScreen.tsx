import { listCardHistory } from '@corporate-card/core/client/cards';
import type { TintName } from '@corporate-card/core/design-tokens';
import type { CardAuditAction, CardAuditEvent } from '@corporate-card/core/schemas/audit-events';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CURSOR_PAGING } from '../../cache/paging';
import { useFormatters } from '../../i18n/use-formatters';
import { useLiveEvent } from '../../live-events/use-live-event';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../session/SessionContext';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmptyState } from '../../ui/EmptyState';
import { FittedText } from '../../ui/FittedText';
import { IconTile } from '../../ui/IconTile';
import { PagedList } from '../../ui/PagedList';
import { RowFrame } from '../../ui/RowFrame';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { useSeparator } from '../../ui/use-separator';
import { useCard } from '../cards/use-cards';
import { CardCaption } from './CardCaption';
import { useAuditDetails } from './use-audit-details';

const ACTION_ICONS: Record<CardAuditAction, { icon: LucideIcon; tint: TintName }> = {
  'card.issued': { icon: CreditCard, tint: 'green' },
  'card.updated': { icon: SlidersHorizontal, tint: 'blue' },
  'card.locked': { icon: Lock, tint: 'orange' },
  'card.unlocked': { icon: LockOpen, tint: 'green' },
  'card.terminated': { icon: Ban, tint: 'pink' },
  'card.replaced': { icon: RefreshCw, tint: 'teal' },
  'card.activated': { icon: CircleCheck, tint: 'green' },
  'card.shipment_updated': { icon: Truck, tint: 'olive' },
  'card.details_revealed': { icon: Eye, tint: 'slate' },
  'card.pin_set': { icon: KeyRound, tint: 'slate' },
  'card.wallet_updated': { icon: Wallet, tint: 'violet' },
};

function HistoryRow({ event }: { event: CardAuditEvent }) {
  const { t } = useTranslation('cardAdmin');
  const { formatInstant } = useFormatters();
  const isLargeText = useIsLargeText();
  const separator = useSeparator();
  const title = t(`history.actions.${event.action}`);
  const details = useAuditDetails(event);
  const origin = [event.actorName ?? t('history.issuer'), formatInstant(event.at)].join(separator);

  return (
    <RowFrame
      aria-label={[title, ...details, origin].join(', ')}
      leading={!isLargeText && <IconTile {...ACTION_ICONS[event.action]} />}
    >
      <View style={styles.texts}>
        <FittedText weight={500}>{title}</FittedText>
        {details.map((detail) => (
          <Text key={detail} variant="secondary">
            {detail}
          </Text>
        ))}
        <Text variant="secondary" color="secondary">
          {origin}
        </Text>
      </View>
    </RowFrame>
  );
}

export function CardHistoryScreen({ route }: RootScreenProps<'CardHistory'>) {
  const { cardId } = route.params;
  const { t } = useTranslation('cardAdmin');
  const api = useApi();
  const { card } = useCard(cardId);
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['card-history', cardId],
    queryFn: ({ pageParam }) => listCardHistory(api, cardId, { cursor: pageParam }),
    staleTime: 0,
    meta: { persist: false },
  });
  useLiveEvent('card', (event) => {
    if (event.card.id === cardId) void query.refetch();
  });

  return (
    <PagedList
      query={query}
      header={
        <>
          {query.data && <ConnectionNotice />}
          {card && !query.isLoadingError && <CardCaption card={card} isAboveGroup />}
        </>
      }
      renderRow={(event) => <HistoryRow event={event} />}
      skeletonRow={{ hasTrailing: false, hasDetail: true }}
      empty={<EmptyState illustration="cards" title={t('history.empty')} />}
    />
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
