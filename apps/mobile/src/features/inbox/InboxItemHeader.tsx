import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/Group';
import { Skeleton, SkeletonBlock, SkeletonDetailRows, SkeletonText } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ReceiptThumbnail, THUMBNAIL_ASPECT_RATIO } from './ReceiptThumbnail';
import { useItemTexts } from './use-item-texts';
import { useViewerLink } from './use-viewer-link';

const THUMBNAIL_WIDTH = 96;

/** Shows what was read from the receipt, and opens the viewer. */
export function InboxItemHeader({ item }: { item: InboxItem }) {
  const { t } = useTranslation('inbox');
  const { title, date, total } = useItemTexts(item);
  const { label, openViewer } = useViewerLink(item);
  const isLargeText = useIsLargeText();

  return (
    <Touchable aria-label={label} onPress={openViewer}>
      <Panel style={styles.panel}>
        {!isLargeText && <ReceiptThumbnail receiptId={item.receipt.id} width={THUMBNAIL_WIDTH} />}
        <View style={styles.texts}>
          <Text weight={600} numberOfLines={2}>
            {title}
          </Text>
          {total && (
            <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
              {total}
            </Text>
          )}
          <Text variant="secondary" color="secondary">
            {date}
          </Text>
          <Text variant="secondary" weight={600} color="primary" style={styles.link}>
            {t('viewReceipt')}
          </Text>
        </View>
      </Panel>
    </Touchable>
  );
}

export function InboxItemSkeleton() {
  const isLargeText = useIsLargeText();
  return (
    <Skeleton>
      <Panel style={styles.panel}>
        {!isLargeText && <SkeletonBlock width={THUMBNAIL_WIDTH} aspectRatio={THUMBNAIL_ASPECT_RATIO} />}
        <View style={styles.texts}>
          <SkeletonText width="70%" />
          <SkeletonText variant="title" width="55%" />
          <SkeletonText variant="secondary" width="45%" />
        </View>
      </Panel>
      <SkeletonDetailRows rowCount={2} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1, gap: 2 },
  link: { marginTop: 8 },
});
