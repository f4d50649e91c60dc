import { screen } from '@testing-library/react-native';
import { createCompanyWithCard, renderCardDetail } from '../../../test/card-steps';
import { chooseOption, enterText, pressButton, renderApp } from '../../../test/render-app';
import { createLimitRequest } from '../../../test/request-steps';
import { server } from '../../../test/test-server';
import { listSuggestedLimits } from './required-limit';

async function listRequests(company) {
  return (await server.callApi(company.admin, 'GET', '/requests?scope=company')).items;
}

async function decideRequest(company, decision, body) {
  const [request] = await listRequests(company);
  await server.callApi(company.admin, 'POST', `/requests/${request.id}/${decision}`, body);
}

/** Opens the request form from a payment of 20.50 that was declined at 90 of 100. */
async function openFormFromDecline() {
  const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 100_00 });
  await server.authorizePayment(card, { amountMinor: 90_00 });
  await server.authorizePayment(card, { amountMinor: 20_50, merchantName: 'Render Cloud' });
  const app = await renderApp({ user: company.holder });
  await pressButton(/^Render Cloud/);
  await pressButton('Request a higher limit');
  return { company, app };
}

async function sendRequest() {
  await pressButton('Send request');
  await screen.findByText('Request sent to your admin');
}

describe('requesting a higher limit', () => {
  test('prefills the lowest whole limit that covers the declined payment', async () => {
    await openFormFromDecline();

    expect(await screen.findByLabelText('New monthly limit')).toHaveDisplayValue('111');
    expect(screen.getByLabelText('Shortfall for Render Cloud, €10.50')).toBeVisible();
  });

  test('shows the approval live and invites the holder to pay again', async () => {
    const { company } = await openFormFromDecline();
    await sendRequest();
    await screen.findByText('Waiting for your admin');

    await decideRequest(company, 'approve', { duration: 'this_month' });

    expect(await screen.findByText('Approved by Mara Albers')).toBeVisible();
    expect(await screen.findByText('Your limit now covers this amount. You can pay again.')).toBeVisible();
  });

  test("shows a rejection live with the admin's note", async () => {
    const { company } = await openFormFromDecline();
    await sendRequest();

    await decideRequest(company, 'reject', { note: 'Use the team card' });

    expect(await screen.findByText(/“Use the team card”/)).toBeVisible();
  });

  test('shows an earlier rejection on Card detail without an alert', async () => {
    const { company } = await createLimitRequest();
    await decideRequest(company, 'reject', {});

    await renderCardDetail(company);

    expect(await screen.findByText('Request rejected by Mara Albers')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('rejects a limit that is not higher than the current one', async () => {
    await openFormFromDecline();

    await enterText('New monthly limit', '100');
    await pressButton('Send request');

    expect(await screen.findByText('Enter more than your current limit of €100.')).toBeVisible();
  });

  test('creates one request when the first response is lost', async () => {
    const { company, app } = await openFormFromDecline();
    app.services.network.loseNextResponse(/^POST \/requests/);
    await pressButton('Send request');
    await screen.findByText('Needs connection');

    await sendRequest();

    expect(await listRequests(company)).toHaveLength(1);
  });

  test('withdraws an open request from Card detail', async () => {
    const { company } = await createCompanyWithCard();
    await renderCardDetail(company);
    await pressButton('Request a higher limit');
    await sendRequest();

    await pressButton('Withdraw request');

    expect(await screen.findByRole('button', { name: 'Request a higher limit' })).toBeVisible();
    expect(await listRequests(company)).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('suggests no limit above the maximum', () => {
    const card = { effectiveLimitMinor: 90_000_00, spentThisPeriodMinor: 90_000_00 };

    expect(listSuggestedLimits(card, 20_000_00)).toEqual([100_000_00]);
  });
});

describe('requesting a card', () => {
  test('shows the card on Home as soon as the request is approved', async () => {
    const company = await server.createCompany();
    await renderApp({ user: company.holder });
    await screen.findByText('No cards yet — your admin can issue one');
    await pressButton('Request a card');
    await enterText('Monthly limit', '1,500');
    await sendRequest();
    await screen.findByText('Waiting for your admin');

    await decideRequest(company, 'approve', {});

    expect(await screen.findByText('€0 / €1,500 this month')).toBeVisible();
  });

  test('sends the shipping address with a request for a physical card', async () => {
    const { company } = await createCompanyWithCard();
    await renderApp({ user: company.holder });
    await pressButton('Request a card');

    await chooseOption('Physical');
    await enterText(/^Street/, 'Am Sandtorkai 1');
    await sendRequest();

    expect(await listRequests(company)).toMatchObject([
      { cardType: 'physical', shippingAddress: { line1: 'Am Sandtorkai 1' } },
    ]);
  });
});
