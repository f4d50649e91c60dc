import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { RoundAction } from '../../ui/RoundAction';
import { useCardActionBlock } from '../cards/use-card-action';

/**
 * Hidden on a phone or in a build that cannot add cards. A card that is in one wallet can still be added on
 * another phone, so the action stays enabled.
 */
export function WalletAction({ card }: { card: Card }) {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { wallet } = useServices();
  const blockReason = useCardActionBlock();
  const { data: isSupported } = useQuery({
    queryKey: ['wallet-support'],
    queryFn: wallet.isSupported,
    staleTime: 0,
  });
  if (!isSupported) return null;

  return (
    <RoundAction
      icon={Wallet}
      label={t(card.walletAdded ? 'actionAdded' : 'action')}
      disabledReason={card.status === 'active' ? blockReason : t('reasons.card_not_active')}
      onPress={() => navigation.navigate('AddToWallet', { cardId: card.id })}
    />
  );
}
