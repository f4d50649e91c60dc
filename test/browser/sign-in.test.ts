import { HOUR_MS } from '@corporate-card/server/durations';
import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/fixtures.ts';
import { NEW_PASSWORD, receiveLink } from '../support/onboarding.ts';
import { readSignInCode } from '../support/sign-in.ts';
import {
  clickButton,
  fillFields,
  signInUser,
  submitPassword,
  useWebApp,
  waitForHeading,
  waitForText,
} from '../support/web-app.ts';

const { server, openPage } = await useWebApp();

test('returns to the requested page', async () => {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/month-end?month=2026-03');

  await signInUser(server, page, admin);

  await waitForHeading(page, 'No transactions in March');
});

test('accepts a code pasted with spaces after a wrong one', async () => {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/sign-in');
  await submitPassword(page, admin);
  await waitForHeading(page, 'Check your email');
  const code = readSignInCode(server, admin.email);
  await fillFields(page, { 'Six-digit code': code === '000000' ? '111111' : '000000' });
  await waitForText(page, 'That code isn’t right.');

  await fillFields(page, { 'Six-digit code': ` ${code.slice(0, 3)} ${code.slice(3)} ` });

  await waitForHeading(page, 'Month end');
});

test('keeps the code for another attempt when the server was unreachable', async () => {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/sign-in');
  await page.route('**/auth/web/verify', (route) => route.abort(), { times: 1 });
  await signInUser(server, page, admin);

  await clickButton(page, 'Try again');

  await waitForHeading(page, 'Month end');
});

test('points a cardholder to the phone app', async () => {
  const { holder } = await createTestCompany(server);

  const page = await openPage('/team', { user: holder });

  await waitForHeading(page, 'Your cards are on your phone');
});

test('a user signs in with the password from a reset', async () => {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/reset-password');
  await fillFields(page, { Email: admin.email });
  await clickButton(page, 'Send link');
  await waitForHeading(page, 'Check your email');
  await page.goto(await receiveLink(server, admin.email));
  await fillFields(page, { 'New password': NEW_PASSWORD });
  await clickButton(page, 'Save password');
  await page.getByRole('link', { name: 'Sign in' }).click();

  await signInUser(server, page, { email: admin.email, password: NEW_PASSWORD });

  await waitForHeading(page, 'Month end');
});

describe('session', () => {
  test('leaves no token where a script can read it', async () => {
    const { admin } = await createTestCompany(server);
    const page = await openPage('/sign-in');

    await signInUser(server, page, admin);

    await waitForHeading(page, 'Month end');
    expect(await page.evaluate('[document.cookie, localStorage.length, sessionStorage.length]')).toEqual([
      '',
      0,
      0,
    ]);
  });

  test('tabs that load at the same time keep the session', async () => {
    const { admin } = await createTestCompany(server);
    const firstTab = await openPage('/team', { user: admin });
    await waitForHeading(firstTab, 'Team');
    const tabs = [firstTab, await firstTab.context().newPage(), await firstTab.context().newPage()];

    await Promise.all(tabs.map((tab) => tab.goto('/team')));

    await Promise.all(tabs.map((tab) => waitForText(tab, admin.email)));
    await firstTab.reload();
    await waitForText(firstTab, admin.email);
  });

  test('signing out also signs out the other tabs', async () => {
    const { admin } = await createTestCompany(server);
    const page = await openPage('/team', { user: admin });
    await waitForHeading(page, 'Team');
    const otherTab = await page.context().newPage();
    await otherTab.goto('/team');
    await waitForHeading(otherTab, 'Team');

    await clickButton(page, 'Sign out');

    await waitForHeading(otherTab, 'Sign in');
  });

  test('an expired access token is renewed without signing in again', async () => {
    const { admin } = await createTestCompany(server);
    const page = await openPage('/exports', { user: admin });
    await waitForHeading(page, 'No exports yet');
    server.clock.set(new Date(Date.now() + HOUR_MS));

    await page.getByRole('link', { name: 'Team' }).click();

    await waitForText(page, admin.email);
  });

  test('a session that ended elsewhere leads to the sign-in page', async () => {
    const { admin } = await createTestCompany(server);
    const page = await openPage('/exports', { user: admin });
    await waitForHeading(page, 'No exports yet');
    await admin.post('/me/password', { currentPassword: admin.password, newPassword: NEW_PASSWORD });

    await page.getByRole('link', { name: 'Team' }).click();

    await waitForHeading(page, 'Sign in');
  });

  test('an admin who has lost the role sees the page for cardholders', async () => {
    const { admin, holder } = await createTestCompany(server);
    await admin.patch(`/employees/${holder.id}`, { role: 'admin' });
    const page = await openPage('/exports', { user: holder });
    await waitForHeading(page, 'No exports yet');
    await admin.patch(`/employees/${holder.id}`, { role: 'cardholder' });

    await page.getByRole('link', { name: 'Team' }).click();

    await waitForHeading(page, 'Your cards are on your phone');
  });
});
