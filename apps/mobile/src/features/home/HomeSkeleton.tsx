import { CARD_ASPECT_RATIO, RADII } from '@corporate-card/core/design-tokens';
import { StyleSheet, View } from 'react-native';
import { LimitBarSkeleton } from '../../ui/LimitBar';
import { Skeleton, SkeletonBlock, SkeletonSectionHeader } from '../../ui/Skeleton';
import { TransactionRowsSkeleton } from '../transactions/TransactionRowsSkeleton';
import { PEEK_WIDTH } from './CardCarousel';

export function HomeSkeleton() {
  return (
    <Skeleton>
      <View style={styles.card}>
        <SkeletonBlock aspectRatio={CARD_ASPECT_RATIO} borderRadius={RADII.group} />
      </View>
      <LimitBarSkeleton />
      <SkeletonSectionHeader />
      <TransactionRowsSkeleton rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: PEEK_WIDTH, paddingBottom: 2 } });
