import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { DAY_MS } from '@corporate-card/server/durations';
import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/fixtures.ts';
import { inviteTestEmployee, receiveEmails, receiveLink } from '../support/onboarding.ts';
import { clickButton, fillFields, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';
import { refetchOffline } from './tours/request-states.ts';

const { server, openPage } = await useWebApp();

const NARROW_VIEWPORT = { width: 320, height: 640 };

function listRenderedLines(locator) {
  return locator.evaluate((element) => {
    const range = element.ownerDocument.createRange();
    const linesByTop = new Map();
    const textNodes = element.ownerDocument.createTreeWalker(element, globalThis.NodeFilter.SHOW_TEXT);
    for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
      for (let offset = 0; offset < node.length; offset++) {
        range.setStart(node, offset);
        range.setEnd(node, offset + 1);
        const { top } = range.getBoundingClientRect();
        linesByTop.set(top, (linesByTop.get(top) ?? '') + node.data[offset]);
      }
    }
    return [...linesByTop.values()];
  });
}

async function openTeamPage(options = {}) {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/team', { user: admin, ...options });
  await waitForText(page, 'Lena Brandt');
  return page;
}

function getFocusedText(page) {
  return page.locator(':focus').innerText();
}

describe('team', () => {
  test('names a mistyped address and keeps the pasted text', async () => {
    const { admin } = await createTestCompany(server);
    const page = await openPage('/team', { user: admin });
    await clickButton(page, 'Invite people');
    await fillFields(page, { 'Email addresses': 'tom@a.example; lena@a' });

    await clickButton(page, 'Send invitation');

    await waitForText(page, 'Correct or remove what isn’t an address: lena@a');
    expect(await page.getByLabel('Email addresses').inputValue()).toBe('tom@a.example; lena@a');
  });

  test('marks an expired invitation until it is resent', async () => {
    const company = await createTestCompany(server);
    server.clock.set(new Date(Date.now() - 8 * DAY_MS));
    const { email } = await inviteTestEmployee(company);
    server.clock.reset();
    const page = await openPage('/team', { user: company.admin });
    await waitForText(page, 'Invitation expired');

    await clickButton(page, 'Resend');

    await waitForText(page.getByRole('row', { name: email }), 'Invited');
  });

  test('resends an invitation', async () => {
    const company = await createTestCompany(server);
    const { email } = await inviteTestEmployee(company);
    const page = await openPage('/team', { user: company.admin });

    await clickButton(page, 'Resend');

    await waitForText(page, 'Invitation sent again');
    expect(await receiveEmails(server, email)).toHaveLength(2);
  });

  test("a revoked invitation's link explains that it is no longer valid", async () => {
    const company = await createTestCompany(server);
    const { email } = await inviteTestEmployee(company);
    const page = await openPage('/team', { user: company.admin });
    await clickButton(page, 'Revoke');
    await clickButton(page, 'Revoke invitation');
    await page.getByRole('row', { name: email }).waitFor({ state: 'detached' });

    await page.goto(await receiveLink(server, email));

    await waitForHeading(page, 'This link is no longer valid');
  });

  test('wraps a long address before its at sign in a narrow window', async () => {
    const { admin } = await createTestCompany(server, { cardholderCount: 0 });
    await admin.post('/invitations', {
      invitees: [{ email: 'kreditorenbuchhaltung@windkraftanlagen.example' }],
    });

    const page = await openPage('/team', { user: admin, viewport: NARROW_VIEWPORT });

    const address = page.getByText('kreditorenbuchhaltung@windkraftanlagen.example');
    expect(await listRenderedLines(address)).toEqual(['kreditorenbuchhaltung', '@windkraftanlagen.example']);
  });
});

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
});

describe('a failed request', () => {
  test('keeps the loaded data on screen', async () => {
    const page = await openTeamPage();

    await refetchOffline(page);

    expect(await page.getByText('Lena Brandt').isVisible()).toBe(true);
  });

  test('leads an admin who has lost the role to the page for cardholders', async () => {
    const { admin, holder } = await createTestCompany(server);
    await admin.patch(`/employees/${holder.id}`, { role: 'admin' });
    const page = await openPage('/exports', { user: holder });
    await waitForHeading(page, 'No exports yet');
    await admin.patch(`/employees/${holder.id}`, { role: 'cardholder' });

    await page.getByRole('link', { name: 'Team' }).click();

    await waitForHeading(page, 'Your cards are on your phone');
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

describe('serving', () => {
  test.each(Object.values(WEB_PATHS))(
    '%s is a page under a strict policy, not an API route',
    async (path) => {
      const { status, headers } = await server.anonymous.get(path);

      expect(status).toBe(200);
      expect(headers.get('content-security-policy')).toMatch(
        /^default-src 'none'; script-src 'self'; style-src 'self';/,
      );
    },
  );

  test('an unknown path is still a JSON error for an API client', async () => {
    expect(await server.anonymous.get('/cards-typo')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  test('browsers cache an asset but not the page that names it', async () => {
    const page = await server.anonymous.get('/');
    const asset = await server.anonymous.get(/\/assets\/[\w-]+\.js/.exec(page.body.toString())[0]);

    expect(page.headers.get('cache-control')).toBe('no-store');
    expect(asset.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });
});
