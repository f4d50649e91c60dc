import { RADII } from '@corporate-card/core/design-tokens';
import type { SheetService } from '@corporate-card/mobile/src/services/sheets';
import { createStylesHook } from '@corporate-card/mobile/src/ui/theme';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

function SheetFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.backdrop}>
      <Pressable aria-label="Dismiss sheet" onPress={() => navigation.goBack()} style={styles.outside} />
      <View style={styles.sheet}>
        {children}
        <View style={styles.grabber} />
      </View>
    </View>
  );
}

/** A browser has no form sheet: React Navigation would show its content as a full page. */
export const browserSheets: SheetService = {
  screenOptions: { presentation: 'transparentModal', contentStyle: { backgroundColor: 'transparent' } },
  screenLayout: ({ children }) => <SheetFrame>{children}</SheetFrame>,
};

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
}));
