import { DomainError } from '../../../errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { findLedgerMismatches } from '../../ledger/verify-ledger.ts';
import { defineCommand } from '../operator-command.ts';

export const verifyLedgerCommand = defineCommand({
  name: 'verify-ledger',
  description:
    'Checks every stored total against the ledger entries. Fails and lists the totals that differ.',
  parameters: [],
  options: [],
  async run({ database, clock }) {
    const mismatches = await findLedgerMismatches(database);
    await recordAuditEvent(database, {
      companyId: null,
      actorId: null,
      action: 'ledger.verified',
      newValues: { mismatchCount: mismatches.length },
      at: clock.now(),
    });
    if (mismatches.length === 0) return 'All stored totals equal the ledger entries';

    const descriptions = mismatches.map(
      ({ check, key, stored, expected }) => `${check} of ${key} is ${stored}, expected ${expected}`,
    );
    throw new DomainError('conflict', descriptions.join('; '));
  },
});
