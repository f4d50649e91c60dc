import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/Group';
import { InlineIcon } from '../../ui/Icon';
import { RowFrame } from '../../ui/RowFrame';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { TransactionRow } from '../transactions/TransactionRow';
import { useTransactionTextValues } from './use-attachment';

interface SuggestionProps {
  suggestion: InboxItem['suggestions'][number];
  isBest: boolean;
  isAttaching: boolean;
  onAttach: () => void;
}

export function Suggestion({ suggestion, isBest, isAttaching, onAttach }: SuggestionProps) {
  const { t } = useTranslation('inbox');
  const isLargeText = useIsLargeText();
  const { transaction, signals } = suggestion;
  const isAmountMatch = signals.includes('amount') || signals.includes('tip');
  const textValues = useTransactionTextValues()(transaction);

  return (
    <Group>
      <TransactionRow transaction={transaction} subtitle="time" receiptButton="below" />
      <RowFrame>
        <View style={isLargeText ? styles.stackedColumns : styles.columns}>
          <View accessible style={[styles.signals, !isLargeText && styles.signalsColumn]}>
            {signals.map((signal) => (
              <View key={signal} style={styles.signal}>
                <InlineIcon icon={Check} size={13} color="positive" />
                <Text variant="label" color="positive" style={styles.signalText}>
                  {t(`signals.${signal}`)}
                </Text>
              </View>
            ))}
          </View>
          <Button
            size={isLargeText ? 'regular' : 'small'}
            variant={isBest && isAmountMatch ? 'primary' : 'secondary'}
            label={t('attach')}
            accessibilityLabel={t('attachTo', textValues)}
            isLoading={isAttaching}
            onPress={onAttach}
          />
        </View>
      </RowFrame>
    </Group>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedColumns: { flex: 1, gap: 12 },
  signalsColumn: { flex: 1 },
  signals: { gap: 2 },
  signal: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  signalText: { flexShrink: 1 },
});
