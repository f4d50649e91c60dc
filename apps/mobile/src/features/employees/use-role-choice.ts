import type { Role } from '@corporate-card/core/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { useChoice } from '../../ui/use-prompt';

const ROLES: Role[] = ['cardholder', 'admin'];

/** Returns the callback that offers the roles in a sheet. It resolves with null when the user picks none. */
export function useRoleChoice(): (currentRole: Role) => Promise<Role | null> {
  const { t } = useTranslation('employees');
  const choose = useChoice();
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`role.${role}.label`),
    description: t(`role.${role}.description`),
  }));
  return (currentRole) => choose({ title: t('role.title'), options, value: currentRole });
}
