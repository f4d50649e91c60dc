import { updateEmployee } from '@corporate-card/core/client/employees';
import type { Role } from '@corporate-card/core/schemas/accounts';
import type { Employee } from '@corporate-card/core/schemas/employees';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useApi, useSession } from '../../session/SessionContext';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { useConfirmation } from '../../ui/use-prompt';
import { InvitationRows } from './InvitationRows';
import { useEmployeeAction } from './use-employees';
import { useRoleChoice } from './use-role-choice';

function RoleRow({ employee }: { employee: Employee }) {
  const { t } = useTranslation('employees');
  const { api, userId } = useSession();
  const chooseRole = useRoleChoice();
  const confirm = useConfirmation();
  const mutation = useEmployeeAction(
    (role: Role) => updateEmployee(api, employee.id, { role }),
    t('role.changed'),
  );

  function confirmResignation() {
    return confirm({
      title: t('role.resign.title'),
      message: t('role.resign.message'),
      confirmLabel: t('role.resign.confirm'),
      isDestructive: true,
    });
  }

  async function changeRole() {
    const role = await chooseRole(employee.role);
    if (!role || role === employee.role) return;
    if (employee.id !== userId || (await confirmResignation())) mutation.mutate(role);
  }

  return (
    <Row
      icon={ShieldCheck}
      title={t('role.title')}
      value={t(`role.${employee.role}.label`)}
      isLoading={mutation.isPending}
      onPress={() => void changeRole()}
    />
  );
}

function StatusRow({ employee }: { employee: Employee }) {
  const { t } = useTranslation('employees');
  const api = useApi();
  const confirm = useConfirmation();
  const isActive = employee.status === 'active';
  const action = isActive ? 'disable' : 'enable';
  const mutation = useEmployeeAction(
    () => updateEmployee(api, employee.id, { status: isActive ? 'disabled' : 'active' }),
    t(`${action}.done`),
  );

  async function toggleStatus() {
    const count = employee.missingReceiptCount;
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { name: employee.displayName }),
      message: t(`${action}.message`),
      warning: isActive && count > 0 ? t('disable.missingReceipts', { count }) : undefined,
      confirmLabel: t(`${action}.confirm`),
      isDestructive: isActive,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Row
      icon={isActive ? UserX : UserCheck}
      title={t(`${action}.action`)}
      isDestructive={isActive}
      hasChevron={false}
      isLoading={mutation.isPending}
      onPress={() => void toggleStatus()}
    />
  );
}

export function AccountSection({ employee }: { employee: Employee }) {
  const { t } = useTranslation('employees');
  const isCurrentUser = employee.id === useSession().userId;
  const isInvited = employee.status === 'invited';
  return (
    <>
      <SectionHeader title={t('account')} />
      <Group>
        <RoleRow employee={employee} />
        {isInvited && <InvitationRows employee={employee} />}
        {/* With the key, an action in flight keeps the texts and the target status that it started with. */}
        {!isInvited && !isCurrentUser && <StatusRow key={employee.status} employee={employee} />}
      </Group>
    </>
  );
}
