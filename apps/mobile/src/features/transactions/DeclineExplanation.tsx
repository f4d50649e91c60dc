import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Says why a payment was declined and offers the step that resolves it. */
export function DeclineExplanation({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { cardId, currency } = transaction;
  const reason = transaction.declineReason ?? 'issuer';
  const amount = formatAmount(transaction.shortfallMinor ?? 0, currency);

  return (
    <>
      <Notice
        tone="danger"
        title={t(`declines.${reason}.title`)}
        message={t(`declines.${reason}.message`, { amount })}
      />
      {reason === 'locked' && (
        <Button
          label={t('declines.openCard')}
          onPress={() => navigation.navigate('CardDetail', { cardId })}
        />
      )}
      {(reason === 'transaction_limit' || reason === 'category') && (
        <Button
          label={t('declines.openRules')}
          onPress={() => navigation.navigate('SpendingRules', { cardId })}
        />
      )}
    </>
  );
}
