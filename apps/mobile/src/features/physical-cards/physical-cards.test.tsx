import { fireEvent, screen } from '@testing-library/react-native';
import { waitUntilAnnounced } from '../../../test/announcements';
import {
  createCompanyWithActivatedCard,
  createCompanyWithCard,
  findCardFace,
  getLatestCardChange,
  getStoredCard,
  PHYSICAL_CARD,
  renderCardDetail,
} from '../../../test/card-steps';
import { enterText, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

function setShipmentStatus(card, status) {
  return server.callConsole('POST', `/issuer/cards/${card.id}/shipment`, { status });
}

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

    await setShipmentStatus(card, 'shipped');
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

    await setShipmentStatus(card, status);

    expect(await findCardFace(expectedStatus)).toBeVisible();
  });

  test('is activated from Home once it is delivered, while another card is in view', async () => {
    const { company } = await createCompanyWithCard();
    const card = await server.issueCard(company, PHYSICAL_CARD);
    await setShipmentStatus(card, 'delivered');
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

    await setShipmentStatus(card, 'failed');

    expect(await screen.findByText(/^Report the card as lost, then order a replacement/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Report stolen or lost' })).toBeEnabled();
  });

  test('is reported as lost in two taps when its delivery fails', async () => {
    const { company, card } = await createCompanyWithCard(PHYSICAL_CARD);
    await setShipmentStatus(card, 'failed');
    await renderCardDetail(company);

    await pressButton('Report as lost');
    await pressButton('Terminate card');

    expect(await screen.findByText('Reported lost')).toBeVisible();
  });

  test('preselects the report reason for a card that never arrived', async () => {
    const { company } = await createCompanyWithCard(PHYSICAL_CARD);
    await renderCardDetail(company);

    await pressButton('Report stolen or lost');

    expect(await screen.findByHintText('It didn’t arrive, or I can’t find it')).toBeChecked();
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

  test('names the second step in the header', async () => {
    const { company } = await createCompanyWithActivatedCard();
    await renderCardDetail(company);
    await pressButton('Set PIN');
    await enterText('Choose a PIN', '7305');

    await pressButton('Continue');

    // The native header receives its title as a prop.
    expect(screen.container.queryAll(({ props }) => props.title === 'Confirm PIN')).toHaveLength(1);
  });

  test('saves the PIN after the holder confirms with the password', async () => {
    const { company, card } = await createCompanyWithActivatedCard();
    await renderCardDetail(company);

    await submitPins('7305', '7305');
    await enterText('Password', company.holder.password);
    await pressButton('Continue');

    await screen.findByText('PIN saved');
    expect(await findCardFace('Active')).toBeVisible();
    expect(await getLatestCardChange(company, card)).toMatchObject({ action: 'card.pin_set' });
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
