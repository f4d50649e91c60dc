import {
  addReceipt,
  createAccountingCompany,
  createPurchaseWithoutReceipt,
  runExport,
  updateCoding,
} from '../../support/accounting/accounting-company.ts';
import { createReceiptImage, createReceiptRows } from '../../support/generated-receipts.ts';
import { assignInvalidAccount } from '../invalid-account.ts';

async function createPurchaseWithReceipts(company, payment, receiptCount = 1) {
  const purchase = await createPurchaseWithoutReceipt(company, payment);
  for (let index = 0; index < receiptCount; index++) {
    const rows = createReceiptRows({
      merchantName: payment.merchantName,
      totalMinor: payment.amountMinor,
      date: purchase.occurredAt.slice(0, 10),
      time: `12:4${index}`,
    });
    await addReceipt(company, purchase, { content: createReceiptImage(rows) });
  }
  return purchase;
}

/** Creates a January with each status and a December that is closed but for one purchase. */
export async function createBusyCompany(server) {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  server.clock.set('2026-12-10T10:00:00Z');
  await createPurchaseWithReceipts(company, {
    merchantName: 'Lufthansa',
    mcc: '4511',
    amountMinor: 2_418_60,
  });

  server.clock.set('2027-01-08T10:00:00Z');
  await server.runJobs();
  await createPurchaseWithReceipts(company, {
    merchantName: 'Figma',
    mcc: '5734',
    amountMinor: 540_00,
    originalAmountMinor: 585_00,
    originalCurrency: 'USD',
  });
  const hotel = await createPurchaseWithReceipts(
    company,
    { merchantName: 'Hotel Arena Amsterdam', mcc: '7011', amountMinor: 487_30 },
    2,
  );
  await assignInvalidAccount(company, hotel);
  await runExport(company);

  server.clock.set('2027-01-14T10:00:00Z');
  await server.issuer.simulateRefund(company.card, {
    merchantName: 'Deutsche Bahn',
    mcc: '4112',
    amountMinor: 29_90,
  });
  await createPurchaseWithoutReceipt(company, {
    merchantName: 'Büro Meister',
    mcc: '5943',
    amountMinor: 1_284_60,
  });
  const lunch = await createPurchaseWithReceipts(company, {
    merchantName: 'Trattoria Luna',
    mcc: '5812',
    amountMinor: 46_00,
  });
  await company.holder.put(`/transactions/${lunch.id}/comment`, { comment: 'Lunch with the Hansa team' });
  await updateCoding(company, lunch, {
    costCentre: 'Sales',
    vatLines: [
      { rateBasisPoints: 7_00, grossMinor: 34_00 },
      { rateBasisPoints: 19_00, grossMinor: 12_00 },
    ],
  });
  return company;
}
