import { RADII } from '@corporate-card/core/design-tokens';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from './Text';
import { createStylesHook, FADE_DURATION_MS, useTheme } from './theme';

// The segments share one line, and a longer word would break.
const MAX_LABEL_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers; not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isDark = useTheme().scheme === 'dark';
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex((option) => option.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <View style={styles.segments}>
        <Animated.View
          style={[styles.thumb, isDark && styles.darkThumb, { width: `${widthPercent}%` }, thumbStyle]}
        />
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressedSegment]}
          >
            <Text
              variant="secondary"
              weight={option.value === value ? 600 : 500}
              color={option.value === value ? 'text' : 'secondary'}
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { padding: 3, borderRadius: RADII.field, backgroundColor: colors.muted },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.field - 3,
    backgroundColor: colors.surface,
  },
  // In dark mode, the surface colour is darker than the track and would look pressed in.
  darkThumb: { opacity: 0.5, backgroundColor: colors.controlBorder },
  segment: { flex: 1, minHeight: 38, padding: 6, justifyContent: 'center' },
  pressedSegment: { opacity: 0.6 },
}));
