import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { createCompanyWithCard } from '../../../test/card-steps';
import { createTransactionTarget, tapNotification } from '../../../test/notification-steps';
import { enterText, pressButton } from '../../../test/render-app';
import { renderAppWithLock, suspendNextPrompt } from '../../../test/sign-in-steps';
import { server } from '../../../test/test-server';

const MINUTE_MS = 60_000;
const UNLOCK_PROMPT = 'Unlock the app';
const LOCK_TITLE = 'Welcome back';

async function renderHomeWithLock() {
  const { company, card } = await createCompanyWithCard();
  const transaction = await server.settlePurchase(company, card, { merchantName: 'Café Einstein' });
  const app = await renderAppWithLock(company.holder);
  await screen.findByText('Café Einstein');
  return { app, holder: company.holder, card, transaction, biometrics: app.services.biometrics };
}

async function returnFromBackground(app, durationMs) {
  await app.setLifecycleState('background');
  app.advanceClock(durationMs);
  await app.setLifecycleState('active');
}

test('acceptance check 10: prompts before any data shows after 6 minutes in the background', async () => {
  const { app, biometrics } = await renderHomeWithLock();
  const endPrompt = suspendNextPrompt(biometrics);

  await returnFromBackground(app, 6 * MINUTE_MS);

  expect(screen.queryByText('Café Einstein')).not.toBeOnTheScreen();
  await waitFor(() => expect(biometrics.prompts).toContain(UNLOCK_PROMPT));
  expect(screen.queryByText('Café Einstein')).not.toBeOnTheScreen();
  await endPrompt('success');
  expect(await screen.findByText('Café Einstein')).toBeOnTheScreen();
});

test('announces no payment to a screen reader while the app is locked', async () => {
  const { app, card, biometrics } = await renderHomeWithLock();
  suspendNextPrompt(biometrics);
  await returnFromBackground(app, 6 * MINUTE_MS);
  // Once this row shows, the event stream has reconnected.
  await server.authorizePayment(card, { merchantName: 'Bäckerei Junge' });
  await screen.findByText('Bäckerei Junge', { includeHiddenElements: true });

  await server.authorizePayment(card, { merchantName: 'Taxi Hamburg' });

  await screen.findByText('Taxi Hamburg', { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    expect.stringContaining('Taxi Hamburg'),
  );
});

test('stays unlocked after 4 minutes in the background', async () => {
  const { app } = await renderHomeWithLock();

  await returnFromBackground(app, 4 * MINUTE_MS);

  expect(screen.getByText('Café Einstein')).toBeOnTheScreen();
});

test('locks when the clock was set back in the background', async () => {
  const { app, biometrics } = await renderHomeWithLock();
  biometrics.nextResults.push('cancelled');

  await returnFromBackground(app, -60 * MINUTE_MS);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('mounts no data on a cold start before the unlock', async () => {
  const { app, biometrics } = await renderHomeWithLock();
  await app.waitUntilStored('Café Einstein');
  biometrics.nextResults.push('cancelled');

  await app.restart();

  await screen.findByText(LOCK_TITLE);
  expect(screen.queryByText('Café Einstein', { includeHiddenElements: true })).toBeNull();
});

test('falls back to the password after three failures', async () => {
  const { app, holder, biometrics } = await renderHomeWithLock();
  biometrics.nextResults.push('failure', 'failure', 'failure');
  await app.restart();
  await screen.findByText(/We couldn’t recognise you/);
  await pressButton('Unlock');
  await waitFor(() => expect(biometrics.nextResults).toHaveLength(1));
  await screen.findByText(/We couldn’t recognise you/);
  await pressButton('Unlock');

  await enterText('Password', holder.password);
  await pressButton('Unlock');

  expect(await screen.findByText('Café Einstein')).toBeOnTheScreen();
});

test('returns from the chosen password to the prompt', async () => {
  const { app, biometrics } = await renderHomeWithLock();
  biometrics.nextResults.push('cancelled');
  await app.restart();
  await pressButton('Use password');

  await pressButton('Back');

  expect(await screen.findByText('Café Einstein')).toBeOnTheScreen();
});

test("offers no return to the prompt after the system's lockout", async () => {
  const { app, biometrics } = await renderHomeWithLock();
  biometrics.nextResults.push('unavailable');

  await app.restart();

  await screen.findByText('Enter your password');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('sends a reset link from the lock screen', async () => {
  const { app, biometrics } = await renderHomeWithLock();
  biometrics.nextResults.push('unavailable');
  await app.restart();

  await pressButton('Forgot password?');

  expect(await screen.findByText(/^We emailed you a link/)).toBeOnTheScreen();
});

test('stays locked after a wrong password', async () => {
  const { app, biometrics } = await renderHomeWithLock();
  biometrics.nextResults.push('unavailable');
  await app.restart();

  await enterText('Password', 'not the password');
  await pressButton('Unlock');

  expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  expect(screen.queryByText('Café Einstein')).not.toBeOnTheScreen();
});

test('reports a missing connection apart from the password field', async () => {
  const { app, holder, biometrics } = await renderHomeWithLock();
  biometrics.nextResults.push('unavailable');
  await app.restart();
  await enterText('Password', holder.password);
  await app.setNetworkMode('offline');

  await pressButton('Unlock');

  await screen.findByText('Needs connection');
  expect(screen.queryByHintText('Needs connection')).toBeNull();
});

test('hides the data in the app switcher', async () => {
  const { app } = await renderHomeWithLock();

  await app.setLifecycleState('inactive');

  expect(screen.queryByText('Café Einstein')).not.toBeOnTheScreen();
  expect(app.services.screenPrivacy.isAppSwitcherProtected).toBe(true);
});

test('opens the transaction of a notification after a cold start and the unlock', async () => {
  const { app, holder, transaction, biometrics } = await renderHomeWithLock();
  const target = createTransactionTarget(transaction);
  const endPrompt = suspendNextPrompt(biometrics);

  await app.restart({
    whileStopped: () => tapNotification(app.services, { user: holder, target }),
  });
  await screen.findByText(LOCK_TITLE);
  await endPrompt('success');

  expect(await screen.findByLabelText('Comment')).toBeOnTheScreen();
});

test('opens the camera for Add receipt only after the unlock', async () => {
  const { app, holder, transaction, biometrics } = await renderHomeWithLock();
  const { filePicker } = app.services;
  const target = createTransactionTarget(transaction);
  const endPrompt = suspendNextPrompt(biometrics);
  await app.setLifecycleState('background');
  app.advanceClock(6 * MINUTE_MS);

  await tapNotification(app.services, { user: holder, target, action: 'add_receipt' });
  await app.setLifecycleState('active');

  await waitFor(() => expect(biometrics.prompts).toContain(UNLOCK_PROMPT));
  expect(filePicker.takePhoto).not.toHaveBeenCalled();
  await endPrompt('success');
  await waitFor(() => expect(filePicker.takePhoto).toHaveBeenCalledTimes(1));
});

if (Platform.OS === 'android') {
  test('the back button leaves the locked app instead of closing a hidden screen', async () => {
    const { app, biometrics } = await renderHomeWithLock();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await pressButton('Settings');
    suspendNextPrompt(biometrics);
    await returnFromBackground(app, 6 * MINUTE_MS);
    await screen.findByText(LOCK_TITLE);

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('the back button returns from the chosen password to the prompt', async () => {
    const { app, biometrics } = await renderHomeWithLock();
    biometrics.nextResults.push('cancelled');
    await app.restart();
    await pressButton('Use password');
    biometrics.nextResults.push('success');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Café Einstein')).toBeOnTheScreen();
  });
}
