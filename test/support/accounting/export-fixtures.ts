import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { PDFDocument } from '@cantoo/pdf-lib';
import { getDefaultAccounts } from '@corporate-card/core/ledger-accounts';

export async function createTextPdf(text) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text);
  return Buffer.from(await pdf.save());
}

export function createBooking({ payment = {}, ...fields } = {}) {
  return {
    id: randomUUID(),
    kind: 'purchase',
    postedOn: '2027-01-14',
    amountMinor: 26_87,
    currency: 'EUR',
    title: 'Papeterie Lang',
    account: '4930',
    costCentre: null,
    vatLines: [],
    receiptStatus: 'attached',
    hasBusinessMealRecord: false,
    payment: payment && {
      paidOn: '2027-01-13',
      holderName: 'Jonas Keller',
      cardLast4: '0042',
      comment: null,
      originalAmount: null,
      ...payment,
    },
    ...fields,
  };
}

/** Returns an ExportBatch whose `files` collects what the exporter stores, by name. */
export async function createExportBatch({ settings = {}, ...fields }) {
  const format = { exportTarget: 'datev', chartOfAccounts: 'SKR03', accountLength: 4 };
  const receipt = { format: 'pdf', bytes: await createTextPdf('Receipt') };
  const files = new Map();
  return {
    id: randomUUID(),
    name: 'batch',
    month: '2027-01',
    createdAt: new Date('2027-02-05T08:30:00Z'),
    timeZone: 'Europe/Berlin',
    locale: 'en',
    settings: {
      ...format,
      ...getDefaultAccounts(format),
      consultantNumber: 29098,
      clientNumber: 55003,
      fiscalYearStartMonth: 1,
      ...settings,
    },
    loadReceipts: async () => [receipt],
    saveFile: async (name, content) => void files.set(name, await buffer(content)),
    reportProgress: async () => {},
    files,
    ...fields,
  };
}
