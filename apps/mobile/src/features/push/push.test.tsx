import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fake-services';
import { createTransactionTarget, tapNotification } from '../../../test/notification-steps';
import { enterText, pressButton, setSwitch } from '../../../test/render-app';
import {
  countOtherDevices,
  getProfile,
  renderSettings,
  renderHome,
  signOut,
} from '../../../test/settings-steps';
import { server } from '../../../test/test-server';

const PUSH_REGISTRATION_REQUEST = 'PUT /devices/push-token';

/** Returns the titles and bodies of all pushes to `user` as one text. */
async function readPushText(user) {
  await server.runJobs();
  const pushes = await server.callConsole('GET', `/pushes?userId=${user.id}`);
  return pushes.items.map((push) => `${push.title} ${push.body}`).join('\n');
}

async function waitForPushRegistration({ storage, push }) {
  await waitFor(() => expect(storage.readAllValues()).toContain(push.token));
}

describe('delivery', () => {
  test('a payment is pushed to the registered phone', async () => {
    const { app, holder, card } = await renderHome();
    await waitForPushRegistration(app.services);

    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect(await readPushText(holder)).toContain('Hotel Adlon');
  });

  test('the Payments switch stops the payment notifications', async () => {
    const { app, holder, card } = await renderSettings();
    await waitForPushRegistration(app.services);
    await pressButton('Notifications');

    await setSwitch('Payments', false);
    await waitFor(async () => expect((await getProfile(holder)).notificationSettings.payments).toBe(false));
    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect(await readPushText(holder)).not.toContain('Hotel Adlon');
  });

  test('a switch returns to its saved value when offline', async () => {
    const { app } = await renderSettings();
    await pressButton('Notifications');
    await app.setNetworkMode('offline');

    await setSwitch('Payments', false);

    await screen.findByText('Needs connection');
    expect(screen.getByRole('switch', { name: 'Payments' })).toBeChecked();
  });

  async function renderDeniedPermission() {
    const services = createFakeServices();
    services.push.requestedPermission = 'denied';
    await renderSettings(services);
    await pressButton('Notifications');
    await screen.findByText('Notifications are off on this phone');
    return services;
  }

  test('a denied permission links to the system settings', async () => {
    const { links } = await renderDeniedPermission();

    await pressButton('Open system settings');

    expect(links.openSystemSettings).toHaveBeenCalled();
  });

  test('a denied permission registers no push token', async () => {
    const { network } = await renderDeniedPermission();

    expect(network.requests).not.toContain(PUSH_REGISTRATION_REQUEST);
  });

  test('sign-out stops the notifications to this phone', async () => {
    const { app, holder, card } = await renderSettings();
    await waitForPushRegistration(app.services);
    await signOut();
    await waitFor(async () => expect(await countOtherDevices(holder)).toBe(0));

    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect(await readPushText(holder)).not.toContain('Hotel Adlon');
  });
});

describe('taps', () => {
  test('a tap opens the transaction', async () => {
    const { app, holder, transaction } = await renderHome();

    await tapNotification(app.services, { user: holder, target: createTransactionTarget(transaction) });

    expect(await screen.findByLabelText('Comment')).toBeOnTheScreen();
  });

  test('the Add receipt action opens the camera', async () => {
    const { app, holder, transaction } = await renderHome();

    await tapNotification(app.services, {
      user: holder,
      target: createTransactionTarget(transaction),
      action: 'add_receipt',
    });

    await waitFor(() => expect(app.services.filePicker.takePhoto).toHaveBeenCalledTimes(1));
  });

  test('the Add receipt action explains a denied camera', async () => {
    const { app, holder, transaction } = await renderHome();
    app.services.filePicker.denyPermission('camera');

    await tapNotification(app.services, {
      user: holder,
      target: createTransactionTarget(transaction),
      action: 'add_receipt',
    });

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  test('a tap asks before it closes a form with typed text', async () => {
    const { app, holder, transaction } = await renderHome();
    await pressButton('Settings');
    await pressButton('Personal details');
    await enterText('First name', 'Magdalena');

    await tapNotification(app.services, { user: holder, target: createTransactionTarget(transaction) });
    await pressButton('Discard');

    expect(await screen.findByLabelText('Comment')).toBeOnTheScreen();
    expect(screen.queryByLabelText('First name', { includeHiddenElements: true })).toBeNull();
  });

  test('a tap on a reminder opens the missing receipts', async () => {
    const { app, holder } = await renderHome();

    await tapNotification(app.services, { user: holder, target: { type: 'missing_receipts' } });

    expect(await screen.findByRole('button', { name: /receipt.*Café Einstein/i })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
  });

  test('a tap on a notification for another user opens nothing', async () => {
    const { app, company, transaction } = await renderHome();

    await tapNotification(app.services, {
      user: company.admin,
      target: createTransactionTarget(transaction),
    });

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});
