import type { ServerContext } from '../../context.ts';

/** Makes the company's admins refetch the employee list. Call it after the commit. */
export function publishEmployeeChange({ liveEvents }: ServerContext, companyId: string): void {
  liveEvents.publishChange({
    type: 'invalidation',
    topic: 'employees',
    audience: 'user_and_admins',
    companyId,
  });
}
