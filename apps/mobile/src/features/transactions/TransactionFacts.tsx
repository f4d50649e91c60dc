import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useSession } from '../../session/SessionContext';
import { DetailRow } from '../../ui/DetailRow';
import { Group } from '../../ui/Group';
import { getOriginalAmount } from './transaction-amounts';

export function TransactionFacts({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation(['transactions', 'ui']);
  const navigation = useNavigation();
  const { userId } = useSession();
  const { formatAmount, formatDate } = useFormatters();
  const { currency, authorizedMinor, heldMinor, refundedMinor, settledAt, exportedAt, linkedPurchaseId } =
    transaction;
  const original = getOriginalAmount(transaction);
  const cardType = t(`ui:cardTypes.${transaction.cardType}`);
  const hasAmountChanged =
    settledAt !== null && authorizedMinor !== null && authorizedMinor !== transaction.amountMinor;

  return (
    <Group>
      {original && (
        <DetailRow
          label={t('detail.originalAmount')}
          value={formatAmount(original.amountMinor, original.currency)}
        />
      )}
      {transaction.holderId !== userId && (
        <DetailRow label={t('detail.holder')} value={transaction.holderName} />
      )}
      <DetailRow label={t('detail.category')} value={t(`ui:categories.${transaction.merchantCategory}`)} />
      <DetailRow
        label={t('detail.card')}
        value={`${cardType} •••• ${transaction.cardLast4}`}
        spokenValue={`${cardType}, ${t('ui:endingIn', { last4: transaction.cardLast4 })}`}
        onPress={() => navigation.navigate('CardDetail', { cardId: transaction.cardId })}
      />
      {hasAmountChanged && (
        <DetailRow label={t('detail.authorized')} value={formatAmount(authorizedMinor, currency)} />
      )}
      {settledAt !== null && heldMinor > 0 && (
        <DetailRow label={t('detail.held')} value={formatAmount(heldMinor, currency)} />
      )}
      {refundedMinor > 0 && (
        <DetailRow
          label={t('statuses.refunded')}
          value={formatAmount(refundedMinor, currency)}
          valueColor="positive"
        />
      )}
      {settledAt && <DetailRow label={t('detail.settledOn')} value={formatDate(settledAt, 'dateShort')} />}
      {exportedAt && <DetailRow label={t('detail.exportedOn')} value={formatDate(exportedAt, 'dateShort')} />}
      {linkedPurchaseId && (
        <DetailRow
          label={t('detail.purchase')}
          value={t('detail.view')}
          onPress={() =>
            navigation.dispatch(StackActions.push('TransactionDetail', { transactionId: linkedPurchaseId }))
          }
        />
      )}
    </Group>
  );
}
