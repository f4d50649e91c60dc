import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { beforeAll, expect, test } from 'vitest';
import { listOverflowingElements } from '../browser/overflow.ts';
import { ACCOUNT_TOURS, ACCOUNTING_TOURS } from '../browser/tours/tours.ts';
import buildWebApp from '../support/build-web-app.ts';
import { useWebApp } from '../support/web-app.ts';
import { writeContactSheets } from './contact-sheet.ts';

const DEFAULT_FONT_SIZE = 16;
const DIALOG_MARGIN = 48;
const PHONE = { height: 720, columnCount: 6 };
const DESKTOP = { width: 1280, height: 800, columnCount: 2 };
const VARIANTS = {
  'light-1280': { ...DESKTOP, locale: 'en', colorScheme: 'light', fontScale: 1 },
  'dark-german-1024': { ...DESKTOP, width: 1024, locale: 'de', colorScheme: 'dark', fontScale: 1 },
  'large-text-1280': { ...DESKTOP, locale: 'en', colorScheme: 'dark', fontScale: 2 },
  'german-320': { ...PHONE, width: 320, locale: 'de', colorScheme: 'light', fontScale: 1 },
  'large-text-german-430': {
    ...PHONE,
    width: 430,
    locale: 'de',
    colorScheme: 'light',
    fontScale: 2,
  },
};
const UNRESOLVED_VALUE_PATTERN = /\{\{|\b(undefined|null|NaN)\b/;

beforeAll(() => buildWebApp());
const webApp = await useWebApp();
const capturedPaths = new Set();

/** Sets the value from a script, because an open dialog makes the language menu inert. */
function selectLocale(page, locale) {
  return page.evaluate((value) => {
    const select = globalThis.document.querySelector('select:has(option[lang])');
    // The splash screen has no language menu, and no text, while it loads.
    if (!select) return;
    select.value = value;
    select.dispatchEvent(new Event('change', { bubbles: true }));
  }, locale);
}

async function applyVariant(page, devTools, { locale, colorScheme, fontScale, width, height }) {
  await selectLocale(page, locale);
  await page.emulateMedia({ colorScheme });
  // This is the font size of the browser's settings, which rem units and media queries follow.
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } });
  await page.setViewportSize({ width, height });
}

/** Returns the height that shows the whole of the topmost dialog, or else of the page. */
function measureContentHeight(page) {
  return page.evaluate(async (dialogMargin) => {
    const { document } = globalThis;
    await document.fonts.ready;
    const dialog = [...document.querySelectorAll('dialog[open]')].at(-1);
    return dialog ? dialog.scrollHeight + dialogMargin : document.documentElement.scrollHeight;
  }, DIALOG_MARGIN);
}

/** After a resize, a sticky element is missing from the screenshot until the next frame is painted. */
function waitForPaint(page) {
  return page.evaluate(async () => {
    await new Promise(globalThis.requestAnimationFrame);
    await new Promise(globalThis.requestAnimationFrame);
  });
}

async function captureContent(page, { width, height }) {
  const contentHeight = await measureContentHeight(page);
  if (contentHeight > height) await page.setViewportSize({ width, height: contentHeight });
  await waitForPaint(page);
  // Hiding the caret needs an inline style, which the content security policy forbids.
  return page.screenshot({ caret: 'initial' });
}

/** Returns a screenshot of each variant, and leaves the page as the tour expects it. */
async function captureVariants(page, name) {
  const tourVariant = { ...VARIANTS['light-1280'], ...page.viewportSize() };
  const devTools = await page.context().newCDPSession(page);
  const screenshots = [];
  await page.mouse.move(0, 0);
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, devTools, variant);
    screenshots.push({ variantName, name, image: await captureContent(page, variant) });
    expect.soft(await listOverflowingElements(page), `${name} in ${variantName}`).toEqual([]);
    expect
      .soft(await page.evaluate('document.body.innerText'), `${name} in ${variantName}`)
      .not.toMatch(UNRESOLVED_VALUE_PATTERN);
  }
  await applyVariant(page, devTools, tourVariant);
  return screenshots;
}

test.each([...ACCOUNT_TOURS, ...ACCOUNTING_TOURS].map((tour) => [tour.name, tour]))(
  '%s',
  async (tourName, tour) => {
    const screenshots = [];

    await tour(webApp, async (page, name) => {
      capturedPaths.add(new URL(page.url()).pathname);
      screenshots.push(...(await captureVariants(page, name)));
    });

    for (const [variantName, { columnCount }] of Object.entries(VARIANTS)) {
      const variantScreenshots = screenshots.filter((screenshot) => screenshot.variantName === variantName);
      await writeContactSheets(`web/${variantName}/${tourName}`, variantScreenshots, columnCount);
    }
  },
);

test('each path of the web app has a screenshot', () => {
  expect(Object.values(WEB_PATHS).filter((path) => !capturedPaths.has(path))).toEqual([]);
});
