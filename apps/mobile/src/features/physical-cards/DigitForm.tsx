import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { DigitInput } from '../../ui/DigitInput';
import { FieldError } from '../../ui/FieldError';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';

interface DigitFormProps extends Pick<
  ComponentProps<typeof DigitInput>,
  'label' | 'length' | 'value' | 'onChange' | 'secureTextEntry'
> {
  message: string;
  errorText: string | null;
  submitLabel: string;
  isLoading: boolean;
  onSubmit: () => void;
}

/** A screen that asks for a few digits. `label` is its heading. */
export function DigitForm({
  message,
  errorText,
  submitLabel,
  isLoading,
  onSubmit,
  ...inputProps
}: DigitFormProps) {
  const isComplete = inputProps.value.length === inputProps.length;
  return (
    <FormScreen
      footer={
        <Button label={submitLabel} isLoading={isLoading} isDisabled={!isComplete} onPress={onSubmit} />
      }
    >
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {inputProps.label}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
      <DigitInput {...inputProps} autoFocus autoComplete="off" isInvalid={errorText !== null} />
      {errorText !== null && <FieldError message={errorText} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ texts: { gap: 8, paddingTop: 8, paddingBottom: 12 } });
