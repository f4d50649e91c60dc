import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  downloadFiles,
  listExportedIds,
  listMonthItems,
  runExport,
  saveSettings,
} from '@corporate-card/test/support/accounting/accounting-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test, vi } from 'vitest';

const server = useTestServer();

describe('a completed export', () => {
  test('reports its counts', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company);

    expect(await runExport(company)).toMatchObject({
      status: 'completed',
      itemCount: 1,
      processedCount: 1,
      failedCount: 0,
    });
  });

  test('downloads unchanged after the settings change', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company);
    const completedExport = await runExport(company);
    const originalFiles = await downloadFiles(company, completedExport, '');

    await saveSettings(company, { ...DATEV_SETTINGS, chartOfAccounts: 'SKR04' });

    expect(originalFiles).toEqual([expect.any(Buffer), expect.any(Buffer)]);
    expect(await downloadFiles(company, completedExport, '')).toEqual(originalFiles);
  });
});

describe('a transaction whose receipt file is missing', () => {
  async function exportWithMissingFile() {
    const company = await createAccountingCompany(server);
    const purchase = await createPurchaseWithoutReceipt(company);
    const receipt = await addReceipt(company, purchase);
    await server.context.fileStorage.deleteFile(receipt.storagePath);
    await runExport(company);
    return { company, purchase, receipt };
  }

  test('is listed as failed, with its cause', async () => {
    const { company } = await exportWithMissingFile();

    expect(await listMonthItems(company)).toMatchObject([
      { status: 'failed', failure: { code: 'receipt_unreadable' } },
    ]);
  });

  test('is exported by a retry after its receipt is replaced', async () => {
    const { company, purchase, receipt } = await exportWithMissingFile();
    await company.holder.delete(`/receipts/${receipt.id}`);
    await addReceipt(company, purchase);

    await runExport(company, { itemIds: [purchase.id] });

    expect(await listExportedIds(company)).toEqual([purchase.id]);
  });

  test('counts as missing a receipt after its receipt is deleted', async () => {
    const { company, receipt } = await exportWithMissingFile();

    await company.holder.delete(`/receipts/${receipt.id}`);

    expect(await listMonthItems(company)).toMatchObject([{ status: 'missing_receipt', failure: null }]);
  });
});

test('retries an export that the file storage interrupted', async () => {
  const company = await createAccountingCompany(server);
  const purchase = await createCompletePurchase(company);
  await server.runJobs();
  vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('Storage is down'));
  const delayedExport = await runExport(company);

  await server.runJobs();

  expect(delayedExport).toMatchObject({ status: 'queued', failure: { code: 'export_interrupted' } });
  expect(await listExportedIds(company)).toEqual([purchase.id]);
});
