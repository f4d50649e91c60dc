import { StyleSheet, View } from 'react-native';
import { Group } from '../../ui/Group';
import { SkeletonPersonHeader } from '../../ui/PersonHeader';
import { RowFrame } from '../../ui/RowFrame';
import { Skeleton, SkeletonRows, SkeletonText } from '../../ui/Skeleton';
import { GROUP_PADDING, useIsNarrowScreen } from '../../ui/theme';

export function SkeletonCardRows({ rowCount }: { rowCount: number }) {
  const isNarrowScreen = useIsNarrowScreen();
  return <SkeletonRows rowCount={rowCount} leading={isNarrowScreen ? 'none' : 'card'} />;
}

export function EmployeeSkeleton() {
  return (
    <Skeleton>
      <SkeletonPersonHeader />
      <Group>
        <View style={styles.spend}>
          <SkeletonText variant="secondary" width="40%" />
          <SkeletonText variant="amount" width="55%" />
        </View>
        <RowFrame>
          <SkeletonText width="45%" />
        </RowFrame>
      </Group>
      <SkeletonText variant="heading" width="20%" />
      <SkeletonCardRows rowCount={2} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ spend: { padding: GROUP_PADDING, paddingBottom: 12 } });
