import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { RowFrame } from '../../ui/RowFrame';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { getDisplayState } from './display-state';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { useItemTexts } from './use-item-texts';

const STATE_BADGES = {
  processing: { tone: 'neutral', icon: ScanLine },
  unmatched: { tone: 'neutral', icon: Clock },
  unreadable: { tone: 'warning', icon: TriangleAlert },
  duplicate: { tone: 'warning', icon: Copy },
  suggested: { tone: 'positive', icon: Link },
  attached: { tone: 'positive', icon: Link },
} as const;

export function InboxRow({ item }: { item: InboxItem }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { title, date, total } = useItemTexts(item);
  const isLargeText = useIsLargeText();
  const { receipt, suggestions } = item;
  const state = getDisplayState(item);
  const label =
    state === 'suggested' ? t('suggestionCount', { count: suggestions.length }) : t(`states.${state}`);

  return (
    <RowFrame
      aria-label={[title, total, date, label].filter(Boolean).join(', ')}
      // The key keeps a recycled row from showing the previous receipt's picture.
      leading={!isLargeText && <ReceiptThumbnail key={receipt.id} receiptId={receipt.id} width={54} />}
      onPress={() => navigation.navigate('InboxItem', { receiptId: receipt.id })}
    >
      <View style={styles.lines}>
        <View style={!isLargeText && styles.titleLine}>
          <Text weight={500} numberOfLines={2} style={!isLargeText && styles.title}>
            {title}
          </Text>
          {total && (
            <Text weight={600} isTabular>
              {total}
            </Text>
          )}
        </View>
        <Text variant="secondary" color="secondary">
          {date}
        </Text>
        <View style={styles.badge}>
          <Badge {...STATE_BADGES[state]} label={label} />
        </View>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: 6 },
});
