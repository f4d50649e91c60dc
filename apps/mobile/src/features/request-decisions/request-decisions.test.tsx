import { screen } from '@testing-library/react-native';
import { renderAdminTab } from '../../../test/admin-steps';
import { listHolderCards } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { tapNotification } from '../../../test/notification-steps';
import { chooseOption, enterText, pressButton, renderApp } from '../../../test/render-app';
import { createLimitRequest, sendRequest } from '../../../test/request-steps';
import { server } from '../../../test/test-server';

async function createCardRequest() {
  const company = await server.createCompany();
  const request = await sendRequest(company, {
    kind: 'new_card',
    cardType: 'virtual',
    cardLabel: 'Design tools',
    requestedLimitMinor: 300_00,
  });
  return { company, request };
}

async function renderFromPush(user, request) {
  const services = createFakeServices();
  await tapNotification(services, { user, target: { type: 'request', requestId: request.id } });
  await renderApp({ user, services });
}

test('one tap after the push approves the requested limit for this month', async () => {
  const { company, request } = await createLimitRequest();
  await renderFromPush(company.admin, request);
  await screen.findByText('“Hotel in Oslo”');

  await pressButton('Approve');

  await screen.findByText('Request approved');
  expect(await listHolderCards(company)).toMatchObject([
    { monthlyLimitMinor: 500_00, temporaryLimitMinor: 800_00 },
  ]);
});

test('a request can be approved permanently with another amount', async () => {
  const { company, request } = await createLimitRequest();
  await renderFromPush(company.admin, request);

  await enterText('New limit', '700');
  await chooseOption('Every month');
  await pressButton('Approve');

  await screen.findByText('Request approved');
  expect(await listHolderCards(company)).toMatchObject([
    { monthlyLimitMinor: 700_00, temporaryLimitMinor: null },
  ]);
});

test('a rejected request leaves the open list and keeps the note', async () => {
  const { company, request } = await createLimitRequest();
  await renderAdminTab(company);
  await pressButton('1 Request');
  await pressButton(/^Lena Brandt, Higher limit, €800/);

  await enterText('Note (optional)', 'Use the hotel invoice');
  await pressButton('Reject');

  await screen.findByText('No open requests');
  expect(await server.callApi(company.holder, 'GET', `/requests/${request.id}`)).toMatchObject({
    status: 'rejected',
    decisionNote: 'Use the hotel invoice',
  });
});

test('the form turns into the outcome when the holder withdraws the request', async () => {
  const { company, request } = await createLimitRequest();
  await renderFromPush(company.admin, request);
  await screen.findByRole('button', { name: 'Approve' });

  await server.callApi(company.holder, 'POST', `/requests/${request.id}/withdraw`, {});

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a card request cannot be approved while the issuer is unavailable', async () => {
  const { company, request } = await createCardRequest();
  await server.setIssuerAvailability('unreachable');

  await renderFromPush(company.admin, request);

  expect(await screen.findByRole('button', { name: 'Approve', disabled: true })).toBeOnTheScreen();
});

test('approving a card request issues the card', async () => {
  const { company, request } = await createCardRequest();
  await renderFromPush(company.admin, request);

  await pressButton('Approve');

  await screen.findByText('Request approved');
  expect(await listHolderCards(company)).toMatchObject([
    { label: 'Design tools', monthlyLimitMinor: 300_00, status: 'active' },
  ]);
});

test("the holder's push opens a rejection with the admin's note", async () => {
  const { company, request } = await createLimitRequest();
  await server.callApi(company.admin, 'POST', `/requests/${request.id}/reject`, { note: 'Next month' });

  await renderFromPush(company.holder, request);

  expect(await screen.findByText('“Next month”')).toBeOnTheScreen();
});
