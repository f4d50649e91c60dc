import { remindEmployee } from '@corporate-card/core/client/reminders';
import type { Employee } from '@corporate-card/core/schemas/employees';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useApi } from '../../session/SessionContext';
import { useProfile } from '../../session/use-profile';
import { Amount } from '../../ui/Amount';
import { Banner } from '../../ui/Banner';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStylesHook, GROUP_PADDING } from '../../ui/theme';
import { useEmployeeAction } from './use-employees';

function RemindRow({ employee: { id, nextReminderAt } }: { employee: Employee }) {
  const { t } = useTranslation('employees');
  const api = useApi();
  const { formatInstant } = useFormatters();
  const mutation = useEmployeeAction(() => remindEmployee(api, id), t('reminder.sent'));
  const time = nextReminderAt && formatInstant(nextReminderAt);
  return (
    <Row
      icon={BellRing}
      title={t(nextReminderAt ? 'reminder.done' : 'reminder.action')}
      hasChevron={false}
      isLoading={mutation.isPending}
      disabledReason={time && t('reminder.next', { time })}
      onPress={mutation.mutate}
    />
  );
}

export function EmployeeSpend({ employee }: { employee: Employee }) {
  const { t } = useTranslation(['employees', 'general']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { user, company } = useProfile();
  const { id: employeeId, displayName: name, missingReceiptCount } = employee;
  const canRemind = employee.status === 'active' && employeeId !== user.id;

  return (
    <>
      <Group>
        <View accessible style={styles.spend}>
          <Text variant="secondary" color="secondary">
            {t('spentThisMonth')}
          </Text>
          <Amount variant="amount" amountMinor={employee.spentThisPeriodMinor} currency={company.currency} />
        </View>
        <Row
          icon={ArrowLeftRight}
          title={t('general:tabs.transactions')}
          onPress={() => navigation.navigate('EmployeeTransactions', { employeeId, name })}
        />
      </Group>
      {missingReceiptCount > 0 && (
        <Group>
          <View style={styles.banner}>
            <Banner
              icon={ReceiptText}
              label={t('missingReceipts', { count: missingReceiptCount })}
              onPress={() =>
                navigation.navigate('EmployeeTransactions', { employeeId, name, missingReceipt: true })
              }
            />
          </View>
          {canRemind && <RemindRow employee={employee} />}
        </Group>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  spend: { padding: GROUP_PADDING, paddingBottom: 12 },
  // Fills the banner's corners. The negative margin lets it replace the next row's separator.
  banner: { zIndex: 1, marginBottom: -1, paddingVertical: 2, backgroundColor: colors.warningBackground },
}));
