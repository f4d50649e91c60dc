import type { Card } from '@corporate-card/core/schemas/cards';
import { useProfile } from '../../session/use-profile';
import { useEmployee } from '../employees/use-employees';

/** Disabling an employee declines their cards without changing a card's status. Only admins see such a card. */
export function useIsHolderDisabled({ holderId }: Card): boolean {
  const { user } = useProfile();
  const { data: holder } = useEmployee(holderId, {
    isEnabled: user.role === 'admin' && holderId !== user.id,
  });
  return holder?.status === 'disabled';
}
