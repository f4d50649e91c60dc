import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { beforeAll, expect, test } from 'vitest';
import { ACCOUNT_TOURS } from '../browser/account-states.ts';
import { ACCOUNTING_TOURS } from '../browser/accounting-states.ts';
import buildWebApp from '../support/build-web-app.ts';
import { useWebApp } from '../support/web-app.ts';
import { writeContactSheets } from './contact-sheet.ts';

const MAX_PAGE_HEIGHT = 1200;
// The tours continue in the last variant, so it is the English one.
const VARIANTS = {
  'german-320': { locale: 'de', colorScheme: 'light', width: 320, height: 640, columnCount: 6 },
  'dark-german': { locale: 'de', colorScheme: 'dark', width: 1100, height: 720, columnCount: 2 },
  light: { locale: 'en', colorScheme: 'light', width: 1280, height: 800, columnCount: 2 },
};

beforeAll(() => buildWebApp());
const webApp = await useWebApp();
const capturedPaths = new Set();

/** Sets the value from a script, because an open dialog makes the language menu inert. */
function selectLocale(page, locale) {
  return page.evaluate((value) => {
    const select = globalThis.document.querySelector('select:has(option[lang])');
    if (!select) return;
    select.value = value;
    select.dispatchEvent(new Event('change', { bubbles: true }));
  }, locale);
}

async function captureVariant(page, { locale, colorScheme, width, height }) {
  await selectLocale(page, locale);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  const pageHeight = await page.evaluate(
    'document.fonts.ready.then(() => document.documentElement.scrollHeight)',
  );
  await page.setViewportSize({ width, height: Math.min(pageHeight, MAX_PAGE_HEIGHT) });
  // Hiding the caret needs an inline style, which the content security policy forbids.
  return page.screenshot({ caret: 'initial' });
}

test.each([...ACCOUNT_TOURS, ...ACCOUNTING_TOURS].map((tour) => [tour.name, tour]))(
  '%s',
  async (tourName, tour) => {
    const screenshots = [];

    await tour(webApp, async (page, name) => {
      capturedPaths.add(new URL(page.url()).pathname);
      for (const variant of Object.values(VARIANTS)) {
        screenshots.push({ variant, name, image: await captureVariant(page, variant) });
      }
    });

    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      const variantScreenshots = screenshots.filter((screenshot) => screenshot.variant === variant);
      await writeContactSheets(`web/${variantName}/${tourName}`, variantScreenshots, variant.columnCount);
    }
  },
);

test('each path of the web app has a screenshot', () => {
  expect(Object.values(WEB_PATHS).filter((path) => !capturedPaths.has(path))).toEqual([]);
});
