import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../i18n/use-error-text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface SubmitFooterProps {
  label: string;
  mutation: { isPending: boolean; error: Error | null };
  /** Replaces the general text of the mutation's error. */
  errorText?: string | null;
  /** The mutation's error is shown beside a field instead. */
  isFieldError?: boolean;
  disabledReason?: string | null;
  onSubmit: () => Promise<void>;
}

/** A FormScreen's primary button, with the error of the last attempt above it. */
export function SubmitFooter({
  label,
  mutation,
  errorText,
  isFieldError,
  disabledReason,
  onSubmit,
}: SubmitFooterProps) {
  const getErrorText = useErrorText();
  return (
    <View style={styles.footer}>
      {mutation.error && !isFieldError && (
        <Notice tone="danger" message={errorText ?? getErrorText(mutation.error)} />
      )}
      <Button
        label={label}
        isLoading={mutation.isPending}
        disabledReason={disabledReason}
        onPress={() => void onSubmit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 12 } });
