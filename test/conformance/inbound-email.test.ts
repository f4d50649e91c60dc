import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/fixtures.ts';
import { deliverEmail, getForwardingAddress } from '../support/inbound-email.ts';
import { listInboxItems } from '../support/inbox.ts';
import { useTestServer } from '../support/server.ts';

const FORMATS_DIRECTORY = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'receipts/formats');

const server = useTestServer();

function readFixture(name) {
  return readFileSync(path.join(FORMATS_DIRECTORY, name));
}

async function deliverToNewUser(message) {
  const { holder } = await createTestCompany(server);
  await deliverEmail(server, {
    envelope: { from: 'sender@example.com', to: await getForwardingAddress(holder) },
    ...message,
  });
  return holder;
}

async function readReport(user) {
  await server.runJobs();
  return server.smtpSink.listEmails(user.email)[0].text;
}

// The PDF in both messages is cut off.
test.each(['attachment_pdf.eml', 'attachment_message_rfc822.eml'])(
  'reports the damaged PDF in %s',
  async (name) => {
    const user = await deliverToNewUser({ raw: readFixture(name) });

    expect(await readReport(user)).toContain('broken.pdf: This file is damaged');
  },
);

test('reports an unsupported file by its non-ASCII name', async () => {
  const user = await deliverToNewUser({ raw: readFixture('attachment_nonascii_filename.eml') });

  expect(await readReport(user)).toContain('ciële.txt: This file type isn’t supported');
});

test('reports a password-protected PDF', async () => {
  const content = readFixture('libreoffice-writer-password.pdf');

  const user = await deliverToNewUser({ attachments: [{ filename: 'invoice.pdf', content }] });

  expect(await readReport(user)).toContain('invoice.pdf: This PDF is password-protected');
});

test.each(['attachment', 'inline'])(
  'stores a HEIC photo with the disposition %s',
  async (contentDisposition) => {
    const photo = { filename: 'IMG_0001.HEIC', content: readFixture('example.heic'), contentDisposition };

    const user = await deliverToNewUser({ text: 'Sent from my phone', attachments: [photo] });

    expect(await listInboxItems(user)).toMatchObject([{ receipt: { mimeType: 'image/heic' } }]);
  },
);
