import { screen } from '@testing-library/react-native';
import { createTransactionTarget, tapNotification } from '../../../test/notification-steps';
import { createCompanyWithPurchase, renderPurchase } from '../../../test/receipt-steps';
import { enterText, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

describe('the lost receipt form', () => {
  async function fillInForm() {
    const fixture = await renderPurchase();
    await pressButton(/^Lost receipt/);
    await enterText('What did you buy, and what for?', 'Lunch at the trade fair');
    await enterText('Merchant’s address', 'Hafenweg 3, Hamburg');
    return fixture;
  }

  test('completes the transaction', async () => {
    const { getStoredPurchase } = await fillInForm();

    await pressButton('Save declaration');

    await screen.findByText('Lost receipt declaration');
    expect(await getStoredPurchase()).toMatchObject({ isReceiptMissing: false });
  });

  test('marks the row of the transaction', async () => {
    await fillInForm();

    await pressButton('Save declaration');

    const rowLabel = /^Trattoria Sole, €46.00, Declaration/;
    expect(await screen.findByLabelText(rowLabel, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('keeps the text when saving fails', async () => {
    const { app } = await fillInForm();
    await app.setNetworkMode('offline');

    await pressButton('Save declaration');

    await screen.findByRole('alert');
    expect(screen.getByDisplayValue('Lunch at the trade fair')).toBeOnTheScreen();
  });

  test('asks before it discards the text', async () => {
    await fillInForm();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('an admin sees that a receipt is a declaration', async () => {
  const { company, transaction } = await createCompanyWithPurchase();
  const declaration = {
    transactionId: transaction.id,
    description: 'Lunch',
    payeeAddress: 'Kiel',
    reason: 'lost',
  };
  await server.callApi(
    company.holder,
    'PUT',
    `/lost-receipt-declarations/${crypto.randomUUID()}`,
    declaration,
  );
  const app = await renderApp({ user: company.admin });
  await screen.findByRole('button', { name: 'Scan a receipt' });

  await tapNotification(app.services, { user: company.admin, target: createTransactionTarget(transaction) });

  expect(await screen.findByText('Lost receipt declaration')).toBeOnTheScreen();
});

describe('the business meal form', () => {
  async function fillInForm(tip) {
    const fixture = await renderPurchase();
    await pressButton(/^Business meal/);
    await enterText('Occasion', 'Contract renewal');
    await enterText('Restaurant’s address', 'Hafenweg 3, Hamburg');
    await enterText('Guest 1', 'Jonas Weber, Elbwerk');
    await enterText(/^Tip in EUR/, tip);
    return fixture;
  }

  test('adds a record that does not replace the receipt', async () => {
    const { getStoredPurchase } = await fillInForm('4,50');

    await pressButton('Save meal record');

    await screen.findByText('Meal record attached');
    expect(await getStoredPurchase()).toMatchObject({
      isReceiptMissing: true,
      receipts: [{ kind: 'business_meal_record' }],
    });
  });

  test('rejects a tip as high as the payment', async () => {
    await fillInForm('46');

    await pressButton('Save meal record');

    expect(await screen.findByText('Enter only the tip. It’s less than €46.00.')).toBeOnTheScreen();
  });
});
