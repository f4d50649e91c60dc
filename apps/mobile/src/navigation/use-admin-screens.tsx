import { useTranslation } from 'react-i18next';
import { CompanyMissingReceiptsScreen } from '../features/admin/CompanyMissingReceiptsScreen';
import { AdminLockSheet } from '../features/card-admin/AdminLockSheet';
import { CardHistoryScreen } from '../features/card-admin/CardHistoryScreen';
import { EditLimitScreen } from '../features/card-admin/EditLimitScreen';
import { EditRulesScreen } from '../features/card-admin/EditRulesScreen';
import { TerminateCardSheet } from '../features/card-admin/TerminateCardSheet';
import { EmployeeDetailScreen } from '../features/employees/EmployeeDetailScreen';
import { EmployeeTransactionsScreen } from '../features/employees/EmployeeTransactionsScreen';
import { InviteEmployeesScreen } from '../features/employees/InviteEmployeesScreen';
import { ChooseHolderScreen } from '../features/issue-card/ChooseHolderScreen';
import { IssueCardScreen } from '../features/issue-card/IssueCardScreen';
import { CompanyRequestsScreen } from '../features/request-decisions/CompanyRequestsScreen';
import { useServices } from '../services/ServicesContext';
import { useProfile } from '../session/use-profile';
import { Stack } from './root-stack';
import { useScreenOptions } from './screen-options';

/** Returns the root stack's screens for an admin. Losing the role removes them, also while they are open. */
export function useAdminScreens() {
  const { t } = useTranslation(['admin', 'cardAdmin', 'cards', 'employees', 'issueCard', 'requestDecisions']);
  const { modalOptions, sheetOptions } = useScreenOptions();
  const { sheets } = useServices();
  if (useProfile().user.role !== 'admin') return null;

  return (
    <>
      <Stack.Screen name="EmployeeDetail" component={EmployeeDetailScreen} />
      <Stack.Screen
        name="EmployeeTransactions"
        component={EmployeeTransactionsScreen}
        options={({ route }) => ({ title: route.params.name })}
      />
      <Stack.Screen
        name="CompanyMissingReceipts"
        component={CompanyMissingReceiptsScreen}
        options={{ title: t('missing.title') }}
      />
      <Stack.Screen
        name="CompanyRequests"
        component={CompanyRequestsScreen}
        options={{ title: t('requestDecisions:listTitle') }}
      />
      <Stack.Screen
        name="CardHistory"
        component={CardHistoryScreen}
        options={{ title: t('cardAdmin:history.title') }}
      />

      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen
          name="IssueCard"
          component={IssueCardScreen}
          options={{ title: t('issueCard:title') }}
        />
        <Stack.Screen
          name="ChooseHolder"
          component={ChooseHolderScreen}
          options={{ title: t('issueCard:chooseHolderTitle') }}
        />
        <Stack.Screen
          name="InviteEmployees"
          component={InviteEmployeesScreen}
          options={{ title: t('employees:invite.title') }}
        />
        <Stack.Screen
          name="EditLimit"
          component={EditLimitScreen}
          options={{ title: t('cardAdmin:limit.title') }}
        />
        <Stack.Screen
          name="EditRules"
          component={EditRulesScreen}
          options={{ title: t('cards:rules.title') }}
        />
      </Stack.Group>

      <Stack.Group screenOptions={sheetOptions} screenLayout={sheets.screenLayout}>
        <Stack.Screen name="AdminLock" component={AdminLockSheet} />
        <Stack.Screen name="TerminateCard" component={TerminateCardSheet} />
      </Stack.Group>
    </>
  );
}
