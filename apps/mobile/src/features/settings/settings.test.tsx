import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fake-services';
import { chooseOption, enterText, pressButton, renderApp, setSwitch } from '../../../test/render-app';
import { signInUser, submitCredentials } from '../../../test/sign-in-user';
import { server } from '../../../test/test-server';

const PUSH_REGISTRATION_REQUEST = 'PUT /devices/push-token';

async function renderHome(services = createFakeServices()) {
  const company = await server.createCompany();
  const card = await server.issueCard(company);
  const transaction = await server.settlePurchase(company, card, { merchantName: 'Café Einstein' });
  const app = await renderApp({ user: company.holder, services });
  await screen.findByText('Café Einstein');
  return { app, company, holder: company.holder, card, transaction };
}

async function openSettings(services?) {
  const fixture = await renderHome(services);
  await pressButton('Settings');
  return fixture;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Work email');
}

function getProfile(user) {
  return server.callApi(user, 'GET', '/me');
}

async function countOtherDevices(user) {
  const { items } = await server.callApi(user, 'GET', '/devices');
  return items.filter((device) => !device.isCurrent).length;
}

async function listPushTexts(user) {
  await server.runJobs();
  const pushes = await server.callConsole('GET', `/pushes?userId=${user.id}`);
  return pushes.items.map((push) => `${push.title} ${push.body}`);
}

async function waitForPushRegistration({ storage, push }) {
  await waitFor(() => expect(storage.readAllValues()).toContain(push.token));
}

describe('profile', () => {
  test('shows a changed name at once', async () => {
    await openSettings();
    await pressButton('Personal details');

    await enterText('First name', ' Aylin ');
    await enterText('Last name', 'Yılmaz');
    await pressButton('Save');

    expect(await screen.findByText('Aylin Yılmaz')).toBeOnTheScreen();
  });

  test('rejects an invalid mobile number and keeps the input', async () => {
    await openSettings();
    await pressButton('Personal details');

    await enterText('Mobile number', '12');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/number/);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('12');
  });
});

describe('language', () => {
  async function chooseGerman() {
    await pressButton(/^Language/);
    await chooseOption('Deutsch');
    await screen.findByText('Sicherheit');
  }

  test('stays after a restart, with correct plurals', async () => {
    const { app } = await openSettings();
    await chooseGerman();

    await app.restart();

    expect(await screen.findByText('1 Beleg fehlt')).toBeOnTheScreen();
  });

  test('reaches the account after a change while offline', async () => {
    const { app, holder } = await openSettings();
    await app.setNetworkMode('offline');
    await chooseGerman();

    await app.setNetworkMode('online');

    await waitFor(async () => expect((await getProfile(holder)).user.locale).toBe('de'));
  });
});

describe('security', () => {
  test('the app lock switch makes the next start ask for biometrics', async () => {
    const { app } = await openSettings();
    await screen.findByText('Unlock with Face ID');
    await setSwitch('App lock', true);
    await screen.findByRole('switch', { name: 'App lock', checked: true });

    await app.restart();

    await waitFor(() => expect(app.services.biometrics.prompts).toContain('Unlock the app'));
  });

  test('a changed password works for the next sign-in', async () => {
    const { holder } = await openSettings();
    await pressButton('Change password');
    await enterText('Current password', holder.password);
    await enterText('New password', 'a new long password');
    await pressButton('Change password');
    await screen.findByText('Password changed');
    await signOut();

    await submitCredentials({ ...holder, password: 'a new long password' });

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('a wrong current password is shown beside its field', async () => {
    await openSettings();
    await pressButton('Change password');

    await enterText('Current password', 'not the password');
    await enterText('New password', 'a new long password');
    await pressButton('Change password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  });

  test('a failed password change plays the error haptic', async () => {
    const { app, holder } = await openSettings();
    await pressButton('Change password');
    await enterText('Current password', holder.password);
    await enterText('New password', 'correct horse battery');
    await app.setNetworkMode('offline');

    await pressButton('Change password');

    await screen.findByText('Needs connection');
    expect(app.services.haptics.play).toHaveBeenCalledWith('error');
  });

  test('signing out another device ends its session', async () => {
    const { holder } = await openSettings();
    await getProfile(holder);
    await pressButton('Signed-in devices');

    await pressButton('Sign out Unknown device');
    await pressButton('Sign out');

    await screen.findByText('Unknown device is signed out');
    await expect(getProfile(holder)).rejects.toThrow('unauthenticated');
  });
});

describe('sign-out', () => {
  test('clears the cached data and the tokens', async () => {
    const { app } = await openSettings();
    await app.waitUntilStored('Café Einstein');

    await signOut();

    expect(app.services.storage.readAllValues()).not.toContain('Café Einstein');
    expect([...app.services.secureStorage.entries.keys()]).toEqual([]);
  });

  test('shows the next user nothing of the previous one', async () => {
    const { company } = await openSettings();
    await signOut();

    await signInUser(company.admin);
    await pressButton('Not now');

    await screen.findByText('You have no card yet');
    expect(screen.queryByText('Café Einstein', { includeHiddenElements: true })).toBeNull();
  });

  test('revokes the session later when it happened offline', async () => {
    const { app, holder } = await openSettings();
    await app.setNetworkMode('offline');
    await signOut();
    expect(await countOtherDevices(holder)).toBe(1);

    await app.restart({ whileStopped: () => app.services.network.setMode('online') });

    await waitFor(async () => expect(await countOtherDevices(holder)).toBe(0));
  });

  test('stops the notifications to this phone', async () => {
    const { app, holder, card } = await openSettings();
    await waitForPushRegistration(app.services);
    await signOut();
    await waitFor(async () => expect(await countOtherDevices(holder)).toBe(0));

    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect((await listPushTexts(holder)).join()).not.toContain('Hotel Adlon');
  });
});

describe('notifications', () => {
  function tapNotification(app, userId, target, action = 'open') {
    return act(() => app.services.push.emitResponse({ action, data: { userId, target } }));
  }

  test('a payment is pushed to the registered phone', async () => {
    const { app, holder, card } = await renderHome();
    await waitForPushRegistration(app.services);

    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    expect((await listPushTexts(holder)).join()).toContain('Hotel Adlon');
  });

  test('the Payments switch stops them', async () => {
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
