import { screen } from '@testing-library/react-native';
import { renderEmployeeDetail, updateHolder } from '../../../test/admin-steps';
import { createCompanyWithCard, findCardFace, listHolderCards } from '../../../test/card-steps';
import { chooseOption, enterText, pressButton, setSwitch } from '../../../test/render-app';
import { server } from '../../../test/test-server';

/** The card has a limit of 1,000, of which 300 are spent. */
async function renderEmployeeCard() {
  const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 1000_00 });
  await server.authorizePayment(card, { amountMinor: 300_00 });
  await renderEmployeeDetail(company);
  await pressButton(/^Virtual card, /);
  return { company, card };
}

test('the form explains a limit below the spend', async () => {
  await renderEmployeeCard();
  await pressButton('Edit limit');

  await enterText('Monthly limit', '200');

  expect(screen.getByText(/^€300\.00 is already spent this month\. Those payments stay/)).toBeOnTheScreen();
});

test('a limit below the spend blocks payments', async () => {
  const { card } = await renderEmployeeCard();
  await pressButton('Edit limit');

  await enterText('Monthly limit', '200');
  await pressButton('Save limit');

  await screen.findByText('Limit is now €200');
  expect(await server.authorizePayment(card, { amountMinor: 1_00 })).toMatchObject({
    declineReason: 'limit',
  });
});

test('a limit for this month leaves the monthly limit unchanged', async () => {
  const { company } = await renderEmployeeCard();
  await pressButton('Edit limit');

  await chooseOption('This month only');
  await pressButton('€5,000');
  await pressButton('Save limit');

  await screen.findByText('€300.00 / €5,000 this month');
  await screen.findByText(/^Limit is €5,000 until \d+\s\w+$/);
  expect(await listHolderCards(company)).toMatchObject([
    { monthlyLimitMinor: 1000_00, temporaryLimitMinor: 5000_00 },
  ]);
});

test('a temporary limit can be ended', async () => {
  const { company, card } = await renderEmployeeCard();
  await server.callApi(company.admin, 'PATCH', `/cards/${card.id}`, { temporaryLimitMinor: 2000_00 });
  await screen.findByText('€300.00 / €2,000 this month');
  await pressButton('Edit limit');

  await pressButton('End temporary limit');

  expect(await screen.findByText('Limit is now €1,000')).toBeOnTheScreen();
});

test('saves a maximum per payment and the allowed categories', async () => {
  const { company } = await renderEmployeeCard();
  await pressButton('Spending rules');

  await setSwitch('Maximum per payment', true);
  await enterText('Maximum amount', '80');
  await setSwitch('Only certain categories', true);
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

  await setSwitch('Only certain categories', true);

  expect(await screen.findByText('Choose at least one category.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save rules' })).toBeDisabled();
});

test('a lock with "Only an admin can unlock" cannot be lifted by the holder', async () => {
  const { company, card } = await renderEmployeeCard();

  await pressButton('Lock');
  await setSwitch('Only an admin can unlock', true);
  await pressButton('Lock card');

  await findCardFace('Admin lock');
  await expect(server.callApi(company.holder, 'POST', `/cards/${card.id}/unlock`, {})).rejects.toThrow(
    'admin_lock',
  );
});

test('a terminated card can be replaced by the admin', async () => {
  const { company, card } = await renderEmployeeCard();

  await pressButton('Terminate card');
  await screen.findByText(/^The card stops working at once/);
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

describe("a disabled employee's card", () => {
  async function renderDisabledHolderCard({ isTerminated = false } = {}) {
    const { company, card } = await createCompanyWithCard();
    const { admin } = company;
    if (isTerminated) await server.callApi(admin, 'POST', `/cards/${card.id}/terminate`, { reason: 'admin' });
    await updateHolder(company, { status: 'disabled' });
    await renderEmployeeDetail(company);
    await pressButton(/^Virtual card, /);
  }

  test('an active card says that its payments are declined', async () => {
    await renderDisabledHolderCard();

    expect(await screen.findByText(/because the account of Lena Brandt is disabled/)).toBeOnTheScreen();
  });

  test('a terminated card offers no replacement', async () => {
    await renderDisabledHolderCard({ isTerminated: true });

    await screen.findByText('Terminated by an admin');
    expect(screen.queryByRole('button', { name: 'Order a replacement' })).toBeNull();
  });
});
