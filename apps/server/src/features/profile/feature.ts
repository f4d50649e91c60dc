import { profileSchema } from '@corporate-card/core/schemas/accounts';
import {
  changePasswordSchema,
  updateProfileSchema,
  verifyPasswordSchema,
} from '@corporate-card/core/schemas/profile';
import { z } from 'zod';
import type { Feature } from '../../feature.ts';
import { changePassword, verifyCurrentPassword } from './password.ts';
import { getProfile, updateProfile } from './profile.ts';

export const profileFeature: Feature = {
  registerRoutes(api, context) {
    api.get('/me', { schema: { response: { 200: profileSchema } } }, (request) =>
      getProfile(context.database, request.actor),
    );

    api.patch('/me', { schema: { body: updateProfileSchema, response: { 200: profileSchema } } }, (request) =>
      updateProfile(context, request.actor, request.body),
    );

    api.post(
      '/me/password',
      { schema: { body: changePasswordSchema, response: { 204: z.undefined() } } },
      async (request, reply) => {
        await changePassword(context, request.actor, request.body);
        return reply.status(204).send();
      },
    );

    api.post(
      '/me/password/verify',
      { schema: { body: verifyPasswordSchema, response: { 204: z.undefined() } } },
      async (request, reply) => {
        await verifyCurrentPassword(context, request.actor, request.body.password);
        return reply.status(204).send();
      },
    );
  },
};
