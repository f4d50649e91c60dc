import { RADII } from '@corporate-card/core/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/Group';
import { Skeleton, SkeletonBlock, SkeletonDetailRows, SkeletonText } from '../../ui/Skeleton';

export function TransactionDetailSkeleton() {
  return (
    <Skeleton>
      <View style={styles.header}>
        <SkeletonBlock width={60} height={60} borderRadius={RADII.group} />
        <View style={styles.texts}>
          <SkeletonText variant="heading" width="40%" />
          <SkeletonText variant="amount" width="50%" />
          <SkeletonText variant="secondary" width="60%" />
        </View>
        <SkeletonBlock width={72} height={26} borderRadius={RADII.pill} />
      </View>
      <Panel style={styles.receipts}>
        <SkeletonText width="24%" />
        <SkeletonBlock height={100} borderRadius={RADII.icon} />
      </Panel>
      <SkeletonDetailRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 10, paddingBottom: 8 },
  texts: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  receipts: { gap: 12 },
});
