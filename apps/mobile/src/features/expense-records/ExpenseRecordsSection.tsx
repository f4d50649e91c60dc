import { isRestaurantPayment } from '@corporate-card/core/expense-records';
import { MAX_RECEIPT_COUNT } from '@corporate-card/core/limits';
import type { TransactionDetail } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/SessionContext';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useQueuedReceipts } from '../upload-queue/use-upload-queue';

/** Offers the cardholder the forms that apply, and marks a declaration for everyone. */
export function ExpenseRecordsSection({ transaction }: { transaction: TransactionDetail }) {
  const { t } = useTranslation('expenseRecords');
  const navigation = useNavigation();
  const { userId } = useSession();
  const queuedCount = useQueuedReceipts(transaction.id).length;
  const kinds = transaction.receipts.map(({ kind }) => kind);

  const canAddRecord =
    transaction.holderId === userId &&
    !transaction.exportedAt &&
    kinds.length + queuedCount < MAX_RECEIPT_COUNT;
  const hasDeclaration = kinds.includes('lost_receipt_declaration');
  const offersDeclaration =
    canAddRecord && transaction.isReceiptMissing && !hasDeclaration && queuedCount === 0;
  const offersMealRecord =
    canAddRecord && isRestaurantPayment(transaction) && !kinds.includes('business_meal_record');

  return (
    <>
      {hasDeclaration && (
        <Notice icon={FilePenLine} title={t('declaration.noticeTitle')} message={t('declaration.notice')} />
      )}
      {(offersMealRecord || offersDeclaration) && (
        <Group>
          {offersMealRecord && (
            <Row
              icon={Users}
              title={t('meal.title')}
              subtitle={t('meal.offer')}
              onPress={() => navigation.navigate('BusinessMeal', { transaction })}
            />
          )}
          {offersDeclaration && (
            <Row
              icon={FilePenLine}
              title={t('declaration.title')}
              subtitle={t('declaration.offer')}
              onPress={() => navigation.navigate('LostReceipt', { transaction })}
            />
          )}
        </Group>
      )}
    </>
  );
}
