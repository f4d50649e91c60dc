import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/Group';
import { Skeleton, SkeletonBlock, SkeletonDetailRows, SkeletonText } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ReceiptThumbnail, THUMBNAIL_ASPECT_RATIO } from './ReceiptThumbnail';
import { useItemTexts } from './use-item-texts';

const THUMBNAIL_WIDTH = 96;

/** Shows what was read from the receipt, and opens the viewer. */
export function InboxItemHeader({ item }: { item: InboxItem }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { title, date, total } = useItemTexts(item);
  const isLargeText = useIsLargeText();
  const { receipt } = item;

  return (
    <Touchable
      aria-label={[t('viewReceipt'), title, total, date].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('ReceiptViewer', { receiptId: receipt.id, receipt, isReadOnly: true })
      }
    >
      <Panel style={styles.panel}>
        {!isLargeText && <ReceiptThumbnail receiptId={receipt.id} width={THUMBNAIL_WIDTH} />}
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
