import { screen, waitFor } from '@testing-library/react-native';
import { exportTransaction } from '../../../test/export-transaction';
import { createCorruptPdf } from '../../../test/receipt-files';
import {
  addDocument,
  addPhoto,
  openPurchase,
  renderPurchase,
  renderQueuedReceipt,
} from '../../../test/receipt-steps';
import { enterText, findButton, pressButton, storeSession } from '../../../test/render-app';
import { server } from '../../../test/test-server';

async function saveComment(text) {
  await enterText('Comment', text);
  await pressButton('Save comment');
}

test('acceptance check 7: a comment and a receipt added offline upload by themselves, in order', async () => {
  const { app, transaction, getStoredPurchase } = await renderPurchase();
  await app.setNetworkMode('offline');
  await saveComment('Dinner with the design team');
  await addPhoto(app);
  await findButton('Receipt 1, Queued');

  await app.setNetworkMode('online');

  await findButton('Receipt 1, Uploaded');
  expect(await getStoredPurchase()).toMatchObject({
    comment: 'Dinner with the design team',
    receiptCount: 1,
  });
  expect(
    app.services.network.requests.filter((request) => /^PUT \/(receipts|transactions)/.test(request)),
  ).toEqual([`PUT /transactions/${transaction.id}/comment`, expect.stringMatching(/^PUT \/receipts\//)]);
});

describe('the upload queue', () => {
  test('uploads a receipt that was queued before the app was killed', async () => {
    const { app, getStoredPurchase } = await renderQueuedReceipt();

    await app.restart();
    await app.setNetworkMode('online');

    await waitFor(async () => expect((await getStoredPurchase()).receipts).toHaveLength(1));
  });

  test('uploads a receipt after the document directory has changed', async () => {
    const { app, getStoredPurchase } = await renderQueuedReceipt();

    await app.restart({ whileStopped: () => app.services.files.moveContainer() });
    await app.setNetworkMode('online');

    await waitFor(async () => expect((await getStoredPurchase()).receipts).toHaveLength(1));
  });

  test('stores one receipt when the response of its upload is lost', async () => {
    const { app, getStoredPurchase } = await renderPurchase();
    app.services.network.loseNextResponse(/^PUT \/receipts/);

    await addPhoto(app);

    await findButton('Receipt 1, Uploaded');
    await waitFor(() => expect(app.services.files.documents.countFiles()).toBe(0));
    expect((await getStoredPurchase()).receipts).toHaveLength(1);
  });

  test('sends a receipt to the inbox and says why when its transaction was exported first', async () => {
    const { app, company, transaction } = await renderQueuedReceipt();
    await exportTransaction(company, transaction);

    await app.setNetworkMode('online');

    expect(await screen.findByText(/exported to accounting before the upload finished/)).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await server.callApi(company.holder, 'GET', '/inbox')).items).toHaveLength(1),
    );
  });

  test('keeps a comment as a draft when its transaction was exported first', async () => {
    const { app, company, transaction } = await renderPurchase();
    await app.setNetworkMode('offline');
    await saveComment('Dinner with the design team');
    await exportTransaction(company, transaction);

    await app.setNetworkMode('online');

    await screen.findByText('A comment couldn’t be saved. It’s kept as a draft.');
    expect(await screen.findByText('Dinner with the design team')).toBeOnTheScreen();
  });

  test('names the reason when the server rejects a file', async () => {
    const { app } = await renderPurchase();

    await addDocument(app, createCorruptPdf());

    expect(await screen.findByText('This file is damaged and can’t be opened.')).toBeOnTheScreen();
  });

  test('uploads a failed receipt when its thumbnail is tapped', async () => {
    const { app, company } = await renderQueuedReceipt();
    const storage = app.services.storage.openStore(`uploads-${company.holder.id}`);
    const failedQueue = storage
      .getItem('upload-queue')
      .replace('"errorCode":null', '"errorCode":"internal_error"');
    await app.restart({ whileStopped: () => storage.setItem('upload-queue', failedQueue) });
    await app.setNetworkMode('online');
    await openPurchase();

    await pressButton('Receipt 1, Failed — retry');

    expect(await findButton('Receipt 1, Uploaded')).toBeOnTheScreen();
  });
});

describe('signing out with a queued receipt', () => {
  async function renderSignOutSheet() {
    const fixture = await renderQueuedReceipt();
    await fixture.app.restart();
    await pressButton('Settings');
    await pressButton('Sign out');
    return fixture;
  }

  async function confirmSignOut(app, buttonName) {
    await pressButton(buttonName);
    await screen.findByLabelText('Work email');
    await app.setNetworkMode('online');
  }

  function restartAs(app, user) {
    return app.restart({ whileStopped: () => storeSession(app.services, user) });
  }

  test('asks for a confirmation that names the count', async () => {
    await renderSignOutSheet();

    expect(await screen.findByText('1 item hasn’t been uploaded')).toBeOnTheScreen();
  });

  test('resumes the upload for the same user only', async () => {
    const { app, company, getStoredPurchase } = await renderSignOutSheet();
    await confirmSignOut(app, 'Keep and sign out');

    await restartAs(app, company.admin);
    await waitFor(() => expect(app.services.network.requests).toContain('GET /events'));
    expect((await getStoredPurchase()).receipts).toEqual([]);
    await restartAs(app, company.holder);

    await waitFor(async () => expect((await getStoredPurchase()).receipts).toHaveLength(1));
  });

  test('deletes the file when the user discards it', async () => {
    const { app, transaction } = await renderSignOutSheet();

    await confirmSignOut(app, 'Discard and sign out');

    expect(app.services.files.documents.countFiles()).toBe(0);
    expect(app.services.storage.readAllValues()).not.toContain(transaction.id);
  });
});

describe('a comment', () => {
  test('survives a restart as a draft', async () => {
    const { app } = await renderPurchase();
    await enterText('Comment', 'Dinner with the');

    await app.restart();
    await openPurchase();

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Dinner with the');
  });

  test('of 501 characters is kept but cannot be saved', async () => {
    await renderPurchase();

    await enterText('Comment', 'a'.repeat(501));

    expect(await screen.findByText('501 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save comment' })).toBeDisabled();
  });
});
