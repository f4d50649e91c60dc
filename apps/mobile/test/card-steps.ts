import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from './render-app';
import { server } from './test-server';

export const PHYSICAL_CARD = {
  type: 'physical',
  shippingAddress: { line1: 'Elbchaussee 12', postalCode: '22765', city: 'Hamburg', country: 'DE' },
};

/** Creates a company whose cardholder has one card with `cardFields`. */
export async function createCompanyWithCard(cardFields = {}) {
  const company = await server.createCompany();
  const card = await server.issueCard(company, cardFields);
  return { company, card };
}

export async function createCompanyWithActivatedCard() {
  const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
  await server.callApi(company.holder, 'POST', `/cards/${card.id}/activate`, { last4: card.last4 });
  return { company, card };
}

export function getStoredCard({ admin }, card) {
  return server.callApi(admin, 'GET', `/cards/${card.id}`);
}

export async function getLatestCardChange({ admin }, card) {
  return (await server.callApi(admin, 'GET', `/cards/${card.id}/history`)).items[0];
}

export async function listHolderCards({ holder }) {
  return (await server.callApi(holder, 'GET', '/cards')).items;
}

/** Starts the app as the company's cardholder and opens Card detail from Home. */
export async function renderCardDetail(company) {
  const app = await renderApp({ user: company.holder });
  await pressButton(/^(Virtual|Physical) card/);
  await screen.findByRole('img');
  return app;
}

/** Starts the app with an empty feed, and returns once a changed limit has proven that live events arrive. */
export async function renderConnectedHome(company, card) {
  await renderApp({ user: company.holder });
  await screen.findByText('No transactions yet');
  await screen.findByText('€0 / €1,000 this month');
  await server.callApi(company.admin, 'PATCH', `/cards/${card.id}`, { monthlyLimitMinor: 2_000_00 });
  await screen.findByText('€0 / €2,000 this month');
}

/** Waits until the card face shows `status`. */
export function findCardFace(status: string) {
  return screen.findByRole('img', { name: new RegExp(`, ${status}$`) });
}
