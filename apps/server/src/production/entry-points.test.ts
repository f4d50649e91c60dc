import { createTemporaryDatabaseUrl, dropDatabase, prepareDevDatabase } from '@corporate-card/dev/database';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { enrollTestDevice } from '@corporate-card/test/support/fixtures';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import { getForwardingAddress } from '@corporate-card/test/support/inbound-email';
import { listInboxItems } from '@corporate-card/test/support/inbox';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { createLoopbackCertificate } from '@corporate-card/test/support/loopback-certificate';
import { useProductionServer } from '@corporate-card/test/support/production';
import { getStripeCard } from '@corporate-card/test/support/stripe';
import nodemailer from 'nodemailer';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

const server = useProductionServer();
const WAIT_OPTIONS = { timeout: 30_000 };

async function readText(url) {
  return (await fetch(url)).text();
}

test('an unreachable database stops the start with one line', async () => {
  const start = server.stack.startApi({ DATABASE_URL: 'postgres://user:secret@127.0.0.1:1/cards' });

  await expect(start).rejects.toThrow(/^Cannot connect to PostgreSQL at 127\.0\.0\.1:1 .*DATABASE_URL\.$/);
});

test('an API and two workers migrate an empty database at the same time', async () => {
  const DATABASE_URL = createTemporaryDatabaseUrl('test');
  await prepareDevDatabase(DATABASE_URL);
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const { startApi, startWorker } = server.stack;

  const processes = await Promise.all(
    [startApi, startWorker, startWorker].map((start) => start({ DATABASE_URL })),
  );

  expect(await Promise.all(processes.map((started) => started.stop()))).toEqual([0, 0, 0]);
});

describe('API process', () => {
  let instance;

  beforeAll(async () => {
    instance = await server.stack.startApi({ SHUTDOWN_DELAY_SECONDS: '5', TRUSTED_PROXIES: '127.0.0.1' });
  });

  test('serves the web app', async () => {
    expect(await readText(`${instance.apiUrl}/register`)).toContain('<title>Corporate Card</title>');
  });

  test('counts requests by route pattern', async () => {
    await fetch(`${instance.apiUrl}/cards/42`);

    expect(await readText(`${instance.monitoringUrl}/metrics`)).toContain(
      'http_request_duration_seconds_count{method="GET",route="/cards/:id",status="401"} 1',
    );
  });

  test('serves no metrics on the public port', async () => {
    expect((await fetch(`${instance.apiUrl}/metrics`)).status).toBe(404);
  });

  test("logs the client's address behind a trusted proxy", async () => {
    await fetch(`${instance.apiUrl}/health`, { headers: { 'x-forwarded-for': '203.0.113.7' } });

    await vi.waitFor(
      () => expect(instance.logLines.join()).toContain('"address":"203.0.113.7"'),
      WAIT_OPTIONS,
    );
  });

  test('logs neither secrets nor card data', async () => {
    const { holder, card } = await createTestAccount(server);
    const client = createHttpClient(instance.apiUrl, holder.accessToken);
    const deviceSecret = await enrollTestDevice({ ...holder, ...client });

    const { number } = (await client.post(`/cards/${card.id}/details`, { deviceSecret })).body;

    await vi.waitFor(() => expect(instance.logLines.join()).toContain('/cards/:id/details'), WAIT_OPTIONS);
    expect(number).toMatch(/^\d{16}$/);
    const secrets = [
      number,
      deviceSecret,
      holder.password,
      holder.accessToken,
      server.stack.environment.STRIPE_SECRET_KEY,
    ];
    expect(secrets.filter((secret) => instance.logLines.join().includes(secret))).toEqual([]);
  });

  // Must be the last test of this group, because it stops the shared process.
  test('on SIGTERM fails readiness, keeps serving, then closes its streams and exits', async () => {
    const { holder } = await createTestAccount(server);
    const stream = await openEventStream(instance, holder);

    const exit = instance.stop();
    await vi.waitUntil(
      async () => (await fetch(`${instance.monitoringUrl}/ready`)).status === 503,
      WAIT_OPTIONS,
    );

    expect((await fetch(`${instance.apiUrl}/health`)).status).toBe(200);
    await stream.closed;
    expect(await exit).toBe(0);
  });
});

describe('worker process', () => {
  let worker;

  beforeAll(async () => {
    worker = await server.stack.startWorker();
  });

  test('sends a changed limit to Stripe', async () => {
    const { admin, card } = await createTestAccount(server);

    await admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 300_00 });

    const getStripeLimit = () => getStripeCard(server, card).spending_controls.spending_limits[0].amount;
    await expect.poll(getStripeLimit, WAIT_OPTIONS).toBe(600_00);
  });

  test('reports the size of its queues', async () => {
    expect(await readText(`${worker.monitoringUrl}/metrics`)).toContain(
      'job_queue_jobs{queue="sync-card",state="queued"}',
    );
  });
});

test('the worker receives email for a forwarding address over STARTTLS', async () => {
  const { cert, key } = createLoopbackCertificate();
  const settings = {
    INBOUND_EMAIL_DOMAIN: 'receipts.cards.example',
    INBOUND_EMAIL_PORT: '0',
    INBOUND_EMAIL_CERTIFICATE: cert,
    INBOUND_EMAIL_PRIVATE_KEY: key,
  };
  const [api, worker] = await Promise.all([
    server.stack.startApi(settings),
    server.stack.startWorker(settings),
  ]);
  const { holder } = await createTestAccount(server);
  const client = createHttpClient(api.apiUrl, holder.accessToken);

  await nodemailer
    .createTransport({ host: '127.0.0.1', port: worker.smtpPort, requireTLS: true, tls: { ca: cert } })
    .sendMail({
      from: 'tickets@nordbahn.example',
      to: await getForwardingAddress(client),
      text: 'Total €46.00',
    });

  expect(await listInboxItems(client)).toMatchObject([{ receipt: { mimeType: 'application/pdf' } }]);
});
