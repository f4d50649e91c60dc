import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../i18n/use-error-text';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SECTION_GAP, useIsLargeText } from '../../ui/theme';
import type { useDecision } from './use-decision';

interface DecisionFooterProps {
  decision: ReturnType<typeof useDecision>;
  /** Disables "Approve" and is shown above the buttons. */
  approvalDisabledReason: string | null;
  onApprove: () => Promise<void>;
  onReject: () => Promise<void>;
}

export function DecisionFooter({
  decision,
  approvalDisabledReason,
  onApprove,
  onReject,
}: DecisionFooterProps) {
  const { t } = useTranslation('requestDecisions');
  const getErrorText = useErrorText();
  const isLargeText = useIsLargeText();
  const pendingAction = decision.isPending ? decision.variables.action : null;

  return (
    <View style={styles.footer}>
      {decision.error && <Notice tone="danger" message={getErrorText(decision.error)} />}
      {approvalDisabledReason && !decision.error ? (
        <Notice tone="warning" message={approvalDisabledReason} />
      ) : null}
      <View style={isLargeText ? styles.stackedButtons : styles.buttons}>
        <View style={!isLargeText && styles.button}>
          <Button
            variant="secondary"
            label={t('reject')}
            isLoading={pendingAction === 'reject'}
            isDisabled={pendingAction === 'approve'}
            onPress={() => void onReject()}
          />
        </View>
        <View style={!isLargeText && styles.primaryButton}>
          <Button
            label={t('approve')}
            isLoading={pendingAction === 'approve'}
            isDisabled={pendingAction === 'reject' || approvalDisabledReason !== null}
            onPress={() => void onApprove()}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SECTION_GAP },
  buttons: { flexDirection: 'row', gap: 8 },
  stackedButtons: { flexDirection: 'column-reverse', gap: 8 },
  button: { flexGrow: 1 },
  primaryButton: { flexGrow: 2 },
});
