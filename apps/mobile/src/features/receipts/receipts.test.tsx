import { screen } from '@testing-library/react-native';
import { exportTransaction } from '../../../test/export-transaction';
import { createPdf, createPhoto } from '../../../test/receipt-files';
import {
  addDocument,
  addPhoto,
  createCompanyWithPurchase,
  openPurchase,
  renderPurchase,
  renderQueuedReceipt,
} from '../../../test/receipt-steps';
import { findButton, pressButton, renderApp } from '../../../test/render-app';
import { signOut } from '../../../test/settings-steps';
import { server } from '../../../test/test-server';

const EXPORT_EXPLANATION = 'Exported to accounting. Receipts and the comment can no longer be changed.';
const OVERSIZE_BYTES = 11 * 1024 * 1024;

/** Returns the callback that lets the next upload continue. */
function pauseNextUpload({ files }) {
  const createUploadFile = files.createUploadFile;
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(files, 'createUploadFile').mockImplementationOnce((...parameters) => {
    return promise.then(() => createUploadFile(...parameters));
  });
  return resolve;
}

test('acceptance check 6: a photographed receipt uploads and lowers the missing count by one', async () => {
  const { company, card } = await createCompanyWithPurchase();
  await server.settlePurchase(company, card, { merchantName: 'Taxi Hamburg' });
  const app = await renderApp({ user: company.holder });
  await screen.findByText('2 receipts missing');
  await openPurchase();
  const continueUpload = pauseNextUpload(app.services);

  await addPhoto(app);

  expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
  continueUpload();
  expect(await findButton('Receipt 1, Uploaded')).toBeOnTheScreen();
  expect(await screen.findByText('1 receipt missing', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('acceptance check 8: an exported transaction disables its actions and says why', async () => {
  const { company, transaction } = await createCompanyWithPurchase();
  await exportTransaction(company, transaction);
  await renderApp({ user: company.holder });

  await openPurchase();

  expect(screen.getByText(EXPORT_EXPLANATION)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add receipt' })).toBeDisabled();
  expect(screen.getByLabelText('Comment')).toBeDisabled();
});

describe('adding a receipt', () => {
  test('shows an error and uploads nothing when the compression fails', async () => {
    const { app } = await renderPurchase();
    app.services.imageCompressor.compressImage.mockRejectedValue(new Error('Out of memory'));

    await addPhoto(app);

    expect(await screen.findByText('This photo couldn’t be prepared')).toBeOnTheScreen();
    expect(app.services.network.requests).not.toContainEqual(expect.stringMatching(/^PUT \/receipts/));
  });

  test('uploads the compressed copy of an oversize photo', async () => {
    const { app, getStoredPurchase } = await renderPurchase();
    const compressedUri = app.services.files.writeTemporaryFile(createPhoto({ sizeBytes: 900 }).content);
    app.services.imageCompressor.compressImage.mockResolvedValue(compressedUri);

    await addPhoto(app, createPhoto({ sizeBytes: OVERSIZE_BYTES }));

    await findButton('Receipt 1, Uploaded');
    expect((await getStoredPurchase()).receipts).toMatchObject([{ sizeBytes: 900 }]);
  });

  test('rejects a PDF of more than 10 MB', async () => {
    const { app } = await renderPurchase();

    await addDocument(app, { mimeType: 'application/pdf', content: Buffer.alloc(OVERSIZE_BYTES) });

    expect(await screen.findByText('This file is larger than 10 MB')).toBeOnTheScreen();
  });

  test('links to the system settings when the camera is denied', async () => {
    const { app } = await renderPurchase();
    app.services.filePicker.denyPermission('camera');
    await addPhoto(app);

    await pressButton('Open settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(app.services.links.openSystemSettings).toHaveBeenCalled();
  });

  test('works from the library when the camera is denied', async () => {
    const { app } = await renderPurchase();
    app.services.filePicker.denyPermission('camera');
    await addPhoto(app);
    await screen.findByText('Camera access is off');

    await pressButton('Choose from library');

    expect(await findButton('Receipt 1, Uploaded')).toBeOnTheScreen();
  });

  test('is not offered after the fifth', async () => {
    const { app } = await renderPurchase();

    for (let receiptNumber = 1; receiptNumber <= 5; receiptNumber++) {
      await addPhoto(app);
      await findButton(`Receipt ${receiptNumber}, Uploaded`);
    }

    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add receipt' })).toBeNull();
  });

  test('takes one tap from a row of the missing receipts', async () => {
    const { company } = await createCompanyWithPurchase();
    const app = await renderApp({ user: company.holder });
    await pressButton('1 receipt missing');
    app.services.filePicker.selectFiles(createPhoto());

    await pressButton(/receipt.*Trattoria Sole/i);

    expect(await screen.findByText('All receipts are in')).toBeOnTheScreen();
    expect(app.services.filePicker.takePhoto).toHaveBeenCalledTimes(1);
  });
});

describe('the viewer', () => {
  async function renderUploadedReceipt() {
    const fixture = await renderPurchase();
    await addPhoto(fixture.app);
    await pressButton('Receipt 1, Uploaded');
    await screen.findByRole('img', { name: 'Receipt' });
    return fixture;
  }

  async function deleteReceipt() {
    await pressButton('Delete receipt');
    await pressButton('Delete');
  }

  test('turns the pages of a PDF', async () => {
    const { app } = await renderPurchase();
    await addDocument(app, createPdf({ pageCount: 2 }));
    await pressButton('Receipt 1, PDF, Uploaded');

    await pressButton('Next page');

    expect(await screen.findByRole('img', { name: 'Page 2 of 2' })).toBeOnTheScreen();
  });

  test('shows a queued PDF offline', async () => {
    const { app } = await renderPurchase();
    await app.setNetworkMode('offline');
    await addDocument(app, createPdf());

    await pressButton('Receipt 1, PDF, Queued');

    expect(await screen.findByLabelText('PDF pages')).toBeOnTheScreen();
  });

  test('deletes an uploaded receipt', async () => {
    const { getStoredPurchase } = await renderUploadedReceipt();

    await deleteReceipt();

    expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
    expect((await getStoredPurchase()).receipts).toEqual([]);
  });

  test('needs a connection to delete an uploaded receipt', async () => {
    const { app } = await renderUploadedReceipt();
    await app.setNetworkMode('offline');

    await deleteReceipt();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('deletes a queued receipt with its file', async () => {
    const { app } = await renderQueuedReceipt();
    await pressButton('Receipt 1, Queued');

    await deleteReceipt();

    expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
    expect(app.services.files.documents.countFiles()).toBe(0);
  });

  test('leaves no downloaded image after sign-out', async () => {
    const { app } = await renderUploadedReceipt();
    await app.restart();
    expect(app.services.files.cache.countFiles()).toBeGreaterThan(0);
    await pressButton('Settings');

    await signOut();

    expect(app.services.files.cache.countFiles()).toBe(0);
  });
});
