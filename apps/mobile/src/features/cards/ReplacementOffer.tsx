import type { Card } from '@corporate-card/core/schemas/cards';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../session/use-profile';
import { Button } from '../../ui/Button';
import { useIsHolderDisabled } from '../card-admin/use-is-holder-disabled';
import { useCardActionBlock } from './use-card-action';

/** For a terminated card: the link to its replacement, or the offer to order one. */
export function ReplacementOffer({ card }: { card: Card }) {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const { user } = useProfile();
  const disabledReason = useCardActionBlock();
  const isHolderDisabled = useIsHolderDisabled(card);
  const { replacementCardId } = card;

  if (replacementCardId) {
    return (
      <Button
        label={t('replacement.open')}
        onPress={() => navigation.dispatch(StackActions.replace('CardDetail', { cardId: replacementCardId }))}
      />
    );
  }
  if (isHolderDisabled || (card.isAdminTermination && user.role !== 'admin')) return null;
  return (
    <Button
      label={t('replacement.title')}
      disabledReason={disabledReason}
      onPress={() => navigation.navigate('ReplaceCard', { cardId: card.id })}
    />
  );
}
