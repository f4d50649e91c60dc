import { COMPANY_CURRENCIES } from '@corporate-card/core/currencies';
import { idSchema, timeZoneSchema } from '@corporate-card/core/schemas/primitives';
import type { Api } from '@corporate-card/server/http/api';
import pLimit from 'p-limit';
import { z } from 'zod';
import { saveClockOffset } from '../adjustable-clock.ts';
import type { DevServer } from '../dev-server.ts';
import { createFixtureCompany, createFixtureSession } from '../fixtures.ts';

const companyOptionsSchema = z.object({
  cashbackBasisPoints: z.int().min(0).max(10_000).optional(),
  creditLimitMinor: z.int().min(0).optional(),
  currency: z.enum(COMPANY_CURRENCIES).optional(),
  timeZone: timeZoneSchema.optional(),
  cardholderCount: z.int().min(0).max(10_000).optional(),
});

export function registerControlRoutes(api: Api, server: DevServer): void {
  const { context, clock, jobs, smtpSink, stateStore } = server;
  const runExclusively = pLimit(1);

  api.post('/companies', { schema: { body: companyOptionsSchema.nullish() } }, ({ body }) =>
    createFixtureCompany(context, body ?? {}),
  );

  api.post('/access-tokens', { schema: { body: z.object({ userId: idSchema }) } }, async ({ body }) => {
    const { accessToken, refreshToken } = await createFixtureSession(server, body.userId);
    return { accessToken, refreshToken };
  });

  api.get('/emails', { schema: { querystring: z.object({ to: z.string().optional() }) } }, ({ query }) => ({
    items: smtpSink.listEmails(query.to),
    nextCursor: null,
  }));

  api.put(
    '/clock',
    { schema: { body: z.object({ now: z.iso.datetime({ offset: true }) }) } },
    async ({ body }) => {
      clock.set(body.now);
      await saveClockOffset(clock, stateStore);
      return { now: clock.now() };
    },
  );

  api.post('/jobs/run', () =>
    runExclusively(async () => {
      await jobs.stopWorkers();
      try {
        await jobs.runPendingJobs();
      } finally {
        await jobs.startWorkers();
      }
      return {};
    }),
  );
}
