import { openTab, pressButton, renderApp } from './render-app';
import { server } from './test-server';

/** Changes the cardholder's `role` or `status` as the admin. */
export function updateHolder({ admin, holder }, changes) {
  return server.callApi(admin, 'PATCH', `/employees/${holder.id}`, changes);
}

/** Starts the app as the company's admin and opens the Admin tab. */
export async function renderAdminTab(company, options = {}) {
  const app = await renderApp({ user: company.admin, ...options });
  await openTab('Admin');
  return app;
}

/** Starts the app as the company's admin and opens the first cardholder's Employee detail. */
export async function renderEmployeeDetail(company, options = {}) {
  const app = await renderAdminTab(company, options);
  await pressButton(/^Lena Brandt, /);
  return app;
}
