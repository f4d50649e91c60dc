import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { seedDemo } from '@corporate-card/dev/demo/seed-demo';
import { beforeAll, describe, expect, test } from 'vitest';
import { writeContactSheets } from './contact-sheet.ts';
import * as accountTours from './phone/account-tours.ts';
import * as adminTours from './phone/admin-tours.ts';
import * as cardAdminTours from './phone/card-admin-tours.ts';
import * as cardTours from './phone/card-tours.ts';
import * as failureTours from './phone/failure-tours.ts';
import * as inboxTours from './phone/inbox-tours.ts';
import * as perkTours from './phone/perk-tours.ts';
import { usePhonePreview } from './phone/phone-preview.ts';
import * as receiptTours from './phone/receipt-tours.ts';
import * as requestTours from './phone/request-tours.ts';
import * as settingsTours from './phone/settings-tours.ts';
import * as spendingTours from './phone/spending-tours.ts';
import * as walletTours from './phone/wallet-tours.ts';

const SOURCE_PATTERN = path.join(import.meta.dirname, '../../apps/mobile/src/**/*.tsx');
const COLUMN_COUNT = 5;
const VARIANTS = {
  'light-390': { locale: 'en', colorScheme: 'light', width: 390, height: 844 },
  'dark-430': { locale: 'en', colorScheme: 'dark', width: 430, height: 932 },
  'german-320': { locale: 'de', colorScheme: 'dark', width: 320, height: 640 },
  'large-text': { locale: 'de', colorScheme: 'light', width: 390, height: 844, fontScale: 2 },
};
const TOURS = [
  inboxTours,
  accountTours,
  spendingTours,
  cardTours,
  receiptTours,
  adminTours,
  cardAdminTours,
  requestTours,
  settingsTours,
  perkTours,
  walletTours,
  failureTours,
].flatMap(Object.values);

const { server, devConsole, openPhone } = await usePhonePreview();
const capturedRouteNames = new Set();

if (!process.env.SKIP_DEMO) beforeAll(() => seedDemo(server));

async function runTour(tour, variantName) {
  const screenshots = [];
  const pageErrors = [];
  let phone;

  async function startApp(user) {
    await phone?.page.close();
    phone = await openPhone(VARIANTS[variantName], user, (screenshot) => screenshots.push(screenshot));
    phone.page.on('pageerror', (error) => pageErrors.push(error.message));
    return phone;
  }

  try {
    await tour({ server, devConsole, startApp });
  } catch (error) {
    if (phone) screenshots.push({ name: 'TOUR FAILED HERE', image: await phone.page.screenshot() });
    throw error;
  } finally {
    await phone?.page.close();
    await writeContactSheets(`phone/${variantName}/${tour.name}`, screenshots, COLUMN_COUNT);
  }
  for (const { routeName } of screenshots) capturedRouteNames.add(routeName);
  expect(pageErrors).toEqual([]);
}

/** The names of the screens of all navigators. 'Tabs' only holds the tab navigator. */
function listRouteNames() {
  const source = globSync(SOURCE_PATTERN)
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const names = Array.from(source.matchAll(/\.Screen\s+name="(\w+)"/g), (match) => match[1]);
  return names.filter((name) => name !== 'Tabs');
}

describe.each(Object.keys(VARIANTS))('%s', (variantName) => {
  for (const tour of TOURS) {
    // All companies share the issuer's availability.
    const concurrent = !tour.name.endsWith('IssuerOutage');
    test(tour.name, { concurrent }, () => runTour(tour, variantName));
  }
});

test('each route of the phone app has a screenshot', () => {
  const routeNames = listRouteNames();

  expect(routeNames).toContain('Home');
  expect(routeNames.filter((name) => !capturedRouteNames.has(name))).toEqual([]);
});
