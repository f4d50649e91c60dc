import { getCalendarMonth } from '@corporate-card/core/periods';
import { server } from './test-server';

/** Exports the transaction to accounting, with or without a receipt. */
export async function exportTransaction({ admin }, transaction) {
  const settings = {
    exportTarget: 'datev',
    chartOfAccounts: 'SKR03',
    consultantNumber: 1001,
    clientNumber: 1,
  };
  await server.callApi(admin, 'PUT', '/accounting/settings', settings);
  await server.callApi(admin, 'POST', '/accounting/exports', {
    month: getCalendarMonth(new Date(transaction.settledAt), 'Europe/Berlin'),
    itemIds: [transaction.id],
    includeIncomplete: true,
  });
}
