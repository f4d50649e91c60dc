import { processReceipt } from '@corporate-card/server/features/inbox/process-receipt';
import sharp from 'sharp';
import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { storeInboxReceipt } from '../../support/generated-receipts.ts';
import { createInvoicePdf, createReceiptPhoto } from './receipt-files.ts';

const LUNCH = { merchantName: 'Trattoria Luna', mcc: '5812', amountMinor: 46_00 };
const TAXI = { merchantName: 'Funktaxi Nord', mcc: '4121', amountMinor: 24_00 };

export async function tourInbox({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  for (const payment of [LUNCH, LUNCH, TAXI]) await devConsole.settlePurchase(company, card, payment);
  const date = server.clock.now().toISOString().slice(0, 10);
  const contents = [
    await sharp(await createReceiptPhoto(LUNCH))
      .blur(6)
      .toBuffer(),
    await createInvoicePdf({ date: '2026-03-12', merchantName: 'Bäckerei Jansen', totalMinor: 8_40 }),
    await createInvoicePdf({ date, merchantName: TAXI.merchantName, totalMinor: TAXI.amountMinor }),
    await createInvoicePdf({ date, merchantName: LUNCH.merchantName, totalMinor: LUNCH.amountMinor }),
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
  await phone.captureSubmitStates('InboxItem', /\/transaction$/, () =>
    phone.press(/^(Attach to|Zuordnen zu) /),
  );
  await phone.captureOffline('InboxItem');
  await phone.goBack();
  await phone.press('inbox:receipt');
  await phone.captureScreen('InboxItem', 'unreadable');
  await phone.goBack();
  await phone.press(/^Bäckerei/);
  await phone.captureScreen('InboxItem', 'no payment yet');
  await phone.press('inbox:choose');
  await phone.captureScreen('ChooseTransaction');
}

export async function tourDuplicateReceipt({ server, startApp }) {
  const { holder } = await createTestCompany(server);
  const content = await createInvoicePdf({ merchantName: 'Bäckerei Jansen', totalMinor: 8_40 });
  await processReceipt(server.context, await storeInboxReceipt(server, holder, content));
  await processReceipt(server.context, await storeInboxReceipt(server, holder, content));
  const phone = await startApp(holder);
  await phone.press('inbox:banner');
  await phone.captureScreen('Inbox', 'duplicate');
  await phone.press(/Duplicate|Doppelt/);
  await phone.captureScreen('InboxItem', 'duplicate');
}

export async function tourInboxLoadStates({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  await devConsole.settlePurchase(company, await createTestCard(company), TAXI);
  const content = await createInvoicePdf({ merchantName: 'Bäckerei Jansen', totalMinor: 8_40 });
  await processReceipt(server.context, await storeInboxReceipt(server, company.holder, content));
  const phone = await startApp(company.holder);
  const openInbox = () => phone.openNotification(company.holder, { type: 'inbox' });
  await phone.captureLoadStates('ChooseTransaction', /\/transactions\?/, async () => {
    await openInbox();
    await phone.press(/^Bäckerei/);
    await phone.press('inbox:choose');
  });
  await phone.captureLoadStates('Inbox', /\/(inbox|forwarding-address)\b/, openInbox);

  await phone.setOffline(true);
  await phone.press('inbox:scan');
  await phone.captureScreen('AddReceipt', 'for the inbox');
  const file = { name: 'invoice.pdf', mimeType: 'application/pdf', buffer: await createInvoicePdf() };
  await phone.pickFile('receipts:sources.document', file);
  await phone.waitForHeading('inbox:queued');
  await phone.captureScreen('Inbox', 'queued');
}

export async function tourExpenseRecords({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  await devConsole.settlePurchase(company, await createTestCard(company), LUNCH);
  const phone = await startApp(company.holder);
  await phone.press(/^Trattoria Luna/);
  await phone.press('expenseRecords:meal.title');
  await phone.captureScreen('BusinessMeal');
  await phone.press('expenseRecords:meal.save');
  await phone.captureScreen('BusinessMeal', 'field errors');
  await phone.fill('expenseRecords:meal.occasion', 'Planning of the spring campaign');
  await phone.fill('expenseRecords:meal.address', 'Hafenweg 3, Hamburg');
  await phone.fill('expenseRecords:meal.attendee', 'Ida Berg, Fjord AS');
  await phone.fill('expenseRecords:meal.tip', '4');
  await phone.captureWithKeyboard('BusinessMeal');
  await phone.captureSubmitStates('BusinessMeal', /\/business-meal-records\//, () =>
    phone.press('expenseRecords:meal.save'),
  );
  await phone.close();
  await phone.press('forms:discard.confirm');
  await phone.press('expenseRecords:declaration.title');
  await phone.captureScreen('LostReceipt');
  const saveDeclaration = () => phone.press('expenseRecords:declaration.save');
  await saveDeclaration();
  await phone.captureScreen('LostReceipt', 'field errors');
  await phone.fill('expenseRecords:declaration.description', 'Lunch at the trade fair');
  await phone.fill('expenseRecords:declaration.address', 'Hafenweg 3, Hamburg');
  await phone.captureWithKeyboard('LostReceipt');
  await phone.captureSubmitStates('LostReceipt', /\/lost-receipt-declarations\//, saveDeclaration);
  await saveDeclaration();
  await phone.captureScreen('TransactionDetail', 'declaration');
  await phone.openNotification(company.holder, { type: 'inbox' });
  await phone.captureScreen('Inbox', 'empty');
}
