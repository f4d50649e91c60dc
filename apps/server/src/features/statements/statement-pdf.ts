import { formatAddressLines } from '@corporate-card/core/format-address';
import type { Locale } from '@corporate-card/core/locales';
import { formatMoney } from '@corporate-card/core/money';
import { getFirstDateOfMonth, getLastDateOfMonth } from '@corporate-card/core/periods';
import type { Statement } from '@corporate-card/core/schemas/statements';
import { formatLongDate, formatMediumDate, formatMonth } from '../../date-texts.ts';
import { type PdfBlock, renderPdf } from '../../pdf/render-pdf.ts';
import type { StatementDetails, StatementEntry } from './statement-details.ts';
import { describeEntry, getBalanceLabel, listSummaryLines, STATEMENT_TEXTS } from './statement-texts.ts';

function createHighlight(statement: Statement, locale: Locale): PdfBlock {
  const texts = STATEMENT_TEXTS[locale];
  const { amountDueMinor, currency, dueOn, isFinal } = statement;
  const paymentNote =
    amountDueMinor > 0 ? `${texts.dueOn} ${formatLongDate(dueOn, locale)}` : texts.nothingDue;
  return {
    type: 'highlight',
    label: amountDueMinor < 0 ? texts.creditBalance : getBalanceLabel(statement, locale),
    value: formatMoney(Math.abs(amountDueMinor), currency, locale),
    note: isFinal ? paymentNote : texts.preliminary,
  };
}

function createSummaryTable(statement: Statement, locale: Locale): PdfBlock {
  const { currency, amountDueMinor } = statement;
  return {
    type: 'table',
    columns: [
      { title: '', weight: 3 },
      { title: '', weight: 1, align: 'right' },
    ],
    rows: listSummaryLines(statement, locale).map(([label, amountMinor]) => [
      label,
      formatMoney(amountMinor, currency, locale),
    ]),
    totalRow: [getBalanceLabel(statement, locale), formatMoney(amountDueMinor, currency, locale)],
  };
}

function createEntryRow(entry: StatementEntry, currency: string, locale: Locale): string[] {
  const { type, originalAmountMinor, originalCurrency } = entry;
  const descriptionParts = [
    type !== 'capture' && STATEMENT_TEXTS[locale].entryTypes[type],
    describeEntry(entry, locale),
    originalAmountMinor !== null &&
      originalCurrency &&
      formatMoney(Math.abs(originalAmountMinor), originalCurrency, locale),
  ];
  return [
    formatMediumDate(entry.postedDate, locale),
    descriptionParts.filter(Boolean).join(' · '),
    entry.holderName ?? '',
    entry.cardLast4 ? `•••• ${entry.cardLast4}` : '',
    formatMoney(entry.amountMinor, currency, locale),
  ];
}

function createEntryTable({ statement, entries }: StatementDetails, locale: Locale): PdfBlock {
  const texts = STATEMENT_TEXTS[locale];
  if (entries.length === 0) return { type: 'paragraph', text: texts.noEntries };
  const totalMinor = entries.reduce((sum, entry) => sum + entry.amountMinor, 0);
  return {
    type: 'table',
    columns: [
      { title: texts.date, weight: 64, style: 'label' },
      { title: texts.description, weight: 162 },
      { title: texts.holder, weight: 101, style: 'label' },
      { title: texts.card, weight: 51, style: 'label' },
      { title: texts.amount, weight: 76, align: 'right' },
    ],
    rows: entries.map((entry) => createEntryRow(entry, statement.currency, locale)),
    totalRow: [texts.total, '', '', '', formatMoney(totalMinor, statement.currency, locale)],
  };
}

export async function renderStatementPdf(details: StatementDetails, locale: Locale): Promise<Buffer> {
  const { statement, company, createdAt } = details;
  const texts = STATEMENT_TEXTS[locale];
  const dates = [getFirstDateOfMonth(statement.month), getLastDateOfMonth(statement.month)];
  const letterhead = [company.name, ...formatAddressLines(company.address, locale)];
  return renderPdf({
    title: `${texts.title} ${formatMonth(statement.month, locale)}`,
    subtitle: dates.map((date) => formatLongDate(date, locale)).join(' – '),
    letterhead,
    locale,
    createdAt,
    blocks: [
      createHighlight(statement, locale),
      { type: 'heading', text: texts.summary },
      createSummaryTable(statement, locale),
      { type: 'heading', text: texts.entries },
      createEntryTable(details, locale),
      { type: 'note', text: texts.note },
    ],
  });
}
