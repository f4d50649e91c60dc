import { formatMoney } from '@corporate-card/core/money';
import { getCalendarDate } from '@corporate-card/core/periods';
import { companySchema, type Company } from '@corporate-card/core/schemas/accounts';
import type { Database } from '../../../database/connection.ts';
import { DomainError } from '../../../errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { calculateAvailableCredit } from '../../ledger/company-balance.ts';
import { formatRate } from '../argument-values.ts';
import { defineCommand } from '../operator-command.ts';

const HEADER = [
  'ID',
  'NAME',
  'STATUS',
  'REGISTERED',
  'CREDIT LIMIT',
  'OWED',
  'AVAILABLE',
  'CASHBACK',
  'ADMIN',
];

function parseStatuses(text: string | undefined): Company['status'][] {
  const statusSchema = companySchema.shape.status;
  if (text === undefined) return statusSchema.options;
  const result = statusSchema.safeParse(text.trim().toLowerCase().replace(/[ -]/, '_'));
  if (!result.success) {
    throw new DomainError(
      'validation_failed',
      `status: Expected ${statusSchema.options.join(' or ')}, received "${text}"`,
    );
  }
  return [result.data];
}

async function listCompanies(database: Database, statuses: Company['status'][]) {
  return database
    .selectFrom('companies')
    .innerJoin('companyBalances', 'companyBalances.companyId', 'companies.id')
    .select(['id', 'name', 'status', 'createdAt', 'timeZone', 'currency', 'cashbackBasisPoints'])
    .select(['creditLimitMinor', 'heldMinor', 'owedMinor'])
    .select((company) =>
      company
        .selectFrom('users')
        .select('email')
        .whereRef('users.companyId', '=', 'companies.id')
        .where('role', '=', 'admin')
        .where('users.status', '=', 'active')
        .orderBy('users.createdAt')
        .limit(1)
        .as('adminEmail'),
    )
    .where('status', 'in', statuses)
    .orderBy('createdAt')
    .execute();
}

function formatTable(rows: string[][]): string {
  const widths = HEADER.map((_title, index) =>
    rows.reduce((width, row) => Math.max(width, row[index]?.length ?? 0), 0),
  );
  return rows
    .map((row) =>
      row
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

export const listCompaniesCommand = defineCommand({
  name: 'list-companies',
  description: 'Lists companies, oldest first. The status is under_review or approved.',
  parameters: [],
  options: ['status'],
  async run({ database, clock }, { status }) {
    const companies = await listCompanies(database, parseStatuses(status));
    await recordAuditEvent(database, {
      companyId: null,
      actorId: null,
      action: 'companies.listed',
      at: clock.now(),
    });
    if (companies.length === 0) return 'No companies';

    const rows = companies.map((company) => {
      const amountsMinor = [company.creditLimitMinor, company.owedMinor, calculateAvailableCredit(company)];
      return [
        company.id,
        company.name,
        company.status,
        getCalendarDate(company.createdAt, company.timeZone),
        ...amountsMinor.map((amountMinor) => formatMoney(amountMinor, company.currency, 'en')),
        formatRate(company.cashbackBasisPoints),
        company.adminEmail ?? '',
      ];
    });
    return formatTable([HEADER, ...rows]);
  },
});
