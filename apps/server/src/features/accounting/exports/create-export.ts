import type { AccountingExport, CreateExportInput } from '@corporate-card/core/schemas/accounting';
import type { ServerContext } from '../../../context.ts';
import { DomainError } from '../../../errors.ts';
import type { Actor } from '../../access/actor.ts';
import { publishTransactionChanges } from '../../transactions/publish-transaction-change.ts';
import { getMonthPeriod } from '../posting-period.ts';
import { getXeroConnection } from '../xero/connection.ts';
import { claimItems, lockAccountingSettings } from './claim-items.ts';
import { getExport } from './export-queries.ts';

export async function createExport(
  context: ServerContext,
  actor: Actor,
  { month, ...filter }: CreateExportInput,
): Promise<AccountingExport> {
  const { companyId, userId, timeZone } = actor;
  const xero = await getXeroConnection(context, companyId);

  const claim = await context.database.transaction().execute(async (database) => {
    const row = await lockAccountingSettings(database, companyId);
    if (!row)
      throw new DomainError('accounting_not_configured', `Company ${companyId} has no accounting settings`);
    const isXeroReady = xero.status === 'connected' && xero.organisationId && row.settings.xeroBankAccountId;
    if (row.settings.exportTarget === 'xero' && !isXeroReady) {
      throw new DomainError(
        'xero_not_connected',
        'An export to Xero requires a connected organisation and xeroBankAccountId',
      );
    }
    const selection = { ...filter, period: getMonthPeriod(month, timeZone) };
    return claimItems(database, row, selection, { createdBy: userId, month, createdAt: context.clock.now() });
  });
  if (!claim) throw new DomainError('nothing_to_export', `Month ${month} has no item to export`);

  publishTransactionChanges(context, claim.lockedTransactions);
  return getExport(context, actor, claim.exportId);
}
