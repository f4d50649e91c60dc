import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { startDevConsole } from '@corporate-card/dev/console/dev-console';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import { launchBrowser } from '../../support/browser.ts';
import { createDevConsoleClient } from '../../support/dev-console-client.ts';
import { findFreePort } from '../../support/free-port.ts';
import { useTestServer } from '../../support/server.ts';
import { OUTPUT_DIRECTORY } from '../contact-sheet.ts';
import { createPhoneDriver } from './phone-driver.ts';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../../dev/preview');
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, '.preview');
const LANGUAGE_TAGS = { en: 'en-GB', de: 'de-DE' };
const ACTION_TIMEOUT_MS = 20_000;

function exportPreview() {
  return promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Exports the browser preview once, and serves it with a server, its dev console and Chromium for the tests of one file. */
export async function usePhonePreview() {
  const port = await findFreePort();
  const previewUrl = `http://127.0.0.1:${port}`;
  const server = useTestServer({ corsOrigins: [previewUrl] });
  const fileServer = fastify({ forceCloseConnections: true });
  const devConsole = {};
  let consoleServer;
  let browser;

  beforeAll(async () => {
    if (!process.env.REUSE_PREVIEW) await exportPreview();
    await fileServer.register(fastifyStatic, { root: EXPORT_DIRECTORY }).listen({ host: '127.0.0.1', port });
    consoleServer = await startDevConsole(server, 0);
    Object.assign(
      devConsole,
      createDevConsoleClient({ apiUrl: server.apiUrl, consoleUrl: consoleServer.url }),
    );
    browser = await launchBrowser();
  });
  afterAll(() => Promise.all([browser?.close(), consoleServer?.close(), fileServer.close()]));

  /** Starts the app on a new phone, signed in as `user` if there is one. */
  async function openPhone(variant, user, addScreenshot) {
    const { locale, colorScheme, width, height, fontScale = 1, deviceScaleFactor = 1 } = variant;
    const page = await browser.newPage({
      viewport: { width, height },
      deviceScaleFactor,
      colorScheme,
      locale: LANGUAGE_TAGS[locale],
      timezoneId: 'Europe/Berlin',
      reducedMotion: 'reduce',
      permissions: ['clipboard-write'],
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const phone = createPhoneDriver(page, locale, addScreenshot);
    await page.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), server.apiUrl);
    await page.goto(`${previewUrl}/?fontScale=${fontScale}`);
    if (user) {
      await page.evaluate((tokens) => globalThis.storeSession(tokens), await devConsole.createTokens(user));
      await page.reload();
      await phone.waitForText('general:tabs.home');
    }
    return phone;
  }

  return { server, devConsole, openPhone };
}
