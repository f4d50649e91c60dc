import { RADII } from '@corporate-card/core/design-tokens';
import type { Perk } from '@corporate-card/core/schemas/perks';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { CategoryIcon } from '../../ui/CategoryIcon';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { FittedText } from '../../ui/FittedText';
import { Group } from '../../ui/Group';
import { Icon } from '../../ui/Icon';
import { RowFrame } from '../../ui/RowFrame';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton, SkeletonBlock, SkeletonText } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { usePerks } from './use-perks';

const ICON_SIZE = 48;
const SKELETON_TITLE_WIDTHS = ['75%', '60%', '85%', '55%', '70%', '65%'] as const;

function PerkRow({ perk }: { perk: Perk }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { title, benefit } = perk.texts[useLocale()];
  return (
    <RowFrame
      aria-label={`${perk.partnerName}, ${title}, ${benefit}`}
      leading={!isLargeText && <CategoryIcon category={perk.category} size={ICON_SIZE} />}
      onPress={() => navigation.navigate('PerkDetail', { perkId: perk.id })}
    >
      <View style={styles.texts}>
        <Text variant="label" weight={600} color="positive">
          {benefit}
        </Text>
        <FittedText weight={500}>{title}</FittedText>
        <Text variant="secondary" color="secondary">
          {perk.partnerName}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </RowFrame>
  );
}

function PerksSkeleton() {
  const isLargeText = useIsLargeText();
  const icon = !isLargeText && (
    <SkeletonBlock width={ICON_SIZE} height={ICON_SIZE} borderRadius={RADII.field} />
  );
  return (
    <Skeleton>
      <Group>
        {SKELETON_TITLE_WIDTHS.map((titleWidth) => (
          <RowFrame key={titleWidth} leading={icon}>
            <View style={styles.texts}>
              <SkeletonText variant="label" width="30%" />
              <SkeletonText width={titleWidth} />
              <SkeletonText variant="secondary" width="40%" />
            </View>
          </RowFrame>
        ))}
      </Group>
    </Skeleton>
  );
}

export function PerksScreen() {
  const { t } = useTranslation('perks');
  const query = usePerks();

  function renderContent() {
    if (query.data?.length === 0)
      return <EmptyState illustration="gift" title={t('empty.title')} message={t('empty.message')} />;
    if (query.data) {
      return (
        <Group>
          {query.data.map((perk) => (
            <PerkRow key={perk.id} perk={perk} />
          ))}
        </Group>
      );
    }
    if (query.isError) return <ErrorState query={query} />;
    return <PerksSkeleton />;
  }

  return (
    <ScrollContent onRefresh={query.refetch}>
      {query.data && <ConnectionNotice />}
      {renderContent()}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 1, paddingVertical: 2 } });
