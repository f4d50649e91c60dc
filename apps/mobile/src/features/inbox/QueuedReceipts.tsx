import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../connectivity/use-connectivity';
import { Panel } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { FailureNotice } from '../receipts/ReceiptNotices';
import { ReceiptTile } from '../receipts/ReceiptTile';
import { TILE_GAP, useTileSize } from '../receipts/use-tile-size';
import type { QueuedReceipt } from '../upload-queue/upload-store';

export function QueuedReceipts({ receipts }: { receipts: QueuedReceipt[] }) {
  const { t } = useTranslation(['inbox', 'receipts']);
  const isOnline = useConnectionStatus() === 'online';
  const tileSize = useTileSize(receipts.length);
  if (receipts.length === 0) return null;

  return (
    <Panel>
      <Text role="heading" weight={600}>
        {t('queued')}
      </Text>
      <View style={styles.tiles}>
        {receipts.map((receipt, index) => (
          <ReceiptTile key={receipt.id} receipt={receipt} number={index + 1} size={tileSize} />
        ))}
      </View>
      {!isOnline && (
        <Text variant="secondary" color="secondary">
          {t('receipts:waitsForConnection')}
        </Text>
      )}
      {receipts.map((receipt, index) => (
        <FailureNotice key={receipt.id} receipt={receipt} number={index + 1} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP } });
