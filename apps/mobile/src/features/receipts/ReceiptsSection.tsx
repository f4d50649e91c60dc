import { countReceipts } from '@corporate-card/core/expense-records';
import { MAX_RECEIPT_COUNT } from '@corporate-card/core/limits';
import type { TransactionDetail } from '@corporate-card/core/schemas/transactions';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../connectivity/use-connectivity';
import { Panel } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { isUncharged } from '../transactions/transaction-amounts';
import { useQueuedReceipts, useUploadStore } from '../upload-queue/use-upload-queue';
import { AddReceiptTile } from './AddReceiptTile';
import { FailureNotice, RejectionNotice } from './ReceiptNotices';
import { ReceiptTile } from './ReceiptTile';
import { UnloadedReceiptTile } from './UnloadedReceiptTile';
import { TILE_GAP, useTileSize } from './use-tile-size';

export function ReceiptsSection({ transaction }: { transaction: TransactionDetail }) {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const isOnline = useConnectionStatus() === 'online';
  const storedReceipts = transaction.receipts;
  // After a lost response, the server has a receipt that is still queued.
  const queuedReceipts = useQueuedReceipts(transaction.id).filter(
    ({ id }) => !storedReceipts.some((receipt) => receipt.id === id),
  );
  const isUploading = useUploadStore(({ activeItemId }) =>
    queuedReceipts.some(({ id }) => id === activeItemId),
  );
  // A list or a live event tells the count before the receipts are loaded, and before an upload's response.
  const unloadedCount = isUploading
    ? 0
    : Math.max(0, transaction.receiptCount - countReceipts(storedReceipts));
  const storedCount = storedReceipts.length + unloadedCount;
  const count = storedCount + queuedReceipts.length;
  const isExported = transaction.exportedAt !== null;
  const isFull = count >= MAX_RECEIPT_COUNT;
  const tileSize = useTileSize(isFull ? count : count + 1);
  const isWaitingForConnection = !isOnline && queuedReceipts.some(({ errorCode }) => errorCode === null);

  if (count === 0 && isUncharged(transaction)) return null;
  return (
    <>
      {isExported && <Notice icon={Lock} message={t('exported')} />}
      <Panel style={styles.panel}>
        <View style={styles.header}>
          <Text role="heading" weight={600}>
            {t('title')}
          </Text>
          <Text variant="secondary" color="secondary" isTabular>
            {t('countOfLimit', { count, limit: MAX_RECEIPT_COUNT })}
          </Text>
        </View>
        <View style={styles.tiles}>
          {Array.from({ length: unloadedCount }, (_, index) => (
            <UnloadedReceiptTile key={index} number={index + 1} size={tileSize} />
          ))}
          {[...storedReceipts, ...queuedReceipts].map((receipt, index) => (
            <ReceiptTile
              key={receipt.id}
              receipt={receipt}
              number={unloadedCount + index + 1}
              size={tileSize}
              isReadOnly={isExported}
            />
          ))}
          {!isFull && (
            <AddReceiptTile
              size={tileSize}
              isWide={count === 0}
              isHighlighted={count === 0 && transaction.isReceiptMissing}
              disabledReason={isExported ? t('exported') : null}
              onPress={() => navigation.navigate('AddReceipt', { transactionId: transaction.id })}
            />
          )}
        </View>
        {isWaitingForConnection && (
          <Text variant="secondary" color="secondary">
            {t('waitsForConnection')}
          </Text>
        )}
        {isFull && !isExported && (
          <Text variant="secondary" color="secondary">
            {t('limitReached')}
          </Text>
        )}
        {queuedReceipts.map((receipt, index) => (
          <FailureNotice key={receipt.id} receipt={receipt} number={storedCount + index + 1} />
        ))}
        <RejectionNotice transactionId={transaction.id} />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
