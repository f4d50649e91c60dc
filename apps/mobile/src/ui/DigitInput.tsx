import { RADII } from '@corporate-card/core/design-tokens';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme';

interface DigitInputProps extends Pick<
  TextInputProps,
  'autoComplete' | 'autoFocus' | 'secureTextEntry' | 'onSubmitEditing'
> {
  /** Read by screen readers; not shown. */
  label: string;
  length: number;
  value: string;
  isInvalid?: boolean;
  onChange: (digits: string) => void;
}

const MASK = '●';

/** One box for each digit, under a single transparent text input that takes typing, paste and autofill. */
export function DigitInput({
  label,
  length,
  value,
  isInvalid = false,
  onChange,
  ...inputProps
}: DigitInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const visibleText = inputProps.secureTextEntry ? MASK.repeat(value.length) : value;

  return (
    <View style={styles.row}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            isFocused && index === value.length && styles.activeBox,
            isInvalid && styles.invalidBox,
          ]}
        >
          <Text variant="subtitle" maxFontSizeMultiplier={1.4}>
            {visibleText[index]}
          </Text>
        </View>
      ))}
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        // No maxLength: it would cut a pasted "407 218" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, length))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        submitBehavior="submit"
        keyboardAppearance={scheme}
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    maxWidth: 64,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
}));
