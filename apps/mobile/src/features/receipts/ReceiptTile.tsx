import { RADII } from '@corporate-card/core/design-tokens';
import type { Receipt } from '@corporate-card/core/schemas/receipts';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { isFileErrorCode } from '../upload-queue/retry-policy';
import type { QueuedReceipt, UploadState } from '../upload-queue/upload-store';
import { useUploadQueue, useUploadState } from '../upload-queue/use-upload-queue';
import { ThumbnailImage } from './ThumbnailImage';
import { useThumbnailUri } from './use-receipt-image';
import type { TileSize } from './use-tile-size';

/** `invalid`: the server rejected the file itself, so a retry cannot help. */
type TileState = UploadState | 'invalid' | 'done';

const STATE_ICONS = { queued: Clock, failed: RotateCw, invalid: CircleAlert };
const MAX_LABEL_FONT_SCALE = 1.6;

interface ReceiptTileProps {
  receipt: Receipt | QueuedReceipt;
  /** Starts at 1. Screen readers and failure notices name the receipt by it. */
  number: number;
  size: TileSize;
  isReadOnly?: boolean;
}

function StateOverlay({ state, label }: { state: Exclude<TileState, 'done'>; label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isError = state === 'failed' || state === 'invalid';
  const color = isError ? 'danger' : 'onScrim';
  return (
    <View style={styles.overlay}>
      <View style={isError ? styles.errorBackdrop : styles.pendingBackdrop} />
      <View>
        {state === 'uploading' ? (
          <ActivityIndicator aria-hidden color={colors.onScrim} />
        ) : (
          <Icon icon={STATE_ICONS[state]} color={color} />
        )}
      </View>
      <Text
        weight={600}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

function useFormatLabel(receipt: Receipt | QueuedReceipt): string | null {
  const { t } = useTranslation('receipts');
  if ('kind' in receipt && receipt.kind !== 'upload') return t(`kinds.${receipt.kind}`);
  if (receipt.mimeType.startsWith('image/')) return null;
  return t(receipt.mimeType === 'application/pdf' ? 'formats.pdf' : 'formats.xml');
}

/** The thumbnail of a stored or queued receipt. It opens the viewer, or retries a failed upload. */
export function ReceiptTile({ receipt, number, size, isReadOnly = false }: ReceiptTileProps) {
  const { t } = useTranslation(['receipts', 'uploads']);
  const styles = useStyles();
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const queuedReceipt = 'path' in receipt ? receipt : undefined;
  const storedReceipt = 'path' in receipt ? undefined : receipt;
  const uri = useThumbnailUri(receipt.id, queuedReceipt);
  const formatLabel = useFormatLabel(receipt);

  const uploadState = useUploadState(queuedReceipt) ?? 'done';
  const state =
    queuedReceipt?.errorCode && isFileErrorCode(queuedReceipt.errorCode) ? 'invalid' : uploadState;
  const stateLabel = t(`states.${state}`, { ns: 'uploads' });
  const label = [t('numberedName', { number }), formatLabel, stateLabel].filter(Boolean).join(', ');
  useAnnouncement(queuedReceipt ? label : null);

  function handlePress() {
    if (state === 'failed') queue.retryItem(receipt.id);
    else navigation.navigate('ReceiptViewer', { receiptId: receipt.id, receipt: storedReceipt, isReadOnly });
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={state === 'uploading'}
      onPress={handlePress}
      style={[styles.tile, size]}
    >
      {state === 'done' && <Icon icon={formatLabel ? FileText : ImageIcon} size={24} color="secondary" />}
      {uri && <ThumbnailImage uri={uri} />}
      {state === 'done' ? (
        <View style={styles.check}>
          <Icon icon={Check} size={14} color="surface" />
        </View>
      ) : (
        <StateOverlay state={state} label={stateLabel} />
      )}
      <View style={styles.outline} />
      {formatLabel && !queuedReceipt?.errorCode && (
        <View style={styles.format}>
          <Text
            weight={600}
            color="onScrim"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.formatLabel}
          >
            {formatLabel}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.icon,
    backgroundColor: colors.muted,
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.icon,
  },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: 5 },
  pendingBackdrop: { ...StyleSheet.absoluteFill, opacity: 0.72, backgroundColor: colors.onAccent },
  errorBackdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.dangerBackground },
  label: { fontSize: 11, lineHeight: 14, paddingHorizontal: 2 },
  check: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.positive,
  },
  format: {
    position: 'absolute',
    top: 4,
    left: 4,
    maxWidth: '92%',
    paddingHorizontal: 4,
    borderRadius: RADII.small,
    backgroundColor: colors.onAccent,
  },
  formatLabel: { fontSize: 10, lineHeight: 16 },
}));
