import { DAY_MS } from '@corporate-card/server/durations';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/fixtures.ts';
import { inviteTestEmployee, receiveEmails, receiveLink } from '../support/onboarding.ts';
import { clickButton, fillFields, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';
import { NARROW_VIEWPORT } from './overflow.ts';

const { server, openPage } = await useWebApp();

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

test('names a mistyped address and keeps the pasted text', async () => {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/team', { user: admin });
  await clickButton(page, 'Invite people');
  await fillFields(page, { 'Email addresses': 'tom@a.example; lena@a' });

  await clickButton(page, 'Send invitation');

  await waitForText(page, 'This doesn’t look like an email address: lena@a');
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
