import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSession } from '../../session/SessionContext';
import { Chip } from '../../ui/Chip';
import { SCREEN_MARGIN, useIsLargeText } from '../../ui/theme';
import { useChoice } from '../../ui/use-prompt';
import { formatMaskedNumber, useCardName } from '../cards/use-card-name';
import { useHolderCards } from '../cards/use-cards';
import type { FeedFilter } from './feed-filter';

const ALL = 'all';
const STATUSES = ['pending', 'settled', 'declined', 'reversed'] as const;

interface FilterProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

function CardChip({ filter, onChange }: FilterProps) {
  const { t } = useTranslation(['transactions', 'ui']);
  const choose = useChoice();
  const getCardName = useCardName();
  const { cards } = useHolderCards(useSession().userId);
  const issuedCards = cards.filter((card) => card.status !== 'requested');
  const selectedCard = cards.find((card) => card.id === filter.cardId);

  async function chooseCard() {
    const cardOptions = issuedCards.map((card) => ({
      value: card.id,
      label: `${getCardName(card)} ${formatMaskedNumber(card)}`,
    }));
    const options = [{ value: ALL, label: t('filters.allCards') }, ...cardOptions];
    const cardId = await choose({ title: t('filters.card'), options, value: filter.cardId ?? ALL });
    if (cardId) onChange({ ...filter, cardId: cardId === ALL ? undefined : cardId });
  }

  if (issuedCards.length === 0) return null;
  return (
    <Chip
      hasMenu
      label={selectedCard ? formatMaskedNumber(selectedCard) : t('filters.allCards')}
      accessibilityLabel={
        selectedCard && `${t('filters.card')}, ${t('ui:endingIn', { last4: selectedCard.last4 })}`
      }
      isSelected={Boolean(selectedCard)}
      onPress={() => void chooseCard()}
    />
  );
}

function StatusChip({ filter, onChange }: FilterProps) {
  const { t } = useTranslation('transactions');
  const choose = useChoice();

  async function chooseStatus() {
    const statusOptions = STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }));
    const options = [{ value: ALL, label: t('filters.anyStatus') } as const, ...statusOptions];
    const status = await choose({ title: t('filters.status'), options, value: filter.status ?? ALL });
    if (status) onChange({ ...filter, status: status === ALL ? undefined : status });
  }

  return (
    <Chip
      hasMenu
      label={filter.status ? t(`statuses.${filter.status}`) : t('filters.status')}
      isSelected={Boolean(filter.status)}
      onPress={() => void chooseStatus()}
    />
  );
}

export function FilterChips({ filter, onChange, hasCardFilter }: FilterProps & { hasCardFilter: boolean }) {
  const { t } = useTranslation('transactions');
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      horizontal={!isLargeText}
      scrollEnabled={!isLargeText}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, isLargeText && styles.wrappedChips]}
    >
      {hasCardFilter && <CardChip filter={filter} onChange={onChange} />}
      <StatusChip filter={filter} onChange={onChange} />
      <Chip
        label={t('filters.missingReceipt')}
        isSelected={filter.missingReceipt}
        onPress={() => onChange({ ...filter, missingReceipt: filter.missingReceipt ? undefined : true })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  scrollView: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap' },
});
