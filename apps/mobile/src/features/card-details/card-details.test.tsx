import { screen, waitFor } from '@testing-library/react-native';
import {
  createCompanyWithActivatedCard,
  createCompanyWithCard,
  renderCardDetail,
} from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { tapNotification } from '../../../test/notification-steps';
import { enterText, openTab, pressBack, pressButton, renderApp } from '../../../test/render-app';
import { renderAppWithLock, suspendNextPrompt } from '../../../test/sign-in-steps';
import { server } from '../../../test/test-server';

const CARD_NUMBER_PATTERN = /^\d{4} \d{4} \d{4} \d{4}$/;
const CARD_BUTTON_NAME = /^Virtual card/;

async function renderCardAfterOptIn() {
  const { company, card } = await createCompanyWithCard();
  const app = await renderAppWithLock(company.holder);
  await pressButton(CARD_BUTTON_NAME);
  return { app, company, card, holder: company.holder };
}

async function renderCard(services = createFakeServices()) {
  const { company, card } = await createCompanyWithCard();
  const app = await renderApp({ user: company.holder, services });
  await pressButton(CARD_BUTTON_NAME);
  return { app, card, holder: company.holder };
}

async function revealNumber() {
  await pressButton('Show details');
  const numberText = await screen.findByText(CARD_NUMBER_PATTERN);
  return numberText.props.children.replaceAll(' ', '');
}

async function confirmPassword(password) {
  await enterText('Password', password);
  await pressButton('Continue');
}

function queryCardNumber() {
  return screen.queryByText(CARD_NUMBER_PATTERN, { includeHiddenElements: true });
}

describe('Show details', () => {
  test('acceptance check 12: shows the full number after biometrics and hides it after 30 seconds', async () => {
    const { app, card } = await renderCardAfterOptIn();

    const cardNumber = await revealNumber();

    expect(app.services.biometrics.prompts).toContain('Show your card details');
    expect(cardNumber.slice(-4)).toBe(card.last4);
    app.advanceClock(20_000);
    await screen.findByText(/^Hides in (10|\d) s$/);
    expect(queryCardNumber()).toBeOnTheScreen();
    app.advanceClock(10_000);
    await waitFor(() => expect(queryCardNumber()).toBeNull(), { timeout: 3_000 });
  });

  test('requests nothing when the user cancels the prompt', async () => {
    const { app, card } = await renderCardAfterOptIn();
    const { biometrics, network } = app.services;
    biometrics.nextResults.push('cancelled');

    await pressButton('Show details');
    await waitFor(() => expect(biometrics.nextResults).toEqual([]));
    await screen.findByRole('button', { name: 'Show details', busy: false });

    expect(network.requests).not.toContain(`POST /cards/${card.id}/details`);
  });

  test('is masked after switching tabs and returning after 5 seconds', async () => {
    const { app } = await renderCardAfterOptIn();
    await revealNumber();

    await pressBack();
    await openTab('Transactions');
    app.advanceClock(5_000);
    await openTab('Home');
    await pressButton(CARD_BUTTON_NAME);

    await screen.findByRole('button', { name: 'Show details' });
    expect(queryCardNumber()).toBeNull();
  });

  test('is cleared when another screen opens above the card', async () => {
    await renderCardAfterOptIn();
    await revealNumber();

    await pressButton(/^Spending rules/);

    await waitFor(() => expect(queryCardNumber()).toBeNull(), { timeout: 3_000 });
  });

  test('is cleared when a notification opens another card', async () => {
    const { app, company, holder } = await renderCardAfterOptIn();
    await revealNumber();
    const otherCard = await server.issueCard(company, { label: 'Travel' });

    await tapNotification(app.services, { user: holder, target: { type: 'card', cardId: otherCard.id } });

    await screen.findByRole('img', { name: /Travel/ });
    expect(queryCardNumber()).toBeNull();
  });

  test('is cleared when the user leaves the app', async () => {
    const { app } = await renderCardAfterOptIn();
    await revealNumber();

    await app.setLifecycleState('background');

    expect(queryCardNumber()).toBeNull();
  });

  test('stays hidden when the response arrives after the user has left the app', async () => {
    const { app, card } = await renderCardAfterOptIn();
    const endPrompt = suspendNextPrompt(app.services.biometrics);
    await pressButton('Show details');
    await screen.findByRole('button', { name: 'Show details', busy: true });
    await app.setLifecycleState('background');

    await endPrompt('success');

    await screen.findByRole('button', {
      name: /^(Show|Hide) details/,
      busy: false,
      includeHiddenElements: true,
    });
    expect(app.services.network.requests).toContain(`POST /cards/${card.id}/details`);
    expect(queryCardNumber()).toBeNull();
    expect(screen.queryByText('Hide details', { includeHiddenElements: true })).toBeNull();
  });

  test('stays revealed when a system prompt makes the app inactive', async () => {
    const { app } = await renderCardAfterOptIn();
    await revealNumber();

    await app.setLifecycleState('inactive');
    await app.setLifecycleState('active');

    expect(queryCardNumber()).toBeOnTheScreen();
  });

  test('blocks screenshots for as long as the number is visible', async () => {
    const { screenPrivacy } = (await renderCardAfterOptIn()).app.services;

    await revealNumber();
    expect(screenPrivacy.captureBlockCount).toBe(1);
    await pressButton('Hide details');
    await waitFor(() => expect(screenPrivacy.captureBlockCount).toBe(0));
  });

  test('copies the number without spaces', async () => {
    const { app } = await renderCardAfterOptIn();
    const cardNumber = await revealNumber();

    await pressButton('Copy card number');

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith(cardNumber, { isSensitive: true });
  });

  test('never stores the number', async () => {
    const { app, card } = await renderCardAfterOptIn();
    const cardNumber = await revealNumber();

    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });
    await app.waitUntilStored('Hotel Adlon');

    const { storage, secureStorage } = app.services;
    const storedText = [storage.readAllValues(), ...secureStorage.entries.values()].join('\n');
    expect(storedText.replaceAll(' ', '')).not.toContain(cardNumber);
  });

  test('asks for the password only once on a phone without a stored secret', async () => {
    const { holder } = await renderCard();
    await pressButton('Show details');
    await confirmPassword(holder.password);
    await pressButton('Hide details');

    expect(await revealNumber()).toHaveLength(16);
  });

  test('asks for the password when the server rejects the stored secret', async () => {
    const services = createFakeServices();
    await services.biometrics.writeSecret('secret of an earlier session', { message: '' });
    const { holder } = await renderCard(services);

    await pressButton('Show details');
    await confirmPassword(holder.password);

    expect(await screen.findByText(CARD_NUMBER_PATTERN)).toBeOnTheScreen();
  });

  test('is not offered for a physical card', async () => {
    const { company } = await createCompanyWithActivatedCard();

    await renderCardDetail(company);

    await screen.findByRole('button', { name: 'Add to wallet' });
    expect(screen.queryByRole('button', { name: 'Show details' })).toBeNull();
  });
});
