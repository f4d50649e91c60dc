import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { waitUntilAnnounced } from '../../../test/announcements';
import { createCompanyWithCard } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { tapNotification } from '../../../test/notification-steps';
import { pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

describe('amounts and statuses', () => {
  test.each([
    { originalCurrency: 'JPY', expectedText: '¥1,500' },
    { originalCurrency: 'JOD', expectedText: 'JOD 1.500' },
  ])(
    'shows an original amount of 1500 $originalCurrency as $expectedText',
    async ({ originalCurrency, expectedText }) => {
      const { company, card } = await createCompanyWithCard();
      await server.authorizePayment(card, {
        merchantName: 'Airport Shop',
        originalAmountMinor: 1500,
        originalCurrency,
      });
      await renderApp({ user: company.holder });

      await pressButton(/^Airport Shop/);

      expect(await screen.findByLabelText(`Original amount, ${expectedText}`)).toBeVisible();
    },
  );

  test('shows a refund without a purchase as money back with negative cashback', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.callConsole('POST', '/issuer/refunds', {
      cardId: card.id,
      amountMinor: 30_00,
      merchantName: 'Büro Meister',
    });
    await renderApp({ user: company.holder });

    await pressButton(/^Büro Meister, €30.00, Refund/);

    expect(await screen.findByText('−€0.30 cashback')).toBeVisible();
    expect(screen.getByText('+€30.00')).toBeVisible();
  });

  test('asks for no receipt for a released hold', async () => {
    const { company, card } = await createCompanyWithCard();
    const { issuerRef } = await server.authorizePayment(card);
    await server.callConsole('POST', `/issuer/authorizations/${issuerRef}/reverse`, {});
    await renderApp({ user: company.holder });

    await pressButton(/, Reversed, /);

    await screen.findByText(/Nothing was charged/);
    expect(screen.queryByRole('button', { name: 'Add receipt' })).toBeNull();
  });

  test('announces the settlement of the open transaction', async () => {
    const { company, card } = await createCompanyWithCard();
    const { issuerRef } = await server.authorizePayment(card, { amountMinor: 130_00 });
    await renderApp({ user: company.holder });
    await pressButton(/^Café Einstein/);
    await screen.findByText(/^This amount is reserved/);

    await server.callConsole('POST', `/issuer/authorizations/${issuerRef}/capture`, { amountMinor: 142_50 });

    await waitUntilAnnounced('€142.50, Settled');
  });
});

describe('declines', () => {
  test('explains a decline for the maximum per payment', async () => {
    const { company, card } = await createCompanyWithCard({ maxTransactionMinor: 50_00 });
    await server.authorizePayment(card, { amountMinor: 50_01 });
    await renderApp({ user: company.holder });

    await pressButton(/Declined · maximum/);

    expect(await screen.findByText('Above the maximum per payment')).toBeVisible();
    expect(screen.getByRole('button', { name: 'See spending rules' })).toBeVisible();
  });

  test("explains a decline for the company's credit", async () => {
    const company = await server.createCompany({ creditLimitMinor: 100_00 });
    await server.authorizePayment(await server.issueCard(company), { amountMinor: 100_01 });
    await renderApp({ user: company.holder });

    await pressButton(/Declined · credit/);

    expect(await screen.findByText('Company credit used up')).toBeVisible();
  });

  test('explains a decline by the issuer', async () => {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 1_00 });
    await server.authorizePayment(card, { amountMinor: 2_00 });
    const [decline] = (await server.callApi(company.holder, 'GET', '/transactions')).items;
    // The fake issuer has no decline reason of its own.
    const issuerDecline = { ...decline, declineReason: 'issuer', shortfallMinor: null, receipts: [] };
    const services = createFakeServices();
    services.network.stubResponse(/^GET \/transactions\?/, { items: [issuerDecline], nextCursor: null });
    services.network.stubResponse(new RegExp(`^GET /transactions/${decline.id}`), issuerDecline);
    await renderApp({ user: company.holder, services });

    await pressButton(/Declined · issuer/);

    expect(await screen.findByText('Declined by the card issuer')).toBeVisible();
  });

  test('leads from a decline for the category to the spending rules', async () => {
    const { company, card } = await createCompanyWithCard({ allowedCategories: ['software'] });
    await server.authorizePayment(card, { merchantName: 'Trattoria Sole', mcc: '5812' });
    await renderApp({ user: company.holder });
    await pressButton(/^Trattoria Sole/);
    await screen.findByText('Category not allowed');

    await pressButton('See spending rules');

    expect(await screen.findByRole('heading', { name: 'Allowed categories' })).toBeVisible();
  });
});

test('a link to an unknown transaction offers to go back', async () => {
  const { holder } = (await createCompanyWithCard()).company;
  const app = await renderApp({ user: holder });
  await screen.findByLabelText('Your cards');
  await tapNotification(app.services, {
    user: holder,
    target: { type: 'transaction', transactionId: randomUUID() },
  });

  await pressButton('Go back');

  expect(await screen.findByLabelText('Your cards')).toBeVisible();
});
