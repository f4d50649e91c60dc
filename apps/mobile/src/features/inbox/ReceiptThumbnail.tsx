import { RADII } from '@corporate-card/core/design-tokens';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';
import { ThumbnailImage } from '../receipts/ThumbnailImage';
import { useThumbnailUri } from '../receipts/use-receipt-image';

export const THUMBNAIL_ASPECT_RATIO = 0.76;

export function ReceiptThumbnail({ receiptId, width }: { receiptId: string; width: number }) {
  const styles = useStyles();
  const uri = useThumbnailUri(receiptId, undefined);
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <Icon icon={ReceiptText} color="secondary" />
      {uri && <ThumbnailImage uri={uri} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.small,
    backgroundColor: colors.muted,
  },
}));
