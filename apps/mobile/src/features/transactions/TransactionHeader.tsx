import type { Transaction } from '@corporate-card/core/schemas/transactions';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { FittedText } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { useChangeAnnouncement } from '../../ui/use-announcement';
import { getStatusKey } from './status-key';
import { getOriginalAmount, getSpendAmountProps, isUncharged } from './transaction-amounts';

export function TransactionHeader({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('transactions');
  const { formatAmount, formatDate } = useFormatters();
  const { status, amountMinor, cashbackMinor, currency, occurredAt } = transaction;
  // The short date leaves room for the time on its line.
  const dateStyle = useIsLargeText() ? 'dateShort' : 'weekdayDate';
  const original = getOriginalAmount(transaction);
  const statusText = t(`statuses.${getStatusKey(transaction)}`);
  useChangeAnnouncement(`${formatAmount(Math.abs(amountMinor), currency)}, ${statusText}`);

  return (
    <View style={styles.header}>
      <CategoryIcon category={transaction.merchantCategory} size={60} />
      <View accessible role="heading" style={styles.texts}>
        <FittedText variant="heading" isCentered>
          {transaction.merchantName}
        </FittedText>
        <Amount
          variant="amount"
          isCentered
          {...getSpendAmountProps(amountMinor)}
          currency={currency}
          isVoid={isUncharged(transaction)}
        />
        {original && <Amount {...original} weight={500} color="secondary" isCentered />}
        <Text variant="secondary" color="secondary" isCentered>
          {`${formatDate(occurredAt, dateStyle)}, ${formatDate(occurredAt, 'time')}`}
        </Text>
      </View>
      <View style={styles.badges}>
        <Badge
          label={statusText}
          tone={status === 'declined' ? 'danger' : 'neutral'}
          icon={status === 'pending' ? Clock : undefined}
        />
        {cashbackMinor !== 0 && (
          <Badge
            label={t('detail.cashback', {
              amount: formatAmount(cashbackMinor, currency, { showPlusSign: true }),
            })}
            tone={cashbackMinor > 0 ? 'positive' : 'neutral'}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 10, paddingBottom: 8 },
  texts: { alignSelf: 'stretch', gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
