import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  listExportedIds,
  runJobsAt,
} from '@corporate-card/test/support/accounting/accounting-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

function createScheduledCompany(schedule) {
  return createAccountingCompany(server, { settings: { ...DATEV_SETTINGS, schedule } });
}

describe('a monthly export', () => {
  test('does not run before the 5th', async () => {
    const company = await createScheduledCompany('monthly');
    await createCompletePurchase(company);

    await runJobsAt(server, '2027-02-04T22:30:00Z');

    expect(await listExportedIds(company)).toEqual([]);
  });

  test('includes only earlier months', async () => {
    const company = await createScheduledCompany('monthly');
    const januaryPurchase = await createCompletePurchase(company);
    server.clock.set('2027-02-01T10:00:00Z');
    await createCompletePurchase(company);

    await runJobsAt(server, '2027-02-04T23:30:00Z');

    expect(await listExportedIds(company)).toEqual([januaryPurchase.id]);
  });
});

test('a daily export omits a transaction that was edited in the last three days', async () => {
  const company = await createScheduledCompany('daily');
  const unedited = await createCompletePurchase(company);
  const edited = await createCompletePurchase(company);
  server.clock.set('2027-01-15T10:00:00Z');
  await company.holder.put(`/transactions/${edited.id}/comment`, { comment: 'Client visit' });

  await runJobsAt(server, '2027-01-17T11:00:00Z');

  expect(await listExportedIds(company)).toEqual([unedited.id]);
});

describe('the email about a scheduled export', () => {
  function listExportEmails({ admin }) {
    return server.smtpSink.listEmails(admin.email).filter(({ subject }) => subject.includes('export'));
  }

  test('is sent once, with a link to the download', async () => {
    const company = await createScheduledCompany('monthly');
    await createCompletePurchase(company);

    await runJobsAt(server, '2027-02-05T10:00:00Z');
    await server.runJobs();

    expect(listExportEmails(company)).toMatchObject([
      { subject: 'Your DATEV export is ready', text: expect.stringContaining('/exports') },
    ]);
  });

  test('links to the month of a failed item', async () => {
    const company = await createScheduledCompany('monthly');
    const receipt = await addReceipt(company, await createPurchaseWithoutReceipt(company));
    await server.context.fileStorage.deleteFile(receipt.storagePath);

    await runJobsAt(server, '2027-03-05T10:00:00Z');

    const [email] = listExportEmails(company);
    expect(email.text).toContain('/month-end?month=2027-01&status=failed');
  });

  test('counts the missing receipts of all months', async () => {
    const company = await createScheduledCompany('monthly');
    await createCompletePurchase(company);
    server.clock.set('2027-02-02T10:00:00Z');
    await createPurchaseWithoutReceipt(company);

    await runJobsAt(server, '2027-02-05T10:00:00Z');
    await server.runJobs();

    const [email] = listExportEmails(company);
    expect(email.text).toContain('Receipts missing, all months: 1');
  });
});
