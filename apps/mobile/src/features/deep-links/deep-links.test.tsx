import { APP_SCHEME } from '@corporate-card/core/deep-links';
import { act, screen } from '@testing-library/react-native';
import appConfig from '../../../app.config';
import { createCompanyWithCard, findCardFace } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { pressButton, renderApp } from '../../../test/render-app';
import { createLimitRequest } from '../../../test/request-steps';
import { renderAppWithLock, signInUser, suspendNextPrompt } from '../../../test/sign-in-steps';
import { server } from '../../../test/test-server';

const CARD_BUTTON_NAME = /^Virtual card/;
const EMPTY_INBOX_TITLE = 'Nothing to sort';

function launchAppWithUrl(url, user?) {
  const services = createFakeServices();
  services.deepLinks.emitUrl(url);
  return renderApp({ user, services });
}

function openUrl(app, url) {
  return act(() => app.services.deepLinks.emitUrl(url));
}

test('the native projects register the scheme that the links use', () => {
  expect(appConfig.scheme).toBe(APP_SCHEME);
});

test('a link opens a card on a cold start', async () => {
  const { company, card } = await createCompanyWithCard();

  await launchAppWithUrl(`corporatecard://cards/${card.id}`, company.holder);

  expect(await findCardFace('Active')).toBeOnTheScreen();
});

test('a link opens the missing receipts while the app is running', async () => {
  const { company } = await createCompanyWithCard();
  const app = await renderApp({ user: company.holder });
  await screen.findByRole('button', { name: CARD_BUTTON_NAME });

  await openUrl(app, 'corporatecard://missing-receipts');

  expect(await screen.findByText('All receipts are in')).toBeOnTheScreen();
});

test('a link opens a request', async () => {
  const { company, request } = await createLimitRequest();

  await launchAppWithUrl(`corporatecard://requests/${request.id}`, company.admin);

  expect(await screen.findByText('“Hotel in Oslo”')).toBeOnTheScreen();
});

test('a link opens a transaction without the camera, even if its query names an action', async () => {
  const { company, card } = await createCompanyWithCard();
  const transaction = await server.settlePurchase(company, card);
  const url = `corporatecard://transactions/${transaction.id}?action=add_receipt`;

  const app = await launchAppWithUrl(url, company.holder);

  expect(await screen.findByLabelText('Comment')).toBeOnTheScreen();
  expect(app.services.filePicker.takePhoto).not.toHaveBeenCalled();
});

test('an unknown link opens Home', async () => {
  const { company } = await createCompanyWithCard();

  await launchAppWithUrl('corporatecard://unknown/path', company.holder);

  expect(await screen.findByRole('button', { name: CARD_BUTTON_NAME })).toBeOnTheScreen();
});

test('a link waits for the sign-in', async () => {
  const company = await server.createCompany();
  await launchAppWithUrl('corporatecard://inbox');

  await signInUser(company.holder);
  await pressButton('Use Face ID');

  expect(await screen.findByText(EMPTY_INBOX_TITLE)).toBeOnTheScreen();
});

test('a link waits for the unlock', async () => {
  const { company } = await createCompanyWithCard();
  const app = await renderAppWithLock(company.holder);
  await screen.findByRole('button', { name: CARD_BUTTON_NAME });
  const endPrompt = suspendNextPrompt(app.services.biometrics);

  await app.restart({ whileStopped: () => app.services.deepLinks.emitUrl('corporatecard://inbox') });

  await screen.findByText('Welcome back');
  expect(screen.queryByText(EMPTY_INBOX_TITLE, { includeHiddenElements: true })).toBeNull();
  await endPrompt('success');
  expect(await screen.findByText(EMPTY_INBOX_TITLE)).toBeOnTheScreen();
});
