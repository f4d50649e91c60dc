import type { OperatorContext } from './operator-command.ts';

/** Makes the company's users refetch its status, credit and cashback. Call it after the commit. */
export function publishCompanyChange({ liveEvents }: OperatorContext, companyId: string): void {
  liveEvents.publishChange({ type: 'invalidation', topic: 'profile', audience: 'company', companyId });
  liveEvents.publishChange({ type: 'invalidation', topic: 'cashback', audience: 'company', companyId });
}
