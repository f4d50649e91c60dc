import {
  linkPreviewSchema,
  linkTokenSchema,
  passwordLinkSchema,
  passwordResetRequestSchema,
} from '@corporate-card/core/schemas/onboarding';
import { z } from 'zod';
import type { Feature } from '../../feature.ts';
import {
  getPasswordResetUser,
  requestPasswordReset,
  resetPassword,
  sendPasswordResetEmailJob,
} from './password-reset.ts';

export const passwordResetFeature: Feature = {
  registerRoutes(api, context) {
    api.post(
      '/password-resets',
      {
        config: { access: 'public', rateLimit: { max: 60, timeWindow: '1 hour' } },
        schema: { body: passwordResetRequestSchema, response: { 204: z.undefined() } },
      },
      async (request, reply) => {
        await requestPasswordReset(context, request.body.email);
        return reply.status(204).send();
      },
    );

    api.post(
      '/password-resets/preview',
      {
        config: { access: 'public' },
        schema: { body: linkTokenSchema, response: { 200: linkPreviewSchema } },
      },
      (request) => getPasswordResetUser(context, request.body.token),
    );

    api.post(
      '/password-resets/confirm',
      {
        config: { access: 'public' },
        schema: { body: passwordLinkSchema, response: { 204: z.undefined() } },
      },
      async (request, reply) => {
        await resetPassword(context, request.body);
        return reply.status(204).send();
      },
    );
  },
  jobs: [sendPasswordResetEmailJob],
};
