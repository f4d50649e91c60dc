import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Amount } from '../../ui/Amount';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { FittedText } from '../../ui/FittedText';
import { InlineIcon } from '../../ui/Icon';
import { RowFrame } from '../../ui/RowFrame';
import { Text, type TextProps } from '../../ui/Text';
import { useCategoryIconSize, useIsLargeText, useIsNarrowScreen } from '../../ui/theme';
import { LiveArrival } from './LiveArrival';
import { getOriginalAmount, getSpendAmountProps, isUncharged } from './transaction-amounts';
import { useRowStatus } from './use-row-status';

export type RowSubtitle = 'time' | 'category' | 'holder';

interface TransactionRowProps {
  transaction: Transaction;
  subtitle: RowSubtitle;
  /** The position of a button that adds the receipt. With one, the status does not ask for the receipt. */
  receiptButton?: 'beside' | 'below';
  /** Replaces opening Transaction detail. */
  onPress?: (transaction: Transaction) => void;
}

function useSubtitleText(transaction: Transaction, subtitle: RowSubtitle): string {
  const { t } = useTranslation('ui');
  const { formatAmount, formatInstant, formatShortDay } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { occurredAt } = transaction;
  const hasSpaceForTime = !isNarrowScreen || transaction.status !== 'declined';
  if (subtitle === 'time') return hasSpaceForTime ? formatInstant(occurredAt) : formatShortDay(occurredAt);
  if (subtitle === 'holder') return transaction.holderName;
  const original = getOriginalAmount(transaction);
  const detail = original
    ? formatAmount(original.amountMinor, original.currency)
    : t(`categories.${transaction.merchantCategory}`);
  return isNarrowScreen ? detail : `${detail} · ${transaction.cardLast4}`;
}

/** Large text needs the icon's width, and so does a button beside the row on a narrow screen. */
export function useHasCategoryIcon(hasButtonBeside: boolean): boolean {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  return !isLargeText && !(hasButtonBeside && isNarrowScreen);
}

function TruncatedText(props: TextProps) {
  return <Text {...props} numberOfLines={1} style={styles.truncatedText} />;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  subtitle,
  receiptButton,
  onPress,
}: TransactionRowProps) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const isLargeText = useIsLargeText();
  const iconSize = useCategoryIconSize();
  const hasCategoryIcon = useHasCategoryIcon(receiptButton === 'beside');
  const status = useRowStatus(transaction, receiptButton !== undefined);
  const subtitleText = useSubtitleText(transaction, subtitle);
  const { id, merchantName, amountMinor, currency } = transaction;
  const label = [merchantName, formatAmount(Math.abs(amountMinor), currency), status.text, subtitleText].join(
    ', ',
  );
  const lineStyle = isLargeText ? undefined : styles.line;
  const LeftText = isLargeText ? FittedText : TruncatedText;

  function handlePress() {
    if (onPress) onPress(transaction);
    else navigation.navigate('TransactionDetail', { transactionId: id });
  }

  return (
    <LiveArrival transaction={transaction} announcement={label}>
      <RowFrame
        aria-label={label}
        leading={hasCategoryIcon && <CategoryIcon category={transaction.merchantCategory} size={iconSize} />}
        onPress={handlePress}
      >
        <View style={styles.lines}>
          <View style={lineStyle}>
            <LeftText weight={500}>{merchantName}</LeftText>
            <Amount
              {...getSpendAmountProps(amountMinor)}
              currency={currency}
              isVoid={isUncharged(transaction)}
            />
          </View>
          <View style={lineStyle}>
            <LeftText variant="secondary" color="secondary">
              {subtitleText}
            </LeftText>
            <View style={styles.status}>
              {status.icon && <InlineIcon icon={status.icon} size={13} color={status.color} />}
              <Text variant="label" color={status.color} style={styles.statusText}>
                {status.text}
              </Text>
            </View>
          </View>
        </View>
      </RowFrame>
    </LiveArrival>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  truncatedText: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1 },
});
