import {
  addReceipt,
  createAccountingCompany,
  createPurchaseWithoutReceipt,
  listMonthItems,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';
import { prefillVatLines } from './prefill-vat-lines.ts';

const server = useTestServer();

const VAT_LINES = [
  { rateBasisPoints: 7_00, grossMinor: 107_00 },
  { rateBasisPoints: 19_00, grossMinor: 23_80 },
];

async function addReceiptWithVat(company, transaction, currency = 'EUR') {
  const receipt = await addReceipt(company, transaction);
  await prefillVatLines(server.context.database, {
    transactionId: transaction.id,
    receiptId: receipt.id,
    currency,
    vatLines: VAT_LINES,
  });
  return receipt;
}

async function createCompanyWithPurchase() {
  const company = await createAccountingCompany(server);
  return { company, purchase: await createPurchaseWithoutReceipt(company, { amountMinor: 130_80 }) };
}

describe('VAT lines from a receipt', () => {
  test('prefill the coding', async () => {
    const { company, purchase } = await createCompanyWithPurchase();

    await addReceiptWithVat(company, purchase);

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: VAT_LINES, vatSource: 'receipt' }]);
  });

  test("do not replace an admin's lines", async () => {
    const { company, purchase } = await createCompanyWithPurchase();
    const vatLines = [{ rateBasisPoints: 0, grossMinor: 130_80 }];
    await updateCoding(company, purchase, { vatLines });

    await addReceiptWithVat(company, purchase);

    expect(await listMonthItems(company)).toMatchObject([{ vatLines, vatSource: 'admin' }]);
  });

  test('are ignored in another currency', async () => {
    const { company, purchase } = await createCompanyWithPurchase();

    await addReceiptWithVat(company, purchase, 'CHF');

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: [] }]);
  });

  test('no longer apply after the receipt is deleted', async () => {
    const { company, purchase } = await createCompanyWithPurchase();
    const receipt = await addReceiptWithVat(company, purchase);

    await company.holder.delete(`/receipts/${receipt.id}`);

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: [], vatSource: null }]);
  });

  test('no longer apply after the hold is captured for another amount', async () => {
    const company = await createAccountingCompany(server);
    const { issuerRef } = await server.issuer.simulateAuthorization(company.card, { amountMinor: 130_80 });
    const { body } = await company.holder.get('/transactions');
    await addReceiptWithVat(company, body.items[0]);

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 140_00 });

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: [] }]);
  });
});
