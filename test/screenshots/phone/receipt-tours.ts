import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { createTestPdf, createTestReceipt } from '../../support/receipts.ts';
import { createInvoicePdf, createReceiptPhoto } from './receipt-files.ts';

const UPLOAD_URL_PATTERN = /\/receipts\/.*transactionId/;
const TRAIN = { merchantName: 'Deutsche Bahn', mcc: '4112', amountMinor: 89_90 };
const DINNER = { merchantName: 'Trattoria Sole', mcc: '5812', amountMinor: 142_50 };

async function createPhoto(variant) {
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await createReceiptPhoto(DINNER, variant) };
}

function createDocument(buffer) {
  return { name: 'invoice.pdf', mimeType: 'application/pdf', buffer };
}

async function addReceipt(phone, source, file) {
  await phone.press('receipts:addReceipt');
  await phone.pickFile(`receipts:sources.${source}`, file);
  await phone.waitUntilHidden(`receipts:sources.${source}`);
  await phone.waitUntilIdle();
}

async function openMissingReceipts({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  for (const payment of [TRAIN, DINNER]) await devConsole.settlePurchase(company, card, payment);
  const phone = await startApp(company.holder);
  await phone.waitUntilIdle();
  await phone.press('receipts:missing.banner');
  return phone;
}

export async function tourReceipts(tourContext) {
  const phone = await openMissingReceipts(tourContext);
  await phone.captureScreen('MissingReceipts');
  await phone.press(/^Trattoria/);
  await phone.press('receipts:addReceipt');
  await phone.captureScreen('AddReceipt');
  await phone.pickFile('receipts:sources.camera', await createPhoto(0));
  await phone.fill('comments:title', 'Dinner after the workshop with the design team.');
  await phone.captureWithKeyboard('TransactionDetail');
  await phone.press('comments:save');
  const invoice = await createInvoicePdf({
    merchantName: DINNER.merchantName,
    totalMinor: DINNER.amountMinor,
    pageCount: 3,
  });
  await addReceipt(phone, 'document', createDocument(invoice));
  await phone.page.getByLabel(/PDF, (Uploaded|Hochgeladen)$/).waitFor();
  await phone.captureScreen('TransactionDetail', 'photo and PDF');
  await phone.press(/^(Receipt|Beleg) 1,/);
  await phone.captureScreen('ReceiptViewer', 'photo');
  await phone.press('receipts:viewer.delete');
  await phone.captureScreen('Prompt', 'delete receipt');
  await phone.dismissSheet();
  await phone.captureSubmitStates('ReceiptViewer', /\/receipts\//, async () => {
    await phone.press('receipts:viewer.delete');
    await phone.press('general:delete');
  });
  await phone.close();
  await phone.press(/^(Receipt|Beleg) 2,/);
  await phone.captureScreen('ReceiptViewer', 'PDF');
  await phone.close();
  for (const variant of [1, 2, 3]) await addReceipt(phone, 'camera', await createPhoto(variant));
  await phone.captureScreen('TransactionDetail', 'five of five');
  await phone.goBack();
  await phone.pickFile('transactions:row.photographReceipt', await createPhoto(1));
  await phone.waitForText('receipts:missing.emptyTitle');
  await phone.captureScreen('MissingReceipts', 'empty');
}

export async function tourUploadQueue(tourContext) {
  const phone = await openMissingReceipts(tourContext);
  await phone.press(/^Trattoria/);
  await phone.fill('comments:title', 'Dinner after the workshop. '.repeat(20));
  await phone.scrollContent();
  await phone.captureScreen('TransactionDetail', 'comment too long');
  await phone.press('comments:discard');
  const encryptedPdf = await createTestPdf({ encryption: { userPassword: 'secret' } });
  await addReceipt(phone, 'document', createDocument(encryptedPdf));
  await phone.waitForText('uploads:states.invalid');
  await phone.captureScreen('TransactionDetail', 'not accepted');
  await phone.press('receipts:failure.remove');
  await phone.setOffline(true);
  await addReceipt(phone, 'camera', await createPhoto(0));
  await phone.fill('comments:title', 'Dinner after the workshop.');
  await phone.press('comments:save');
  await phone.page.getByLabel(/^(Receipt|Beleg) 1,/).scrollIntoViewIfNeeded();
  await phone.captureScreen('TransactionDetail', 'queued');
  await phone.stallRequests(UPLOAD_URL_PATTERN);
  await phone.setOffline(false);
  await phone.waitForText('uploads:states.uploading');
  await phone.captureScreen('TransactionDetail', 'uploading');

  await phone.failRequests(UPLOAD_URL_PATTERN);
  await phone.page.clock.install();
  await phone.restart();
  await phone.press(/^Trattoria/);
  while (
    !(await phone.page
      .getByText(/retry|wiederholen/)
      .first()
      .isVisible())
  ) {
    await phone.page.clock.fastForward(30_000);
    await phone.waitUntilIdle();
  }
  await phone.captureScreen('TransactionDetail', 'failed');
  await phone.page.evaluate('services.filePicker.denyPermission("camera")');
  await phone.press('receipts:addReceipt');
  await phone.press('receipts:sources.camera');
  await phone.captureScreen('AddReceipt', 'permission denied');
  await phone.restart();
  await phone.press(/settings|Einstellungen/i);
  await phone.press('settings:signOut.action');
  await phone.captureScreen('SignOutWithUploads');
}

export async function tourReceiptLoadStates({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  await devConsole.settlePurchase(company, card, TRAIN);
  const transaction = await devConsole.settlePurchase(company, card, DINNER);
  await createTestReceipt(company.holder, { transaction, content: (await createPhoto(0)).buffer });
  const phone = await startApp(company.holder);
  await phone.captureLoadStates('MissingReceipts', /\/transactions\?/, () =>
    phone.press('receipts:missing.banner'),
  );
  await phone.captureLoadStates('ReceiptViewer', /\/receipts\/.*\/pages\//, async () => {
    await phone.press(/^Trattoria/);
    await phone.press(/^(Receipt|Beleg) 1,/);
  });
}
