import { screen } from '@testing-library/react-native';
import { createCompanyWithCard } from './card-steps';
import { createFakeServices } from './fake-services';
import { pressButton, renderApp } from './render-app';
import { server } from './test-server';

/** Starts the app as a cardholder with one card and one settled purchase, at Café Einstein. */
export async function renderHome(services = createFakeServices()) {
  const { company, card } = await createCompanyWithCard();
  const transaction = await server.settlePurchase(company, card, { merchantName: 'Café Einstein' });
  const app = await renderApp({ user: company.holder, services });
  await screen.findByText('Café Einstein');
  return { app, company, holder: company.holder, card, transaction };
}

export async function renderSettings(services?) {
  const fixture = await renderHome(services);
  await pressButton('Settings');
  return fixture;
}

export async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Work email');
}

export function getProfile(user) {
  return server.callApi(user, 'GET', '/me');
}

export async function countOtherDevices(user) {
  const { items } = await server.callApi(user, 'GET', '/devices');
  return items.filter((device) => !device.isCurrent).length;
}
