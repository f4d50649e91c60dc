import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderAdminTab, renderEmployeeDetail } from '../../../test/admin-steps';
import { createCompanyWithCard, findCardFace } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { enterText, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

async function listHolderCards({ holder }) {
  return (await server.callApi(holder, 'GET', '/cards')).items;
}

async function chooseOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function turnOnSwitch(name) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);
}

describe('Issue card', () => {
  async function renderIssueForm() {
    const company = await server.createCompany();
    const app = await renderEmployeeDetail(company);
    await pressButton('Issue card, No cards yet');
    await screen.findByDisplayValue('Lena Brandt');
    return { company, app };
  }

  async function renderGermanIssueForm() {
    const company = await server.createCompany();
    await server.callApi(company.admin, 'PATCH', '/me', { locale: 'de' });
    await renderEmployeeDetail(company, { services: createFakeServices({ languageCode: 'de' }) });
    await pressButton('Neue Karte, Noch keine Karten');
    return company;
  }

  test('acceptance check 1: a virtual card with limit 500 appears active for the employee, at 0/500', async () => {
    const company = await server.createCompany();
    await renderAdminTab(company);
    await pressButton('Issue card');
    await pressButton('Holder, Choose');
    await pressButton(/^Lena Brandt, /);
    await enterText('Monthly limit', '500');
    await pressButton('Issue virtual card');
    await screen.findByText('Card issued to Lena Brandt');
    await screen.unmount();

    await renderApp({ user: company.holder });

    expect(
      await screen.findByRole('button', { name: /^Virtual card, ending in \d{4}, Active/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('€0 / €500 this month')).toBeOnTheScreen();
  });

  test("acceptance check 1: the card appears in the employee's open app without a refresh", async () => {
    const company = await server.createCompany();
    await renderApp({ user: company.holder });
    await screen.findByText('No cards yet — your admin can issue one');

    await server.issueCard(company, { monthlyLimitMinor: 500_00 });

    expect(await screen.findByText('€0 / €500 this month', {}, { timeout: 5_000 })).toBeOnTheScreen();
  });

  test('reads the limit 1,500 in English as 150000 minor units', async () => {
    const { company } = await renderIssueForm();

    await enterText('Monthly limit', '1,500');
    await pressButton('Issue virtual card');

    await screen.findByText('Card issued to Lena Brandt');
    expect(await listHolderCards(company)).toMatchObject([{ monthlyLimitMinor: 1500_00 }]);
  });

  test('reads the limit 1.500 in German as 150000 minor units', async () => {
    const company = await renderGermanIssueForm();

    await enterText('Monatslimit', '1.500');
    await pressButton('Virtuelle Karte ausstellen');

    await screen.findByText('Karte für Lena Brandt ausgestellt');
    expect(await listHolderCards(company)).toMatchObject([{ monthlyLimitMinor: 1500_00 }]);
  });

  test('rejects the limit 12,50 in German as not whole', async () => {
    const company = await renderGermanIssueForm();

    await enterText('Monatslimit', '12,50');
    await pressButton('Virtuelle Karte ausstellen');

    expect(await screen.findByText('Gib einen ganzen Betrag ohne Cent ein.')).toBeOnTheScreen();
    expect(await listHolderCards(company)).toEqual([]);
  });

  test('keeps a limit above the maximum as typed and names the maximum', async () => {
    await renderIssueForm();

    await enterText('Monthly limit', '250000');
    await pressButton('Issue virtual card');

    expect(await screen.findByText('Enter at most €100,000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monthly limit')).toHaveDisplayValue('250000');
  });

  test('previews and issues the transliterated name', async () => {
    const { company } = await renderIssueForm();

    await enterText('Name on card', 'Jürgen Weiß');
    expect(screen.getByText('Juergen Weiss')).toBeOnTheScreen();
    await pressButton('Issue virtual card');

    await screen.findByText('Card issued to Lena Brandt');
    expect(await listHolderCards(company)).toMatchObject([{ nameOnCard: 'Juergen Weiss' }]);
  });

  test('asks for a holder', async () => {
    await renderAdminTab(await server.createCompany());
    await pressButton('Issue card');

    await pressButton('Issue virtual card');

    expect(await screen.findByText('Choose who gets the card.')).toBeOnTheScreen();
  });

  test('orders a physical card to the edited address', async () => {
    const { company } = await renderIssueForm();

    await chooseOption('Physical');
    await enterText('Street and number', ' Elbchaussee 5 ');
    await pressButton('Order physical card');

    await screen.findByText('Card ordered for Lena Brandt');
    expect(await listHolderCards(company)).toMatchObject([
      { status: 'requested', shippingAddress: { line1: 'Elbchaussee 5', city: 'Hamburg', country: 'DE' } },
    ]);
  });

  describe('to a US address', () => {
    async function renderUsAddressForm() {
      const { company } = await renderIssueForm();
      await chooseOption('Physical');
      await pressButton('Country, Germany');
      await chooseOption('United States');
      return company;
    }

    test('requires the state', async () => {
      await renderUsAddressForm();
      await screen.findByLabelText('State');

      await pressButton('Order physical card');

      expect(await screen.findByText('Enter a US state, like NY or New York.')).toBeOnTheScreen();
    });

    test('sends the typed state as its abbreviation', async () => {
      const company = await renderUsAddressForm();

      await enterText('State', 'texas');
      await pressButton('Order physical card');

      await screen.findByText('Card ordered for Lena Brandt');
      expect(await listHolderCards(company)).toMatchObject([
        { shippingAddress: { state: 'TX', country: 'US' } },
      ]);
    });
  });

  test('a double tap issues one card', async () => {
    const { company, app } = await renderIssueForm();
    const button = screen.getByRole('button', { name: 'Issue virtual card' });
    const event = { nativeEvent: {}, currentTarget: button, target: button };

    // Both taps arrive before the render that disables the button.
    await act(() => {
      button.props.onClick(event);
      button.props.onClick(event);
    });

    await screen.findByText('Card issued to Lena Brandt');
    expect(app.services.network.requests.filter((request) => request === 'POST /cards')).toHaveLength(2);
    expect(await listHolderCards(company)).toHaveLength(1);
  });

  test('a retry after a lost response issues one card', async () => {
    const { company, app } = await renderIssueForm();
    app.services.network.loseNextResponse(/^POST \/cards$/);
    await pressButton('Issue virtual card');
    await screen.findByText('Needs connection');

    await pressButton('Issue virtual card');

    await screen.findByText('Card issued to Lena Brandt');
    expect(await listHolderCards(company)).toHaveLength(1);
  });

  test('a retry with another limit reports that the first attempt issued the card', async () => {
    const { company, app } = await renderIssueForm();
    app.services.network.loseNextResponse(/^POST \/cards$/);
    await pressButton('Issue virtual card');
    await screen.findByText('Needs connection');

    await pressButton('€1,000');
    await pressButton('Issue virtual card');

    expect(await screen.findByText(/^Your earlier attempt went through/)).toBeOnTheScreen();
    expect(await listHolderCards(company)).toMatchObject([{ monthlyLimitMinor: 500_00 }]);
  });

  test('keeps the typed values when the admin decides against closing the form', async () => {
    await renderIssueForm();
    await enterText('Label', 'Trade fair');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Trade fair');
  });
});

describe("an employee's card", () => {
  /** The card has a limit of 1,000, of which 300 are spent. */
  async function renderEmployeeCard() {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 1000_00 });
    await server.authorizePayment(card, { amountMinor: 300_00 });
    await renderEmployeeDetail(company);
    await pressButton(/^Virtual card, /);
    return { company, card };
  }

  test('a limit below the spend is explained and then blocks payments', async () => {
    const { card } = await renderEmployeeCard();
    await pressButton(/^Edit limit/);

    await enterText('Monthly limit', '200');
    expect(screen.getByText(/^€300\.00 is already spent this month\. Those payments stay/)).toBeOnTheScreen();
    await pressButton('Save limit');

    await screen.findByText('Limit is now €200');
    expect(await server.authorizePayment(card, { amountMinor: 1_00 })).toMatchObject({
      declineReason: 'limit',
    });
  });

  test('a limit for this month leaves the monthly limit unchanged', async () => {
    const { company } = await renderEmployeeCard();
    await pressButton(/^Edit limit/);

    await chooseOption('This month only');
    await pressButton('€5,000');
    await pressButton('Save limit');

    await screen.findByText('€300.00 / €5,000 this month');
    await screen.findByText('Limit is now €5,000');
    expect(await listHolderCards(company)).toMatchObject([
      { monthlyLimitMinor: 1000_00, temporaryLimitMinor: 5000_00 },
    ]);
  });

  test('a temporary limit can be ended', async () => {
    const { company, card } = await renderEmployeeCard();
    await server.callApi(company.admin, 'PATCH', `/cards/${card.id}`, { temporaryLimitMinor: 2000_00 });
    await pressButton('Edit limit, €2,000');

    await pressButton('End temporary limit');

    expect(await screen.findByText('Limit is now €1,000')).toBeOnTheScreen();
  });

  test('saves a maximum per payment and the allowed categories', async () => {
    const { company } = await renderEmployeeCard();
    await pressButton('Spending rules');

    await turnOnSwitch('Maximum per payment');
    await enterText('Maximum amount', '80');
    await turnOnSwitch('Only certain categories');
    await pressButton('Software');
    await pressButton('Save rules');

    await screen.findByText('Spending rules saved');
    expect(await listHolderCards(company)).toMatchObject([
      { maxTransactionMinor: 80_00, allowedCategories: ['software'] },
    ]);
  });

  test('a category restriction needs a category', async () => {
    await renderEmployeeCard();
    await pressButton('Spending rules');

    await turnOnSwitch('Only certain categories');
    await pressButton('Save rules');

    expect(await screen.findByText('Choose at least one category.')).toBeOnTheScreen();
  });

  test('a lock with "Only an admin can unlock" cannot be lifted by the holder', async () => {
    const { company, card } = await renderEmployeeCard();

    await pressButton('Lock');
    await turnOnSwitch('Only an admin can unlock');
    await pressButton('Lock card');

    await findCardFace('Admin lock');
    await expect(server.callApi(company.holder, 'POST', `/cards/${card.id}/unlock`, {})).rejects.toThrow(
      'admin_lock',
    );
  });

  test('a terminated card can be replaced by the admin', async () => {
    const { company, card } = await renderEmployeeCard();

    await pressButton('Terminate');
    await pressButton('Terminate card');
    await findCardFace('Terminated');
    await pressButton('Order a replacement');
    await pressButton('Create new card');

    await screen.findByText('The new card is ready');
    expect(await listHolderCards(company)).toMatchObject([
      { terminatedReason: 'admin' },
      { replacesCardId: card.id },
    ]);
  });

  test('the history shows a change with its old value, new value and actor', async () => {
    const { company, card } = await renderEmployeeCard();
    await pressButton('History');
    await screen.findByText('Card issued');

    await server.callApi(company.admin, 'PATCH', `/cards/${card.id}`, { monthlyLimitMinor: 2500_00 });

    expect(
      await screen.findByLabelText(/^Card changed, Monthly limit: €1,000 → €2,500, Mara Albers/),
    ).toBeOnTheScreen();
  });
});

describe('requests', () => {
  /** The holder requests 800 for a card with a limit of 500. */
  async function createLimitRequest() {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 500_00 });
    const body = {
      id: randomUUID(),
      kind: 'higher_limit',
      cardId: card.id,
      requestedLimitMinor: 800_00,
      reason: 'Hotel in Oslo',
    };
    return { company, request: await server.callApi(company.holder, 'POST', '/requests', body) };
  }

  async function renderFromPush(user, request) {
    const services = createFakeServices();
    services.push.emitResponse({
      action: 'open',
      data: { userId: user.id, target: { type: 'request', requestId: request.id } },
    });
    await renderApp({ user, services });
  }

  test('the push opens the request, and one tap approves it for this month', async () => {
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

  test('approving a card request issues the card', async () => {
    const company = await server.createCompany();
    const body = {
      id: randomUUID(),
      kind: 'new_card',
      cardType: 'virtual',
      cardLabel: 'Design tools',
      requestedLimitMinor: 300_00,
    };
    await renderFromPush(company.admin, await server.callApi(company.holder, 'POST', '/requests', body));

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
});
