import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/Group';
import { Icon } from '../../ui/Icon';
import { SkeletonText } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface CountTileProps {
  count: number;
  label: string;
  icon: LucideIcon;
  isWarning?: boolean;
  onPress: () => void;
}

/** A number of open tasks. */
export function CountTile({ count, label, icon, isWarning, onPress }: CountTileProps) {
  const color = isWarning ? 'warning' : 'text';
  return (
    <Touchable aria-label={`${count} ${label}`} onPress={() => onPress()} style={styles.tile}>
      <Panel style={styles.panel}>
        <View style={styles.header}>
          <Text variant="subtitle" color={color}>
            {count}
          </Text>
          <Icon icon={icon} color={color} />
        </View>
        <Text variant="secondary" color="secondary">
          {label}
        </Text>
      </Panel>
    </Touchable>
  );
}

export function CountTileSkeleton() {
  return (
    <Panel style={[styles.tile, styles.panel]}>
      <SkeletonText variant="subtitle" width="20%" />
      <SkeletonText variant="secondary" width="70%" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  panel: { flexGrow: 1, gap: 0, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
