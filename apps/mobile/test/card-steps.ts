import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from './render-app';
import { server } from './test-server';

export const SHIPPING_ADDRESS = {
  line1: 'Elbchaussee 12',
  postalCode: '22765',
  city: 'Hamburg',
  country: 'DE',
};

/** Creates a company whose cardholder has one card with `cardFields`. */
export async function createCompanyWithCard(cardFields = {}) {
  const company = await server.createCompany();
  const card = await server.issueCard(company, cardFields);
  return { company, card };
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

/** Waits until the card face shows `status`. */
export function findCardFace(status: string) {
  return screen.findByRole('img', { name: new RegExp(`, ${status}$`) });
}
