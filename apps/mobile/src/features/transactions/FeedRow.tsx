import { RADII } from '@corporate-card/core/design-tokens';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import Camera from 'lucide-react-native/icons/camera';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupItem } from '../../ui/Group';
import { IconButton } from '../../ui/IconButton';
import { createStylesHook } from '../../ui/theme';
import { TransactionRow, type RowSubtitle } from './TransactionRow';

interface FeedRowProps {
  transaction: Transaction;
  subtitle: RowSubtitle;
  isFirst: boolean;
  isLast: boolean;
  onSelect?: (transaction: Transaction) => void;
  onAddReceipt?: (transaction: Transaction) => void;
}

export const FeedRow = memo(function FeedRow({
  transaction,
  subtitle,
  isFirst,
  isLast,
  onSelect,
  onAddReceipt,
}: FeedRowProps) {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  return (
    <GroupItem isFirst={isFirst} isLast={isLast}>
      <View style={styles.columns}>
        <View style={styles.row}>
          <TransactionRow
            transaction={transaction}
            subtitle={subtitle}
            receiptButton={onAddReceipt && 'beside'}
            onPress={onSelect}
          />
        </View>
        {onAddReceipt && (
          <View style={styles.action}>
            <View style={styles.cameraButton}>
              <IconButton
                icon={Camera}
                color="warning"
                hasBackground={false}
                label={t('row.photographReceipt', { merchant: transaction.merchantName })}
                onPress={() => onAddReceipt(transaction)}
              />
            </View>
          </View>
        )}
      </View>
    </GroupItem>
  );
});

const useStyles = createStylesHook((colors) => ({
  columns: { flexDirection: 'row' },
  row: { flex: 1 },
  cameraButton: { borderRadius: RADII.pill, backgroundColor: colors.warningBackground },
  action: {
    justifyContent: 'center',
    marginLeft: -6,
    paddingRight: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
