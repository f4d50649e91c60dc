import {
  approveCardRequestSchema,
  cardRequestSchema,
  createCardRequestSchema,
  listCardRequestsQuerySchema,
  rejectCardRequestSchema,
} from '@corporate-card/core/schemas/card-requests';
import { createPageSchema, idParamsSchema } from '@corporate-card/core/schemas/primitives';
import type { Feature } from '../../feature.ts';
import { approveRequest } from './approve-request.ts';
import { rejectRequest, withdrawRequest } from './close-request.ts';
import { createRequest } from './create-request.ts';
import { getRequest, listRequests } from './request-queries.ts';

const response = { 200: cardRequestSchema };

export const cardRequestsFeature: Feature = {
  registerRoutes(api, context) {
    api.get(
      '/requests',
      {
        schema: {
          querystring: listCardRequestsQuerySchema,
          response: { 200: createPageSchema(cardRequestSchema) },
        },
      },
      (request) => listRequests(context.database, request.actor, request.query),
    );

    api.post('/requests', { schema: { body: createCardRequestSchema, response } }, (request) =>
      createRequest(context, request.actor, request.body),
    );

    api.get('/requests/:id', { schema: { params: idParamsSchema, response } }, (request) =>
      getRequest(context.database, request.actor, request.params.id),
    );

    api.post('/requests/:id/withdraw', { schema: { params: idParamsSchema, response } }, (request) =>
      withdrawRequest(context, request.actor, request.params.id),
    );

    api.post(
      '/requests/:id/approve',
      {
        config: { access: 'admin' },
        schema: { params: idParamsSchema, body: approveCardRequestSchema, response },
      },
      (request) => approveRequest(context, request.actor, request.params.id, request.body),
    );

    api.post(
      '/requests/:id/reject',
      {
        config: { access: 'admin' },
        schema: { params: idParamsSchema, body: rejectCardRequestSchema, response },
      },
      (request) => rejectRequest(context, request.actor, request.params.id, request.body),
    );
  },
};
