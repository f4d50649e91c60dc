import {
  addReceipt,
  createAccountingCompany,
  createPurchaseWithoutReceipt,
  runExport,
  updateCoding,
} from '../../support/accounting/accounting-company.ts';
import { createReceiptImage } from '../../support/generated-receipts.ts';
import { assignInvalidAccount } from '../invalid-account.ts';

const RECEIPT_ROWS = {
  flight: [
    ['Lufthansa'],
    ['Datum 10.12.2026'],
    ['Hamburg – Singapur', '2.418,60'],
    ['Summe EUR', '2.418,60'],
  ],
  software: [
    ['Figma'],
    ['Invoice 2027-0108'],
    ['8 January 2027'],
    ['Organization plan', '495.00'],
    ['Additional seats', '90.00'],
    ['Total USD', '585.00'],
    ['VAT reverse charged'],
  ],
  hotel: [
    ['Hotel Arena Amsterdam'],
    ['8 January 2027'],
    ['Room, 2 nights', '438.00'],
    ['City tax', '49.30'],
    ['Total EUR', '487.30'],
  ],
  hotelCardSlip: [['Hotel Arena Amsterdam'], ['8 January 2027'], ['Card payment EUR', '487.30']],
  lunch: [
    ['Trattoria Luna'],
    ['Hafenweg 12, 20457 Hamburg'],
    ['Datum 14.01.2027'],
    ['2 Tagesgerichte (7%)', '34,00'],
    ['3 Getränke (19%)', '12,00'],
    ['Summe EUR', '46,00'],
    ['MwSt 7%', '2,22'],
    ['MwSt 19%', '1,92'],
    ['Kartenzahlung', '46,00'],
    ['Vielen Dank und auf Wiedersehen'],
  ],
};

async function createPurchaseWithReceipts(company, receipts: string[][][], payment) {
  const purchase = await createPurchaseWithoutReceipt(company, payment);
  for (const rows of receipts) {
    await addReceipt(company, purchase, { content: createReceiptImage(rows) });
  }
  return purchase;
}

/** Creates a January with each status and a December that is closed but for one purchase. */
export async function createBusyCompany(server) {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  server.clock.set('2026-12-10T10:00:00Z');
  await createPurchaseWithReceipts(company, [RECEIPT_ROWS.flight], {
    merchantName: 'Lufthansa',
    mcc: '4511',
    amountMinor: 2_418_60,
  });

  server.clock.set('2027-01-08T10:00:00Z');
  await server.runJobs();
  await createPurchaseWithReceipts(company, [RECEIPT_ROWS.software], {
    merchantName: 'Figma',
    mcc: '5734',
    amountMinor: 540_00,
    originalAmountMinor: 585_00,
    originalCurrency: 'USD',
  });
  const hotel = await createPurchaseWithReceipts(company, [RECEIPT_ROWS.hotel, RECEIPT_ROWS.hotelCardSlip], {
    merchantName: 'Hotel Arena Amsterdam',
    mcc: '7011',
    amountMinor: 487_30,
  });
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
  const lunch = await createPurchaseWithReceipts(company, [RECEIPT_ROWS.lunch], {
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
