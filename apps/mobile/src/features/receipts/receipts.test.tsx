import { screen, waitFor } from '@testing-library/react-native';
import { exportTransaction } from '../../../test/export-transaction';
import { createCorruptPdf, createPdf, createPhoto } from '../../../test/receipt-files';
import { enterText, pressButton, renderApp, storeSession } from '../../../test/render-app';
import { server } from '../../../test/test-server';

const EXPORT_EXPLANATION = 'Exported to accounting. Receipts and the comment can no longer be changed.';
const ELEVEN_MEGABYTES = 11 * 1024 * 1024;

let company, card, transaction, app;

beforeEach(async () => {
  company = await server.createCompany();
  card = await server.issueCard(company);
  transaction = await server.settlePurchase(company, card, { merchantName: 'Trattoria Sole' });
});

async function startApp() {
  app = await renderApp({ user: company.holder });
}

async function openTransaction() {
  await pressButton(/^Trattoria Sole/);
  await screen.findByText('Receipts');
}

async function startOnTransaction() {
  await startApp();
  await openTransaction();
}

async function addReceipt(file = createPhoto(), source: string | RegExp = 'Take photo') {
  app.services.filePicker.selectFiles(file);
  await pressButton('Add receipt');
  await pressButton(source);
}

function addDocument(file) {
  return addReceipt(file, /^Choose a file/);
}

async function saveComment(text) {
  await enterText('Comment', text);
  await pressButton('Save comment');
}

function findTile(name) {
  return screen.findByRole('button', { name });
}

function getServerTransaction() {
  return server.callApi(company.holder, 'GET', `/transactions/${transaction.id}`);
}

async function waitForServerReceiptCount(count) {
  await waitFor(async () => expect((await getServerTransaction()).receipts).toHaveLength(count));
}

async function queueReceiptOffline() {
  await startOnTransaction();
  await app.setNetworkMode('offline');
  await addReceipt();
  await findTile('Receipt 1, Queued');
}

/** Returns the callback that lets the next upload continue. */
function pauseNextUpload() {
  const { files } = app.services;
  const createUploadFile = files.createUploadFile;
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(files, 'createUploadFile').mockImplementationOnce((...parameters) => {
    return promise.then(() => createUploadFile(...parameters));
  });
  return resolve;
}

test('acceptance check 6: a photographed receipt uploads and lowers the missing count by one', async () => {
  await server.settlePurchase(company, card, { merchantName: 'Taxi Hamburg' });
  await startApp();
  await screen.findByText('2 receipts missing');
  await openTransaction();
  const continueUpload = pauseNextUpload();

  await addReceipt();

  expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
  continueUpload();
  expect(await findTile('Receipt 1, Uploaded')).toBeOnTheScreen();
  expect(await screen.findByText('1 receipt missing', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('acceptance check 7: a comment and a receipt added offline upload by themselves, in order', async () => {
  await startOnTransaction();
  await app.setNetworkMode('offline');
  await saveComment('Dinner with the design team');
  await addReceipt();
  await findTile('Receipt 1, Queued');

  await app.setNetworkMode('online');

  await findTile('Receipt 1, Uploaded');
  expect(await getServerTransaction()).toMatchObject({
    comment: 'Dinner with the design team',
    receiptCount: 1,
  });
  expect(
    app.services.network.requests.filter((request) => /^PUT \/(receipts|transactions)/.test(request)),
  ).toEqual([`PUT /transactions/${transaction.id}/comment`, expect.stringMatching(/^PUT \/receipts\//)]);
});

test('acceptance check 8: an exported transaction disables its actions and says why', async () => {
  await exportTransaction(company, transaction);

  await startOnTransaction();

  expect(screen.getByText(EXPORT_EXPLANATION)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add receipt' })).toBeDisabled();
  expect(screen.getByLabelText('Comment')).toBeDisabled();
});

describe('the upload queue', () => {
  test('uploads a receipt that was queued before the app was killed', async () => {
    await queueReceiptOffline();

    await app.restart();
    await app.setNetworkMode('online');

    await waitForServerReceiptCount(1);
  });

  test('uploads a receipt after the document directory has changed', async () => {
    await queueReceiptOffline();

    await app.restart({ whileStopped: () => app.services.files.moveContainer() });
    await app.setNetworkMode('online');

    await waitForServerReceiptCount(1);
  });

  test('stores one receipt when the response of its upload is lost', async () => {
    await startOnTransaction();
    app.services.network.loseNextResponse(/^PUT \/receipts/);

    await addReceipt();

    await findTile('Receipt 1, Uploaded');
    await waitFor(() => expect(app.services.files.documents.countFiles()).toBe(0));
    expect((await getServerTransaction()).receipts).toHaveLength(1);
  });

  test('sends a receipt to the inbox and says why when its transaction was exported first', async () => {
    await queueReceiptOffline();
    await exportTransaction(company, transaction);

    await app.setNetworkMode('online');

    expect(await screen.findByText(/exported to accounting before the upload finished/)).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await server.callApi(company.holder, 'GET', '/inbox')).items).toHaveLength(1),
    );
  });

  test('keeps a comment as a draft when its transaction was exported first', async () => {
    await startOnTransaction();
    await app.setNetworkMode('offline');
    await saveComment('Dinner with the design team');
    await exportTransaction(company, transaction);

    await app.setNetworkMode('online');

    await screen.findByText('A comment couldn’t be saved. It’s kept as a draft.');
    expect(await screen.findByText('Dinner with the design team')).toBeOnTheScreen();
  });

  test('names the reason when the server refuses a file', async () => {
    await startOnTransaction();

    await addDocument(createCorruptPdf());

    expect(await screen.findByText('This file is damaged and can’t be opened.')).toBeOnTheScreen();
  });

  test('uploads a failed receipt when its thumbnail is tapped', async () => {
    await queueReceiptOffline();
    const storage = app.services.storage.openStore(`uploads-${company.holder.id}`);
    const failedQueue = storage
      .getItem('upload-queue')
      .replace('"errorCode":null', '"errorCode":"internal_error"');
    await app.restart({ whileStopped: () => storage.setItem('upload-queue', failedQueue) });
    await app.setNetworkMode('online');
    await openTransaction();

    await pressButton('Receipt 1, Failed — retry');

    expect(await findTile('Receipt 1, Uploaded')).toBeOnTheScreen();
  });
});

describe('signing out with a queued receipt', () => {
  async function signOut(choice?) {
    await queueReceiptOffline();
    await app.restart();
    await pressButton('Settings');
    await pressButton('Sign out');
    if (!choice) return;
    await pressButton(choice);
    await screen.findByLabelText('Work email');
    await app.setNetworkMode('online');
  }

  function signIn(user) {
    return app.restart({ whileStopped: () => storeSession(app.services, user) });
  }

  test('asks for a confirmation that names the count', async () => {
    await signOut();

    expect(await screen.findByText('1 item hasn’t been uploaded')).toBeOnTheScreen();
  });

  test('resumes the upload for the same user only', async () => {
    await signOut('Keep and sign out');

    await signIn(company.admin);
    await waitFor(() => expect(app.services.network.requests).toContain('GET /events'));
    expect((await getServerTransaction()).receipts).toEqual([]);
    await signIn(company.holder);

    await waitForServerReceiptCount(1);
  });

  test('deletes the file when the user discards it', async () => {
    await signOut('Discard and sign out');

    expect(app.services.files.documents.countFiles()).toBe(0);
    expect(app.services.storage.readAllValues()).not.toContain(transaction.id);
  });
});

describe('adding a receipt', () => {
  test('shows an error and uploads nothing when the compression fails', async () => {
    await startOnTransaction();
    app.services.imageCompressor.compressImage.mockRejectedValue(new Error('Out of memory'));

    await addReceipt();

    expect(await screen.findByText('This photo couldn’t be prepared')).toBeOnTheScreen();
    expect(app.services.network.requests).not.toContainEqual(expect.stringMatching(/^PUT \/receipts/));
  });

  test('uploads the compressed copy of an oversize photo', async () => {
    await startOnTransaction();
    const compressedUri = app.services.files.writeTemporaryFile(createPhoto({ sizeBytes: 900 }).content);
    app.services.imageCompressor.compressImage.mockResolvedValue(compressedUri);

    await addReceipt(createPhoto({ sizeBytes: ELEVEN_MEGABYTES }));

    await findTile('Receipt 1, Uploaded');
    expect((await getServerTransaction()).receipts).toMatchObject([{ sizeBytes: 900 }]);
  });

  test('refuses a PDF of more than 10 MB', async () => {
    await startOnTransaction();

    await addDocument({ mimeType: 'application/pdf', content: Buffer.alloc(ELEVEN_MEGABYTES) });

    expect(await screen.findByText('This file is larger than 10 MB')).toBeOnTheScreen();
  });

  test('links to the system settings when the camera is denied', async () => {
    await startOnTransaction();
    app.services.filePicker.denyPermission('camera');
    await addReceipt();

    await pressButton('Open settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(app.services.links.openSystemSettings).toHaveBeenCalled();
  });

  test('works from the library when the camera is denied', async () => {
    await startOnTransaction();
    app.services.filePicker.denyPermission('camera');
    await addReceipt();
    await screen.findByText('Camera access is off');

    await pressButton('Choose from library');

    expect(await findTile('Receipt 1, Uploaded')).toBeOnTheScreen();
  });

  test('is not offered after the fifth', async () => {
    await startOnTransaction();

    for (let number = 1; number <= 5; number++) {
      await addReceipt();
      await findTile(`Receipt ${number}, Uploaded`);
    }

    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add receipt' })).toBeNull();
  });

  test('takes one tap from a row of the missing receipts', async () => {
    await startApp();
    await pressButton('1 receipt missing');
    app.services.filePicker.selectFiles(createPhoto());

    await pressButton(/receipt.*Trattoria Sole/i);

    expect(await screen.findByText('All receipts are in')).toBeOnTheScreen();
    expect(app.services.filePicker.takePhoto).toHaveBeenCalledTimes(1);
  });
});

describe('the viewer', () => {
  async function openUploadedReceipt() {
    await startOnTransaction();
    await addReceipt();
    await pressButton('Receipt 1, Uploaded');
    await screen.findByRole('img', { name: 'Receipt' });
  }

  async function deleteReceipt() {
    await pressButton('Delete receipt');
    await pressButton('Delete');
  }

  test('turns the pages of a PDF', async () => {
    await startOnTransaction();
    await addDocument(createPdf({ pageCount: 2 }));
    await pressButton('Receipt 1, PDF, Uploaded');

    await pressButton('Next page');

    expect(await screen.findByRole('img', { name: 'Page 2 of 2' })).toBeOnTheScreen();
  });

  test('shows a queued PDF offline', async () => {
    await startOnTransaction();
    await app.setNetworkMode('offline');
    await addDocument(createPdf());

    await pressButton('Receipt 1, PDF, Queued');

    expect(await screen.findByLabelText('PDF pages')).toBeOnTheScreen();
  });

  test('deletes an uploaded receipt', async () => {
    await openUploadedReceipt();

    await deleteReceipt();

    expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
    expect((await getServerTransaction()).receipts).toEqual([]);
  });

  test('needs a connection to delete an uploaded receipt', async () => {
    await openUploadedReceipt();
    await app.setNetworkMode('offline');

    await deleteReceipt();

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('deletes a queued receipt with its file', async () => {
    await queueReceiptOffline();
    await pressButton('Receipt 1, Queued');

    await deleteReceipt();

    expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
    expect(app.services.files.documents.countFiles()).toBe(0);
  });

  test('leaves no downloaded image after sign-out', async () => {
    await openUploadedReceipt();
    await app.restart();

    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await screen.findByLabelText('Work email');
    expect(app.services.files.cache.countFiles()).toBe(0);
  });
});

describe('a comment', () => {
  test('survives a restart as a draft', async () => {
    await startOnTransaction();
    await enterText('Comment', 'Dinner with the');

    await app.restart();
    await openTransaction();

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Dinner with the');
  });

  test('of 501 characters is kept but cannot be saved', async () => {
    await startOnTransaction();

    await enterText('Comment', 'a'.repeat(501));

    expect(await screen.findByText('501 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save comment' })).toBeDisabled();
  });
});
