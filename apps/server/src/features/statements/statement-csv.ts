import type { Locale } from '@corporate-card/core/locales';
import { createAmountCell, type CsvCell, formatCsv } from '../../csv/format-csv.ts';
import type { StatementDetails, StatementEntry } from './statement-details.ts';
import { describeEntry, getBalanceLabel, listSummaryLines, STATEMENT_TEXTS } from './statement-texts.ts';

function createEntryRow(entry: StatementEntry, currency: string, locale: Locale): CsvCell[] {
  const { originalAmountMinor, originalCurrency } = entry;
  return [
    entry.postedDate,
    STATEMENT_TEXTS[locale].entryTypes[entry.type],
    describeEntry(entry, locale),
    createAmountCell(entry.amountMinor, currency),
    null,
    currency,
    entry.holderName,
    entry.cardLast4 && `•••• ${entry.cardLast4}`,
    originalAmountMinor !== null && originalCurrency
      ? createAmountCell(originalAmountMinor, originalCurrency)
      : null,
    originalCurrency,
    entry.transactionId,
  ];
}

/** One table: the summary, then the entries. The summary has its own column, so that summing the amounts counts nothing twice. */
export function formatStatementCsv({ statement, entries }: StatementDetails, locale: Locale): Buffer {
  const texts = STATEMENT_TEXTS[locale];
  const { currency } = statement;
  const titles = [
    texts.date,
    texts.type,
    texts.description,
    texts.amount,
    texts.total,
    texts.currency,
    texts.holder,
    texts.card,
    texts.originalAmount,
    texts.originalCurrency,
    texts.id,
  ];

  function createSummaryRow(label: string, amountMinor: number, date: string | null = null): CsvCell[] {
    const cells = [date, texts.summary, label, null, createAmountCell(amountMinor, currency), currency];
    return titles.map((_, index) => cells[index] ?? null);
  }

  const rows = [
    titles,
    ...listSummaryLines(statement, locale).map(([label, amountMinor]) =>
      createSummaryRow(label, amountMinor),
    ),
    createSummaryRow(getBalanceLabel(statement, locale), statement.amountDueMinor, statement.dueOn),
    ...entries.map((entry) => createEntryRow(entry, currency, locale)),
  ];
  return formatCsv(rows, locale);
}
