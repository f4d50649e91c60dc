import { LOCALES } from '@corporate-card/core/locales';
import { startScheduledExports } from '@corporate-card/server/features/accounting/exports/scheduled-exports';
import { approveCompany } from '@corporate-card/server/features/operator/company-terms';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listAxeViolations } from '../browser/accessibility.ts';
import { assignInvalidAccount } from '../browser/invalid-account.ts';
import { listOverflowingElements } from '../browser/overflow.ts';
import { LONG_COMPANY_NAME, LONG_MERCHANT_NAME } from '../browser/tours/long-names.ts';
import {
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  runExport,
  saveSettings,
} from '../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { launchBrowser } from '../support/browser.ts';
import { createTestCompany } from '../support/fixtures.ts';
import { deliverEmail, getForwardingAddress } from '../support/inbound-email.ts';
import {
  createUniqueEmail,
  NEW_PASSWORD,
  receiveEmails,
  receiveLinkToken,
  submitTestRegistration,
} from '../support/onboarding.ts';
import { createTestPdf } from '../support/receipts.ts';
import { useTestServer } from '../support/server.ts';
import { writeContactSheets } from './contact-sheet.ts';

const VARIANTS = {
  'light-600': { width: 600, colorScheme: 'light', columnCount: 3 },
  'dark-320': { width: 320, colorScheme: 'dark', columnCount: 6 },
};
// The other rules of axe ask for landmarks, which the mail client provides.
const WCAG_TAGS = ['wcag2a', 'wcag2aa'];

const server = useTestServer();
let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

// The send functions trigger one email in `locale` and return the recipient's address.

async function setLocale(user, locale) {
  await user.patch('/me', { locale });
  return user;
}

async function sendSignInCode(locale) {
  const { email, password } = await setLocale((await createTestCompany(server)).holder, locale);
  await server.anonymous.post('/auth/login', { email, password });
  return email;
}

async function sendPasswordReset(locale) {
  const { email } = await setLocale((await createTestCompany(server)).holder, locale);
  await server.anonymous.post('/password-resets', { email });
  return email;
}

async function sendConfirmation(locale, email = createUniqueEmail()) {
  await submitTestRegistration(server, email, { locale });
  return email;
}

async function sendExistingAccount(locale) {
  return sendConfirmation(locale, (await createTestCompany(server)).admin.email);
}

async function sendApproval(locale) {
  const email = await sendConfirmation(locale);
  const token = await receiveLinkToken(server, email);
  await server.anonymous.post('/registrations/confirm', { token, password: NEW_PASSWORD });
  const { companyId } = await server.context.database
    .selectFrom('users')
    .select('companyId')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  await approveCompany(server.context, companyId, { creditLimitMinor: 50_000_00 });
  return email;
}

async function sendInvitation(locale) {
  const admin = await setLocale((await createTestCompany(server)).admin, locale);
  const email = createUniqueEmail();
  await admin.post('/invitations', { invitees: [{ email, firstName: 'Tom', lastName: 'Neumann' }] });
  return email;
}

async function sendReminder(locale) {
  const company = await createAccountingCompany(server);
  await setLocale(company.holder, locale);
  await createPurchaseWithoutReceipt(company, { merchantName: 'Trattoria Sole', amountMinor: 142_50 });
  await server.issuer.simulateForcedCapture(company.card, {
    merchantName: LONG_MERCHANT_NAME,
    amountMinor: 888_888_88,
  });
  await company.admin.post('/reminders');
  return company.holder.email;
}

async function sendRejectedReceipt(locale) {
  const holder = await setLocale((await createTestCompany(server)).holder, locale);
  const content = await createTestPdf({ encryption: { userPassword: 'secret' } });
  const attachments = [{ filename: 'Invoice 2027-114.pdf', content }];
  await deliverEmail(server, {
    from: holder.email,
    to: await getForwardingAddress(holder),
    subject: 'Your invoice',
    attachments,
  });
  return holder.email;
}

async function runScheduledExport(company, locale) {
  await setLocale(company.admin, locale);
  await saveSettings(company, { ...DATEV_SETTINGS, schedule: 'monthly' });
  server.clock.set('2027-02-05T10:00:00Z');
  await startScheduledExports(server.context);
  return company.admin.email;
}

async function sendExportReady(locale) {
  const company = await createAccountingCompany(server, { name: LONG_COMPANY_NAME });
  await createCompletePurchase(company);
  await createPurchaseWithoutReceipt(company);
  return runScheduledExport(company, locale);
}

async function sendExportFailed(locale) {
  const company = await createAccountingCompany(server);
  await assignInvalidAccount(company, await createCompletePurchase(company));
  return runScheduledExport(company, locale);
}

async function sendXeroDisconnected(locale) {
  const company = await createXeroCompany(server);
  await setLocale(company.admin, locale);
  await createCompletePurchase(company);
  Object.assign(company.grant, { accessToken: null, refreshToken: null });
  await runExport(company);
  return company.admin.email;
}

const EMAIL_SENDERS = [
  sendSignInCode,
  sendPasswordReset,
  sendConfirmation,
  sendExistingAccount,
  sendApproval,
  sendInvitation,
  sendReminder,
  sendRejectedReceipt,
  sendExportReady,
  sendExportFailed,
  sendXeroDisconnected,
];

test.each(LOCALES)('emails in %s', async (locale) => {
  const emails = [];
  for (const sendEmail of EMAIL_SENDERS) {
    const [{ html }] = await receiveEmails(server, await sendEmail(locale));
    emails.push({ name: sendEmail.name.replace('send', ''), html });
  }

  for (const [variantName, { width, colorScheme, columnCount }] of Object.entries(VARIANTS)) {
    const page = await browser.newPage({ viewport: { width, height: 560 }, colorScheme });
    const screenshots = [];
    for (const { name, html } of emails) {
      await page.setContent(html);
      screenshots.push({ name, image: await page.screenshot({ fullPage: true }) });
      expect.soft(await listOverflowingElements(page), `${name} in ${variantName}`).toEqual([]);
      expect
        .soft(await listAxeViolations(page, { runOnly: WCAG_TAGS }), `${name} in ${variantName}`)
        .toEqual([]);
    }
    await writeContactSheets(`emails/${locale}-${variantName}`, screenshots, columnCount);
  }
});
