import { createLimitRequest, requestCard, requestLimit } from '@corporate-card/test/support/card-requests';
import { countOutcomes } from '@corporate-card/test/support/concurrent-requests';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test('returns the existing request for a repeated id', async () => {
  const { holder, card, request } = await createLimitRequest(server);

  expect(await requestLimit(holder, card, { id: request.id })).toMatchObject({ status: 200, body: request });
});

test('rejects a second open request for the same card', async () => {
  const { holder, card } = await createLimitRequest(server);

  expect((await requestLimit(holder, card)).body.code).toBe('request_already_open');
});

test('accepts a new request after the open one is withdrawn', async () => {
  const { holder, card, path } = await createLimitRequest(server);

  await holder.post(`${path}/withdraw`);

  expect((await requestLimit(holder, card)).body.status).toBe('open');
});

test('rejects a limit that is not higher than the current one', async () => {
  const { holder, card } = await createTestAccount(server, { monthlyLimitMinor: 500_00 });

  expect((await requestLimit(holder, card, { requestedLimitMinor: 500_00 })).body.code).toBe(
    'limit_not_higher',
  );
});

test("rejects a request for another holder's card, also from an admin", async () => {
  const { admin, card } = await createTestAccount(server);

  expect((await requestLimit(admin, card)).status).toBe(403);
});

test("rejects the id of another user's request", async () => {
  const { request } = await createLimitRequest(server);
  const otherCompany = await createTestCompany(server);

  expect((await requestCard(otherCompany.holder, { id: request.id })).body.code).toBe('conflict');
});

test('requires a shipping address for a physical card', async () => {
  const { holder } = await createTestCompany(server);

  expect((await requestCard(holder, { cardType: 'physical' })).body.message).toContain('shippingAddress');
});

test('accepts 20 requests of one user in a day', async () => {
  const { holder } = await createTestCompany(server);

  expect(await countOutcomes(22, () => requestCard(holder))).toEqual({ ok: 20, request_quota_reached: 2 });
});
