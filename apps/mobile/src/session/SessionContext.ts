import type { ApiClient } from '@corporate-card/core/client/api-client';
import { createRequiredContext } from '../app/required-context';
import type { Session } from './session';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useApi(): ApiClient {
  return useSession().api;
}

/** `createInstance` must be a module-level function: its identity is the key of the instance. */
export function useSessionInstance<Instance>(createInstance: (session: Session) => Instance): Instance {
  return useSession().getInstance(createInstance);
}
