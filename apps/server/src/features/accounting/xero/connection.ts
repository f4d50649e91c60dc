import type { XeroConnection } from '@corporate-card/core/schemas/xero';
import type { ServerContext } from '../../../context.ts';
import { createNotFoundError } from '../../../errors.ts';
import { deleteConnection } from '../../../integrations/xero/identity-api.ts';
import type { Actor } from '../../access/actor.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { getAccessToken, getXeroSettings } from './access.ts';

export async function findConnection({ database }: ServerContext, companyId: string) {
  return database
    .selectFrom('xeroConnections')
    .select(['isExpired', 'organisations', 'organisationId'])
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

/** Writes the audit event and returns the current connection. */
export async function recordConnectionChange(
  context: ServerContext,
  actor: Actor,
  action: string,
): Promise<XeroConnection> {
  const { companyId, userId: actorId } = actor;
  const connection = await getXeroConnection(context, companyId);
  await recordAuditEvent(context.database, {
    companyId,
    actorId,
    action,
    newValues: connection,
    at: context.clock.now(),
  });
  return connection;
}

export async function getXeroConnection(context: ServerContext, companyId: string): Promise<XeroConnection> {
  if (!context.settings.xero) return { status: 'unavailable', organisations: [], organisationId: null };
  const connection = await findConnection(context, companyId);
  if (!connection) return { status: 'disconnected', organisations: [], organisationId: null };
  return {
    status: connection.isExpired ? 'expired' : 'connected',
    organisations: connection.organisations.map(({ id, name }) => ({ id, name })),
    organisationId: connection.organisationId,
  };
}

export async function selectXeroOrganisation(
  context: ServerContext,
  actor: Actor,
  organisationId: string,
): Promise<XeroConnection> {
  const connection = await findConnection(context, actor.companyId);
  const organisation = connection?.organisations.find(({ id }) => id === organisationId);
  if (!connection || !organisation) throw createNotFoundError('Organisation', organisationId);
  // The other organisations are dropped, so that the company's other admins cannot switch to their books.
  await context.database
    .updateTable('xeroConnections')
    .set({ organisationId, organisations: JSON.stringify([organisation]) })
    .where('companyId', '=', actor.companyId)
    .execute();
  return recordConnectionChange(context, actor, 'xero.organisation_selected');
}

/** The stored tokens are deleted even if the request to Xero fails. */
export async function disconnectXero(context: ServerContext, actor: Actor): Promise<XeroConnection> {
  const { companyId } = actor;
  const connection = await findConnection(context, companyId);
  if (!connection) return getXeroConnection(context, companyId);

  const organisation = connection.organisations.find(({ id }) => id === connection.organisationId);
  try {
    if (organisation) {
      await deleteConnection(
        getXeroSettings(context),
        await getAccessToken(context, companyId),
        organisation.connectionId,
      );
    }
  } catch (error) {
    context.logger.warn({ err: error, companyId }, 'Deleting the connection at Xero failed');
  }
  await context.database.deleteFrom('xeroConnections').where('companyId', '=', companyId).execute();
  return recordConnectionChange(context, actor, 'xero.disconnected');
}
