import {
  connectXeroSchema,
  selectXeroOrganisationSchema,
  xeroAccountsSchema,
  xeroAuthorizationSchema,
  xeroConnectionSchema,
} from '@corporate-card/core/schemas/xero';
import type { ServerContext } from '../../../context.ts';
import type { Api } from '../../../http/api.ts';
import { getXeroAccounts } from './accounts.ts';
import { connectXero, startXeroAuthorization } from './authorization.ts';
import { disconnectXero, getXeroConnection, selectXeroOrganisation } from './connection.ts';

export function registerXeroRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;
  const response = { 200: xeroConnectionSchema };

  api.get('/accounting/xero', { config, schema: { response } }, (request) =>
    getXeroConnection(context, request.actor.companyId),
  );

  api.post(
    '/accounting/xero/authorization',
    { config, schema: { response: { 200: xeroAuthorizationSchema } } },
    (request) => startXeroAuthorization(context, request.actor),
  );

  api.post(
    '/accounting/xero/connection',
    { config, schema: { body: connectXeroSchema, response } },
    (request) => connectXero(context, request.actor, request.body),
  );

  api.delete('/accounting/xero/connection', { config, schema: { response } }, (request) =>
    disconnectXero(context, request.actor),
  );

  api.put(
    '/accounting/xero/organisation',
    { config, schema: { body: selectXeroOrganisationSchema, response } },
    (request) => selectXeroOrganisation(context, request.actor, request.body.organisationId),
  );

  api.get(
    '/accounting/xero/accounts',
    { config, schema: { response: { 200: xeroAccountsSchema } } },
    (request) => getXeroAccounts(context, request.actor),
  );
}
