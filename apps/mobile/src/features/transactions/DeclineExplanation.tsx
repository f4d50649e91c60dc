import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useProfile } from '../../session/use-profile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LimitDeclineActions } from '../holder-requests/LimitDeclineActions';

/** Says why a payment was declined and offers the step that resolves it. */
export function DeclineExplanation({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const isAdmin = useProfile().user.role === 'admin';
  const { cardId, currency } = transaction;
  const reason = transaction.declineReason ?? 'issuer';
  const amount = formatAmount(transaction.shortfallMinor ?? 0, currency);

  function renderResolution() {
    if (reason === 'credit' || reason === 'issuer') return null;
    // An admin changes the limit and the rules on the card.
    if (reason === 'locked' || isAdmin)
      return (
        <Button
          label={t('declines.openCard')}
          onPress={() => navigation.navigate('CardDetail', { cardId })}
        />
      );
    if (reason === 'limit') return <LimitDeclineActions transaction={transaction} />;
    return (
      <Button
        label={t('declines.openRules')}
        onPress={() => navigation.navigate('SpendingRules', { cardId })}
      />
    );
  }

  return (
    <>
      <Notice
        tone="danger"
        title={t(`declines.${reason}.title`)}
        message={t(`declines.${reason}.message`, { amount })}
      />
      {renderResolution()}
    </>
  );
}
