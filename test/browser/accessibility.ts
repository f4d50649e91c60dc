import axe from 'axe-core';
import { expect } from 'vitest';
import { listOverflowingElements, NARROW_VIEWPORT } from './overflow.ts';

// The colour scheme changes only colours, so the other rules run once, in light mode.
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

export async function listAxeViolations(page, axeOptions = {}) {
  // The policy forbids a script element, but not the debugging protocol.
  if (await page.evaluate('window.axe === undefined')) await page.evaluate(axe.source);
  // Transferring only the violations saves serializing every rule's result.
  const violations = await page.evaluate(async (options) => (await globalThis.axe.run(options)).violations, {
    ...axeOptions,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function listNarrowOverflows(page) {
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  const overflows = await listOverflowingElements(page);
  await page.setViewportSize(viewport);
  return overflows;
}

export async function expectAccessibleState(page, name) {
  await page.emulateMedia({ colorScheme: 'dark' });
  expect.soft(await listAxeViolations(page, { runOnly: COLOR_RULES }), `${name} in dark mode`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  expect.soft(await listAxeViolations(page), `${name} in light mode`).toEqual([]);
  expect.soft(await listNarrowOverflows(page), `${name} at 320 pixels`).toEqual([]);
}
