import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateHolder } from '../../../test/admin-steps';
import { createCompanyWithCard } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import { enterText, pressButton, renderApp } from '../../../test/render-app';
import { signInUser, submitCredentials } from '../../../test/sign-in-steps';
import { server } from '../../../test/test-server';

const EMPTY_HOME_TEXT = 'No cards yet — your admin can issue one';
const HOUR_MS = 60 * 60_000;

describe('signing in', () => {
  async function renderCodeScreen() {
    const { holder } = await server.createCompany();
    const app = await renderApp();
    await submitCredentials(holder);
    await screen.findByText('Check your email');
    return { app, holder, code: await server.readSignInCode(holder) };
  }

  test('leads through the code and the biometric opt-in to Home', async () => {
    const { holder } = await server.createCompany();
    await renderApp();

    await signInUser(holder);
    await pressButton('Not now');

    expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });

  test('admits an employee who accepted an invitation', async () => {
    const { admin } = await server.createCompany();
    const invitee = { email: `invited.${admin.email}`, password: 'correct horse battery' };
    await server.callApi(admin, 'POST', '/invitations', { invitees: [{ email: invitee.email }] });
    await server.acceptInvitation(invitee);
    await renderApp();

    await signInUser(invitee);
    await pressButton('Not now');

    expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });

  test('accepts an email in upper case with spaces', async () => {
    const { holder } = await server.createCompany();
    await renderApp();

    await submitCredentials({ ...holder, email: ` ${holder.email.toUpperCase()} ` });
    await screen.findByText('Check your email');
    await enterText('Six-digit code', await server.readSignInCode(holder));

    expect(await screen.findByText('Protect the app with Face ID')).toBeOnTheScreen();
  });

  test('accepts a code that is pasted with a space', async () => {
    const { code } = await renderCodeScreen();

    await enterText('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Protect the app with Face ID')).toBeOnTheScreen();
  });

  test('skips the opt-in on a phone without biometrics', async () => {
    const { holder } = await server.createCompany();
    const services = createFakeServices();
    services.biometrics.method = null;
    await renderApp({ services });

    await signInUser(holder);

    expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });

  test('tells an unknown email to ask the admin', async () => {
    await renderApp();

    await submitCredentials({ email: 'nobody@company.example', password: 'any password' });

    expect(await screen.findByText('No account found — ask your company admin')).toBeOnTheScreen();
  });

  test('stays on the sign-in screen when the server is unreachable', async () => {
    const app = await renderApp();
    await app.setNetworkMode('unreachable');

    await submitCredentials({ email: 'lena@company.example', password: 'any password' });

    expect(await screen.findByText("Can't reach sign-in, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue('lena@company.example');
  });

  test('rejects a wrong code and empties the field', async () => {
    const { code } = await renderCodeScreen();

    await enterText('Six-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('sends a new code after 30 seconds', async () => {
    const { app, holder } = await renderCodeScreen();
    await screen.findByText(/Send a new code in/);

    app.advanceClock(30_000);
    await pressButton('Send a new code');
    await screen.findByText('We sent a new code.');
    await enterText('Six-digit code', await server.readSignInCode(holder));

    expect(await screen.findByText('Protect the app with Face ID')).toBeOnTheScreen();
  });

  test('emails a reset link to the typed address', async () => {
    const { holder } = await server.createCompany();
    await renderApp();
    await enterText('Work email', holder.email);

    await pressButton('Forgot password?');
    await pressButton('Send link');

    await screen.findByText(/has an account, a link is on its way/);
    await server.runJobs();
    const emails = await server.callConsole('GET', `/emails?to=${encodeURIComponent(holder.email)}`);
    expect(emails.items[0].text).toMatch(/password#[\w-]+/);
  });

  test('names the address of a reset link, so that a typo is visible', async () => {
    await renderApp();
    await enterText('Work email', 'lnea@company.example');

    await pressButton('Forgot password?');
    await pressButton('Send link');

    expect(await screen.findByText(/^If lnea\u200B@company\.example has an account/)).toBeOnTheScreen();
  });

  test('offers the email and the password to autofill', async () => {
    await renderApp();

    expect(await screen.findByLabelText('Work email')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  });

  test('offers the code to autofill', async () => {
    await renderCodeScreen();

    expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test('keeps the keyboard open on the return key of the email field', async () => {
    await renderApp();

    const field = await screen.findByLabelText('Work email');

    expect(field.props).toMatchObject({ returnKeyType: 'next', submitBehavior: 'submit' });
  });

  test('submits on the return key of the password field', async () => {
    const { holder } = await server.createCompany();
    await renderApp();
    await enterText('Work email', holder.email);
    await enterText('Password', holder.password);

    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('a stored session', () => {
  async function renderHomeWithPayment() {
    const { company, card } = await createCompanyWithCard();
    await server.authorizePayment(card, { merchantName: 'Café Einstein' });
    const app = await renderApp();
    await signInUser(company.holder);
    await pressButton('Not now');
    await screen.findByText('Café Einstein');
    await app.waitUntilStored('Café Einstein');
    return { app, company, card };
  }

  test('shows a payment that was made while the app was in the background', async () => {
    const { app, card } = await renderHomeWithPayment();
    await app.setLifecycleState('background');
    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    await app.setLifecycleState('active');

    expect(await screen.findByText('Hotel Adlon')).toBeOnTheScreen();
  });

  test('stays signed in when the response to a refresh is lost and the app restarts', async () => {
    const { app, card } = await renderHomeWithPayment();
    const { network } = app.services;
    await app.setNetworkMode('offline');
    await server.setClock(Date.now() + HOUR_MS);
    network.loseNextResponse(/^POST \/auth\/refresh/, () => network.setMode('offline'));
    await app.setNetworkMode('online');
    await waitFor(() => expect(network.requests).toContain('POST /auth/refresh'));
    await screen.findByText(/^Offline/);
    await server.authorizePayment(card, { merchantName: 'Hotel Adlon' });

    await app.restart({ whileStopped: () => network.setMode('online') });

    expect(await screen.findByText('Hotel Adlon')).toBeOnTheScreen();
  });

  test('ends and clears the cache when an admin disables the account', async () => {
    const { app, company } = await renderHomeWithPayment();

    await updateHolder(company, { status: 'disabled' });

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    expect(app.services.storage.readAllValues()).not.toContain('Café Einstein');
  });

  test('gets the Admin tab as soon as the user becomes an admin', async () => {
    const { company } = await renderHomeWithPayment();

    await updateHolder(company, { role: 'admin' });

    expect(await screen.findByLabelText('Admin')).toBeOnTheScreen();
  });

  test('recovers from cached data that cannot be rendered', async () => {
    const { app } = await renderHomeWithPayment();
    const cache = app.services.storage.openStore('cache');
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);

    await app.restart({
      whileStopped: () =>
        cache.setItem('queries', cache.getItem('queries').replaceAll('"Café Einstein"', '{"name":1}')),
    });
    await pressButton('Restart the app');
    errorLog.mockClear();

    expect(await screen.findByText('Café Einstein')).toBeOnTheScreen();
  });
});
