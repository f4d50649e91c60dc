import { randomUUID } from 'node:crypto';
import { LOCALES } from '@corporate-card/core/locales';
import { renderEInvoicePdf } from '@corporate-card/server/features/extraction/e-invoice/render-e-invoice';
import { renderPdfPage } from '@corporate-card/server/features/receipts/decoding/render-pdf-page';
import { test } from 'vitest';
import {
  createAccountingCompany,
  createPurchaseWithoutReceipt,
  MONTH,
} from '../support/accounting/accounting-company.ts';
import { createUblInvoice } from '../support/generated-receipts.ts';
import { deliverEmail, getAddress, listInboxItems } from '../support/inbound-email.ts';
import { useTestServer } from '../support/server.ts';
import { writeContactSheets } from './contact-sheet.ts';

const COLUMN_COUNT = 3;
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
    to: await getAddress(holder),
    subject: 'Your ticket',
    text: 'Thank you for your order.\n\nDay ticket, zones A and B\nTotal: 8,40 €',
  });
  const [item] = await listInboxItems(holder);
  return downloadReceipt(holder, item.receipt);
}

async function createStatement(company, locale) {
  const merchantName = 'Internationale Messe- und Ausstellungsgesellschaft Frankfurt';
  await server.issuer.simulateForcedCapture(company.card, { merchantName, amountMinor: 123_456_78 });
  await server.issuer.simulateRefund(company.card, { merchantName: 'Büro Meister', amountMinor: 34_90 });
  return (await company.admin.get(`/statements/${MONTH}/pdf?locale=${locale}`)).body;
}

test.each(LOCALES)('PDFs in %s', async (locale) => {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  await company.holder.patch('/me', { locale });
  const documents = {
    'Lost receipt declaration': await createDeclaration(company),
    'Business meal record': await createMealRecord(company),
    'Forwarded email': await createEmailReceipt(company),
    'E-invoice': await renderEInvoicePdf(createUblInvoice(), locale),
    Statement: await createStatement(company, locale),
  };

  const screenshots = [];
  for (const [name, content] of Object.entries(documents)) {
    screenshots.push({ name, image: (await renderPdfPage(content, 1, PAGE_SIZE)).image });
  }

  await writeContactSheets(`pdfs/${locale}`, screenshots, COLUMN_COUNT);
});
