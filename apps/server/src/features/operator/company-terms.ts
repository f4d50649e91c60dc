import type { Company } from '@corporate-card/core/schemas/accounts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { enqueueApprovalEmails } from './approval-email.ts';
import type { OperatorContext } from './operator-command.ts';
import { publishCompanyChange } from './publish-company-change.ts';

interface CompanyTerms extends Pick<Company, 'status' | 'cashbackBasisPoints'> {
  creditLimitMinor: number;
  issuerAccountId: string | null;
}

interface TermsChange {
  companyId: string;
  action: string;
  newValues: Partial<CompanyTerms>;
  at: Date;
}

/** Returns the previous terms. */
async function changeTerms(transaction: Database, change: TermsChange): Promise<CompanyTerms> {
  const oldValues = await transaction
    .selectFrom('companies')
    .select(['status', 'creditLimitMinor', 'cashbackBasisPoints', 'issuerAccountId'])
    .where('id', '=', change.companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Company', change.companyId));
  await transaction
    .updateTable('companies')
    .set(change.newValues)
    .where('id', '=', change.companyId)
    .execute();
  await recordAuditEvent(transaction, { ...change, actorId: null, oldValues });
  return oldValues;
}

export async function approveCompany(
  context: OperatorContext,
  companyId: string,
  terms: { creditLimitMinor: number; cashbackBasisPoints?: number; issuerAccountId?: string },
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const { status } = await changeTerms(transaction, {
      companyId,
      action: 'company.approved',
      newValues: { ...terms, status: 'approved' },
      at: context.clock.now(),
    });
    if (status === 'approved') throw new DomainError('conflict', `Company ${companyId} is already approved`);
    await enqueueApprovalEmails(transaction, companyId);
  });
  publishCompanyChange(context, companyId);
}

/** Returns the previous credit limit. */
export async function setCreditLimit(
  context: OperatorContext,
  companyId: string,
  creditLimitMinor: number,
): Promise<number> {
  const oldTerms = await context.database.transaction().execute(async (transaction) => {
    const terms = await changeTerms(transaction, {
      companyId,
      action: 'company.credit_limit_set',
      newValues: { creditLimitMinor },
      at: context.clock.now(),
    });
    if (terms.status !== 'approved') {
      throw new DomainError(
        'company_not_approved',
        `Company ${companyId} is under review; run approve-company`,
      );
    }
    return terms;
  });
  publishCompanyChange(context, companyId);
  return oldTerms.creditLimitMinor;
}

/** Returns the previous rate. Settled purchases keep the rate that was in force when they settled. */
export async function setCashbackRate(
  context: OperatorContext,
  companyId: string,
  cashbackBasisPoints: number,
): Promise<number> {
  const oldTerms = await context.database.transaction().execute((transaction) =>
    changeTerms(transaction, {
      companyId,
      action: 'company.cashback_rate_set',
      newValues: { cashbackBasisPoints },
      at: context.clock.now(),
    }),
  );
  publishCompanyChange(context, companyId);
  return oldTerms.cashbackBasisPoints;
}
