import { getForwardingAddress } from '@corporate-card/test/support/inbound-email';
import {
  createMailbox,
  createMessageWithPartCount,
  createOversizedMessage,
  RECEIPT_HTML,
} from '@corporate-card/test/support/mailbox';
import { useTestServer } from '@corporate-card/test/support/server';
import { Tinypool } from 'tinypool';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../durations.ts';
import { WorkerStartError } from '../../worker-pool.ts';
import { consumeRateLimit, resetRateLimits } from '../rate-limits/rate-limit.ts';

const server = useTestServer();

describe('delivery', () => {
  test('is deferred while the file storage fails', async () => {
    const { deliver } = await createMailbox(server);
    vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValue(new Error('Disk full'));
    vi.spyOn(server.context.logger, 'error').mockReturnValue();
    onTestFinished(() => vi.restoreAllMocks());

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 451 });
  });

  test('is deferred while the parsing process fails to start', async () => {
    const { deliver } = await createMailbox(server);
    vi.spyOn(Tinypool.prototype, 'run').mockRejectedValue(new WorkerStartError('Process exited'));
    vi.spyOn(server.context.logger, 'error').mockReturnValue();
    onTestFinished(() => vi.restoreAllMocks());

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 451 });
  });

  test('is rejected for another domain', async () => {
    const { address, deliver } = await createMailbox(server);

    const delivery = deliver({ to: address.replace(/@.*/, '@elsewhere.example'), html: RECEIPT_HTML });

    await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
  });

  test('is rejected above 35 MB', async () => {
    const { address, deliver } = await createMailbox(server);

    await expect(deliver(createOversizedMessage(address))).rejects.toMatchObject({ responseCode: 552 });
  });

  test('is rejected above 200 MIME parts', async () => {
    const { deliver } = await createMailbox(server);

    await expect(deliver(createMessageWithPartCount(201))).rejects.toMatchObject({ responseCode: 554 });
  });

  test('is deferred for a second recipient', async () => {
    const { admin, address, deliver } = await createMailbox(server);
    const secondAddress = await getForwardingAddress(admin);

    const result = await deliver({ to: [address, secondAddress], html: RECEIPT_HTML });

    expect(result).toMatchObject({
      accepted: [address],
      rejectedErrors: [{ recipient: secondAddress, responseCode: 452 }],
    });
  });

  test('is deferred after 120 recipients from one client in a minute', async () => {
    const { deliver } = await createMailbox(server);
    const limit = { name: 'inbound-email-client', maxCount: 120, windowMs: MINUTE_MS };
    const resetLimit = () => resetRateLimits(server.context.database, [limit], '127.0.0.1');
    await resetLimit();
    onTestFinished(resetLimit);
    await Promise.all(
      Array.from({ length: 120 }, () => consumeRateLimit(server.context, limit, '127.0.0.1')),
    );

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 450 });
  });

  test('is deferred after 60 messages to one user in an hour', async () => {
    const { holder, deliver } = await createMailbox(server);
    const limit = { name: 'inbound-email-recipient', maxCount: 60, windowMs: HOUR_MS };
    await Promise.all(Array.from({ length: 60 }, () => consumeRateLimit(server.context, limit, holder.id)));

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 450 });
  });
});

describe('a repeated delivery', () => {
  async function deliverTwice() {
    const mailbox = await createMailbox(server);
    const attachments = [{ filename: 'Bon.docx', content: 'text' }];
    const message = { messageId: '<1@nordbahn.example>', date: new Date(), html: RECEIPT_HTML, attachments };
    await mailbox.deliver(message);
    await mailbox.deliver({ ...message, headers: { Received: 'from another relay' } });
    return mailbox;
  }

  test('stores its receipt once', async () => {
    const { listMimeTypes } = await deliverTwice();

    expect(await listMimeTypes()).toHaveLength(1);
  });

  test('reports its rejected file once', async () => {
    const { listReports } = await deliverTwice();

    expect(await listReports()).toHaveLength(1);
  });
});
