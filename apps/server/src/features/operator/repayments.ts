import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import {
  getCompanyCredit,
  lockCompanyBalance,
  postCompanyEntry,
  type CompanyCredit,
} from '../ledger/company-balance.ts';
import { sumAmounts } from '../ledger/payment.ts';
import type { OperatorContext } from './operator-command.ts';
import { publishCompanyChange } from './publish-company-change.ts';

interface Repayment {
  amountMinor: number;
  /** The bank's reference. It keeps one transfer from being recorded twice. */
  reference: string;
}

/** Call it under lockCompanyBalance. Returns the company's credit after the entry. */
async function postRepayment(
  transaction: Database,
  companyId: string,
  { amountMinor, reference }: Repayment,
  audit: { action: string; at: Date },
): Promise<CompanyCredit> {
  const isPosted = await postCompanyEntry(transaction, {
    companyId,
    type: 'repayment',
    creditedMinor: amountMinor,
    reference,
    postedAt: audit.at,
  });
  if (!isPosted) {
    throw new DomainError(
      'conflict',
      `reference: Repayment "${reference}" is already recorded; correct-repayment changes its amount`,
    );
  }

  const credit = await getCompanyCredit(transaction, companyId);
  await recordAuditEvent(transaction, {
    ...audit,
    companyId,
    actorId: null,
    oldValues: { owedMinor: credit.owedMinor + amountMinor },
    newValues: { owedMinor: credit.owedMinor, amountMinor, reference },
  });
  return credit;
}

/** Returns the company's credit after the repayment. */
export async function recordRepayment(
  context: OperatorContext,
  companyId: string,
  repayment: Repayment,
): Promise<CompanyCredit> {
  if (repayment.amountMinor <= 0) throw new DomainError('validation_failed', 'amount: Expected more than 0');

  const credit = await context.database.transaction().execute(async (transaction) => {
    await lockCompanyBalance(transaction, companyId);
    return postRepayment(transaction, companyId, repayment, {
      action: 'company.repayment_recorded',
      at: context.clock.now(),
    });
  });
  publishCompanyChange(context, companyId);
  return credit;
}

/** Posts the difference to the recorded amount as a new entry, so a closed statement does not change. */
export async function correctRepayment(
  context: OperatorContext,
  companyId: string,
  { amountMinor, reference }: Repayment,
): Promise<CompanyCredit> {
  // The operator's references are upper case, so none of them starts with this prefix.
  const correctionPrefix = `${reference}, correction `;

  const credit = await context.database.transaction().execute(async (transaction) => {
    await lockCompanyBalance(transaction, companyId);
    const entries = await transaction
      .selectFrom('ledgerEntries')
      .select('amountMinor')
      .where((where) => where.and({ companyId, type: 'repayment' }))
      .where((where) =>
        where.or([where('reference', '=', reference), where('reference', '^@', correctionPrefix)]),
      )
      .execute();
    if (entries.length === 0)
      throw new DomainError('not_found', `reference: Repayment "${reference}" is not recorded`);

    const recordedMinor = -sumAmounts(entries);
    if (amountMinor === recordedMinor)
      throw new DomainError('conflict', `amount: Repayment "${reference}" already has this amount`);

    const correction = {
      amountMinor: amountMinor - recordedMinor,
      reference: `${correctionPrefix}${entries.length}`,
    };
    return postRepayment(transaction, companyId, correction, {
      action: 'company.repayment_corrected',
      at: context.clock.now(),
    });
  });
  publishCompanyChange(context, companyId);
  return credit;
}
