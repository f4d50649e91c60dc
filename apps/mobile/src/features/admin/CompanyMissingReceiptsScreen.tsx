import { remindAllEmployees } from '@corporate-card/core/client/reminders';
import type { ReminderResult } from '@corporate-card/core/schemas/reminders';
import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmptyState } from '../../ui/EmptyState';
import { Panel } from '../../ui/Group';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { useErrorToast } from '../../ui/use-error-toast';
import { TransactionFeed } from '../transactions/TransactionFeed';
import { useTransactionFeed } from '../transactions/use-transactions';
import { useAdminOverview } from './use-admin-overview';

const FILTER = { scope: 'company', missingReceipt: true } as const;

function RemindAllPanel({ missingCount }: { missingCount: number }) {
  const { t } = useTranslation('admin');
  const api = useApi();
  const isLargeText = useIsLargeText();
  const showErrorToast = useErrorToast();

  function showResult({ remindedCount, skippedCount }: ReminderResult) {
    if (remindedCount > 0)
      showToast({ tone: 'success', message: t('missing.reminded', { count: remindedCount }) });
    else showToast({ message: t(skippedCount > 0 ? 'missing.alreadyReminded' : 'missing.nobodyToRemind') });
  }

  const mutation = useMutation({
    mutationFn: () => remindAllEmployees(api),
    onSuccess: showResult,
    onError: showErrorToast,
  });

  return (
    <Panel style={styles.panel}>
      <View style={styles.texts}>
        <Text variant="subtitle">{t('missing.summary', { count: missingCount })}</Text>
        <Text variant="secondary" color="secondary">
          {t('missing.explanation')}
        </Text>
      </View>
      <Button
        size={isLargeText ? 'regular' : 'small'}
        icon={BellRing}
        label={t('missing.remindAll')}
        isLoading={mutation.isPending}
        onPress={mutation.mutate}
      />
    </Panel>
  );
}

export function CompanyMissingReceiptsScreen() {
  const { t } = useTranslation('admin');
  const { data: overview, refetch } = useAdminOverview();
  const missingCount = overview?.missingReceiptCount ?? 0;
  const { query, transactions } = useTransactionFeed(FILTER);
  const hasFeedFailed = query.isError && !transactions;
  return (
    <TransactionFeed
      filter={FILTER}
      header={
        !hasFeedFailed && (
          <>
            <ConnectionNotice />
            {missingCount > 0 && <RemindAllPanel missingCount={missingCount} />}
          </>
        )
      }
      empty={<EmptyState illustration="done" title={t('missing.none')} message={t('missing.noneMessage')} />}
      onRefresh={refetch}
    />
  );
}

const styles = StyleSheet.create({ panel: { gap: 14 }, texts: { gap: 2 } });
