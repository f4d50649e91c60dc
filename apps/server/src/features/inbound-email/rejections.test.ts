import {
  createForwardedAttachment,
  createMailbox,
  createMessageWithPartCount,
  createOversizedMessage,
  createPdfAttachment,
  RECEIPT_HTML,
} from '@corporate-card/test/support/mailbox';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('the rejection email', () => {
  test('names the file and the reason', async () => {
    const { deliver, listReports } = await createMailbox(server);

    await deliver({ attachments: [{ filename: 'Bon.docx', content: 'text' }, await createPdfAttachment()] });

    expect(await listReports()).toEqual([
      expect.stringContaining('Bon.docx: This file type isn’t supported'),
    ]);
  });

  test('reports a message that exceeds the forwarding depth of 3', async () => {
    const { deliver, listReports } = await createMailbox(server);

    await deliver({ attachments: [await createForwardedAttachment({ html: RECEIPT_HTML }, 4)] });

    expect(await listReports()).toEqual([expect.stringContaining('Forward the original email')]);
  });

  test('reports an empty message', async () => {
    const { deliver, listReports } = await createMailbox(server);

    await deliver({ text: ' ' });

    expect(await listReports()).toEqual([expect.stringContaining('no text and no file')]);
  });

  test('reports a message that was rejected for its size', async () => {
    const { address, deliver, listReports } = await createMailbox(server);

    await expect(deliver(createOversizedMessage(address))).rejects.toThrow();

    expect(await listReports()).toEqual([expect.stringContaining('The email is too large')]);
  });

  test('reports a message that could not be parsed', async () => {
    const { deliver, listReports } = await createMailbox(server);

    await expect(deliver(createMessageWithPartCount(201))).rejects.toThrow();

    expect(await listReports()).toEqual([expect.stringContaining('We couldn’t read the email')]);
  });

  test('reports the 21st file', async () => {
    const { deliver, listReports } = await createMailbox(server);
    const attachment = await createPdfAttachment();

    await deliver({ attachments: [...Array(20).fill(attachment), { ...attachment, filename: 'last.pdf' }] });

    expect(await listReports()).toEqual([
      expect.stringContaining('last.pdf: An email can have up to 20 files'),
    ]);
  });
});
