import type { Locale } from '@corporate-card/core/locales';

const ENGLISH_LABELS = {
  invoice: 'Invoice',
  creditNote: 'Credit note',
  total: 'Total',
  seller: 'From',
  buyer: 'To',
  taxIds: 'Tax ID',
  dueDate: 'Due date',
  item: 'Item',
  quantity: 'Quantity',
  vat: 'VAT',
  net: 'Net',
  gross: 'Gross',
  amountDue: 'Amount due',
  adjustments: 'Discounts and charges',
  notes: 'Notes',
  omittedItems: 'More items are in the original file',
  disclaimer: 'This is a readable view of an e-invoice. The XML file is the original.',
};

export type InvoiceLabels = typeof ENGLISH_LABELS;

export const INVOICE_LABELS: Record<Locale, InvoiceLabels> = {
  en: ENGLISH_LABELS,
  de: {
    invoice: 'Rechnung',
    creditNote: 'Gutschrift',
    total: 'Gesamtbetrag',
    seller: 'Von',
    buyer: 'An',
    taxIds: 'Steuernummer',
    dueDate: 'Fällig am',
    item: 'Position',
    quantity: 'Menge',
    vat: 'USt.',
    net: 'Netto',
    gross: 'Brutto',
    amountDue: 'Zahlbetrag',
    adjustments: 'Nachlässe und Zuschläge',
    notes: 'Hinweise',
    omittedItems: 'Weitere Positionen stehen in der Originaldatei',
    disclaimer: 'Dies ist die lesbare Ansicht einer E-Rechnung. Das Original ist die XML-Datei.',
  },
};
