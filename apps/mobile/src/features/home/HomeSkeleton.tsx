import { CARD_ASPECT_RATIO, RADII } from '@corporate-card/core/design-tokens';
import { StyleSheet, View } from 'react-native';
import { LimitBarSkeleton } from '../../ui/LimitBar';
import { Skeleton, SkeletonBlock, SkeletonRows, SkeletonSectionHeader } from '../../ui/Skeleton';
import { PEEK_WIDTH } from './CardCarousel';

export function HomeSkeleton() {
  return (
    <Skeleton>
      <View style={styles.card}>
        <SkeletonBlock aspectRatio={CARD_ASPECT_RATIO} borderRadius={RADII.group} />
      </View>
      <LimitBarSkeleton />
      <SkeletonSectionHeader />
      <SkeletonRows rowCount={4} leading="category" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: PEEK_WIDTH, paddingBottom: 2 } });
