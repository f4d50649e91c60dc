import { getCalendarMonth } from '@corporate-card/core/periods';
import {
  DATEV_SETTINGS,
  runExport,
  saveSettings,
  startExport,
} from '../../support/accounting/accounting-company.ts';
import { authorizeXero } from '../../support/accounting/xero-company.ts';

const CONSULTANT_NUMBER = String(DATEV_SETTINGS.consultantNumber);

function getCurrentMonth({ server, admin }) {
  return getCalendarMonth(server.clock.now(), admin.actor.timeZone);
}

async function prepareExportRequest(victim) {
  await saveSettings(victim, DATEV_SETTINGS);
  return { month: getCurrentMonth(victim), includeIncomplete: true };
}

async function connectXero(victim) {
  const { callback, grant } = await authorizeXero(victim);
  await victim.admin.post('/accounting/xero/connection', callback);
  return grant.organisations[0];
}

function createScopedCase(createRequest) {
  return { isScopedToCaller: true, createRequest };
}

function createXeroCase(path) {
  return createScopedCase(async (victim) => {
    const { tenantId, accounts } = await connectXero(victim);
    return { path, secrets: [tenantId, accounts[0].AccountID] };
  });
}

export const cases = {
  'GET /accounting/settings': createScopedCase(async (victim) => {
    await saveSettings(victim, DATEV_SETTINGS);
    return { path: '/accounting/settings', secrets: [CONSULTANT_NUMBER] };
  }),
  'PUT /accounting/settings': createScopedCase(async (victim) => {
    await saveSettings(victim, DATEV_SETTINGS);
    return { path: '/accounting/settings', body: { exportTarget: 'csv' }, secrets: [CONSULTANT_NUMBER] };
  }),
  'GET /accounting/months/:month': createScopedCase((victim) => ({
    path: `/accounting/months/${getCurrentMonth(victim)}`,
    secrets: ['"count":1'],
  })),
  'GET /accounting/transactions': createScopedCase((victim) => ({
    path: `/accounting/transactions?month=${getCurrentMonth(victim)}`,
  })),
  'PUT /accounting/transactions/:id/coding': {
    createRequest: ({ transaction }) => ({
      path: `/accounting/transactions/${transaction.id}/coding`,
      body: { account: '4930', costCentre: null, vatLines: [] },
    }),
  },

  'POST /accounting/exports': createScopedCase(async (victim) => ({
    path: '/accounting/exports',
    body: { ...(await prepareExportRequest(victim)), itemIds: [victim.transaction.id] },
    secrets: ['itemCount'],
  })),
  'GET /accounting/exports': createScopedCase(async (victim) => {
    const { id } = await startExport(victim, await prepareExportRequest(victim));
    return { path: '/accounting/exports', secrets: [id] };
  }),
  'GET /accounting/exports/:id': {
    async createRequest(victim) {
      const { id } = await startExport(victim, await prepareExportRequest(victim));
      return { path: `/accounting/exports/${id}` };
    },
  },
  'GET /accounting/exports/:id/files/:name': {
    async createRequest(victim) {
      const { files } = await runExport(victim, await prepareExportRequest(victim));
      return { path: files[0].downloadPath };
    },
  },

  'GET /accounting/xero': createXeroCase('/accounting/xero'),
  'GET /accounting/xero/accounts': createXeroCase('/accounting/xero/accounts'),
  'POST /accounting/xero/authorization': createXeroCase('/accounting/xero/authorization'),
  'DELETE /accounting/xero/connection': createXeroCase('/accounting/xero/connection'),
  'POST /accounting/xero/connection': createScopedCase(async (victim) => {
    const { callback, grant } = await authorizeXero(victim);
    return {
      path: '/accounting/xero/connection',
      body: callback,
      secrets: [grant.organisations[0].tenantId],
    };
  }),
  'PUT /accounting/xero/organisation': {
    async createRequest(victim) {
      const { tenantId } = await connectXero(victim);
      return { path: '/accounting/xero/organisation', body: { organisationId: tenantId } };
    },
  },

  'GET /statements': createScopedCase(() => ({ path: '/statements', secrets: ['"purchasesMinor":2000'] })),
  'GET /statements/:month/:format': createScopedCase((victim) => ({
    path: `/statements/${getCurrentMonth(victim)}/csv`,
  })),
};
