import { createTestCard, createTestCompany } from '../../support/fixtures.ts';

const PROVISIONING_URL_PATTERN = /\/cards\/.+\/wallet$/;
const PROVISIONING = {
  status: 'available',
  cardBrand: 'Visa',
  primaryAccountIdentifier: null,
  credentials: {},
};

export async function tourWallet({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  let phone = await startApp(company.holder);

  // The fake issuer offers no wallet, so the tour replaces its response.
  async function openSheet(provisioning, walletState = {}) {
    await phone.page.route(PROVISIONING_URL_PATTERN, async (route) =>
      route.fulfill({ response: await route.fetch(), json: provisioning }),
    );
    await phone.page.evaluate((state) => void Object.assign(globalThis.services.wallet, state), walletState);
    await phone.press('wallet:action');
  }

  async function captureSheet(state) {
    await phone.captureScreen('AddToWallet', state);
    await phone.dismissSheet();
    await phone.restoreRequests();
  }

  await phone.press('ui:cardTitles.virtual');
  await phone.stallRequests(PROVISIONING_URL_PATTERN);
  await phone.press('wallet:action');
  await captureSheet('loading');
  await phone.restart();
  await phone.press('ui:cardTitles.virtual');
  await phone.failRequests(PROVISIONING_URL_PATTERN);
  await phone.press('wallet:action');
  await captureSheet('error');
  await phone.press('wallet:action');
  await captureSheet('not offered');
  await openSheet({ status: 'unavailable', reason: 'contact_missing' });
  await captureSheet('no mobile number');
  await openSheet(PROVISIONING, { status: 'nfc_unavailable' });
  await captureSheet('NFC off');
  await openSheet(PROVISIONING, { status: 'already_added' });
  await captureSheet('already added');
  await openSheet(PROVISIONING, { status: 'available', result: 'failed' });
  await phone.captureScreen('AddToWallet');
  await phone.press('wallet:add');
  await captureSheet('failed');
  await openSheet(PROVISIONING, { result: 'added' });
  await phone.press('wallet:add');
  await devConsole.callConsole('POST', `/issuer/cards/${card.id}/wallet`, {});
  await phone.waitForText('wallet:actionAdded');
  await phone.captureScreen('CardDetail', 'added to the wallet');

  phone = await startApp(company.holder);
  await phone.page.evaluate('services.wallet.hasSupport = false');
  await phone.press('ui:cardTitles.virtual');
  await phone.captureScreen('CardDetail', 'phone without a wallet');
}
