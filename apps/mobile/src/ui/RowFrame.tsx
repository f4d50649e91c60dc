import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { createStylesHook, GROUP_PADDING } from './theme';

interface RowFrameProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** An icon or avatar. The separator starts after it. */
  leading?: ReactNode;
  children: ReactNode;
  onPress?: () => void;
}

/** The padding, separator and pressed state of a row in a Group. */
export function RowFrame({ leading, children, onPress, ...props }: RowFrameProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.body}>{children}</View>
    </>
  );
  if (!onPress) {
    return (
      <View
        accessible={props['aria-label'] !== undefined}
        aria-label={props['aria-label']}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingLeft: GROUP_PADDING },
  pressedRow: { backgroundColor: colors.muted },
  leading: { justifyContent: 'center', paddingVertical: 12 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 54,
    paddingVertical: 11,
    paddingRight: GROUP_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
