import { expect, test } from 'vitest';
import { createTestCompany } from '../support/fixtures.ts';
import { useWebApp, waitForText } from '../support/web-app.ts';

const { server, openPage } = await useWebApp();

async function openSetupPage() {
  const { admin } = await createTestCompany(server);
  const page = await openPage('/accounting-setup', { user: admin });
  await waitForText(page, 'Not saved yet.');
  return page;
}

test('does not scroll the page when the save button receives the focus', async () => {
  const page = await openSetupPage();

  await page.getByRole('button', { name: 'Save' }).focus();

  expect(await page.evaluate('scrollY')).toBe(0);
});

test('scrolls a focused field out from under the save bar', async () => {
  const page = await openSetupPage();
  const field = page.getByLabel('Restaurants');
  await field.evaluate((input) =>
    globalThis.scrollBy(0, input.getBoundingClientRect().bottom - globalThis.innerHeight + 30),
  );

  await field.focus();

  const fieldBox = await field.boundingBox();
  const buttonBox = await page.getByRole('button', { name: 'Save' }).boundingBox();
  expect(fieldBox.y + fieldBox.height).toBeLessThan(buttonBox.y);
});
