import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Amount } from '../../ui/Amount';
import { Text } from '../../ui/Text';
import { getSpendAmountProps } from './transaction-amounts';

interface DayHeaderProps {
  date: string;
  totalMinor: number | null;
  currency: string;
}

export const DayHeader = memo(function DayHeader({ date, totalMinor, currency }: DayHeaderProps) {
  const { formatDay } = useFormatters();
  return (
    <View accessible role="heading" style={styles.header}>
      <Text variant="secondary" weight={500} color="secondary">
        {formatDay(date)}
      </Text>
      {totalMinor !== null && (
        <Amount
          variant="secondary"
          weight={500}
          color="secondary"
          currency={currency}
          {...getSpendAmountProps(totalMinor)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 18,
    paddingBottom: 8,
    paddingHorizontal: 4,
  },
});
