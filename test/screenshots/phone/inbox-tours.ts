import { processReceipt } from '@corporate-card/server/features/inbox/process-receipt';
import { createTestCard, createTestCompany, createTestPurchase } from '../../support/fixtures.ts';
import { createReceiptPdf, storeInboxReceipt } from '../../support/generated-receipts.ts';
import { createTestPdf } from '../../support/receipts.ts';

const LUNCH = { merchantName: 'Trattoria Luna', mcc: '5812', amountMinor: 46_00 };
const TAXI = { merchantName: 'Funktaxi Nord', mcc: '4121', amountMinor: 24_00 };

export async function tourInbox({ server, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  for (const payment of [LUNCH, LUNCH, TAXI]) await createTestPurchase(company, card, payment);
  const date = server.clock.now().toISOString().slice(0, 10);
  const contents = [
    await createTestPdf(),
    await createReceiptPdf({ date: '2026-03-12', merchantName: 'Bäckerei Jansen', totalMinor: 8_40 }),
    await createReceiptPdf({ date, merchantName: TAXI.merchantName, totalMinor: TAXI.amountMinor }),
    await createReceiptPdf({ date, merchantName: LUNCH.merchantName, totalMinor: LUNCH.amountMinor }),
  ];
  const receiptIds = [];
  for (const content of contents) receiptIds.push(await storeInboxReceipt(server, company.holder, content));

  const phone = await startApp(company.holder);
  await phone.captureScreen('Home', 'receipts in the inbox');
  await phone.press('inbox:banner');
  await phone.captureScreen('Inbox', 'reading');
  // Running all jobs would also read the receipts of the other tours.
  for (const receiptId of receiptIds) await processReceipt(server.context, receiptId);
  await phone.waitForHeading('inbox:recentMatches');
  await phone.captureScreen('Inbox', 'attached automatically');
  await phone.scrollContent();
  await phone.captureScreen('Inbox', 'end');
  await phone.press(/^Trattoria Luna/);
  await phone.captureScreen('InboxItem', 'suggestions');
  await phone.goBack();
  await phone.press('inbox:receipt');
  await phone.captureScreen('InboxItem', 'unreadable');
  await phone.goBack();
  await phone.press(/^Bäckerei/);
  await phone.captureScreen('InboxItem', 'no payment yet');
  await phone.press('inbox:choose');
  await phone.captureScreen('ChooseTransaction');
}

export async function tourExpenseRecords({ server, startApp }) {
  const company = await createTestCompany(server);
  await createTestPurchase(company, await createTestCard(company), LUNCH);
  const phone = await startApp(company.holder);
  await phone.press(/^Trattoria Luna/);
  await phone.press('expenseRecords:meal.title');
  await phone.captureScreen('BusinessMeal');
  await phone.press('expenseRecords:meal.save');
  await phone.captureScreen('BusinessMeal', 'field errors');
  await phone.close();
  await phone.press('expenseRecords:declaration.title');
  await phone.captureScreen('LostReceipt');
  await phone.fill('expenseRecords:declaration.description', 'Lunch at the trade fair');
  await phone.fill('expenseRecords:declaration.address', 'Hafenweg 3, Hamburg');
  await phone.captureWithKeyboard('LostReceipt');
  await phone.press('expenseRecords:declaration.save');
  await phone.captureScreen('TransactionDetail', 'declaration');
  await phone.page.evaluate((userId) => {
    globalThis.services.push.emitResponse({ data: { userId, target: { type: 'inbox' } } });
  }, company.holder.id);
  await phone.captureScreen('Inbox', 'empty');
}
