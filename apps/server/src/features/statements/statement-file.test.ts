import {
  createAccountingCompany,
  createPurchaseWithoutReceipt,
} from '@corporate-card/test/support/accounting/accounting-company';
import { readCsv } from '@corporate-card/test/support/accounting/export-readers';
import { createCompanyWithTwoMonths } from '@corporate-card/test/support/accounting/statement-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { extractText } from 'unpdf';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { postCompanyEntry } from '../ledger/company-balance.ts';
import { MIN_PRERENDERED_ENTRY_COUNT } from './prerender-statements.ts';

const server = useTestServer();

async function postRepayment(companyId, reference, postedAt) {
  await postCompanyEntry(server.context.database, {
    companyId,
    type: 'repayment',
    creditedMinor: 1_00,
    reference,
    postedAt,
  });
}

async function downloadPdfText({ admin }, path) {
  const { body } = await admin.get(path);
  const { text } = await extractText(new Uint8Array(body), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

test('lists the summary and each entry in the CSV file', async () => {
  const { admin } = await createCompanyWithTwoMonths(server);

  const { body } = await admin.get('/statements/2027-02/csv');

  expect(readCsv(body)).toMatchObject([
    { Description: 'Opening balance', Total: '1200.00' },
    { Description: 'Purchases', Total: '487.30' },
    { Description: 'Refunds', Total: '-30.05' },
    { Description: 'Cashback', Total: '-12.00' },
    { Description: 'Repayments', Total: '-1000.00' },
    { Description: 'Amount due', Total: '645.25', Date: '2027-03-15' },
    { Type: 'Purchase', Description: 'Hotel Müller', Amount: '487.30' },
    { Type: 'Refund', Description: "'=SUM(A1)", Amount: '-30.05' },
    { Type: 'Cashback', Description: 'January 2027', Amount: '-12.00' },
    { Type: 'Repayment', Description: 'SEPA 1', Amount: '-1000.00' },
  ]);
});

test.each([
  { locale: 'en', expected: 'Amount due Due on 15 March 2027 €645.25' },
  { locale: 'de', expected: 'Fälliger Betrag Fällig am 15. März 2027 645,25 €' },
])('prints the amount due and its date in the PDF for the locale $locale', async ({ locale, expected }) => {
  const company = await createCompanyWithTwoMonths(server);

  expect(await downloadPdfText(company, `/statements/2027-02/pdf?locale=${locale}`)).toContain(expected);
});

test('marks the PDF of the current month as preliminary', async () => {
  const company = await createAccountingCompany(server);

  expect(await downloadPdfText(company, '/statements/2027-01/pdf')).toContain('Preliminary');
});

test('has no statement for a future month', async () => {
  const { admin } = await createAccountingCompany(server);

  expect(await admin.get('/statements/2027-02/pdf')).toMatchObject({ status: 404 });
});

describe('stored files', () => {
  afterEach(() => vi.restoreAllMocks());

  function spyOnWrites() {
    return vi.spyOn(server.context.fileStorage, 'writeFile');
  }

  test('renders a closed month once for concurrent and later downloads', async () => {
    const { admin } = await createCompanyWithTwoMonths(server);
    const writeFile = spyOnWrites();

    await Promise.all([admin.get('/statements/2027-02/pdf'), admin.get('/statements/2027-02/pdf')]);
    await admin.get('/statements/2027-02/pdf');

    expect(writeFile).toHaveBeenCalledOnce();
  });

  test('serves a statement that cannot be stored', async () => {
    const { admin } = await createCompanyWithTwoMonths(server);
    spyOnWrites().mockRejectedValue(new Error('The disk is full'));

    expect(await admin.get('/statements/2027-02/csv')).toMatchObject({ status: 200 });
  });

  test('includes an entry that committed after the first download', async () => {
    const { admin, companyId } = await createCompanyWithTwoMonths(server);
    await admin.get('/statements/2027-02/csv');
    await postRepayment(companyId, 'SEPA 2', new Date('2027-02-28T22:59:59.999Z'));

    const { body } = await admin.get('/statements/2027-02/csv');

    expect(readCsv(body).at(-1)).toMatchObject({ Description: 'SEPA 2' });
  });

  test('stores a long statement when its month has ended', async () => {
    const company = await createAccountingCompany(server, { settings: null });
    await createPurchaseWithoutReceipt(company);
    for (let index = 0; index < MIN_PRERENDERED_ENTRY_COUNT; index++) {
      await postRepayment(company.companyId, `SEPA ${index}`, server.clock.now());
    }
    server.clock.set('2027-02-01T00:10:00+01:00');
    await server.runJobs();
    const writeFile = spyOnWrites();

    const { status } = await company.admin.get('/statements/2027-01/pdf');

    expect(status).toBe(200);
    expect(writeFile).not.toHaveBeenCalled();
  });
});
