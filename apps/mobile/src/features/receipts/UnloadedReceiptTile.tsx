import { RADII } from '@corporate-card/core/design-tokens';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';
import type { TileSize } from './use-tile-size';

/** Represents a receipt that the transaction is known to have, until its details have loaded. */
export function UnloadedReceiptTile({ number, size }: { number: number; size: TileSize }) {
  const { t } = useTranslation('receipts');
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('numberedName', { number })} style={[styles.tile, size]}>
      <Icon icon={ReceiptText} size={24} color="secondary" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.icon,
    backgroundColor: colors.muted,
  },
}));
