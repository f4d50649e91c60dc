import { createAccountingCompany, saveSettings } from './accounting-company.ts';

/** Consents at the mock, and returns the parameters of its redirect with the grant behind them. */
export async function authorizeXero({ server, admin }) {
  const { body } = await admin.post('/accounting/xero/authorization');
  const redirect = await fetch(body.url, { redirect: 'manual' });
  const callback = Object.fromEntries(new URL(redirect.headers.get('location')).searchParams);
  return { callback, grant: server.xero.grants.find(({ code }) => code === callback.code) };
}

/** Creates a company that is ready to export to `organisation` in the mock. */
export async function createXeroCompany(server, { settings = {}, ...companyOptions } = {}) {
  const company = await createAccountingCompany(server, { settings: null, ...companyOptions });
  const { callback, grant } = await authorizeXero(company);
  await company.admin.post('/accounting/xero/connection', callback);
  const { body: accounts } = await company.admin.get('/accounting/xero/accounts');
  const xeroBankAccountId = accounts.bankAccounts[0].id;
  await saveSettings(company, { exportTarget: 'xero', schedule: 'manual', xeroBankAccountId, ...settings });
  return { ...company, grant, organisation: grant.organisations[0] };
}
