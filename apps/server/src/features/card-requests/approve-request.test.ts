import { createCardRequest, createLimitRequest } from '@corporate-card/test/support/card-requests';
import { TEST_ADDRESS } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('higher limit', () => {
  test('an approval for this month ends with the month', async () => {
    server.clock.set(new Date('2027-03-20T12:00:00Z'));
    const { admin, holder, card, path } = await createLimitRequest(server, {
      monthlyLimitMinor: 500_00,
      requestedLimitMinor: 800_00,
    });

    await admin.post(`${path}/approve`, { duration: 'this_month' });
    const cardInMarch = (await holder.get(`/cards/${card.id}`)).body;
    server.clock.set(new Date('2027-04-01T12:00:00Z'));
    const cardInApril = (await holder.get(`/cards/${card.id}`)).body;

    expect(cardInMarch.effectiveLimitMinor).toBe(800_00);
    expect(cardInApril.effectiveLimitMinor).toBe(500_00);
  });

  test('a permanent approval sets the monthly limit that the admin chose', async () => {
    const { admin, holder, card, path } = await createLimitRequest(server, {
      monthlyLimitMinor: 500_00,
      requestedLimitMinor: 800_00,
    });

    await admin.post(`${path}/approve`, { duration: 'permanent', limitMinor: 700_00 });

    expect((await holder.get(`/cards/${card.id}`)).body.monthlyLimitMinor).toBe(700_00);
  });

  test('an approval records its limit and its decider', async () => {
    const { admin, path } = await createLimitRequest(server, {
      monthlyLimitMinor: 500_00,
      requestedLimitMinor: 800_00,
    });

    const response = await admin.post(`${path}/approve`, { duration: 'permanent', limitMinor: 700_00 });

    expect(response.body).toMatchObject({
      status: 'approved',
      approvedLimitMinor: 700_00,
      deciderName: 'Mara Albers',
    });
  });

  test('an approval does not lower a limit that was raised after the request', async () => {
    const { admin, card, path } = await createLimitRequest(server, {
      monthlyLimitMinor: 500_00,
      requestedLimitMinor: 800_00,
    });
    await admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 2000_00 });

    const response = await admin.post(`${path}/approve`, { duration: 'this_month' });

    expect(response.body.code).toBe('limit_not_higher');
    expect((await admin.get(path)).body.status).toBe('open');
  });

  test('an approval fails for a terminated card', async () => {
    const { admin, holder, card, path } = await createLimitRequest(server);
    await holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' });

    expect((await admin.post(`${path}/approve`, { duration: 'permanent' })).body.code).toBe('request_closed');
  });
});

describe('new card', () => {
  test('an approval issues the requested card', async () => {
    const { admin, holder, path } = await createCardRequest(server, {
      cardType: 'physical',
      cardLabel: 'Trade fair',
      requestedLimitMinor: 300_00,
      shippingAddress: TEST_ADDRESS,
    });

    const { body: request } = await admin.post(`${path}/approve`);

    expect((await holder.get('/cards')).body.items).toMatchObject([
      {
        id: request.cardId,
        type: 'physical',
        label: 'Trade fair',
        nameOnCard: 'Lena Brandt',
        monthlyLimitMinor: 300_00,
        shippingAddress: TEST_ADDRESS,
      },
    ]);
  });

  test('concurrent approvals issue one card', async () => {
    const { admin, holder, path } = await createCardRequest(server);

    const responses = await Promise.all([1, 2, 3].map(() => admin.post(`${path}/approve`)));

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409]);
    expect((await holder.get('/cards')).body.items).toHaveLength(1);
  });

  test('the request can be approved again after the issuer was unreachable', async () => {
    const { admin, path } = await createCardRequest(server);
    server.cardIssuer.availability = 'unreachable';
    const failedResponse = await admin.post(`${path}/approve`);
    server.cardIssuer.availability = 'available';

    const response = await admin.post(`${path}/approve`);

    expect(failedResponse.body.code).toBe('issuer_unavailable');
    expect(response.body.status).toBe('approved');
  });

  test("an approval requires nameOnCard when the holder's name is too long to print", async () => {
    const { admin, holder, path } = await createCardRequest(server);
    await holder.patch('/me', { lastName: 'Leutheusser-Schnarrenberger' });

    expect((await admin.post(`${path}/approve`)).body.message).toContain('nameOnCard');
  });

  test("an approval prints the given nameOnCard instead of the holder's name", async () => {
    const { admin, holder, path } = await createCardRequest(server);
    await holder.patch('/me', { lastName: 'Leutheusser-Schnarrenberger' });

    const response = await admin.post(`${path}/approve`, { nameOnCard: 'Lena Leutheusser' });

    expect(response.body.status).toBe('approved');
    expect((await holder.get('/cards')).body.items).toMatchObject([{ nameOnCard: 'Lena Leutheusser' }]);
  });
});
