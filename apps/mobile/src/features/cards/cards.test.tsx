import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  createCompanyWithActivatedCard,
  createCompanyWithCard,
  findCardFace,
  getLatestCardChange,
  getStoredCard,
  renderCardDetail,
} from '../../../test/card-steps';
import { chooseOption, enterText, pressBack, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

async function reportCard(reason = 'Stolen') {
  await pressButton('Report stolen or lost');
  await chooseOption(reason);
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
    expect(await getLatestCardChange(company, card)).toMatchObject({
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

  test('scrolls the sheet to its end when an error appears', async () => {
    const app = await renderCardDetail((await createCompanyWithCard()).company);
    await app.setNetworkMode('offline');
    await pressButton('Report stolen or lost');
    const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();

    await pressButton('Terminate card');
    await screen.findByRole('alert', { name: 'Needs connection' });
    const [sheet] = screen.container.queryAll(({ props }) => props.persistentScrollbar);
    await fireEvent(sheet, 'contentSizeChange');

    expect(scrollToEnd).toHaveBeenCalledTimes(1);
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

    expect(await screen.findByText('Reported lost')).toBeVisible();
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

describe('limits and rules', () => {
  test('shows by how much the spend exceeds a lowered limit', async () => {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 500_00 });
    await server.authorizePayment(card, { amountMinor: 130_50 });
    await renderApp({ user: company.holder });

    await server.callApi(company.admin, 'PATCH', `/cards/${card.id}`, { monthlyLimitMinor: 100_00 });

    expect(await screen.findByText('€30.50 over the limit')).toBeVisible();
  });

  test('names the only allowed category in the menu', async () => {
    const { company } = await createCompanyWithCard({ allowedCategories: ['software'] });

    await renderCardDetail(company);

    expect(await screen.findByRole('button', { name: 'Spending rules, Software only' })).toBeVisible();
  });

  test('shows the holder the spending rules', async () => {
    const { company } = await createCompanyWithCard({
      maxTransactionMinor: 50_00,
      allowedCategories: ['software'],
    });
    await renderCardDetail(company);

    await pressButton('Spending rules, 2 rules');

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
