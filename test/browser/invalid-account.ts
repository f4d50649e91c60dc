import { DATEV_SETTINGS, saveSettings, updateCoding } from '../support/accounting/accounting-company.ts';

/** Books `transaction` to an account that a CSV export accepts, and then changes the target to DATEV. */
export async function assignInvalidAccount(company, transaction) {
  await saveSettings(company, { exportTarget: 'csv', schedule: 'manual' });
  await updateCoding(company, transaction, { account: 'TRAVEL' });
  await saveSettings(company, DATEV_SETTINGS);
}
