import { CARD_ASPECT_RATIO, RADII } from '@corporate-card/core/design-tokens';
import { StyleSheet, View } from 'react-native';
import { LimitBarSkeleton } from '../../ui/LimitBar';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';

export function HomeSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock aspectRatio={CARD_ASPECT_RATIO} borderRadius={RADII.group} />
      <LimitBarSkeleton />
      <View style={styles.sectionHeader}>
        <SkeletonBlock width={72} height={18} />
      </View>
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingTop: 12 } });
