import { RADII } from '@corporate-card/core/design-tokens';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { BUTTON_HEIGHT, createStylesHook, FONT_FAMILIES, GROUP_PADDING } from './theme';
import { useTextInputProps } from './use-text-input-props';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  hint?: string;
  errorText?: string | null;
  /** A control inside the field, such as an IconButton. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorText,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const inputProps = useTextInputProps();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondary" weight={500} color="secondary">
        {label}
      </Text>
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, Boolean(errorText) && styles.invalidFrame]}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      {errorText ? <FieldError message={errorText} /> : null}
      {hint && !errorText ? (
        <Text variant="secondary" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6, paddingVertical: 2 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  // No lineHeight: on iOS it misaligns the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 3,
    paddingHorizontal: GROUP_PADDING,
    paddingVertical: 12,
    fontSize: 16,
    fontFamily: FONT_FAMILIES[400],
    color: colors.text,
  },
  multilineInput: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
}));
