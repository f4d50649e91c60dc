import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { deliverEmail, getAddress, listInboxItems } from '@corporate-card/test/support/inbound-email';
import { createTestImage, createTestPdf, readReceiptText } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import nodemailer from 'nodemailer';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR_MS } from '../../durations.ts';
import { consumeRateLimit, resetRateLimits } from '../rate-limits/rate-limit.ts';

const server = useTestServer();
const SENDER = 'Nordbahn Tickets <tickets@nordbahn.example>';
const RECEIPT_HTML = '<p>Thanks for travelling.</p><table><tr><td>Total</td><td>€46.00</td></tr></table>';

async function createMailbox() {
  const company = await createTestCompany(server);
  const address = await getAddress(company.holder);
  return {
    ...company,
    address,
    deliver: (message) => deliverEmail(server, { from: SENDER, to: address, subject: 'Ticket', ...message }),
    listMimeTypes: async () => (await listInboxItems(company.holder)).map(({ receipt }) => receipt.mimeType),
    async listReports() {
      await server.runJobs();
      return server.smtpSink.listEmails(company.holder.email).map(({ text }) => text.replace(/\s+/g, ' '));
    },
  };
}

async function createPdfAttachment(filename = 'invoice.pdf') {
  return { filename, content: Buffer.from(await createTestPdf()) };
}

async function createImageAttachment(size, fields = {}) {
  return { filename: 'image.png', content: await createTestImage(size).png().toBuffer(), ...fields };
}

async function createForwardedAttachment(message, depth = 1) {
  const transport = nodemailer.createTransport({ streamTransport: true, buffer: true });
  const { message: content } = await transport.sendMail({ from: SENDER, to: 'lena@example.com', ...message });
  const attachment = { filename: 'forwarded.eml', contentType: 'message/rfc822', content };
  return depth === 1 ? attachment : createForwardedAttachment({ attachments: [attachment] }, depth - 1);
}

function createOversizedMessage(to) {
  const raw = Buffer.alloc(36 * 1024 * 1024, `${'x'.repeat(900)}\r\n`);
  return { envelope: { from: 'tickets@nordbahn.example', to }, raw };
}

function createMessageWithPartCount(partCount) {
  return { attachments: Array(partCount).fill({ filename: 'part.txt', content: 'text' }) };
}

describe('the forwarding address', () => {
  test('stays the same until it is replaced', async () => {
    const { holder, address } = await createMailbox();

    expect(await getAddress(holder)).toBe(address);
  });

  test('accepts mail in upper case', async () => {
    const { address, deliver, listMimeTypes } = await createMailbox();

    await deliver({ to: address.toUpperCase(), html: RECEIPT_HTML });

    expect(await listMimeTypes()).toHaveLength(1);
  });

  test('refuses mail after its replacement', async () => {
    const { holder, deliver } = await createMailbox();

    await holder.post('/me/forwarding-address/replace');

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 550 });
  });

  test('refuses mail for a disabled user', async () => {
    const { admin, holder, deliver } = await createMailbox();

    await admin.patch(`/employees/${holder.id}`, { status: 'disabled' });

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 550 });
  });
});

describe('attachments', () => {
  test('are stored without the text that accompanies them', async () => {
    const { deliver, listMimeTypes } = await createMailbox();

    await deliver({ html: RECEIPT_HTML, attachments: [await createImageAttachment({})] });

    expect(await listMimeTypes()).toEqual(['image/png']);
  });

  test('include a photo that is embedded in the text', async () => {
    const { deliver, listMimeTypes } = await createMailbox();
    const photo = await createImageAttachment({ width: 640, height: 480 }, { cid: 'photo' });

    await deliver({ html: '<img src="cid:photo"> Sent from my phone', attachments: [photo] });

    expect(await listMimeTypes()).toEqual(['image/png']);
  });

  test('include a low screenshot that is embedded in a text without an amount', async () => {
    const { deliver, listMimeTypes } = await createMailbox();
    const screenshot = await createImageAttachment({ width: 800, height: 400 }, { cid: 'screenshot' });

    await deliver({ html: '<img src="cid:screenshot"> Regards, Lena', attachments: [screenshot] });

    expect(await listMimeTypes()).toContain('image/png');
  });

  test('exclude a logo and a tracking pixel', async () => {
    const { deliver, listMimeTypes } = await createMailbox();
    const logo = await createImageAttachment({ width: 600, height: 200 }, { cid: 'logo' });
    const pixel = await createImageAttachment({ width: 1, height: 1 });

    await deliver({ html: `<img src="cid:logo">${RECEIPT_HTML}`, attachments: [logo, pixel] });

    expect(await listMimeTypes()).toEqual(['application/pdf']);
  });

  test('are taken from a forwarded message', async () => {
    const { deliver, listMimeTypes } = await createMailbox();
    const forwarded = await createForwardedAttachment({ attachments: [await createImageAttachment({})] }, 3);

    await deliver({ text: 'See below', attachments: [forwarded] });

    expect(await listMimeTypes()).toEqual(['image/png']);
  });
});

describe('a receipt in the body', () => {
  test('attaches to its payment', async () => {
    const mailbox = await createMailbox();
    const payment = { merchantName: 'Nordbahn Tickets', amountMinor: 46_00 };
    const transaction = await createTestPurchase(mailbox, await createTestCard(mailbox), payment);

    await mailbox.deliver({ html: RECEIPT_HTML });
    await server.runJobs();

    expect((await mailbox.holder.get(`/transactions/${transaction.id}`)).body.receiptCount).toBe(1);
  });

  test.each(['Fwd: Ticket', 'My receipt'])(
    'has the original sender and date when it is forwarded as text with the subject %s',
    async (subject) => {
      const { holder, deliver } = await createMailbox();
      const text = `Begin forwarded message:\nFrom: ${SENDER}\nDate: 12 March 2026\n\nTotal €46.00`;

      await deliver({ from: 'Lena Brandt <lena@example.com>', subject, text });
      await server.runJobs();

      expect(await listInboxItems(holder)).toMatchObject([
        { fields: { merchantName: 'Nordbahn Tickets', date: '2026-03-12', totalMinor: 46_00 } },
      ]);
    },
  );

  test.each([RECEIPT_HTML, 'Total JPY 1,500'])(
    'is stored beside attached terms and conditions: %s',
    async (html) => {
      const { deliver, listMimeTypes } = await createMailbox();

      await deliver({ html, attachments: [await createPdfAttachment('AGB_2026.pdf')] });

      expect(await listMimeTypes()).toHaveLength(2);
    },
  );

  test('contains no address of a remote image or link', async () => {
    const { holder, deliver } = await createMailbox();

    await deliver({
      html: `<a href="https://nordbahn.example"><img src="https://nordbahn.example/p"></a>Paid`,
    });

    const [item] = await listInboxItems(holder);
    expect(await readReceiptText(server, item.receipt.id)).not.toContain('https');
  });
});

describe('the user is told', () => {
  test('which file was rejected and why', async () => {
    const { deliver, listReports } = await createMailbox();

    await deliver({ attachments: [{ filename: 'Bon.docx', content: 'text' }, await createPdfAttachment()] });

    expect(await listReports()).toEqual([
      expect.stringContaining('Bon.docx: This file type isn’t supported'),
    ]);
  });

  test('about a message below the forwarding depth of 3', async () => {
    const { deliver, listReports } = await createMailbox();

    await deliver({ attachments: [await createForwardedAttachment({ html: RECEIPT_HTML }, 4)] });

    expect(await listReports()).toEqual([expect.stringContaining('Forward the original email')]);
  });

  test('about an empty message', async () => {
    const { deliver, listReports } = await createMailbox();

    await deliver({ text: ' ' });

    expect(await listReports()).toEqual([expect.stringContaining('no text and no file')]);
  });

  test('about a message that was refused for its size', async () => {
    const { address, deliver, listReports } = await createMailbox();

    await expect(deliver(createOversizedMessage(address))).rejects.toThrow();

    expect(await listReports()).toEqual([expect.stringContaining('The email is too large')]);
  });

  test('about a message that could not be parsed', async () => {
    const { deliver, listReports } = await createMailbox();

    await expect(deliver(createMessageWithPartCount(201))).rejects.toThrow();

    expect(await listReports()).toEqual([expect.stringContaining('We couldn’t read the email')]);
  });

  test('about the 21st file', async () => {
    const { deliver, listReports } = await createMailbox();
    const attachment = await createPdfAttachment();

    await deliver({ attachments: [...Array(20).fill(attachment), { ...attachment, filename: 'last.pdf' }] });

    expect(await listReports()).toEqual([
      expect.stringContaining('last.pdf: An email can have up to 20 files'),
    ]);
  });
});

describe('delivery', () => {
  test('stores and reports nothing twice when it is repeated', async () => {
    const { deliver, listMimeTypes, listReports } = await createMailbox();
    const attachments = [{ filename: 'Bon.docx', content: 'text' }];
    const message = { messageId: '<1@nordbahn.example>', date: new Date(), html: RECEIPT_HTML, attachments };

    await deliver(message);
    await deliver({ ...message, headers: { Received: 'from another relay' } });

    expect([(await listMimeTypes()).length, (await listReports()).length]).toEqual([1, 1]);
  });

  test('is deferred while the file storage fails', async () => {
    const { deliver } = await createMailbox();
    const writeFile = vi
      .spyOn(server.context.fileStorage, 'writeFile')
      .mockRejectedValue(new Error('Disk full'));
    const logError = vi.spyOn(server.context.logger, 'error').mockReturnValue();

    const delivery = deliver({ html: RECEIPT_HTML }).finally(() => {
      writeFile.mockRestore();
      logError.mockRestore();
    });

    await expect(delivery).rejects.toMatchObject({ responseCode: 451 });
  });

  test('is refused for another domain', async () => {
    const { address, deliver } = await createMailbox();

    const delivery = deliver({ to: address.replace(/@.*/, '@elsewhere.example'), html: RECEIPT_HTML });

    await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
  });

  test('is refused above 35 MB', async () => {
    const { address, deliver } = await createMailbox();

    await expect(deliver(createOversizedMessage(address))).rejects.toMatchObject({ responseCode: 552 });
  });

  test('is refused above 200 MIME parts', async () => {
    const { deliver } = await createMailbox();

    await expect(deliver(createMessageWithPartCount(201))).rejects.toMatchObject({ responseCode: 554 });
  });

  test('is deferred for a second recipient', async () => {
    const { admin, address, deliver } = await createMailbox();
    const secondAddress = await getAddress(admin);

    const result = await deliver({ to: [address, secondAddress], html: RECEIPT_HTML });

    expect(result).toMatchObject({
      accepted: [address],
      rejectedErrors: [{ recipient: secondAddress, responseCode: 452 }],
    });
  });

  test('is deferred after 120 recipients from one client in a minute', async () => {
    const { deliver } = await createMailbox();
    const limit = { name: 'inbound-email-client', maxCount: 120, windowMs: 60_000 };
    const resetLimit = () => resetRateLimits(server.context.database, [limit], '127.0.0.1');
    await resetLimit();
    onTestFinished(resetLimit);
    await Promise.all(
      Array.from({ length: 120 }, () => consumeRateLimit(server.context, limit, '127.0.0.1')),
    );

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 450 });
  });

  test('is deferred after 60 messages to one user in an hour', async () => {
    const { holder, deliver } = await createMailbox();
    const limit = { name: 'inbound-email-recipient', maxCount: 60, windowMs: HOUR_MS };
    await Promise.all(Array.from({ length: 60 }, () => consumeRateLimit(server.context, limit, holder.id)));

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 450 });
  });
});
