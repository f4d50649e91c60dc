import { RADII } from '@corporate-card/core/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/Group';
import { Skeleton, SkeletonBlock, SkeletonDetailRows } from '../../ui/Skeleton';

export function TransactionDetailSkeleton() {
  return (
    <Skeleton>
      <View style={styles.header}>
        <SkeletonBlock width={60} height={60} borderRadius={RADII.group} />
        <SkeletonBlock width={140} height={18} />
        <SkeletonBlock width={180} height={40} />
        <SkeletonBlock width={200} height={14} />
        <SkeletonBlock width={72} height={26} borderRadius={RADII.pill} />
      </View>
      <Panel style={styles.receipts}>
        <SkeletonBlock width={72} height={18} />
        <SkeletonBlock height={100} borderRadius={RADII.icon} />
      </Panel>
      <SkeletonDetailRows rowCount={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 12, paddingBottom: 8 },
  receipts: { gap: 14 },
});
