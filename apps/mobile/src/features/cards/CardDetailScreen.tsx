import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useProfile } from '../../session/use-profile';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { Panel } from '../../ui/Group';
import { LimitBar } from '../../ui/LimitBar';
import { RoundActionRow } from '../../ui/RoundAction';
import { ScrollContent } from '../../ui/ScrollContent';
import { CardAdminActions } from '../card-admin/CardAdminActions';
import { CardAdminSection } from '../card-admin/CardAdminSection';
import { FlippingCard } from '../card-details/FlippingCard';
import { ShowDetailsAction } from '../card-details/ShowDetailsAction';
import { useCardReveal } from '../card-details/use-card-reveal';
import { LimitRequestStatus } from '../holder-requests/LimitRequestStatus';
import { DeliverySection } from '../physical-cards/DeliverySection';
import { SetPinAction } from '../physical-cards/SetPinAction';
import { WalletAction } from '../wallet/WalletAction';
import { CardDetailSkeleton } from './CardDetailSkeleton';
import { CardLoader } from './CardLoader';
import { CardMenu } from './CardMenu';
import { CardStatusNotice } from './CardStatusNotice';
import { LockAction } from './LockAction';
import { ReplacementOffer } from './ReplacementOffer';
import { useCardName } from './use-card-name';
import { CARDS_QUERY_KEY } from './use-cards';

function CardDetail({ card }: { card: Card }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { user, company } = useProfile();
  const reveal = useCardReveal(card);
  const isHolder = card.holderId === user.id;
  const title = useCardName()(card);
  const isActivated = card.status === 'active' || card.status === 'locked';
  const hasAdminActions = isActivated && !isHolder;

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ScrollContent onRefresh={() => queryClient.invalidateQueries({ queryKey: CARDS_QUERY_KEY })}>
      <ConnectionNotice />
      <FlippingCard card={card} companyName={company.name} reveal={reveal} />
      {hasAdminActions && <CardAdminActions card={card} />}
      {isActivated && isHolder && (
        <RoundActionRow>
          {card.type === 'virtual' && <ShowDetailsAction reveal={reveal} />}
          {card.type === 'physical' && <SetPinAction cardId={card.id} />}
          <LockAction card={card} />
          <WalletAction card={card} />
        </RoundActionRow>
      )}
      <CardStatusNotice card={card} />
      {card.status === 'requested' && <DeliverySection card={card} />}
      {card.status === 'terminated' && <ReplacementOffer card={card} />}
      {isActivated && (
        <Panel>
          <LimitBar card={card} />
        </Panel>
      )}
      {isActivated && <LimitRequestStatus cardId={card.id} />}
      <CardMenu card={card} hasEditLimitRow={!hasAdminActions} />
      {user.role === 'admin' && <CardAdminSection card={card} hasHistoryRow={!hasAdminActions} />}
    </ScrollContent>
  );
}

export function CardDetailScreen({ route }: RootScreenProps<'CardDetail'>) {
  return (
    <CardLoader cardId={route.params.cardId} skeleton={<CardDetailSkeleton />}>
      {(card) => <CardDetail card={card} />}
    </CardLoader>
  );
}
