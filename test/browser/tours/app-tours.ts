import {
  createAccountingCompany,
  createPurchaseWithoutReceipt,
} from '../../support/accounting/accounting-company.ts';
import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { inviteTestEmployee, NEW_PASSWORD } from '../../support/onboarding.ts';
import { clickButton, waitForHeading, waitForText } from '../../support/web-app.ts';
import { LONG_COMPANY_NAME, LONG_MERCHANT_NAME } from './long-names.ts';
import { inspectLoadStates, inspectSubmitStates } from './request-states.ts';

const NARROW_VIEWPORT = { width: 430, height: 800 };

async function tourApp({ server, createPage }, inspectState) {
  const { admin } = await createTestCompany(server);
  const page = await createPage({ user: admin });
  await inspectLoadStates(page, inspectState, {
    name: 'start',
    path: '/auth/web/refresh',
    open: () => page.goto('/'),
  });
  await waitForText(page, 'No transactions in');
  await page.setViewportSize(NARROW_VIEWPORT);
  await clickButton(page, 'Menu');
  await inspectState(page, 'menu');
  await inspectSubmitStates(page, inspectState, {
    name: 'sign-out',
    path: '/auth/web/logout',
    submit: () => clickButton(page, 'Sign out'),
  });

  await page.goto('/no-such-page');
  await waitForHeading(page, 'This page doesn’t exist');
  await inspectState(page, 'not-found');
  await page.route('**/employees*', (route) => route.fulfill({ json: { items: [{}], nextCursor: null } }));
  await page.goto('/team');
  await waitForHeading(page, 'Something went wrong');
  await inspectState(page, 'render-error');
}

async function addAdminWithLongName(company) {
  const name = { firstName: 'Maximiliane-Charlotte', lastName: 'von Hohenstein-Lichtenfels' };
  const { id, token } = await inviteTestEmployee(company, name);
  await company.server.anonymous.post('/invitations/accept', {
    ...name,
    token,
    password: NEW_PASSWORD,
    phoneNumber: '0171 2345678',
    locale: 'en',
  });
  await company.admin.patch(`/employees/${id}`, { role: 'admin' });
  return { id };
}

async function tourLongValues({ server, openPage }, inspectState) {
  const company = await createAccountingCompany(server, { name: LONG_COMPANY_NAME });
  const user = await addAdminWithLongName(company);
  const card = await createTestCard(company, { holderId: user.id });
  await server.issuer.simulateForcedCapture(card, {
    merchantName: LONG_MERCHANT_NAME,
    mcc: '7399',
    amountMinor: 888_888_88,
  });
  await createPurchaseWithoutReceipt(company, { merchantName: 'dm', amountMinor: 4_95 });
  await company.admin.post('/invitations', {
    invitees: [{ email: 'kreditorenbuchhaltung.hamburg@windkraftanlagen-betrieb.example' }],
  });

  const page = await openPage('/month-end', { user });
  await waitForText(page, LONG_MERCHANT_NAME);
  await inspectState(page, 'month-end');
  await clickButton(page, LONG_MERCHANT_NAME);
  await waitForHeading(page, 'No receipt');
  await inspectState(page, 'booking');
  await page.goto('/monthly-statements');
  await page.getByRole('table').waitFor();
  await inspectState(page, 'statements');
  await page.goto('/team');
  await page.getByRole('table').waitFor();
  await inspectState(page, 'team');
}

export const APP_TOURS = [tourApp, tourLongValues];
