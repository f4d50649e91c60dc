import { createLineSchema, idParamsSchema, idSchema } from '@corporate-card/core/schemas/primitives';
import type { Api } from '@corporate-card/server/http/api';
import { z } from 'zod';
import type { DevServer } from '../dev-server.ts';

const MAX_AMOUNT_MINOR = 10 ** 12;

const amountSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
const issuerRefSchema = createLineSchema(100);

function createPaymentSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object({
    cardId: idSchema,
    merchantName: z.string().min(1).max(1000),
    mcc: z.coerce
      .string()
      .regex(/^\d{4}$/, 'Expected four digits')
      .optional(),
    originalAmountMinor: amountSchema.optional(),
    originalCurrency: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code')
      .optional(),
    issuerRef: issuerRefSchema.optional(),
    ...shape,
  });
}

const originalAmountCheck = z.refine<{ originalAmountMinor?: number; originalCurrency?: string }>(
  (payment) => (payment.originalAmountMinor === undefined) === (payment.originalCurrency === undefined),
  'originalAmountMinor and originalCurrency must be given together',
);
const authorizationSchema = createPaymentSchema({ amountMinor: z.int().min(0).max(MAX_AMOUNT_MINOR) }).check(
  originalAmountCheck,
);
const captureSchema = createPaymentSchema({ amountMinor: amountSchema }).check(originalAmountCheck);
const refundSchema = captureSchema.safeExtend({ authorizationRef: issuerRefSchema.optional() });

const holdRouteOptions = {
  schema: {
    params: z.object({ issuerRef: issuerRefSchema }),
    body: z.object({ amountMinor: amountSchema.optional(), isFinal: z.boolean().optional() }).nullish(),
  },
};

export function registerIssuerRoutes(api: Api, { issuer, cardIssuer }: DevServer): void {
  api.post('/issuer/authorizations', { schema: { body: authorizationSchema } }, ({ body }) =>
    issuer.simulateAuthorization({ id: body.cardId }, body),
  );

  api.post('/issuer/authorizations/:issuerRef/increment', holdRouteOptions, ({ params, body }) =>
    issuer.simulateIncrement(params.issuerRef, body ?? {}),
  );

  api.post('/issuer/authorizations/:issuerRef/capture', holdRouteOptions, async ({ params, body }) => {
    await issuer.simulateCapture(params.issuerRef, body ?? {});
    return params;
  });

  api.post('/issuer/authorizations/:issuerRef/reverse', holdRouteOptions, async ({ params, body }) => {
    await issuer.simulateReversal(params.issuerRef, body ?? {});
    return params;
  });

  api.post('/issuer/authorizations/:issuerRef/expire', holdRouteOptions, async ({ params, body }) => {
    // A partial expiry releases a part of the hold, as a partial reversal does.
    await (body?.amountMinor
      ? issuer.simulateReversal(params.issuerRef, body)
      : issuer.simulateExpiry(params.issuerRef));
    return params;
  });

  api.post('/issuer/captures', { schema: { body: captureSchema } }, ({ body }) =>
    issuer.simulateForcedCapture({ id: body.cardId }, body),
  );

  api.post('/issuer/refunds', { schema: { body: refundSchema } }, ({ body }) =>
    issuer.simulateRefund({ id: body.cardId }, body),
  );

  api.post(
    '/issuer/cards/:id/shipment',
    {
      schema: {
        params: idParamsSchema,
        body: z.object({ status: z.enum(['shipped', 'delivered', 'failed']) }),
      },
    },
    async ({ params, body }) => {
      await issuer.simulateShipment(params, body.status);
      return body;
    },
  );

  api.post('/issuer/cards/:id/wallet', { schema: { params: idParamsSchema } }, async ({ params }) => {
    await issuer.simulateWalletAddition(params);
    return params;
  });

  api.put('/issuer/wallets', { schema: { body: z.object({ isOffered: z.boolean() }) } }, ({ body }) => {
    cardIssuer.isWalletOffered = body.isOffered;
    return body;
  });

  api.put(
    '/issuer/availability',
    { schema: { body: z.object({ mode: z.enum(['available', 'slow', 'unreachable']) }) } },
    ({ body }) => {
      cardIssuer.availability = body.mode;
      return body;
    },
  );
}
