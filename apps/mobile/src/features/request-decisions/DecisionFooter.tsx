import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../i18n/use-error-text';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SECTION_GAP } from '../../ui/theme';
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
  const pendingAction = decision.isPending ? decision.variables.action : null;

  return (
    <View style={styles.footer}>
      {decision.error && <Notice tone="danger" message={getErrorText(decision.error)} />}
      {approvalDisabledReason && !decision.error ? (
        <Notice tone="warning" message={approvalDisabledReason} />
      ) : null}
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            variant="secondary"
            label={t('reject')}
            isLoading={pendingAction === 'reject'}
            isDisabled={pendingAction === 'approve'}
            onPress={() => void onReject()}
          />
        </View>
        <View style={styles.primaryButton}>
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
  // Buttons that do not fit side by side stack, with "Approve" on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1 },
  primaryButton: { flexGrow: 2 },
});
