import { useTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { createStylesHook, MIN_TOUCH_SIZE, SCREEN_MARGIN } from './theme';
import { useToastClearance } from './toast-clearance';

interface TabScreenProps {
  title: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** A ScrollContent or a list. */
  children: ReactNode;
}

export function TabScreen({ title, actions, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  useToastClearance(useIsFocused() ? tabBarHeight : 0);
  return (
    <View style={[styles.screen, { paddingTop: insets.top + 8 }]}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
