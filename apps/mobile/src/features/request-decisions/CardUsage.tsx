import type { Card } from '@corporate-card/core/schemas/cards';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../ui/Group';
import { LimitBar } from '../../ui/LimitBar';
import { GROUP_PADDING } from '../../ui/theme';
import { CardCaption } from '../card-admin/CardCaption';
import { TransactionRow } from '../transactions/TransactionRow';
import { useTransactionDetail } from '../transactions/use-transactions';

function DeclinedPaymentRow({ transactionId }: { transactionId: string }) {
  const { data: transaction } = useTransactionDetail(transactionId);
  return transaction ? <TransactionRow transaction={transaction} subtitle="time" /> : null;
}

/** How much of the card's limit is spent, and the declined payment that led to the request. */
export function CardUsage({ card, transactionId }: { card: Card; transactionId: string | null }) {
  return (
    <Group>
      <View style={styles.limit}>
        <CardCaption card={card} hasHolderName={false} />
        <LimitBar card={card} />
      </View>
      {transactionId && <DeclinedPaymentRow transactionId={transactionId} />}
    </Group>
  );
}

const styles = StyleSheet.create({ limit: { gap: 4, padding: GROUP_PADDING } });
