import { getForwardingAddress } from '@corporate-card/test/support/inbound-email';
import { createMailbox, RECEIPT_HTML } from '@corporate-card/test/support/mailbox';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('the forwarding address', () => {
  test('is the same on each request', async () => {
    const { holder, address } = await createMailbox(server);

    expect(address).toMatch(/^[a-z0-9]{16}@/);
    expect(await getForwardingAddress(holder)).toBe(address);
  });

  test('accepts mail in upper case', async () => {
    const { address, deliver, listMimeTypes } = await createMailbox(server);

    await deliver({ to: address.toUpperCase(), html: RECEIPT_HTML });

    expect(await listMimeTypes()).toHaveLength(1);
  });

  test('rejects mail after its replacement', async () => {
    const { holder, deliver } = await createMailbox(server);

    await holder.post('/me/forwarding-address/replace');

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 550 });
  });

  test('rejects mail for a disabled user', async () => {
    const { admin, holder, deliver } = await createMailbox(server);

    await admin.patch(`/employees/${holder.id}`, { status: 'disabled' });

    await expect(deliver({ html: RECEIPT_HTML })).rejects.toMatchObject({ responseCode: 550 });
  });
});
