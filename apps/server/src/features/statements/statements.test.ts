import {
  createAccountingCompany,
  createPurchaseWithoutReceipt,
} from '@corporate-card/test/support/accounting/accounting-company';
import { readCsv } from '@corporate-card/test/support/accounting/export-readers';
import { useTestServer } from '@corporate-card/test/support/server';
import { extractText } from 'unpdf';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { getCompanyCredit, postCompanyEntry } from '../ledger/company-balance.ts';
import { MIN_PRERENDERED_ENTRY_COUNT } from './prerender-statements.ts';

const server = useTestServer();

/** January: 1,200.00 spent. February: a hotel hold from January settles, then a refund, cashback and a repayment. */
async function createCompanyWithTwoMonths() {
  const company = await createAccountingCompany(server, { settings: null, cashbackBasisPoints: 100 });
  const { card, companyId } = company;
  await createPurchaseWithoutReceipt(company, { amountMinor: 1_200_00 });
  const hotel = await server.issuer.simulateAuthorization(card, {
    amountMinor: 600_00,
    merchantName: 'Hotel Müller',
  });

  server.clock.set('2027-02-05T10:00:00Z');
  await server.issuer.simulateCapture(hotel.issuerRef, { amountMinor: 487_30 });
  await server.issuer.simulateRefund(card, { amountMinor: 30_05, merchantName: '=SUM(A1)' });
  await server.runJobs();
  const repayment = { companyId, type: 'repayment', creditedMinor: 1_000_00, reference: 'SEPA 1' };
  await postCompanyEntry(server.context.database, { ...repayment, postedAt: server.clock.now() });
  await server.issuer.simulateAuthorization(card, { amountMinor: 99_00 });

  server.clock.set('2027-03-01T10:00:00Z');
  return company;
}

async function postRepayment(companyId, reference, postedAt) {
  await postCompanyEntry(server.context.database, {
    companyId,
    type: 'repayment',
    creditedMinor: 1_00,
    reference,
    postedAt,
  });
}

async function listStatements({ admin }, query = '') {
  return (await admin.get(`/statements${query}`)).body;
}

async function downloadPdfText({ admin }, path) {
  const { body } = await admin.get(path);
  const { text } = await extractText(new Uint8Array(body), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

test('sums a month by the date of posting', async () => {
  const { items } = await listStatements(await createCompanyWithTwoMonths());

  expect(items[1]).toEqual({
    month: '2027-02',
    isFinal: true,
    currency: 'EUR',
    openingBalanceMinor: 1_200_00,
    purchasesMinor: 487_30,
    refundsMinor: 30_05,
    cashbackMinor: 12_00,
    repaymentsMinor: 1_000_00,
    amountDueMinor: 645_25,
    dueOn: '2027-03-15',
  });
});

test('ends the current month at the balance of the ledger', async () => {
  const company = await createCompanyWithTwoMonths();

  const { items } = await listStatements(company);

  const { owedMinor } = await getCompanyCredit(server.context.database, company.companyId);
  expect(items[0]).toMatchObject({ month: '2027-03', isFinal: false, amountDueMinor: owedMinor });
});

test('continues the list at the cursor', async () => {
  const company = await createCompanyWithTwoMonths();
  const { nextCursor } = await listStatements(company, '?pageSize=2');

  expect(await listStatements(company, `?cursor=${nextCursor}`)).toMatchObject({
    items: [{ month: '2027-01' }],
    nextCursor: null,
  });
});

test('lists the summary and each entry in the CSV file', async () => {
  const { admin } = await createCompanyWithTwoMonths();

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
  const company = await createCompanyWithTwoMonths();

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
    const { admin } = await createCompanyWithTwoMonths();
    const writeFile = spyOnWrites();

    await Promise.all([admin.get('/statements/2027-02/pdf'), admin.get('/statements/2027-02/pdf')]);
    await admin.get('/statements/2027-02/pdf');

    expect(writeFile).toHaveBeenCalledOnce();
  });

  test('serves a statement that cannot be stored', async () => {
    const { admin } = await createCompanyWithTwoMonths();
    spyOnWrites().mockRejectedValue(new Error('The disk is full'));

    expect(await admin.get('/statements/2027-02/csv')).toMatchObject({ status: 200 });
  });

  test('includes an entry that committed after the first download', async () => {
    const { admin, companyId } = await createCompanyWithTwoMonths();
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
