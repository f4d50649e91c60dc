import { z } from 'zod';
import { instantSchema, secretSchema } from './primitives.ts';
import { currentPasswordSchema } from './profile.ts';

export const platformSchema = z.enum(['ios', 'android', 'web']);

export const enrollDeviceSecretSchema = z.union(
  [z.object({ password: currentPasswordSchema }), z.object({ enrollmentToken: secretSchema })],
  'Expected password or enrollmentToken',
);
export type EnrollDeviceSecretInput = z.infer<typeof enrollDeviceSecretSchema>;

export const enrolledDeviceSecretSchema = z.object({ deviceSecret: z.string() });
export type EnrolledDeviceSecret = z.infer<typeof enrolledDeviceSecretSchema>;

export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'Expected an APNs or FCM device token'),
  environment: z
    .enum(['production', 'development'])
    .default('production')
    .describe('The aps-environment entitlement of an iOS build'),
});
export type PushTokenInput = z.input<typeof pushTokenSchema>;
export type PushToken = z.output<typeof pushTokenSchema>;

/** A signed-in device. Its id is the id of its session. */
const deviceSchema = z.object({
  id: z.uuid(),
  deviceName: z.string().nullable(),
  platform: platformSchema.nullable(),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  lastActiveAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({ items: z.array(deviceSchema), nextCursor: z.null() });
