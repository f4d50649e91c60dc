import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { LimitBar } from '../../ui/LimitBar';

/** The limit of a usable card. For any other card, a link to its next step. */
export function CardSummary({ card }: { card: Card }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  if (card.status === 'active' || card.status === 'locked') return <LimitBar card={card} />;
  return (
    <Banner
      tone="neutral"
      icon={card.status === 'requested' ? Truck : Ban}
      label={t(`cardStates.${card.status}`)}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}
