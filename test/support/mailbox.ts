import nodemailer from 'nodemailer';
import { createTestCompany } from './fixtures.ts';
import { deliverEmail, getForwardingAddress } from './inbound-email.ts';
import { listInboxItems } from './inbox.ts';
import { createTestImage, createTestPdf } from './receipts.ts';

export const SENDER = 'Nordbahn Tickets <tickets@nordbahn.example>';
export const RECEIPT_HTML =
  '<p>Thanks for travelling.</p><table><tr><td>Total</td><td>€46.00</td></tr></table>';

/** A company whose `holder` receives the delivered emails. */
export async function createMailbox(server) {
  const company = await createTestCompany(server);
  const address = await getForwardingAddress(company.holder);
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

export async function createPdfAttachment(filename = 'invoice.pdf') {
  return { filename, content: Buffer.from(await createTestPdf()) };
}

export async function createImageAttachment(size, fields = {}) {
  return { filename: 'image.png', content: await createTestImage(size).png().toBuffer(), ...fields };
}

export async function createForwardedAttachment(message, depth = 1) {
  const transport = nodemailer.createTransport({ streamTransport: true, buffer: true });
  const { message: content } = await transport.sendMail({ from: SENDER, to: 'lena@example.com', ...message });
  const attachment = { filename: 'forwarded.eml', contentType: 'message/rfc822', content };
  return depth === 1 ? attachment : createForwardedAttachment({ attachments: [attachment] }, depth - 1);
}

export function createOversizedMessage(to) {
  const raw = Buffer.alloc(36 * 1024 * 1024, `${'x'.repeat(900)}\r\n`);
  return { envelope: { from: 'tickets@nordbahn.example', to }, raw };
}

export function createMessageWithPartCount(partCount) {
  return { attachments: Array(partCount).fill({ filename: 'part.txt', content: 'text' }) };
}
