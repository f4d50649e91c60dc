import type { Employee } from '@corporate-card/core/schemas/employees';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { Badge } from '../../ui/Badge';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { ErrorState } from '../../ui/ErrorState';
import { Notice } from '../../ui/Notice';
import { PersonHeader } from '../../ui/PersonHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { useScrollTitle } from '../../ui/use-scroll-title';
import { toWrappableEmail } from '../../ui/wrappable-email';
import { CARDS_QUERY_KEY } from '../cards/use-cards';
import { AccountSection } from './AccountSection';
import { EmployeeCards } from './EmployeeCards';
import { EmployeeSkeleton } from './EmployeeSkeleton';
import { EmployeeSpend } from './EmployeeSpend';
import { useEmployee } from './use-employees';

// Below this offset, the employee's name has scrolled under the navigation header.
const TITLE_SCROLL_OFFSET = 40;

function EmployeeDetail({ employee }: { employee: Employee }) {
  const { t } = useTranslation('employees');
  const { displayName, fullName, email, status, isInvitationExpired } = employee;
  return (
    <>
      <PersonHeader name={displayName} subtitle={fullName ? toWrappableEmail(email) : undefined}>
        {status !== 'active' && (
          <Badge
            label={t(`statuses.${isInvitationExpired ? 'expired' : status}`)}
            tone={status === 'disabled' ? 'danger' : 'warning'}
          />
        )}
      </PersonHeader>
      {status === 'disabled' && <Notice message={t('disable.notice')} />}
      {status === 'invited' ? (
        <Notice message={t(isInvitationExpired ? 'invitation.expiredNotice' : 'invitation.notice')} />
      ) : (
        <>
          <EmployeeSpend employee={employee} />
          <EmployeeCards employee={employee} />
        </>
      )}
      <AccountSection employee={employee} />
    </>
  );
}

export function EmployeeDetailScreen({ route }: RootScreenProps<'EmployeeDetail'>) {
  const queryClient = useQueryClient();
  const query = useEmployee(route.params.employeeId);
  const handleScroll = useScrollTitle(query.data?.displayName, TITLE_SCROLL_OFFSET);
  const refreshEmployee = () =>
    Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: CARDS_QUERY_KEY })]);

  if (!query.data)
    return (
      <ScrollContent>{query.isError ? <ErrorState query={query} /> : <EmployeeSkeleton />}</ScrollContent>
    );
  return (
    <ScrollContent onRefresh={refreshEmployee} onScroll={handleScroll}>
      <ConnectionNotice />
      <EmployeeDetail employee={query.data} />
    </ScrollContent>
  );
}
