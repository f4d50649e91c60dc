import type { Employee } from '@corporate-card/core/schemas/employees';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useProfile } from '../../session/profile';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { EmailAddress } from '../../ui/EmailAddress';
import { NarrowTableDetail, Table, TitleCell, type Column } from '../../ui/Table';
import { InvitationActions } from './InvitationActions';

const STATUS_TONES = {
  active: 'positive',
  invited: 'warning',
  expired: 'danger',
  disabled: 'neutral',
} as const;

export function EmployeeTable({ employees }: { employees: Employee[] }) {
  const { t } = useTranslation(['team', 'general']);
  const { formatAmount } = useFormatters();
  const { user } = useProfile();
  const renderStatus = (employee: Employee) => {
    const status = employee.isInvitationExpired ? 'expired' : employee.status;
    return <Badge tone={STATUS_TONES[status]}>{t(`statuses.${status}`)}</Badge>;
  };

  const columns: Column<Employee>[] = [
    {
      title: t('columns.name'),
      renderCell: (employee) => (
        <TitleCell
          leading={<Avatar name={employee.displayName} isCurrentUser={employee.id === user.id} />}
          title={
            <>
              {employee.fullName || <EmailAddress address={employee.email} />}
              <NarrowTableDetail columnMinTableWidth="wide">
                {employee.role === 'admin' && <Badge>{t('roles.admin.label')}</Badge>}
                {employee.status !== 'active' && renderStatus(employee)}
              </NarrowTableDetail>
            </>
          }
          subtitle={employee.fullName && <EmailAddress address={employee.email} />}
        />
      ),
    },
    { title: t('columns.role'), minTableWidth: 'wide', renderCell: ({ role }) => t(`roles.${role}.label`) },
    { title: t('columns.status'), minTableWidth: 'wide', renderCell: renderStatus },
    {
      title: t('columns.spend'),
      isAlignedRight: true,
      renderCell: (employee) =>
        employee.status === 'invited' ? (
          <InvitationActions invitee={employee} />
        ) : (
          <>
            <strong>{formatAmount(employee.spentThisPeriodMinor)}</strong>
            <small>{t('cardCount', { count: employee.cardCount })}</small>
          </>
        ),
    },
  ];
  return (
    <Table
      label={t('general:navigation.team')}
      columns={columns}
      rows={employees}
      getRowKey={({ id }) => id}
    />
  );
}
