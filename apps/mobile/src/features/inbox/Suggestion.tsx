import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { RowFrame } from '../../ui/RowFrame';
import { Text } from '../../ui/Text';
import { TransactionRow } from '../transactions/TransactionRow';
import { useTransactionTextValues } from './use-attachment';

const NO_BREAK_SPACE = '\u00A0';

interface SuggestionProps {
  suggestion: InboxItem['suggestions'][number];
  isBest: boolean;
  isAttaching: boolean;
  onAttach: () => void;
}

export function Suggestion({ suggestion, isBest, isAttaching, onAttach }: SuggestionProps) {
  const { t } = useTranslation('inbox');
  const { transaction, signals } = suggestion;
  const isAmountMatch = signals.includes('amount') || signals.includes('tip');
  const textValues = useTransactionTextValues()(transaction);

  return (
    <Group>
      <TransactionRow transaction={transaction} subtitle="time" />
      <RowFrame>
        <View style={styles.signals}>
          <Text variant="secondary" color="positive" weight={500}>
            {signals.map((signal) => t(`signals.${signal}`).replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}
          </Text>
        </View>
        <Button
          size="small"
          variant={isBest && isAmountMatch ? 'primary' : 'secondary'}
          label={t('attach')}
          accessibilityLabel={t('attachTo', textValues)}
          isLoading={isAttaching}
          onPress={onAttach}
        />
      </RowFrame>
    </Group>
  );
}

const styles = StyleSheet.create({ signals: { flex: 1 } });
