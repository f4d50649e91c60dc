import { createTestCard, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createUblInvoice } from '@corporate-card/test/support/generated-receipts';
import { listInboxItems } from '@corporate-card/test/support/inbox';
import {
  createForwardedAttachment,
  createImageAttachment,
  createMailbox,
  createPdfAttachment,
  RECEIPT_HTML,
  SENDER,
} from '@corporate-card/test/support/mailbox';
import { readReceiptText } from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('attachments', () => {
  test('are stored without the text that accompanies them', async () => {
    const { deliver, listMimeTypes } = await createMailbox(server);

    await deliver({ html: RECEIPT_HTML, attachments: [await createImageAttachment({})] });

    expect(await listMimeTypes()).toEqual(['image/png']);
  });

  test('include a photo that is embedded in the text', async () => {
    const { deliver, listMimeTypes } = await createMailbox(server);
    const photo = await createImageAttachment({ width: 640, height: 480 }, { cid: 'photo' });

    await deliver({ html: '<img src="cid:photo"> Sent from my phone', attachments: [photo] });

    expect(await listMimeTypes()).toEqual(['image/png']);
  });

  test('include a small screenshot that is embedded in a text without an amount', async () => {
    const { deliver, listMimeTypes } = await createMailbox(server);
    const screenshot = await createImageAttachment({ width: 800, height: 400 }, { cid: 'screenshot' });

    await deliver({ html: '<img src="cid:screenshot"> Regards, Lena', attachments: [screenshot] });

    expect(await listMimeTypes()).toContain('image/png');
  });

  test('exclude a logo and a tracking pixel', async () => {
    const { deliver, listMimeTypes } = await createMailbox(server);
    const logo = await createImageAttachment({ width: 600, height: 200 }, { cid: 'logo' });
    const pixel = await createImageAttachment({ width: 1, height: 1 });

    await deliver({ html: `<img src="cid:logo">${RECEIPT_HTML}`, attachments: [logo, pixel] });

    expect(await listMimeTypes()).toEqual(['application/pdf']);
  });

  test('are taken from a forwarded message', async () => {
    const { deliver, listMimeTypes } = await createMailbox(server);
    const forwarded = await createForwardedAttachment({ attachments: [await createImageAttachment({})] }, 3);

    await deliver({ text: 'See below', attachments: [forwarded] });

    expect(await listMimeTypes()).toEqual(['image/png']);
  });
});

describe('a receipt in the body', () => {
  test('attaches to its payment', async () => {
    const mailbox = await createMailbox(server);
    const payment = { merchantName: 'Nordbahn Tickets', amountMinor: 46_00 };
    const transaction = await createTestPurchase(mailbox, await createTestCard(mailbox), payment);

    await mailbox.deliver({ html: RECEIPT_HTML });
    await server.runJobs();

    expect((await mailbox.holder.get(`/transactions/${transaction.id}`)).body.receiptCount).toBe(1);
  });

  test.each(['Fwd: Ticket', 'My receipt'])(
    'has the original sender and date when it is forwarded as text with the subject %s',
    async (subject) => {
      const { holder, deliver } = await createMailbox(server);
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
      const { deliver, listMimeTypes } = await createMailbox(server);

      await deliver({ html, attachments: [await createPdfAttachment('AGB_2026.pdf')] });

      expect(await listMimeTypes()).toHaveLength(2);
    },
  );

  test.each([
    { filename: 'ATT00001.htm', content: '<html><body>Sent from my phone</body></html>' },
    { filename: 'booking.xml', content: '<?xml version="1.0"?><booking seat="12"/>' },
  ])('is stored beside $filename, which is markup but no e-invoice', async (attachment) => {
    const { deliver, listMimeTypes } = await createMailbox(server);

    await deliver({ html: RECEIPT_HTML, attachments: [attachment] });

    expect(await listMimeTypes()).toEqual(['application/pdf']);
  });

  test('is not stored beside an XML e-invoice', async () => {
    const { deliver, listMimeTypes } = await createMailbox(server);

    await deliver({
      html: RECEIPT_HTML,
      attachments: [{ filename: 'invoice.xml', content: createUblInvoice() }],
    });

    expect(await listMimeTypes()).toEqual(['application/xml']);
  });

  test('contains no URL of a remote image or link', async () => {
    const { holder, deliver } = await createMailbox(server);

    await deliver({
      html: `<a href="https://nordbahn.example"><img src="https://nordbahn.example/p"></a>Paid`,
    });

    const [item] = await listInboxItems(holder);
    const text = await readReceiptText(server, item.receipt.id);
    expect(text).toContain('Paid');
    expect(text).not.toContain('https');
  });
});
