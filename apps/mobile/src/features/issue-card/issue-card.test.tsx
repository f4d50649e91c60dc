import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { renderAdminTab, renderEmployeeDetail } from '../../../test/admin-steps';
import { listHolderCards } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { chooseOption, enterText, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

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

test('previews the transliterated name', async () => {
  await renderIssueForm();

  await enterText('Name on card', 'Jürgen Weiß');

  expect(screen.getByText('Printed as “Juergen Weiss”')).toBeOnTheScreen();
});

test('issues the card with the transliterated name', async () => {
  const { company } = await renderIssueForm();

  await enterText('Name on card', 'Jürgen Weiß');
  await pressButton('Issue virtual card');

  await screen.findByText('Card issued to Lena Brandt');
  expect(await listHolderCards(company)).toMatchObject([{ nameOnCard: 'Juergen Weiss' }]);
});

test('asks for a holder', async () => {
  await renderAdminTab(await server.createCompany());

  await pressButton('Issue card');

  expect(await screen.findByText('Choose who gets the card.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Issue virtual card' })).toBeDisabled();
});

test('focuses the first invalid field when the holder was chosen in the form', async () => {
  await renderAdminTab(await server.createCompany());
  await pressButton('Issue card');
  await pressButton('Holder, Choose');
  await pressButton(/^Lena Brandt, /);
  await enterText('Name on card', '');
  await enterText('Monthly limit', '0');

  await pressButton('Issue virtual card');

  await screen.findByText('Enter at least €1.');
  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Name on card');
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

test('the list of countries starts with the selected one', async () => {
  await renderIssueForm();
  await chooseOption('Physical');

  await pressButton('Country, Germany');

  const [firstOption] = within(await screen.findByLabelText('Country')).getAllByRole('radio');
  expect(firstOption).toHaveAccessibleName('Germany');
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

if (Platform.OS === 'android') {
  test('the back button asks before it discards typed values', async () => {
    await renderIssueForm();
    await enterText('Label', 'Trade fair');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
}
