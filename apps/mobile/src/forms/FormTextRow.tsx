import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../ui/FieldError';
import { RowFrame } from '../ui/RowFrame';
import { getTextStyle, Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, useIsLargeText, useTheme } from '../ui/theme';
import { useTextInputProps } from '../ui/use-text-input-props';

interface FormTextRowProps<Values extends FieldValues> extends ComponentProps<typeof TextInput> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A react-hook-form text field as a row of a Group. */
export function FormTextRow<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...props
}: FormTextRowProps<Values>) {
  const { colors } = useTheme();
  const inputProps = useTextInputProps();
  const isLargeText = useIsLargeText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // On iOS, a line height misaligns the text of a single-line input.
  const { lineHeight, ...font } = getTextStyle('body', value ? 500 : 400);

  return (
    <RowFrame>
      <View style={styles.content}>
        <View style={!isLargeText && styles.columns}>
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
            style={[styles.input, !isLargeText && styles.inputColumn, font, { color: colors.text }]}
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

const styles = StyleSheet.create({
  content: { flex: 1, gap: 6 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0 },
  // The touch target extends into the row's padding.
  inputColumn: { flex: 1, minWidth: 0, marginVertical: -11, textAlign: 'right' },
});
