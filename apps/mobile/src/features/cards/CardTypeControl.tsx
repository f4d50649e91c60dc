import type { CardType } from '@corporate-card/core/schemas/cards';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../ui/SegmentedControl';

export const CARD_TYPES: CardType[] = ['virtual', 'physical'];

export function CardTypeControl(props: { value: CardType; onChange: (type: CardType) => void }) {
  const { t } = useTranslation(['cards', 'ui']);
  const options = CARD_TYPES.map((value) => ({ value, label: t(`ui:cardTypes.${value}`) }));
  return <SegmentedControl {...props} label={t('type')} options={options} />;
}
