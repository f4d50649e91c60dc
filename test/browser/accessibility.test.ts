import axe from 'axe-core';
import { expect, test } from 'vitest';
import { useWebApp } from '../support/web-app.ts';
import { ACCOUNT_TOURS } from './account-states.ts';
import { ACCOUNTING_TOURS } from './accounting-states.ts';

const NARROW_VIEWPORT = { width: 320, height: 640 };

const webApp = await useWebApp();

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The policy forbids a script element, but not the debugging protocol.
  if (await page.evaluate('window.axe === undefined')) await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function measureNarrowOverflow(page) {
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  const pageWidth = await page.evaluate('document.documentElement.scrollWidth');
  await page.setViewportSize(viewport);
  return pageWidth - NARROW_VIEWPORT.width;
}

async function expectAccessibleState(page, name) {
  expect.soft(await listViolations(page, 'dark'), `${name} in dark mode`).toEqual([]);
  expect.soft(await listViolations(page, 'light'), `${name} in light mode`).toEqual([]);
  expect.soft(await measureNarrowOverflow(page), `${name} at 320 pixels`).toBe(0);
}

test.each([...ACCOUNT_TOURS, ...ACCOUNTING_TOURS].map((tour) => [tour.name, tour]))(
  'each state of %s passes axe and fits a narrow window',
  (_name, tour) => tour(webApp, expectAccessibleState),
);
