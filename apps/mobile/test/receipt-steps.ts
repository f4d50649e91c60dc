import { screen } from '@testing-library/react-native';
import { createCompanyWithCard } from './card-steps';
import { createPhoto } from './receipt-files';
import { findButton, pressButton, renderApp } from './render-app';
import { server } from './test-server';

/** Creates a company whose cardholder has one settled purchase of 46.00 at Trattoria Sole. */
export async function createCompanyWithPurchase() {
  const { company, card } = await createCompanyWithCard();
  const payment = { merchantName: 'Trattoria Sole', amountMinor: 46_00, mcc: '5812' };
  return { company, card, transaction: await server.settlePurchase(company, card, payment) };
}

export async function openPurchase() {
  await pressButton(/^Trattoria Sole/);
  await screen.findByText('Receipts');
}

/** Starts the app as the cardholder and opens the Transaction detail of the purchase. */
export async function renderPurchase() {
  const { company, transaction } = await createCompanyWithPurchase();
  const app = await renderApp({ user: company.holder });
  await openPurchase();
  const getStoredPurchase = () => server.callApi(company.holder, 'GET', `/transactions/${transaction.id}`);
  return { app, company, transaction, getStoredPurchase };
}

/** Like `renderPurchase`, then disconnects the phone and adds a photo to the purchase. */
export async function renderQueuedReceipt() {
  const fixture = await renderPurchase();
  await fixture.app.setNetworkMode('offline');
  await addPhoto(fixture.app);
  await findButton('Receipt 1, Queued');
  return fixture;
}

export async function addPhoto(app, photo = createPhoto()) {
  app.services.filePicker.selectFiles(photo);
  await pressButton('Add receipt');
  await pressButton('Take photo');
}

export async function addDocument(app, document) {
  app.services.filePicker.selectFiles(document);
  await pressButton('Add receipt');
  await pressButton(/^Choose a file/);
}
