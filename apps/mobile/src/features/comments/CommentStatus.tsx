import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../connectivity/use-connectivity';
import { InlineIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import type { QueuedComment } from '../upload-queue/upload-store';
import { useUploadQueue } from '../upload-queue/use-upload-queue';

/** The progress of a saved comment. Without `queuedComment`, the server has it. */
export function CommentStatus({ queuedComment }: { queuedComment: QueuedComment | undefined }) {
  const { t } = useTranslation(['comments', 'uploads']);
  const queue = useUploadQueue();
  const pendingLabel = t(useConnectionStatus() === 'online' ? 'saving' : 'queued');
  const label = queuedComment ? pendingLabel : t('saved');
  const color = queuedComment ? 'secondary' : 'positive';
  useAnnouncement(queuedComment?.errorCode ? null : label);

  if (queuedComment?.errorCode) {
    return (
      <Touchable
        onPress={() => queue.retryItem(queuedComment.id)}
        style={[styles.status, styles.retryButton]}
      >
        <InlineIcon icon={RotateCw} size={15} color="danger" />
        <Text variant="secondary" weight={600} color="danger" style={styles.label}>
          {t('uploads:states.failed')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.status}>
      <View style={styles.icon}>
        <InlineIcon icon={queuedComment ? Clock : Check} size={15} color={color} />
      </View>
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  icon: { alignSelf: 'flex-start', paddingTop: 2 },
  retryButton: { minHeight: MIN_TOUCH_SIZE, marginVertical: -12 },
  label: { flexShrink: 1 },
});
