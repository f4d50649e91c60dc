import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fake-services';
import { enterText, pressButton, setSwitch } from '../../../test/render-app';
import {
  countOtherDevices,
  getProfile,
  openSettings,
  renderHome,
  signOut,
} from '../../../test/settings-steps';
import { server } from '../../../test/test-server';

const PUSH_REGISTRATION_REQUEST = 'PUT /devices/push-token';

async function listPushTexts(user) {
  await server.runJobs();
  const pushes = await server.callConsole('GET', `/pushes?userId=${user.id}`);
  return pushes.items.map((push) => `${push.title} ${push.body}`);
}

async function waitForPushRegistration({ storage, push }) {
  await waitFor(() => expect(storage.readAllValues()).toContain(push.token));
}

describe('delivery', () => {
  test('a payment is pushed to the registered phone', async () => {
    const { app, holder, card } = await renderHome();
    await waitForPushRegistration(app.services);

    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect((await listPushTexts(holder)).join()).toContain('Hotel Adlon');
  });

  test('the Payments switch stops the payment notifications', async () => {
    const { app, holder, card } = await openSettings();
    await waitForPushRegistration(app.services);
    await pressButton('Notifications');

    await setSwitch('Payments', false);
    await waitFor(async () => expect((await getProfile(holder)).notificationSettings.payments).toBe(false));
    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect((await listPushTexts(holder)).join()).not.toContain('Hotel Adlon');
  });

  test('a switch returns to its saved value when offline', async () => {
    const { app } = await openSettings();
    await pressButton('Notifications');
    await app.setNetworkMode('offline');

    await setSwitch('Payments', false);

    await screen.findByText('Needs connection');
    expect(screen.getByRole('switch', { name: 'Payments' })).toBeChecked();
  });

  test('a denied permission links to the system settings and registers nothing', async () => {
    const services = createFakeServices();
    services.push.requestedPermission = 'denied';
    await openSettings(services);
    await pressButton('Notifications');

    await pressButton('Open system settings');

    expect(services.links.openSystemSettings).toHaveBeenCalled();
    expect(services.network.requests).not.toContain(PUSH_REGISTRATION_REQUEST);
  });

  test('sign-out stops the notifications to this phone', async () => {
    const { app, holder, card } = await openSettings();
    await waitForPushRegistration(app.services);
    await signOut();
    await waitFor(async () => expect(await countOtherDevices(holder)).toBe(0));

    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect((await listPushTexts(holder)).join()).not.toContain('Hotel Adlon');
  });
});

describe('taps', () => {
  function tapNotification(app, userId, target, action = 'open') {
    return act(() => app.services.push.emitResponse({ action, data: { userId, target } }));
  }

  test('a tap opens the transaction', async () => {
    const { app, holder, transaction } = await renderHome();

    await tapNotification(app, holder.id, { type: 'transaction', transactionId: transaction.id });

    expect(await screen.findByLabelText('Comment')).toBeOnTheScreen();
  });

  test('the Add receipt action opens the camera', async () => {
    const { app, holder, transaction } = await renderHome();

    await tapNotification(
      app,
      holder.id,
      { type: 'transaction', transactionId: transaction.id },
      'add_receipt',
    );

    await waitFor(() => expect(app.services.filePicker.takePhoto).toHaveBeenCalledTimes(1));
  });

  test('the Add receipt action explains a denied camera', async () => {
    const { app, holder, transaction } = await renderHome();
    app.services.filePicker.denyPermission('camera');

    await tapNotification(
      app,
      holder.id,
      { type: 'transaction', transactionId: transaction.id },
      'add_receipt',
    );

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  test('a tap asks before it closes a form with typed text', async () => {
    const { app, holder, transaction } = await renderHome();
    await pressButton('Settings');
    await pressButton('Personal details');
    await enterText('First name', 'Magdalena');

    await tapNotification(app, holder.id, { type: 'transaction', transactionId: transaction.id });
    await pressButton('Discard');

    expect(await screen.findByLabelText('Comment')).toBeOnTheScreen();
    expect(screen.queryByLabelText('First name', { includeHiddenElements: true })).toBeNull();
  });

  test('a tap on a reminder opens the missing receipts', async () => {
    const { app, holder } = await renderHome();

    await tapNotification(app, holder.id, { type: 'missing_receipts' });

    expect(await screen.findByRole('button', { name: /receipt.*Café Einstein/i })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
  });

  test('a tap on a notification for another user opens nothing', async () => {
    const { app, company, transaction } = await renderHome();

    await tapNotification(app, company.admin.id, { type: 'transaction', transactionId: transaction.id });

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});
