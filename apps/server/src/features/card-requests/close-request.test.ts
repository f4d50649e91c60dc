import {
  createCardRequest,
  createLimitRequest,
  requestLimit,
} from '@corporate-card/test/support/card-requests';
import { createTestCard } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const server = useTestServer();

test('exactly one of concurrent decisions takes effect', async () => {
  const { admin, holder, card, path } = await createLimitRequest(server, {
    monthlyLimitMinor: 500_00,
    requestedLimitMinor: 800_00,
  });

  const responses = await Promise.all([
    admin.post(`${path}/approve`, { duration: 'permanent', limitMinor: 600_00 }),
    admin.post(`${path}/approve`, { duration: 'permanent', limitMinor: 900_00 }),
    admin.post(`${path}/reject`),
    holder.post(`${path}/withdraw`),
  ]);

  const { approvedLimitMinor } = (await admin.get(path)).body;
  expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409, 409]);
  expect((await holder.get(`/cards/${card.id}`)).body.monthlyLimitMinor).toBe(approvedLimitMinor ?? 500_00);
});

test('a rejection fails while the issuer is creating the card', async () => {
  const { admin, path } = await createCardRequest(server);
  const createCard = server.cardIssuer.createCard.bind(server.cardIssuer);
  let rejection;
  const spy = vi.spyOn(server.cardIssuer, 'createCard').mockImplementation(async (card) => {
    rejection = await admin.post(`${path}/reject`);
    return createCard(card);
  });
  onTestFinished(() => spy.mockRestore());

  const approval = await admin.post(`${path}/approve`);

  expect(rejection.body.code).toBe('request_closed');
  expect(approval.body.status).toBe('approved');
});

test('disabling an employee withdraws their open requests', async () => {
  const { admin, holder, path } = await createLimitRequest(server);

  await admin.patch(`/employees/${holder.id}`, { status: 'disabled' });

  expect((await admin.get(path)).body.status).toBe('withdrawn');
});

describe('terminating a card', () => {
  test('withdraws its open request', async () => {
    const { holder, card, path } = await createLimitRequest(server);

    await holder.post(`/cards/${card.id}/terminate`, { reason: 'stolen' });

    expect((await holder.get(path)).body.status).toBe('withdrawn');
  });

  test("keeps the request for the holder's other card open", async () => {
    const company = await createLimitRequest(server);
    const otherCard = await createTestCard(company);

    await company.holder.post(`/cards/${otherCard.id}/terminate`, { reason: 'stolen' });

    expect((await company.holder.get(company.path)).body.status).toBe('open');
  });

  test('leaves no open request when one is created concurrently', async () => {
    const { holder, card } = await createTestAccount(server);

    await Promise.all([
      requestLimit(holder, card),
      holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' }),
    ]);

    expect((await holder.get('/requests?state=open')).body.items).toEqual([]);
  });
});
