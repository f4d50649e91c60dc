import { DEFAULT_PAGE_SIZE } from '@corporate-card/core/limits';
import {
  createAccountingCompany,
  createPurchaseWithoutReceipt,
} from '../../support/accounting/accounting-company.ts';
import { createTestCompany } from '../../support/fixtures.ts';
import { clickButton, fillFields, waitForHeading, waitForText } from '../../support/web-app.ts';
import { createBusyCompany } from './busy-company.ts';
import {
  inspectLoadStates,
  inspectOutdatedState,
  inspectSubmitStates,
  inspectToast,
} from './request-states.ts';

async function tourMonthEnd({ server, createPage }, inspectState) {
  const company = await createBusyCompany(server);
  const page = await createPage({ user: company.admin });
  await inspectLoadStates(page, inspectState, {
    name: 'month-end',
    path: '/accounting/',
    open: () => page.goto('/month-end'),
  });
  await waitForText(page, 'Trattoria Luna');
  await waitForText(page, 'December still has');
  await inspectState(page, 'month-end');
  await inspectOutdatedState(page, inspectState, 'month-end');

  await inspectSubmitStates(page, inspectState, {
    name: 'remind',
    path: '/reminders',
    submit: () => clickButton(page, 'Remind all'),
  });
  await clickButton(page, 'Remind all');
  await waitForText(page, '1 person was reminded.');
  await inspectState(page, 'remind-done');

  await clickButton(page, 'Export now');
  await page.getByRole('checkbox').check();
  await inspectState(page, 'export');
  await inspectSubmitStates(page, inspectState, {
    name: 'export',
    path: '/accounting/exports',
    submit: () => clickButton(page, 'Export 4 bookings'),
  });
  await clickButton(page, 'Export 4 bookings');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await inspectState(page, 'month-end-exporting');
  await server.runJobs();
  await waitForText(page, '1 booking couldn’t be exported.');
  await inspectState(page, 'month-end-exported');
}

async function tourBookingDialog({ server, openPage }, inspectState) {
  const company = await createBusyCompany(server);
  const page = await openPage('/month-end', { user: company.admin });
  const waitForReceipt = () => page.getByRole('img', { name: /^Page 1/ }).evaluate((image) => image.decode());
  await inspectLoadStates(page, inspectState, {
    name: 'receipt',
    path: '/receipts/',
    open: () => clickButton(page, 'Trattoria Luna'),
  });
  await waitForReceipt();
  await inspectState(page, 'booking');
  await fillFields(page, { Account: 'abc', 'VAT rate 1': '70', 'Gross amount 2': '10' });
  await clickButton(page, 'Save');
  await waitForText(page, 'Enter 0 to 50.');
  await inspectState(page, 'booking-field-errors');
  await fillFields(page, { Account: '4654', 'VAT rate 1': '7', 'Gross amount 2': '12' });
  await inspectSubmitStates(page, inspectState, {
    name: 'booking',
    path: '/accounting/transactions/',
    submit: () => clickButton(page, 'Save'),
  });
  await clickButton(page, 'Save');
  await inspectToast(page, inspectState, { name: 'booking-saved', text: 'Booking saved' });

  await clickButton(page, 'Hotel Arena Amsterdam');
  await waitForReceipt();
  await inspectState(page, 'booking-failed');
  await clickButton(page, 'Close');
  await clickButton(page, 'Figma');
  await waitForReceipt();
  await clickButton(page, 'Zoom in');
  await inspectState(page, 'booking-exported-zoomed');
  await clickButton(page, 'Close');
  await clickButton(page, 'Büro Meister');
  await waitForHeading(page, 'No receipt');
  await inspectState(page, 'booking-without-receipt');
}

async function tourEmptyMonth({ server, openPage }, inspectState) {
  const newCompany = await createTestCompany(server);
  const newCompanyPage = await openPage('/month-end', { user: newCompany.admin });
  await waitForText(newCompanyPage, 'No transactions in');
  await inspectState(newCompanyPage, 'month-end-not-configured');

  const company = await createAccountingCompany(server);
  await createPurchaseWithoutReceipt(company);
  const page = await openPage('/month-end?status=failed', { user: company.admin });
  await waitForHeading(page, 'Nothing has failed');
  await inspectState(page, 'month-end-no-results');
  await clickButton(page, 'Export now');
  await inspectState(page, 'export-nothing-ready');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Previous month');
  await waitForHeading(page, 'No transactions in December');
  await inspectState(page, 'month-end-empty');
}

async function tourLongList({ server, openPage }, inspectState) {
  const company = await createAccountingCompany(server);
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index++)
    await createPurchaseWithoutReceipt(company, { amountMinor: 1_00 });
  const page = await openPage('/month-end', { user: company.admin });
  await waitForText(page, 'Show more');
  await inspectState(page, 'show-more');
  await inspectSubmitStates(page, inspectState, {
    name: 'show-more',
    path: '/accounting/transactions',
    submit: () => clickButton(page, 'Show more'),
  });
}

export const MONTH_END_TOURS = [tourMonthEnd, tourBookingDialog, tourEmptyMonth, tourLongList];
