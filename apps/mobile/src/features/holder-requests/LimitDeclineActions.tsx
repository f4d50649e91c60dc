import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useCard } from '../cards/use-cards';
import { RequestStatus } from './RequestStatus';
import { getMissingAmount } from './required-limit';
import { useLimitRequest } from './use-own-requests';

/** For a payment declined for the limit: the request button, its status, and whether the limit covers it now. */
export function LimitDeclineActions({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('holderRequests');
  const navigation = useNavigation();
  const { id, cardId, amountMinor, merchantName } = transaction;
  const { card } = useCard(cardId);
  const request = useLimitRequest(cardId);
  if (!card || card.status === 'terminated') return null;

  const isOpen = request?.status === 'open';
  const isCovered = getMissingAmount(card, amountMinor) === 0;
  const params = { cardId, declinedPayment: { id, amountMinor, merchantName } };
  return (
    <>
      {request && (isOpen || request.transactionId === id) && <RequestStatus request={request} />}
      {isCovered && <Notice message={t('limit.covered')} />}
      {!isCovered && !isOpen && (
        <Button label={t('limit.title')} onPress={() => navigation.navigate('RequestLimit', params)} />
      )}
    </>
  );
}
