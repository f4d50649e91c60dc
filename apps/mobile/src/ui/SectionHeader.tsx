import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme';

interface SectionHeaderProps {
  title: string;
  /** Usually a TextButton. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the title closer to its section than to the previous one.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -10,
  },
  title: { flex: 1, paddingVertical: 8 },
});
