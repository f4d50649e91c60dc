import type { Card } from '@corporate-card/core/schemas/cards';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { getDisplayStatus } from '../../ui/CardFace';

/** Links to the activation while one of `cards` is delivered and not active yet. */
export function ActivationBanner({ cards }: { cards: Card[] }) {
  const { t } = useTranslation('physicalCards');
  const navigation = useNavigation();
  const deliveredCard = cards.find((card) => getDisplayStatus(card) === 'delivered');
  if (!deliveredCard) return null;
  return (
    <Banner
      icon={CreditCard}
      label={t('activation.banner')}
      onPress={() => navigation.navigate('ActivateCard', { cardId: deliveredCard.id })}
    />
  );
}
