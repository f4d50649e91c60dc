import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, enterText, pressButton, setSwitch } from '../../../test/render-app';
import { countOtherDevices, getProfile, renderSettings, signOut } from '../../../test/settings-steps';
import { signInUser, submitCredentials } from '../../../test/sign-in-steps';

describe('profile', () => {
  test('shows a changed name at once', async () => {
    await renderSettings();
    await pressButton('Personal details');

    await enterText('First name', ' Aylin ');
    await enterText('Last name', 'Yılmaz');
    await pressButton('Save');

    expect(await screen.findByText('Aylin Yılmaz')).toBeOnTheScreen();
  });

  test('shows the mobile number with grouped digits', async () => {
    await renderSettings();

    await pressButton('Personal details');

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('+49 1512 3456789');
  });

  test('rejects an invalid mobile number and keeps the input', async () => {
    await renderSettings();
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

  test('stays German after a restart', async () => {
    const { app } = await renderSettings();
    await chooseGerman();

    await app.restart();

    expect(await screen.findByText('1 Beleg fehlt')).toBeOnTheScreen();
  });

  test('reaches the account after a change while offline', async () => {
    const { app, holder } = await renderSettings();
    await app.setNetworkMode('offline');
    await chooseGerman();

    await app.setNetworkMode('online');

    await waitFor(async () => expect((await getProfile(holder)).user.locale).toBe('de'));
  });
});

describe('security', () => {
  test('the app lock switch makes the next start ask for biometrics', async () => {
    const { app } = await renderSettings();
    await screen.findByText('Unlock with Face ID');
    await setSwitch('App lock', true);
    await screen.findByRole('switch', { name: 'App lock', checked: true });

    await app.restart();

    await waitFor(() => expect(app.services.biometrics.prompts).toContain('Unlock the app'));
  });

  test('a changed password works for the next sign-in', async () => {
    const { holder } = await renderSettings();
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
    await renderSettings();
    await pressButton('Change password');

    await enterText('Current password', 'not the password');
    await enterText('New password', 'a new long password');
    await pressButton('Change password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  });

  test('a failed password change plays the error haptic', async () => {
    const { app, holder } = await renderSettings();
    await pressButton('Change password');
    await enterText('Current password', holder.password);
    await enterText('New password', 'correct horse battery');
    await app.setNetworkMode('offline');

    await pressButton('Change password');

    await screen.findByText('Needs connection');
    expect(app.services.haptics.play).toHaveBeenCalledWith('error');
  });

  test('signing out another device ends its session', async () => {
    const { holder } = await renderSettings();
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
    const { app } = await renderSettings();
    await app.waitUntilStored('Café Einstein');

    await signOut();

    expect(app.services.storage.readAllValues()).not.toContain('Café Einstein');
    expect([...app.services.secureStorage.entries.keys()]).toEqual([]);
  });

  test('shows the next user nothing of the previous one', async () => {
    const { company } = await renderSettings();
    await signOut();

    await signInUser(company.admin);
    await pressButton('Not now');

    await screen.findByText('You have no card yet');
    expect(screen.queryByText('Café Einstein', { includeHiddenElements: true })).toBeNull();
  });

  test('revokes the session later when it happened offline', async () => {
    const { app, holder } = await renderSettings();
    await app.setNetworkMode('offline');
    await signOut();
    expect(await countOtherDevices(holder)).toBe(1);

    await app.restart({ whileStopped: () => app.services.network.setMode('online') });

    await waitFor(async () => expect(await countOtherDevices(holder)).toBe(0));
  });
});
