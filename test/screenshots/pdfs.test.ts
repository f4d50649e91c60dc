import { randomUUID } from 'node:crypto';
import { LOCALES } from '@corporate-card/core/locales';
import { renderEInvoicePdf } from '@corporate-card/server/features/extraction/e-invoice/render-e-invoice';
import { renderPdfPage } from '@corporate-card/server/features/receipts/decoding/render-pdf-page';
import { test } from 'vitest';
import { LONG_COMPANY_NAME, LONG_MERCHANT_NAME } from '../browser/tours/long-names.ts';
import {
  createAccountingCompany,
  createPurchaseWithoutReceipt,
  MONTH,
} from '../support/accounting/accounting-company.ts';
import { createUblInvoice } from '../support/generated-receipts.ts';
import { deliverEmail, getForwardingAddress } from '../support/inbound-email.ts';
import { listInboxItems } from '../support/inbox.ts';
import { useTestServer } from '../support/server.ts';
import { writeContactSheets } from './contact-sheet.ts';

const COLUMN_COUNT = 3;
const LONG_STATEMENT_PURCHASE_COUNT = 16;
const PAGE_SIZE = { width: 640, height: 905 };

const server = useTestServer();

async function downloadReceipt(user, { id }) {
  return (await user.get(`/receipts/${id}/file`)).body;
}

async function createDeclaration(company) {
  const { id } = await createPurchaseWithoutReceipt(company, {
    merchantName: 'Taxi Hamburg',
    mcc: '4121',
    amountMinor: 24_00,
  });
  const response = await company.holder.put(`/lost-receipt-declarations/${randomUUID()}`, {
    transactionId: id,
    description: 'Ride from the station to the trade fair',
    payeeAddress: 'Hafenweg 3, Hamburg',
    reason: 'lost',
  });
  return downloadReceipt(company.holder, response.body);
}

async function createMealRecord(company) {
  const { id } = await createPurchaseWithoutReceipt(company, {
    merchantName: 'Trattoria Sole',
    mcc: '5812',
    amountMinor: 142_50,
  });
  const response = await company.holder.put(`/business-meal-records/${randomUUID()}`, {
    transactionId: id,
    occasion: 'Contract renewal',
    restaurantAddress: 'Hafenweg 3, Hamburg',
    attendees: ['Jonas Weber, Elbwerk GmbH', 'Ida Sommer, Elbwerk GmbH'],
    tipMinor: 12_50,
    tipMethod: 'card',
  });
  return downloadReceipt(company.holder, response.body);
}

async function createEmailReceipt({ holder }) {
  await deliverEmail(server, {
    from: 'Stadtbahn Nord <tickets@stadtbahn.example>',
    to: await getForwardingAddress(holder),
    subject: 'Your ticket',
    text: 'Thank you for your order.\n\nDay ticket, zones A and B\nTotal: 8,40 €',
  });
  const [item] = await listInboxItems(holder);
  return downloadReceipt(holder, item.receipt);
}

async function downloadStatement({ admin }, month, locale) {
  return (await admin.get(`/statements/${month}/pdf?locale=${locale}`)).body;
}

async function createProvisionalStatement(company, locale) {
  await server.issuer.simulateRefund(company.card, { merchantName: 'Büro Meister', amountMinor: 34_90 });
  return downloadStatement(company, MONTH, locale);
}

/** Returns a closed month of two pages with long names and six-digit amounts, and the two months after it. */
async function createLongStatements(locale) {
  const company = await createAccountingCompany(server, {
    name: LONG_COMPANY_NAME,
    cashbackBasisPoints: 100,
  });
  const { card } = company;
  await server.issuer.simulateForcedCapture(card, {
    merchantName: LONG_MERCHANT_NAME,
    amountMinor: 888_888_88,
  });
  await server.issuer.simulateRefund(card, { merchantName: LONG_MERCHANT_NAME, amountMinor: 444_444_44 });
  for (let index = 0; index < LONG_STATEMENT_PURCHASE_COUNT; index++) {
    await server.issuer.simulateForcedCapture(card, {
      merchantName: 'Figma',
      amountMinor: 54_00,
      originalAmountMinor: 58_50,
      originalCurrency: 'USD',
    });
  }
  for (const time of ['2027-02-05T10:00:00Z', '2027-04-06T10:00:00Z']) {
    server.clock.set(time);
    await server.runJobs();
  }
  return Promise.all([MONTH, '2027-02', '2027-03'].map((month) => downloadStatement(company, month, locale)));
}

test.each(LOCALES)('PDFs in %s', async (locale) => {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  await company.holder.patch('/me', { locale });
  const pages = [
    { name: 'Lost receipt declaration', content: await createDeclaration(company) },
    { name: 'Business meal record', content: await createMealRecord(company) },
    { name: 'Forwarded email', content: await createEmailReceipt(company) },
    { name: 'E-invoice', content: await renderEInvoicePdf(createUblInvoice(), locale) },
    { name: 'Provisional statement', content: await createProvisionalStatement(company, locale) },
  ];
  const [longStatement, cashbackStatement, emptyStatement] = await createLongStatements(locale);
  pages.push(
    { name: 'Statement with cashback', content: cashbackStatement },
    { name: 'Empty statement', content: emptyStatement },
    { name: 'Long statement', content: longStatement },
    { name: 'Long statement, page 2', content: longStatement, pageNumber: 2 },
  );

  const screenshots = [];
  for (const { name, content, pageNumber = 1 } of pages) {
    screenshots.push({ name, image: (await renderPdfPage(content, pageNumber, PAGE_SIZE)).image });
  }

  await writeContactSheets(`pdfs/${locale}`, screenshots, COLUMN_COUNT);
});
