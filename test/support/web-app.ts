import { readFile } from 'node:fs/promises';
import { createFixtureSession } from '@corporate-card/dev/fixtures';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { launchBrowser } from './browser.ts';
import { findFreePort } from './free-port.ts';
import { useTestServer } from './server.ts';
import { readSignInCode } from './sign-in.ts';

const ACTION_TIMEOUT_MS = 20_000;

/**
 * Serves the built web app and starts Chromium for the tests of one file. A test fails if its pages
 * violate the content security policy or throw.
 */
export async function useWebApp() {
  const port = await findFreePort();
  const webUrl = `http://127.0.0.1:${port}`;
  const server = useTestServer({ port, webUrl, servesWebApp: true });
  const pageErrors = [];
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  /** Opens an empty tab in a new browser profile, signed in as `user` if there is one. */
  async function createPage({ user = undefined, ...contextOptions } = {}) {
    const context = await browser.newContext({
      baseURL: webUrl,
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    await context.addInitScript(() => {
      globalThis.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
        throw new Error(`${blockedURI} violates ${violatedDirective}`);
      });
    });
    await context.clock.setSystemTime(server.clock.now());
    if (user) {
      const { refreshToken } = await createFixtureSession(server, user.id);
      await context.addCookies([
        { name: 'refresh_token', value: refreshToken, domain: '127.0.0.1', path: '/auth/web' },
      ]);
    }
    return context.newPage();
  }

  async function openPage(url, options = {}) {
    const page = await createPage(options);
    await page.goto(url);
    return page;
  }

  return { server, createPage, openPage };
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** `values` maps a field's label to its text. */
export async function fillFields(scope, values) {
  for (const [label, value] of Object.entries(values))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

export function waitForHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true }).waitFor();
}

export function waitForText(scope, text) {
  return scope.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function submitPassword(page, { email, password }) {
  await fillFields(page, { Email: email, Password: password });
  await clickButton(page, 'Continue');
}

export async function signInUser(server, page, user) {
  await submitPassword(page, user);
  await waitForHeading(page, 'Check your email');
  await fillFields(page, { 'Six-digit code': readSignInCode(server, user.email) });
}

export async function fillCompanyStep(page) {
  await fillFields(page, {
    'Company name': 'Südwind GmbH',
    'Street and number': 'Hafenweg 12',
    Postcode: '20457',
    City: 'Hamburg',
  });
  await clickButton(page, 'Continue');
}

export async function fillAdminStep(page, email, phoneNumber = '0151 23456789') {
  await fillFields(page, {
    'First name': 'Ida',
    'Last name': 'Sommer',
    'Mobile number': phoneNumber,
    Email: email,
  });
  await clickButton(page, 'Register');
}

/** Clicks the download button whose name matches, and returns the saved file. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
