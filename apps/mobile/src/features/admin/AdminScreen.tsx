import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../session/use-profile';
import { Button } from '../../ui/Button';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabScreen } from '../../ui/TabScreen';
import { EmployeeList } from '../employees/EmployeeList';
import { useEmployeeList } from '../employees/use-employees';
import { FilteredTransactionFeed } from '../transactions/FilteredTransactionFeed';
import { CompanyOverview } from './CompanyOverview';
import { InviteTeamBanner } from './InviteTeamBanner';
import { useAdminOverview } from './use-admin-overview';

const VIEWS = ['employees', 'companyFeed'] as const;

function CompanyViews() {
  const { t } = useTranslation(['admin', 'employees']);
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('employees');
  const overviewQuery = useAdminOverview();
  const employeesQuery = useEmployeeList({});

  if (overviewQuery.isLoadingError && employeesQuery.isLoadingError) {
    const refetchQueries = () => Promise.all([overviewQuery.refetch(), employeesQuery.refetch()]);
    return (
      <ScrollContent>
        <ErrorState
          query={{
            error: overviewQuery.error,
            isFetching: overviewQuery.isFetching,
            refetch: refetchQueries,
          }}
        />
      </ScrollContent>
    );
  }

  const listProps = {
    summary: (
      <>
        <ConnectionNotice />
        <InviteTeamBanner />
        <CompanyOverview />
      </>
    ),
    header: (
      <SegmentedControl
        label={t('view')}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
    ),
    onRefresh: overviewQuery.refetch,
  };

  if (view === 'companyFeed') return <FilteredTransactionFeed {...listProps} scope="company" />;
  return (
    <EmployeeList
      {...listProps}
      searchAction={
        <IconButton
          icon={UserPlus}
          label={t('employees:invite.title')}
          onPress={() => navigation.navigate('InviteEmployees')}
        />
      }
      onSelect={(employee) => navigation.navigate('EmployeeDetail', { employeeId: employee.id })}
    />
  );
}

export function AdminScreen() {
  const { t } = useTranslation(['admin', 'general', 'issueCard']);
  const navigation = useNavigation();
  const { company } = useProfile();

  if (company.status === 'under_review') {
    return (
      <TabScreen title={t('general:tabs.admin')}>
        <ScrollContent>
          <EmptyState
            illustration="cards"
            title={t('underReview.title')}
            message={t('underReview.message')}
          />
        </ScrollContent>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('general:tabs.admin')}
      actions={
        <Button
          size="small"
          icon={Plus}
          label={t('issueCard:title')}
          onPress={() => navigation.navigate('IssueCard', {})}
        />
      }
    >
      <CompanyViews />
    </TabScreen>
  );
}
