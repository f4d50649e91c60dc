import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { waitUntilAnnounced } from '../../../test/announcements';
import {
  createCompanyWithCard,
  findCardFace,
  renderCardDetail,
  SHIPPING_ADDRESS,
} from '../../../test/card-steps';
import { enterText, pressBack, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

const PHYSICAL_CARD = { type: 'physical', shippingAddress: SHIPPING_ADDRESS };

function getStoredCard(company, card) {
  return server.callApi(company.admin, 'GET', `/cards/${card.id}`);
}

async function createCompanyWithActivatedCard() {
  const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
  await server.callApi(company.holder, 'POST', `/cards/${card.id}/activate`, { last4: card.last4 });
  return { company, card };
}

async function reportCard(reason = 'Stolen') {
  await pressButton('Report stolen or lost');
  await userEvent.press(await screen.findByRole('radio', { name: reason }));
  await pressButton('Terminate card');
  await findCardFace('Terminated');
}

describe('locking', () => {
  test('acceptance check 3: a locked card declines a purchase, and Unlock restores it', async () => {
    const { company, card } = await createCompanyWithCard();
    await renderCardDetail(company);

    await pressButton('Lock');
    await screen.findByText('Card locked');
    await findCardFace('Locked');
    await server.authorizePayment(card, { merchantName: 'Café Einstein' });
    await pressButton('Unlock');
    await findCardFace('Active');
    await pressButton('Transactions');

    expect(
      await screen.findByRole('button', { name: /^Café Einstein, €12.50, Declined · locked/ }),
    ).toBeVisible();
    expect(await getStoredCard(company, card)).toMatchObject({ status: 'active' });
  });

  test('acceptance check 4: Lock offline shows "Needs connection" and is not queued', async () => {
    const { company, card } = await createCompanyWithCard();
    const app = await renderCardDetail(company);
    await app.setNetworkMode('offline');

    await pressButton('Lock');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(await findCardFace('Active')).toBeVisible();

    await app.setNetworkMode('online');
    await server.authorizePayment(card, { amountMinor: 5_00 });
    await screen.findByText('€5.00 / €1,000 this month');

    expect(app.services.network.requests).not.toContain(`POST /cards/${card.id}/lock`);
    expect(await getStoredCard(company, card)).toMatchObject({ status: 'active' });
  });

  test('reports a lock that fails after the user has left Card detail', async () => {
    const { company } = await createCompanyWithCard();
    const app = await renderCardDetail(company);
    await app.setNetworkMode('stalled');
    await pressButton('Lock');
    await pressBack();

    await app.setNetworkMode('unreachable');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('plays the success haptic when the lock is confirmed', async () => {
    const { company } = await createCompanyWithCard();
    const app = await renderCardDetail(company);

    await pressButton('Lock');

    await waitFor(() => expect(app.services.haptics.play).toHaveBeenCalledWith('success'));
  });

  test('plays one error haptic when the lock fails', async () => {
    const { company } = await createCompanyWithCard();
    const app = await renderCardDetail(company);
    await app.setNetworkMode('offline');

    await pressButton('Lock');

    await screen.findByText('Needs connection');
    await waitFor(() => expect(app.services.haptics.play.mock.calls).toEqual([['error']]));
  });

  test('disables Unlock when an admin sets an admin-only lock', async () => {
    const { company, card } = await createCompanyWithCard();
    await renderCardDetail(company);

    await server.callApi(company.admin, 'POST', `/cards/${card.id}/lock`, { isAdminLock: true });

    expect(await screen.findByText('Only an admin can unlock this card.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  test('shows a lock that the issuer did not confirm as unconfirmed', async () => {
    const { company } = await createCompanyWithCard();
    const app = await renderCardDetail(company);
    await waitFor(() => expect(app.services.network.requests).toContain('GET /issuer/status'));
    await server.callApi(company.holder, 'GET', '/issuer/status');
    await server.setIssuerAvailability('unreachable');

    await pressButton('Lock');

    expect(await screen.findByText('Not confirmed yet')).toBeVisible();
    expect(screen.getByText('The issuer hasn’t confirmed the lock yet.')).toBeOnTheScreen();
    expect(screen.queryByText('Card locked')).toBeNull();
  });
});

describe('reporting', () => {
  test('acceptance check 5: Report stolen terminates the card for good and is audited', async () => {
    const { company, card } = await createCompanyWithCard();
    await renderCardDetail(company);

    await reportCard('Stolen');

    expect(screen.queryByRole('button', { name: /^(Lock|Unlock)$/ })).toBeNull();
    const history = await server.callApi(company.admin, 'GET', `/cards/${card.id}/history`);
    expect(history.items[0]).toMatchObject({
      action: 'card.terminated',
      actorId: company.holder.id,
      newValues: { terminatedReason: 'stolen' },
    });
    await expect(server.callApi(company.holder, 'POST', `/cards/${card.id}/unlock`, {})).rejects.toThrow(
      'card_terminated',
    );
  });

  test('keeps the sheet open with "Needs connection" offline', async () => {
    const { company, card } = await createCompanyWithCard();
    const app = await renderCardDetail(company);
    await app.setNetworkMode('offline');

    await pressButton('Report stolen or lost');
    await pressButton('Terminate card');

    expect(await screen.findByRole('alert', { name: 'Needs connection' })).toBeVisible();
    expect(await getStoredCard(company, card)).toMatchObject({ status: 'active' });
  });

  test('reports a termination that fails after the user has swiped the sheet away', async () => {
    const { company } = await createCompanyWithCard();
    const app = await renderCardDetail(company);
    await app.setNetworkMode('stalled');
    await pressButton('Report stolen or lost');
    await pressButton('Terminate card');
    await pressBack();

    await app.setNetworkMode('unreachable');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('only offers a replacement after a locked card is reported', async () => {
    const { company, card } = await createCompanyWithActivatedCard();
    await server.callApi(company.holder, 'POST', `/cards/${card.id}/lock`, {});
    await renderCardDetail(company);

    await reportCard('Lost');

    expect(screen.getByText('Reported lost')).toBeVisible();
    expect(screen.getAllByText(/replacement|new card/i)).toEqual([screen.getByText('Order a replacement')]);
    expect(await getStoredCard(company, card)).toMatchObject({ replacementCardId: null });
  });

  test('sends the replacement to the address that the holder confirms', async () => {
    const { company } = await createCompanyWithActivatedCard();
    await renderCardDetail(company);
    await reportCard();

    await pressButton('Order a replacement');
    await enterText(/^Street/, 'Am Sandtorkai 1');
    await pressButton('Send to this address');
    await pressButton('View the new card');

    expect(await screen.findByText('Am Sandtorkai 1, 22765 Hamburg')).toBeVisible();
  });

  test('replaces a virtual card with one that is active at once', async () => {
    const { company } = await createCompanyWithCard();
    await renderCardDetail(company);
    await reportCard();

    await pressButton('Order a replacement');
    await pressButton('Create new card');
    await pressButton('View the new card');

    expect(await findCardFace('Active')).toBeVisible();
  });

  test('offers the holder no replacement for a card that an admin terminated', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.callApi(company.admin, 'POST', `/cards/${card.id}/terminate`, { reason: 'admin' });

    await renderCardDetail(company);

    expect(screen.getByText('Terminated by an admin')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Order a replacement' })).toBeNull();
  });
});

describe('a requested physical card', () => {
  test('hides the digits that activate it', async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);

    await renderCardDetail(company);

    expect(screen.getByText('•••• ••••')).toBeVisible();
    expect(screen.queryByText(`•••• ${card.last4}`, { includeHiddenElements: true })).toBeNull();
  });

  test('links to the tracking page once it ships', async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    const app = await renderCardDetail(company);

    await server.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status: 'shipped' });
    await pressButton('Track shipment');

    const { shipment } = await getStoredCard(company, card);
    expect(app.services.links.openUrl).toHaveBeenCalledWith(shipment.trackingUrl);
  });

  test.each([
    { status: 'shipped', expectedStatus: 'Shipped' },
    { status: 'delivered', expectedStatus: 'Delivered' },
    { status: 'failed', expectedStatus: 'Not delivered' },
  ])('shows a $status shipment as "$expectedStatus" on its face', async ({ status, expectedStatus }) => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    await renderCardDetail(company);

    await server.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status });

    expect(await findCardFace(expectedStatus)).toBeVisible();
  });

  test('is activated from Home once it is delivered, while another card is in view', async () => {
    const { company } = await createCompanyWithCard();
    const card = await server.issueCard(company, PHYSICAL_CARD);
    await server.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status: 'delivered' });
    await renderApp({ user: company.holder });

    await pressButton('Activate your new card');
    await enterText('Last four digits', card.last4);
    await pressButton('Activate');

    expect(await screen.findByRole('button', { name: /^Physical card, .*, Active$/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Activate your new card' })).toBeNull();
  });

  test('names the next step when its delivery fails', async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    await renderCardDetail(company);

    await server.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status: 'failed' });

    expect(await screen.findByText(/^Report the card as lost, then order a replacement/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Report stolen or lost' })).toBeEnabled();
  });

  test('is reported as lost in two taps when its delivery fails', async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    await server.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status: 'failed' });
    await renderCardDetail(company);

    await pressButton('Report as lost');
    await pressButton('Terminate card');

    expect(await screen.findByText('Reported lost')).toBeVisible();
  });

  test('becomes active with its last four digits', async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    await renderCardDetail(company);

    await pressButton('Activate card');
    await enterText('Last four digits', card.last4);
    await pressButton('Activate');

    expect(await findCardFace('Active')).toBeVisible();
  });

  test("is activated with the keypad's return key", async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    await renderCardDetail(company);
    await pressButton('Activate card');
    await enterText('Last four digits', card.last4);

    await fireEvent(screen.getByLabelText('Last four digits'), 'submitEditing');

    expect(await findCardFace('Active')).toBeVisible();
  });

  test('tells a screen reader which delivery steps are done', async () => {
    await renderCardDetail((await createCompanyWithCard(PHYSICAL_CARD)).company);

    expect(screen.getByLabelText(/^Ordered, .*, done$/)).toBeVisible();
    expect(screen.getByLabelText(/^Being printed, .*, not done yet$/)).toBeVisible();
  });

  test('rejects other digits with the reason', async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    await renderCardDetail(company);

    await pressButton('Activate card');
    await enterText('Last four digits', card.last4 === '0000' ? '0001' : '0000');
    await pressButton('Activate');

    expect(await screen.findByText('These digits don’t match your card.')).toBeVisible();
  });
});

describe('setting the PIN', () => {
  async function submitPins(pin: string, repeatedPin: string) {
    await pressButton('Set PIN');
    await enterText('Choose a PIN', pin);
    await pressButton('Continue');
    await enterText('Repeat your PIN', repeatedPin);
    await pressButton('Save PIN');
  }

  test('saves the PIN after the holder confirms with the password', async () => {
    const { company, card } = await createCompanyWithActivatedCard();
    await renderCardDetail(company);

    await submitPins('7305', '7305');
    await enterText('Password', company.holder.password);
    await pressButton('Continue');

    await screen.findByText('PIN saved');
    expect(await findCardFace('Active')).toBeVisible();
    const history = await server.callApi(company.admin, 'GET', `/cards/${card.id}/history`);
    expect(history.items[0]).toMatchObject({ action: 'card.pin_set' });
  });

  test('announces the second step', async () => {
    await renderCardDetail((await createCompanyWithActivatedCard()).company);
    await pressButton('Set PIN');
    await enterText('Choose a PIN', '7305');

    await pressButton('Continue');

    await waitUntilAnnounced('Repeat your PIN');
  });

  test('starts again when the repeated PIN differs', async () => {
    const { company } = await createCompanyWithActivatedCard();
    await renderCardDetail(company);

    await submitPins('7305', '7350');

    expect(await screen.findByText('The PINs didn’t match. Start again.')).toBeVisible();
    expect(screen.getByLabelText('Choose a PIN')).toHaveDisplayValue('');
  });
});

describe('limits and rules', () => {
  test('shows by how much the spend exceeds a lowered limit', async () => {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 500_00 });
    await server.authorizePayment(card, { amountMinor: 130_50 });
    await renderApp({ user: company.holder });

    await server.callApi(company.admin, 'PATCH', `/cards/${card.id}`, { monthlyLimitMinor: 100_00 });

    expect(await screen.findByText('€30.50 over the limit')).toBeVisible();
  });

  test('shows the holder the spending rules', async () => {
    const { company } = await createCompanyWithCard({
      maxTransactionMinor: 50_00,
      allowedCategories: ['software'],
    });
    await renderCardDetail(company);

    await pressButton('Spending rules, Software only');

    expect(await screen.findByLabelText('Per payment, €50')).toBeVisible();
    expect(screen.getByLabelText('Software')).toBeVisible();
  });
});

test('disables card actions with the reason while the issuer is unreachable', async () => {
  const { company } = await createCompanyWithCard();
  await server.setIssuerAvailability('unreachable');

  await renderCardDetail(company);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Lock' })).toBeDisabled());
  expect(
    screen.getByRole('button', { name: /^Report stolen or lost, The card issuer isn’t responding/ }),
  ).toBeDisabled();
  expect(await findCardFace('Active')).toBeVisible();
});
