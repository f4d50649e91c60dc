const BUNDLE_TIMEOUT_MS = 300_000;
const LANGUAGE_TAGS = { en: 'en-GB', de: 'de-DE' };

/**
 * Opens the browser preview at a phone's size, signed in with `tokens` if given.
 * `page.evaluate(() => window.services...)` controls the fake device services.
 */
export async function openPreviewPage(
  browser,
  previewUrl,
  { tokens = undefined, colorScheme = 'light', locale = 'en', width = 390, height = 844, scale = 1 } = {},
) {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: scale,
    colorScheme,
    locale: LANGUAGE_TAGS[locale],
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-write'],
  });
  await page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS });
  if (tokens) {
    await page.evaluate((sessionTokens) => globalThis.storeSession(sessionTokens), tokens);
    await page.reload({ timeout: BUNDLE_TIMEOUT_MS });
  }
  return page;
}
