import { describe, expect, test } from 'vitest';
import { createAccountingCompany } from '../support/accounting/accounting-company.ts';
import { createTestCompany } from '../support/fixtures.ts';
import { clickButton, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';
import { NARROW_VIEWPORT } from './overflow.ts';
import { refetchOffline } from './tours/request-states.ts';

const { server, openPage } = await useWebApp();

async function openTeamPage(options = {}) {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/team', { user: admin, ...options });
  await waitForText(page, 'Lena Brandt');
  return page;
}

function getFocusedText(page) {
  return page.locator(':focus').innerText();
}

describe('navigation', () => {
  test('the first tab stop skips to the content', async () => {
    const page = await openTeamPage();

    for (const key of ['Tab', 'Enter', 'Tab']) await page.keyboard.press(key);

    expect(await getFocusedText(page)).toBe('Invite people');
  });

  test("a link moves the focus to the new page's heading", async () => {
    const page = await openTeamPage();

    await page.getByRole('link', { name: 'Exports' }).press('Enter');

    await page.locator('h1:focus', { hasText: 'Exports' }).waitFor();
  });

  test('a closed dialog returns the focus to its button', async () => {
    const page = await openTeamPage();
    await page.getByRole('button', { name: 'Invite people' }).press('Enter');

    await page.getByLabel('Email addresses').press('Escape');

    expect(await getFocusedText(page)).toBe('Invite people');
  });

  test('the menu of a narrow window closes after a choice', async () => {
    const page = await openTeamPage({ viewport: NARROW_VIEWPORT });
    await clickButton(page, 'Menu');

    await page.getByRole('link', { name: 'Exports' }).click();

    await waitForHeading(page, 'Exports');
    expect(await page.getByRole('navigation').isVisible()).toBe(false);
  });

  test('a link opens the page at its top after an earlier visit scrolled down', async () => {
    const { admin } = await createAccountingCompany(server);
    const page = await openPage('/accounting-setup', { user: admin });
    await page.getByLabel('Other', { exact: true }).scrollIntoViewIfNeeded();
    await page.getByRole('link', { name: 'Team' }).click();
    await waitForHeading(page, 'Team');

    await page.getByRole('link', { name: 'Accounting' }).click();

    await page.getByLabel('Other', { exact: true }).waitFor();
    expect(await page.evaluate(() => globalThis.scrollY)).toBe(0);
  });
});

describe('language', () => {
  test("follows the browser's language", async () => {
    const page = await openPage('/sign-in', { locale: 'de-AT' });

    await waitForHeading(page, 'Anmelden');
    expect(await page.locator('html').getAttribute('lang')).toBe('de');
  });

  test('remembers the chosen language', async () => {
    const page = await openPage('/sign-in');
    await page.getByLabel('Language').selectOption('de');

    await page.reload();

    await waitForHeading(page, 'Anmelden');
  });
});

test('a failed refetch keeps the loaded data on screen', async () => {
  const page = await openTeamPage();

  await refetchOffline(page);

  expect(await page.getByText('Lena Brandt').isVisible()).toBe(true);
});
