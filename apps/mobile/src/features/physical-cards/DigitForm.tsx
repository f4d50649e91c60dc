import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { DigitInput } from '../../ui/DigitInput';
import { FieldError } from '../../ui/FieldError';
import { FormScreen } from '../../ui/FormScreen';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useChangeAnnouncement } from '../../ui/use-announcement';

interface DigitFormProps extends Pick<
  ComponentProps<typeof DigitInput>,
  'label' | 'length' | 'value' | 'onChange' | 'secureTextEntry'
> {
  message: string;
  /** What is wrong with the digits. */
  errorText: string | null;
  /** Why the request failed, if not because of the digits. */
  failureText: string | null;
  submitLabel: string;
  isLoading: boolean;
  onSubmit: () => void;
}

/** A screen that asks for a few digits. `label` is its heading. */
export function DigitForm({
  message,
  errorText,
  failureText,
  submitLabel,
  isLoading,
  onSubmit,
  ...inputProps
}: DigitFormProps) {
  const isComplete = inputProps.value.length === inputProps.length;
  useChangeAnnouncement(inputProps.label);
  return (
    <FormScreen
      footer={
        <View style={styles.footer}>
          {failureText !== null && <Notice tone="danger" message={failureText} />}
          <Button label={submitLabel} isLoading={isLoading} isDisabled={!isComplete} onPress={onSubmit} />
        </View>
      }
    >
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {inputProps.label}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
      <DigitInput
        {...inputProps}
        autoFocus
        autoComplete="off"
        isInvalid={errorText !== null}
        onSubmitEditing={isComplete && !isLoading ? onSubmit : undefined}
      />
      {errorText !== null && <FieldError message={errorText} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 8, paddingTop: 8, paddingBottom: 12 },
  footer: { gap: 12 },
});
