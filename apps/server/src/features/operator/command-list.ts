import { approveCompanyCommand } from './commands/approve-company.ts';
import { importPerksCommand } from './commands/import-perks.ts';
import { listCompaniesCommand } from './commands/list-companies.ts';
import { correctRepaymentCommand, recordRepaymentCommand } from './commands/repayments.ts';
import { setCashbackRateCommand } from './commands/set-cashback-rate.ts';
import { setCreditLimitCommand } from './commands/set-credit-limit.ts';
import { verifyLedgerCommand } from './commands/verify-ledger.ts';
import type { OperatorCommand } from './operator-command.ts';

export const OPERATOR_COMMANDS: OperatorCommand[] = [
  listCompaniesCommand,
  approveCompanyCommand,
  setCreditLimitCommand,
  setCashbackRateCommand,
  recordRepaymentCommand,
  correctRepaymentCommand,
  importPerksCommand,
  verifyLedgerCommand,
];
