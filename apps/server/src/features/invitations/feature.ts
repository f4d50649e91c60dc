import {
  acceptInvitationSchema,
  createInvitationsSchema,
  invitationResultsSchema,
  linkPreviewSchema,
  linkTokenSchema,
} from '@corporate-card/core/schemas/onboarding';
import { idParamsSchema } from '@corporate-card/core/schemas/primitives';
import { z } from 'zod';
import type { Feature } from '../../feature.ts';
import { acceptInvitation, getInvitee } from './accept-invitation.ts';
import { sendInvitationEmailJob } from './invitation-email.ts';
import { createInvitations, resendInvitation, revokeInvitation } from './manage-invitations.ts';

export const invitationsFeature: Feature = {
  registerRoutes(api, context) {
    api.post(
      '/invitations',
      {
        config: { access: 'admin' },
        schema: { body: createInvitationsSchema, response: { 200: invitationResultsSchema } },
      },
      async (request) => ({ results: await createInvitations(context, request.actor, request.body) }),
    );

    api.post(
      '/invitations/:id/resend',
      { config: { access: 'admin' }, schema: { params: idParamsSchema, response: { 204: z.undefined() } } },
      async (request, reply) => {
        await resendInvitation(context, request.actor, request.params.id);
        return reply.status(204).send();
      },
    );

    api.delete(
      '/invitations/:id',
      { config: { access: 'admin' }, schema: { params: idParamsSchema, response: { 204: z.undefined() } } },
      async (request, reply) => {
        await revokeInvitation(context, request.actor, request.params.id);
        return reply.status(204).send();
      },
    );

    api.post(
      '/invitations/preview',
      {
        config: { access: 'public' },
        schema: { body: linkTokenSchema, response: { 200: linkPreviewSchema } },
      },
      (request) => getInvitee(context, request.body.token),
    );

    api.post(
      '/invitations/accept',
      {
        config: { access: 'public' },
        schema: { body: acceptInvitationSchema, response: { 204: z.undefined() } },
      },
      async (request, reply) => {
        await acceptInvitation(context, request.body);
        return reply.status(204).send();
      },
    );
  },
  jobs: [sendInvitationEmailJob],
};
