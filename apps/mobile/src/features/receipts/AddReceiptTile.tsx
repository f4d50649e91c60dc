import { RADII } from '@corporate-card/core/design-tokens';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, GROUP_PADDING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { TileSize } from './use-tile-size';

interface AddReceiptTileProps {
  size: TileSize;
  /** Fills the row and explains the sources, for a transaction without receipts. */
  isWide: boolean;
  /** Marks the receipt as an open task. */
  isHighlighted: boolean;
  disabledReason: string | null;
  onPress: () => void;
}

export function AddReceiptTile({
  size,
  isWide,
  isHighlighted,
  disabledReason,
  onPress,
}: AddReceiptTileProps) {
  const { t } = useTranslation('receipts');
  const styles = useStyles();
  const isDisabled = disabledReason !== null;
  const enabledColor = isHighlighted ? 'warning' : 'primary';
  const color = isDisabled ? 'secondary' : enabledColor;

  return (
    <Touchable
      aria-label={t('addReceipt')}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        isWide ? [styles.wideTile, { minHeight: size.height }] : size,
        isHighlighted && styles.highlightedTile,
        isDisabled && styles.disabledTile,
      ]}
    >
      <Icon icon={isDisabled ? Lock : Camera} size={22} color={color} />
      <Text variant={isWide ? 'body' : 'label'} weight={600} color={color} isCentered>
        {t(isWide ? 'addReceipt' : 'add')}
      </Text>
      {isWide && !isDisabled && (
        <Text variant="label" weight={400} color={isHighlighted ? 'warning' : 'secondary'} isCentered>
          {t('addHint')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: RADII.icon,
  },
  wideTile: { flex: 1, padding: GROUP_PADDING },
  highlightedTile: { borderColor: colors.warningBackground, backgroundColor: colors.warningBackground },
  disabledTile: { borderColor: colors.muted, backgroundColor: colors.muted },
}));
