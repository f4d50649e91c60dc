import { screen } from '@testing-library/react-native';
import { createCompanyWithCard } from '../../../test/card-steps';
import { openTab, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

async function renderSettledPurchase() {
  const { company, card } = await createCompanyWithCard();
  const purchase = await server.settlePurchase(company, card, {
    amountMinor: 200_00,
    merchantName: 'Lufthansa',
  });
  await renderApp({ user: company.holder });
  const refund = {
    cardId: card.id,
    amountMinor: 200_00,
    merchantName: 'Lufthansa',
    authorizationRef: purchase.issuerRef,
  };
  return { reversePurchase: () => server.callConsole('POST', '/issuer/refunds', refund) };
}

test('acceptance check 9: the detail shows 2.00 cashback on 200.00 until the reversal', async () => {
  const { reversePurchase } = await renderSettledPurchase();
  await pressButton(/^Lufthansa/);
  expect(await screen.findByText('+€2.00 cashback')).toBeVisible();

  await reversePurchase();

  await screen.findByLabelText('Refunded, €200.00');
  expect(screen.queryByText(/cashback$/)).toBeNull();
});

test('acceptance check 9: the month total shows 2.00 cashback on 200.00 until the reversal', async () => {
  const { reversePurchase } = await renderSettledPurchase();
  await openTab('Cashback');
  expect(await screen.findByLabelText(/so far: €2.00\. 1% back/)).toBeVisible();

  await reversePurchase();

  expect(await screen.findByLabelText(/so far: €0.00\./)).toBeVisible();
});

test('gives the credit date of a month that has ended and is not credited yet', async () => {
  await server.setClock('2026-03-20T12:00:00Z');
  const { company, card } = await createCompanyWithCard();
  await server.settlePurchase(company, card, { amountMinor: 500_00 });
  await server.setClock('2026-04-02T12:00:00Z');
  await renderApp({ user: company.holder });

  await openTab('Cashback');

  expect(await screen.findByLabelText('March 2026, €5.00, Scheduled for 5 April')).toBeVisible();
});

test('lists a month as credited after the 5th of the next', async () => {
  await server.setClock('2026-03-20T12:00:00Z');
  const { company, card } = await createCompanyWithCard();
  await server.settlePurchase(company, card, { amountMinor: 500_00 });
  await server.setClock('2026-04-05T12:00:00Z');
  await server.runJobs();
  await renderApp({ user: company.holder });

  await openTab('Cashback');

  expect(await screen.findByLabelText('March 2026, €5.00, Credited 5 April')).toBeVisible();
  expect(screen.getByLabelText('April 2026, €0.00, Accruing')).toBeVisible();
  expect(screen.getByLabelText('Total from your cards, €5.00')).toBeVisible();
});

describe('perks', () => {
  async function renderPerkDetail() {
    await server.callConsole('POST', '/perks/import', {});
    const company = await server.createCompany();
    const { items } = await server.callApi(company.holder, 'GET', '/perks');
    const perk = items.find(({ promoCode, url }) => promoCode && url);
    const app = await renderApp({ user: company.holder });
    await openTab('Cashback');
    await pressButton('Perks');
    await pressButton(`${perk.partnerName}, ${perk.texts.en.title}, ${perk.texts.en.benefit}`);
    return { app, perk };
  }

  test('copies the promo code', async () => {
    const { app, perk } = await renderPerkDetail();

    await pressButton(/^Copy promo code/);

    await screen.findByText('Code copied');
    expect(app.services.clipboard.copyText).toHaveBeenCalledWith(perk.promoCode);
  });

  test("opens the partner's page", async () => {
    const { app, perk } = await renderPerkDetail();

    await pressButton('Go to offer');

    expect(app.services.links.openUrl).toHaveBeenCalledWith(perk.url);
  });
});
