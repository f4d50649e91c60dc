import { RADII } from '@corporate-card/core/design-tokens';
import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { FieldError } from '../ui/FieldError';
import { RowFrame } from '../ui/RowFrame';
import { getTextStyle, Text } from '../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE, useIsLargeText, useIsNarrowScreen } from '../ui/theme';
import { useTextInputProps } from '../ui/use-text-input-props';

// The number of characters that fit beside a label.
const MAX_INLINE_LENGTH = 20;
const NARROW_SCREEN_MAX_INLINE_LENGTH = 12;

interface FormTextRowProps<Values extends FieldValues> extends ComponentProps<typeof TextInput> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A react-hook-form text field as a row of a Group. A long value moves below its label. */
export function FormTextRow<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...props
}: FormTextRowProps<Values>) {
  const styles = useStyles();
  const inputProps = useTextInputProps();
  const isLargeText = useIsLargeText();
  const maxInlineLength = useIsNarrowScreen() ? NARROW_SCREEN_MAX_INLINE_LENGTH : MAX_INLINE_LENGTH;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isStacked = isLargeText || value.length > maxInlineLength;
  // On iOS, a line height misaligns the text of a single-line input.
  const { lineHeight, ...font } = getTextStyle('body', value ? 500 : 400);

  return (
    <RowFrame>
      <View style={styles.content}>
        <View style={!isStacked && styles.columns}>
          <Text aria-hidden color="secondary">
            {label}
          </Text>
          <TextInput
            {...inputProps}
            {...props}
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message ?? hint}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[
              styles.input,
              !isStacked && styles.inputColumn,
              isLargeText ? styles.filledInput : styles.compactInput,
              font,
            ]}
          />
        </View>
        {error?.message ? <FieldError message={error.message} /> : null}
        {hint && !error ? (
          <Text variant="secondary" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
    </RowFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1, gap: 6 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0, color: colors.text },
  inputColumn: { flex: 1, minWidth: 0, textAlign: 'right' },
  // The touch target extends beyond the line of text.
  compactInput: { marginVertical: -11 },
  // Below the label, a placeholder without a background would read as the label's second line.
  filledInput: {
    marginVertical: 4,
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.muted,
  },
}));
