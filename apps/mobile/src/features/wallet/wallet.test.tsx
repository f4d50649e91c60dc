import { screen } from '@testing-library/react-native';
import { createCompanyWithCard } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

const ADD_BUTTON_NAME = /^Add to (Apple|Google) Wallet$/;
const PROVISIONING = {
  status: 'available',
  cardBrand: 'Visa',
  primaryAccountIdentifier: null,
  credentials: {},
};

/** Without `provisioning`, the fake issuer responds that it offers no wallet. */
async function renderCard({ walletState = {}, provisioning = undefined } = {}) {
  const { company, card } = await createCompanyWithCard();
  const services = createFakeServices();
  Object.assign(services.wallet, walletState);
  if (provisioning) services.network.stubResponse(/^POST \/cards\/.+\/wallet/, provisioning);
  await renderApp({ user: company.holder, services });
  await pressButton(/^Virtual card/);
  return { services, card, holder: company.holder };
}

async function renderWalletSheet(walletState) {
  const { services } = await renderCard({ walletState, provisioning: PROVISIONING });
  await pressButton('Add to wallet');
  return services;
}

test('hides the action on a phone that cannot add cards', async () => {
  await renderCard({ walletState: { hasSupport: false } });

  await screen.findByRole('button', { name: 'Show details' });

  expect(screen.queryByRole('button', { name: 'Add to wallet' })).toBeNull();
});

test('disables the action for a locked card', async () => {
  const { card, holder } = await renderCard();

  await server.callApi(holder, 'POST', `/cards/${card.id}/lock`, {});

  expect(await screen.findByRole('button', { name: 'Add to wallet', disabled: true })).toBeOnTheScreen();
});

test('gives the reason when the issuer offers no wallet', async () => {
  await renderCard();

  await pressButton('Add to wallet');

  expect(await screen.findByText('The card issuer doesn’t offer wallets for this card.')).toBeOnTheScreen();
});

test('does not promise contactless payment when the issuer offers no wallet', async () => {
  await renderCard();

  await pressButton('Add to wallet');

  await screen.findByText('The card issuer doesn’t offer wallets for this card.');
  expect(screen.queryByText('Pay contactless with your phone.')).toBeNull();
});

test('leads to the personal details when the issuer needs a mobile number', async () => {
  await renderCard({ provisioning: { status: 'unavailable', reason: 'contact_missing' } });
  await pressButton('Add to wallet');

  await pressButton('Add mobile number');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('offers the button after the user has turned NFC on', async () => {
  const { wallet } = await renderWalletSheet({ status: 'nfc_unavailable' });
  await screen.findByText(/^Paying with your phone needs NFC/);

  wallet.status = 'available';
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: ADD_BUTTON_NAME })).toBeOnTheScreen();
});

test('offers no button for a card that is already in the wallet', async () => {
  await renderWalletSheet({ status: 'already_added' });

  await screen.findByText(/^This card is already in/);

  expect(screen.queryByRole('button', { name: ADD_BUTTON_NAME })).toBeNull();
});

test('confirms that the card was added', async () => {
  await renderWalletSheet({ result: 'added' });

  await pressButton(ADD_BUTTON_NAME);

  expect(await screen.findByText(/^Added to (Apple|Google) Wallet$/)).toBeOnTheScreen();
});

test('shows that adding failed', async () => {
  await renderWalletSheet({ result: 'failed' });

  await pressButton(ADD_BUTTON_NAME);

  expect(await screen.findByText('The card wasn’t added. Try again.')).toBeOnTheScreen();
});
