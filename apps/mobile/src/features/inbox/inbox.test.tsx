import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCompanyWithCard } from '../../../test/card-steps';
import { tapNotification } from '../../../test/notification-steps';
import { createPdf } from '../../../test/receipt-files';
import { enterText, findButton, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

const PAYMENT = { merchantName: 'Trattoria Luna', amountMinor: 46_00, mcc: '5812' };

async function createAccount({ paymentCount = 0 } = {}) {
  const { company, card } = await createCompanyWithCard();
  for (let index = 0; index < paymentCount; index++) await server.settlePurchase(company, card, PAYMENT);
  return { company, card, user: company.holder };
}

function sendEmail(user, email = {}) {
  return server.callConsole('POST', '/inbound-emails', { userId: user.id, text: 'Total €46.00', ...email });
}

async function renderInboxItem(user, email = {}) {
  await sendEmail(user, email);
  await server.runJobs();
  const app = await renderApp({ user });
  await pressButton('1 receipt in your inbox');
  await pressButton(/^(Trattoria Luna|Receipt), .*(suggestions?|yet|read)$/);
  return app;
}

async function countAttachedReceipts(user) {
  const { items } = await server.callApi(user, 'GET', '/transactions');
  return items.reduce((count, { receiptCount }) => count + receiptCount, 0);
}

describe('scanning', () => {
  async function scanFilesOffline() {
    const { user } = await createAccount();
    const app = await renderApp({ user });
    await screen.findByRole('button', { name: /^Virtual card/ });
    await app.setNetworkMode('offline');
    app.services.filePicker.selectFiles(createPdf(), createPdf());
    await pressButton('Scan a receipt');
    await pressButton(/PDF/);
    await pressButton('2 receipts in your inbox');
    return app;
  }

  test('queues several files while offline', async () => {
    await scanFilesOffline();

    expect(await screen.findAllByRole('button', { name: /Queued$/ })).toHaveLength(2);
  });

  test('uploads the queued files when the connection returns', async () => {
    const app = await scanFilesOffline();

    await app.setNetworkMode('online');

    await waitFor(() => expect(screen.getAllByRole('button', { name: /^Receipt, Added / })).toHaveLength(2));
  });
});

describe('an automatic attachment', () => {
  test('is undone from its notice', async () => {
    const { user } = await createAccount({ paymentCount: 1 });
    await renderApp({ user });
    await screen.findByText('1 receipt missing');
    await sendEmail(user);
    await server.runJobs();
    await screen.findByText('Receipt attached to Trattoria Luna, €46.00');

    await pressButton('Undo');

    await screen.findByText('The receipt is back in your inbox.');
    expect(await countAttachedReceipts(user)).toBe(0);
  });

  test('is listed in the inbox that its notification opens', async () => {
    const { user } = await createAccount({ paymentCount: 1 });
    await sendEmail(user);
    await server.runJobs();
    const app = await renderApp({ user });
    await screen.findByRole('button', { name: /^Virtual card/ });

    await tapNotification(app.services, { user, target: { type: 'inbox' } });

    expect(await screen.findByRole('button', { name: 'Undo for Trattoria Luna, €46.00' })).toBeOnTheScreen();
  });
});

describe('an unmatched receipt', () => {
  test('does not ask for a receipt in the row of a suggestion', async () => {
    const { user } = await createAccount({ paymentCount: 2 });

    await renderInboxItem(user);

    expect(await screen.findAllByRole('button', { name: /^Trattoria Luna, €46.00, Settled/ })).toHaveLength(
      2,
    );
  });

  test('is attached to one of two equal suggestions', async () => {
    const { user } = await createAccount({ paymentCount: 2 });
    await renderInboxItem(user);

    const buttons = await screen.findAllByRole('button', { name: 'Attach to Trattoria Luna, €46.00' });
    await fireEvent.press(buttons[1]);

    await screen.findByText('Nothing to sort');
    expect(await countAttachedReceipts(user)).toBe(1);
  });

  test('is attached to a transaction found by search', async () => {
    const { company, card, user } = await createAccount();
    await server.settlePurchase(company, card, { merchantName: 'Büro Meister', amountMinor: 9_00 });
    await renderInboxItem(user);

    await pressButton(/^Choose (a|another) transaction/);
    await enterText('Search merchants', 'meister');
    await pressButton(/^Büro Meister/);

    expect(await screen.findByText('Receipt attached to Büro Meister, €9.00')).toBeOnTheScreen();
  });

  test('can be viewed while its transaction is chosen', async () => {
    const { user } = await createAccount();
    await renderInboxItem(user);
    await pressButton(/^Choose (a|another) transaction/);

    await pressButton(/^View receipt, /);

    expect(await findButton('Close')).toBeOnTheScreen();
  });

  test('shows progress while it is attached to the chosen transaction', async () => {
    const { company, card, user } = await createAccount();
    await server.settlePurchase(company, card, { merchantName: 'Büro Meister', amountMinor: 9_00 });
    const app = await renderInboxItem(user);
    await pressButton(/^Choose (a|another) transaction/);
    await screen.findByText('Büro Meister');
    await app.setNetworkMode('stalled');

    await pressButton(/^Büro Meister/);

    expect(await screen.findByText('Attaching the receipt…')).toBeOnTheScreen();
  });

  test('says why it could not be read', async () => {
    const { user } = await createAccount();

    await renderInboxItem(user, {
      text: 'Thank you for visiting us, and see you again soon at the harbour.',
    });

    expect(await screen.findByText(/We found no total/)).toBeOnTheScreen();
  });

  test('is marked if it is a duplicate', async () => {
    const { user } = await createAccount();
    const attachments = [{ filename: 'bill.pdf', content: createPdf().content.toString('base64') }];
    await sendEmail(user, { attachments });
    await sendEmail(user, { attachments, subject: 'Once more' });
    await server.runJobs();
    await renderApp({ user });

    await pressButton('2 receipts in your inbox');

    expect(await screen.findByText('Duplicate')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    const { user } = await createAccount();
    await renderInboxItem(user);

    await pressButton('Delete receipt');
    await pressButton('Delete');

    expect(await screen.findByText('Nothing to sort')).toBeOnTheScreen();
  });
});

describe('the forwarding address in Settings', () => {
  async function renderSettings() {
    const { user } = await createAccount();
    const { address } = await server.callApi(user, 'GET', '/me/forwarding-address');
    const app = await renderApp({ user });
    await pressButton('Settings');
    return { app, address };
  }

  test('is copied', async () => {
    const { app, address } = await renderSettings();

    await pressButton('Copy address');

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith(address);
  });

  test('is replaced after a confirmation', async () => {
    const { address } = await renderSettings();

    await pressButton('Replace address');
    await pressButton('Replace');

    await screen.findByText('You have a new address.');
    await waitFor(() => expect(screen.queryByLabelText(address)).toBeNull());
  });
});
