import {
  linkPreviewSchema,
  linkTokenSchema,
  passwordLinkSchema,
  registrationSchema,
} from '@corporate-card/core/schemas/onboarding';
import { z } from 'zod';
import type { Feature } from '../../feature.ts';
import { sendConfirmationEmailJob } from './confirmation-email.ts';
import {
  confirmRegistration,
  deleteUnconfirmedRegistrations,
  getRegistration,
  submitRegistration,
} from './registration.ts';

export const registrationFeature: Feature = {
  registerRoutes(api, context) {
    api.post(
      '/registrations',
      {
        config: { access: 'public', rateLimit: { max: 30, timeWindow: '1 hour' } },
        schema: { body: registrationSchema, response: { 204: z.undefined() } },
      },
      async (request, reply) => {
        await submitRegistration(context, request.body);
        return reply.status(204).send();
      },
    );

    api.post(
      '/registrations/preview',
      {
        config: { access: 'public' },
        schema: { body: linkTokenSchema, response: { 200: linkPreviewSchema } },
      },
      (request) => getRegistration(context, request.body.token),
    );

    api.post(
      '/registrations/confirm',
      {
        config: { access: 'public' },
        schema: { body: passwordLinkSchema, response: { 204: z.undefined() } },
      },
      async (request, reply) => {
        await confirmRegistration(context, request.body);
        return reply.status(204).send();
      },
    );
  },
  jobs: [sendConfirmationEmailJob],
  schedules: [
    { name: 'delete-unconfirmed-registrations', cron: '31 3 * * *', run: deleteUnconfirmedRegistrations },
  ],
};
