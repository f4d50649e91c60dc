import {
  deviceListSchema,
  enrollDeviceSecretSchema,
  enrolledDeviceSecretSchema,
  pushTokenSchema,
} from '@corporate-card/core/schemas/devices';
import { idParamsSchema } from '@corporate-card/core/schemas/primitives';
import { z } from 'zod';
import type { Feature } from '../../feature.ts';
import { enrollDeviceSecret } from './device-secret.ts';
import { listDevices, signOutDevice } from './devices.ts';
import { deleteSessionPushToken, registerPushToken } from './push-tokens.ts';

const NO_CONTENT = { 204: z.undefined() };

export const devicesFeature: Feature = {
  registerRoutes(api, context) {
    api.get('/devices', { schema: { response: { 200: deviceListSchema } } }, async (request) => ({
      items: await listDevices(context, request.actor),
      nextCursor: null,
    }));

    api.delete(
      '/devices/:id',
      { schema: { params: idParamsSchema, response: NO_CONTENT } },
      async (request, reply) => {
        await signOutDevice(context, request.actor, request.params.id);
        return reply.status(204).send();
      },
    );

    api.post(
      '/devices/secret',
      { schema: { body: enrollDeviceSecretSchema, response: { 200: enrolledDeviceSecretSchema } } },
      (request) => enrollDeviceSecret(context, request.actor, request.body),
    );

    api.put(
      '/devices/push-token',
      { schema: { body: pushTokenSchema, response: NO_CONTENT } },
      async (request, reply) => {
        await registerPushToken(context.database, request.actor.sessionId, request.body);
        return reply.status(204).send();
      },
    );

    api.delete('/devices/push-token', { schema: { response: NO_CONTENT } }, async (request, reply) => {
      await deleteSessionPushToken(context.database, request.actor.sessionId);
      return reply.status(204).send();
    });
  },
};
