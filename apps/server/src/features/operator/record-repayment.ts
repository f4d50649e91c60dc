import { DomainError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import {
  getCompanyCredit,
  lockCompanyBalance,
  postCompanyEntry,
  type CompanyCredit,
} from '../ledger/company-balance.ts';
import type { OperatorContext } from './operator-command.ts';

interface Repayment {
  amountMinor: number;
  /** The bank's reference. It keeps one transfer from being recorded twice. */
  reference: string;
}

/** Returns the company's credit after the repayment. */
export async function recordRepayment(
  { database, clock }: OperatorContext,
  companyId: string,
  { amountMinor, reference }: Repayment,
): Promise<CompanyCredit> {
  if (amountMinor <= 0) throw new DomainError('validation_failed', 'amount: Expected more than 0');

  return database.transaction().execute(async (transaction) => {
    await lockCompanyBalance(transaction, companyId);
    const postedAt = clock.now();
    const isPosted = await postCompanyEntry(transaction, {
      companyId,
      type: 'repayment',
      creditedMinor: amountMinor,
      reference,
      postedAt,
    });
    if (!isPosted)
      throw new DomainError('conflict', `reference: Repayment "${reference}" is already recorded`);

    const credit = await getCompanyCredit(transaction, companyId);
    await recordAuditEvent(transaction, {
      companyId,
      actorId: null,
      action: 'company.repayment_recorded',
      oldValues: { owedMinor: credit.owedMinor + amountMinor },
      newValues: { owedMinor: credit.owedMinor, amountMinor, reference },
      at: postedAt,
    });
    return credit;
  });
}
