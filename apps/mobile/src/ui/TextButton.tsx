import type { Colors } from '@corporate-card/core/design-tokens';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: keyof Colors;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** An inline action without a background, such as "See all". */
export function TextButton({
  label,
  onPress,
  color = 'primary',
  accessibilityLabel,
  isDisabled,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="secondary" weight={600} color={isDisabled ? 'secondary' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
