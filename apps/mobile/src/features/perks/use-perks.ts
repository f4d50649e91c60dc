import { listPerks } from '@corporate-card/core/client/perks';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../session/SessionContext';

export function usePerks() {
  const api = useApi();
  return useQuery({ queryKey: ['perks'], queryFn: () => listPerks(api) });
}
