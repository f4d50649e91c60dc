import { LANGUAGE_TAGS, type Locale } from '@corporate-card/core/locales';
import { BASIS_POINTS_PER_WHOLE, formatMoney } from '@corporate-card/core/money';
import { formatLongDate } from '../../../date-texts.ts';
import type { PdfTable } from '../../../pdf/pdf-table.ts';
import { type PdfBlock, renderPdf } from '../../../pdf/render-pdf.ts';
import { INVOICE_LABELS } from './invoice-labels.ts';
import { type EInvoice, type InvoiceParty, parseEInvoice } from './parse-e-invoice.ts';

const MAX_ROW_COUNT = 500;
const MAX_NOTES_LENGTH = 10_000;

function createFormatters(currency: string, locale: Locale) {
  const rateFormat = new Intl.NumberFormat(LANGUAGE_TAGS[locale], {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  const quantityFormat = new Intl.NumberFormat(LANGUAGE_TAGS[locale], { maximumFractionDigits: 4 });
  return {
    formatAmount: (amountMinor: number | null) =>
      amountMinor === null ? '' : formatMoney(amountMinor, currency, locale),
    formatDate: (date: string | null) => (date === null ? '' : formatLongDate(date, locale)),
    formatRate: (basisPoints: number | null) =>
      basisPoints === null ? '' : rateFormat.format(basisPoints / BASIS_POINTS_PER_WHOLE),
    formatQuantity: (quantity: string | null) =>
      Number(quantity) ? quantityFormat.format(Number(quantity)) : '',
  };
}

function formatParty({ name, addressLines }: InvoiceParty): string {
  return [name, ...addressLines].filter(Boolean).join('\n');
}

function createFieldsBlock(invoice: EInvoice, locale: Locale): PdfBlock {
  const labels = INVOICE_LABELS[locale];
  const { formatAmount, formatDate } = createFormatters(invoice.currency, locale);
  const fields: [string, string][] = [
    [labels.seller, formatParty(invoice.seller)],
    [labels.taxIds, invoice.seller.taxIds.join(', ')],
    [labels.buyer, formatParty(invoice.buyer)],
    [labels.amountDue, invoice.dueMinor === invoice.grossMinor ? '' : formatAmount(invoice.dueMinor)],
    [labels.dueDate, formatDate(invoice.dueDate)],
    ['IBAN', invoice.iban ?? ''],
  ];
  return { type: 'fields', fields: fields.filter(([, value]) => value !== '') };
}

/** The items and the totals have the same column widths, so their numbers align. */
function createColumns(textTitle: string, numberTitles: string[]): PdfTable['columns'] {
  return [
    { title: textTitle, weight: 2.6 },
    ...numberTitles.map((title) => ({ title, weight: 1, align: 'right' as const })),
  ];
}

function createItemBlocks({ lines, netMinor, currency }: EInvoice, locale: Locale): PdfBlock[] {
  if (lines.length === 0) return [];
  const labels = INVOICE_LABELS[locale];
  const { formatAmount, formatQuantity, formatRate } = createFormatters(currency, locale);
  const rows = lines
    .slice(0, MAX_ROW_COUNT)
    .map((line) => [
      line.name,
      formatQuantity(line.quantity),
      formatRate(line.rateBasisPoints),
      formatAmount(line.netMinor),
    ]);
  const lineSumMinor = lines.reduce((sum, line) => sum + (line.netMinor ?? 0), 0);
  if (netMinor !== null && netMinor !== lineSumMinor)
    rows.push([labels.adjustments, '', '', formatAmount(netMinor - lineSumMinor)]);
  const table: PdfBlock = {
    type: 'table',
    columns: createColumns(labels.item, [labels.quantity, labels.vat, labels.net]),
    rows,
  };
  return lines.length > MAX_ROW_COUNT ? [table, { type: 'note', text: labels.omittedItems }] : [table];
}

function createTotalsBlock({ taxes, netMinor, grossMinor, currency }: EInvoice, locale: Locale): PdfBlock {
  const labels = INVOICE_LABELS[locale];
  const { formatAmount, formatRate } = createFormatters(currency, locale);
  const totalTaxMinor = netMinor === null ? null : grossMinor - netMinor;
  return {
    type: 'table',
    columns: createColumns('', [labels.net, labels.vat, labels.gross]),
    rows: taxes
      .slice(0, MAX_ROW_COUNT)
      .map((tax) => [
        `${labels.vat} ${formatRate(tax.rateBasisPoints)}`,
        ...[tax.netMinor, tax.taxMinor, tax.netMinor + tax.taxMinor].map(formatAmount),
      ]),
    totalRow: [labels.total, ...[netMinor, totalTaxMinor, grossMinor].map(formatAmount)],
  };
}

/** Renders an XML e-invoice for people. The same content and locale give the same document. */
export async function renderEInvoicePdf(content: Uint8Array, locale: Locale): Promise<Buffer> {
  const invoice = parseEInvoice(content);
  const labels = INVOICE_LABELS[locale];
  const { formatAmount, formatDate } = createFormatters(invoice.currency, locale);
  const notes = invoice.notes.join('\n').slice(0, MAX_NOTES_LENGTH);
  const noteBlocks: PdfBlock[] = [
    { type: 'heading', text: labels.notes },
    { type: 'paragraph', text: notes },
  ];
  return renderPdf({
    title: [invoice.isCreditNote ? labels.creditNote : labels.invoice, invoice.number].join(' ').trim(),
    subtitle: invoice.seller.name ?? undefined,
    locale,
    createdAt: new Date(invoice.issueDate ?? 0),
    blocks: [
      {
        type: 'highlight',
        label: labels.total,
        value: formatAmount(invoice.grossMinor),
        note: formatDate(invoice.issueDate),
      },
      createFieldsBlock(invoice, locale),
      ...createItemBlocks(invoice, locale),
      createTotalsBlock(invoice, locale),
      ...(notes ? noteBlocks : []),
      { type: 'note', text: labels.disclaimer },
    ],
  });
}
