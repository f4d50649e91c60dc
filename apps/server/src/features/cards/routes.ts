import { cardAuditEventSchema } from '@corporate-card/core/schemas/audit-events';
import {
  activateCardSchema,
  cardDetailsSchema,
  cardSchema,
  issueCardSchema,
  issuerStatusSchema,
  listCardsQuerySchema,
  lockCardSchema,
  replaceCardSchema,
  revealDetailsSchema,
  setPinSchema,
  terminateCardSchema,
  updateCardSchema,
  walletProvisioningSchema,
  walletRequestSchema,
} from '@corporate-card/core/schemas/cards';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@corporate-card/core/schemas/primitives';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { listCardHistory } from './card-history.ts';
import { getCard, listCards } from './card-queries.ts';
import { createWalletProvisioning, revealDetails, setPin } from './card-secrets.ts';
import { activateCard, lockCard, terminateCard, unlockCard } from './card-status.ts';
import { issueCard } from './issue-card.ts';
import { getIssuerStatus } from './issuer-status.ts';
import { replaceCard } from './replace-card.ts';
import { updateCard } from './update-card.ts';

const cardRouteSchema = { params: idParamsSchema, response: { 200: cardSchema } };

export function registerCardRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/cards',
    { schema: { querystring: listCardsQuerySchema, response: { 200: createPageSchema(cardSchema) } } },
    ({ actor, query }) => listCards(context, actor, query),
  );

  api.post(
    '/cards',
    { config: { access: 'admin' }, schema: { body: issueCardSchema, response: { 200: cardSchema } } },
    ({ actor, body }) => issueCard(context, actor, body),
  );

  api.get('/cards/:id', { schema: cardRouteSchema }, ({ actor, params }) =>
    getCard(context, actor, params.id),
  );

  // Open to every user, so that another employee's card returns 404. updateCard requires the admin role.
  api.patch(
    '/cards/:id',
    { schema: { ...cardRouteSchema, body: updateCardSchema } },
    ({ actor, params, body }) => updateCard(context, actor, params.id, body),
  );

  api.post(
    '/cards/:id/lock',
    { schema: { ...cardRouteSchema, body: lockCardSchema.nullish() } },
    ({ actor, params, body }) => lockCard(context, actor, params.id, body ?? {}),
  );

  api.post('/cards/:id/unlock', { schema: cardRouteSchema }, ({ actor, params }) =>
    unlockCard(context, actor, params.id),
  );

  api.post(
    '/cards/:id/terminate',
    { schema: { ...cardRouteSchema, body: terminateCardSchema } },
    ({ actor, params, body }) => terminateCard(context, actor, params.id, body.reason),
  );

  api.post(
    '/cards/:id/replacement',
    { schema: { ...cardRouteSchema, body: replaceCardSchema.nullish() } },
    ({ actor, params, body }) => replaceCard(context, actor, params.id, body ?? {}),
  );

  api.post(
    '/cards/:id/activate',
    { schema: { ...cardRouteSchema, body: activateCardSchema } },
    ({ actor, params, body }) => activateCard(context, actor, params.id, body.last4),
  );

  api.post(
    '/cards/:id/details',
    { schema: { params: idParamsSchema, body: revealDetailsSchema, response: { 200: cardDetailsSchema } } },
    ({ actor, params, body }) => revealDetails(context, actor, params.id, body.deviceSecret),
  );

  api.post(
    '/cards/:id/pin',
    { schema: { params: idParamsSchema, body: setPinSchema, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await setPin(context, request.actor, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/cards/:id/wallet',
    {
      schema: {
        params: idParamsSchema,
        body: walletRequestSchema,
        response: { 200: walletProvisioningSchema },
      },
    },
    ({ actor, params, body }) => createWalletProvisioning(context, actor, params.id, body),
  );

  api.get(
    '/cards/:id/history',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(cardAuditEventSchema) },
      },
    },
    ({ actor, params, query }) => listCardHistory(context, actor, params.id, query),
  );

  api.get('/issuer/status', { schema: { response: { 200: issuerStatusSchema } } }, () =>
    getIssuerStatus(context),
  );
}
