import axe from 'axe-core';
import { expect } from 'vitest';

const NARROW_VIEWPORT = { width: 320, height: 640 };
// The colour scheme changes only colours, so the other rules run once, in light mode.
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function listViolations(page, colorScheme, axeOptions = {}) {
  await page.emulateMedia({ colorScheme });
  // The policy forbids a script element, but not the debugging protocol.
  if (await page.evaluate('window.axe === undefined')) await page.evaluate(axe.source);
  // Transferring only the violations saves serializing every rule's result.
  const violations = await page.evaluate(async (options) => (await globalThis.axe.run(options)).violations, {
    ...axeOptions,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function measureNarrowOverflow(page) {
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  const pageWidth = await page.evaluate('document.documentElement.scrollWidth');
  await page.setViewportSize(viewport);
  return pageWidth - NARROW_VIEWPORT.width;
}

export async function expectAccessibleState(page, name) {
  expect
    .soft(await listViolations(page, 'dark', { runOnly: COLOR_RULES }), `${name} in dark mode`)
    .toEqual([]);
  expect.soft(await listViolations(page, 'light'), `${name} in light mode`).toEqual([]);
  expect.soft(await measureNarrowOverflow(page), `${name} at 320 pixels`).toBe(0);
}
