import { randomUUID } from 'node:crypto';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard, createTestCompany, TEST_ADDRESS } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const server = useTestServer();

function requestLimit(holder, card, fields = {}) {
  return holder.post('/requests', {
    id: randomUUID(),
    kind: 'higher_limit',
    cardId: card.id,
    requestedLimitMinor: 800_00,
    ...fields,
  });
}

function requestCard(holder, fields = {}) {
  return holder.post('/requests', {
    id: randomUUID(),
    kind: 'new_card',
    cardType: 'virtual',
    requestedLimitMinor: 300_00,
    ...fields,
  });
}

/** The card has a limit of 500. */
async function createCompanyWithCard() {
  const company = await createTestCompany(server);
  return { ...company, card: await createTestCard(company, { monthlyLimitMinor: 500_00, label: 'Travel' }) };
}

/** The holder requests 800 for a card with a limit of 500. */
async function createLimitRequest() {
  const company = await createCompanyWithCard();
  const { body: request } = await requestLimit(company.holder, company.card);
  return { ...company, request, path: `/requests/${request.id}` };
}

async function createCardRequest(fields = {}) {
  const company = await createTestCompany(server);
  const { body: request } = await requestCard(company.holder, fields);
  return { ...company, path: `/requests/${request.id}` };
}

async function getBody(user, path) {
  return (await user.get(path)).body;
}

function registerDevice(user) {
  return user.put('/devices/push-token', { platform: 'ios', token: user.id });
}

function listRequestPushes(user) {
  return server.pushSender.listPushes(user.id).filter((push) => push.kind === 'requests');
}

describe('creating a request', () => {
  test('sends the admin one push that opens the request, also when the call is repeated', async () => {
    const { admin, holder, card } = await createCompanyWithCard();
    await registerDevice(admin);
    const fields = { id: randomUUID(), reason: 'Hotel in Oslo' };

    await Promise.all([requestLimit(holder, card, fields), requestLimit(holder, card, fields)]);
    const repeatedResponse = await requestLimit(holder, card, fields);
    await server.runJobs();

    expect(repeatedResponse.status).toBe(200);
    expect(listRequestPushes(admin)).toMatchObject([
      {
        title: 'Lena Brandt requests a higher limit',
        body: 'Travel: €800\nHotel in Oslo',
        data: { target: { type: 'request', requestId: fields.id } },
      },
    ]);
  });

  test('rejects a second open request for the same card', async () => {
    const { holder, card } = await createLimitRequest();

    expect((await requestLimit(holder, card)).body.code).toBe('request_already_open');
  });

  test('accepts a new request after the open one is withdrawn', async () => {
    const { holder, card, path } = await createLimitRequest();

    await holder.post(`${path}/withdraw`);

    expect((await requestLimit(holder, card)).body.status).toBe('open');
  });

  test('rejects a limit that is not higher than the current one', async () => {
    const { holder, card } = await createCompanyWithCard();

    expect((await requestLimit(holder, card, { requestedLimitMinor: 500_00 })).body.code).toBe(
      'limit_not_higher',
    );
  });

  test("rejects a request for another holder's card, also from an admin", async () => {
    const { admin, card } = await createCompanyWithCard();

    expect((await requestLimit(admin, card)).status).toBe(403);
  });

  test("rejects the id of another user's request", async () => {
    const { request } = await createLimitRequest();
    const otherCompany = await createTestCompany(server);

    expect((await requestCard(otherCompany.holder, { id: request.id })).body.code).toBe('conflict');
  });

  test('requires a shipping address for a physical card', async () => {
    const { holder } = await createTestCompany(server);

    expect((await requestCard(holder, { cardType: 'physical' })).body.message).toContain('shippingAddress');
  });

  test('accepts 20 requests of one user in a day', async () => {
    const { holder } = await createTestCompany(server);

    const responses = await Promise.all(Array.from({ length: 22 }, () => requestCard(holder)));

    expect(responses.filter(({ body }) => body.code === 'request_quota_reached')).toHaveLength(2);
  });
});

describe('deciding on a higher limit', () => {
  test('an approval for this month ends with the month', async () => {
    server.clock.set(new Date('2027-03-20T12:00:00Z'));
    const { admin, holder, card, path } = await createLimitRequest();

    await admin.post(`${path}/approve`, { duration: 'this_month' });
    const cardInMarch = await getBody(holder, `/cards/${card.id}`);
    server.clock.set(new Date('2027-04-01T12:00:00Z'));
    const cardInApril = await getBody(holder, `/cards/${card.id}`);

    expect([cardInMarch.effectiveLimitMinor, cardInApril.effectiveLimitMinor]).toEqual([800_00, 500_00]);
  });

  test('a permanent approval sets the monthly limit that the admin chose', async () => {
    const { admin, holder, card, path } = await createLimitRequest();

    const response = await admin.post(`${path}/approve`, { duration: 'permanent', limitMinor: 700_00 });

    expect(response.body).toMatchObject({
      status: 'approved',
      approvedLimitMinor: 700_00,
      deciderName: 'Mara Albers',
    });
    expect((await getBody(holder, `/cards/${card.id}`)).monthlyLimitMinor).toBe(700_00);
  });

  test('an approval does not lower a limit that was raised after the request', async () => {
    const { admin, card, path } = await createLimitRequest();
    await admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 2000_00 });

    const response = await admin.post(`${path}/approve`, { duration: 'this_month' });

    expect(response.body.code).toBe('limit_not_higher');
    expect((await getBody(admin, path)).status).toBe('open');
  });

  test('an approval fails for a terminated card', async () => {
    const { admin, holder, card, path } = await createLimitRequest();
    await holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' });

    expect((await admin.post(`${path}/approve`, { duration: 'permanent' })).body.code).toBe('request_closed');
  });

  test('exactly one of concurrent decisions takes effect', async () => {
    const { admin, holder, card, path } = await createLimitRequest();

    const responses = await Promise.all([
      admin.post(`${path}/approve`, { duration: 'permanent', limitMinor: 600_00 }),
      admin.post(`${path}/approve`, { duration: 'permanent', limitMinor: 900_00 }),
      admin.post(`${path}/reject`),
      holder.post(`${path}/withdraw`),
    ]);

    const { approvedLimitMinor } = await getBody(admin, path);
    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409, 409]);
    expect((await getBody(holder, `/cards/${card.id}`)).monthlyLimitMinor).toBe(approvedLimitMinor ?? 500_00);
  });

  test('the holder receives the result and the new limit live', async () => {
    const { admin, holder, path } = await createLimitRequest();
    await server.context.liveEvents.flush();
    const stream = await openEventStream(server, holder);

    await admin.post(`${path}/approve`, { duration: 'this_month' });

    await stream.waitForEvent((event) => event.topic === 'requests');
    await stream.waitForEvent((event) => event.card?.effectiveLimitMinor === 800_00);
    expect(stream.events.map((event) => event.type)).toEqual(
      expect.arrayContaining(['card', 'invalidation']),
    );
  });

  test.each([
    {
      action: 'approve',
      body: { duration: 'this_month' },
      title: 'Higher limit approved',
      text: 'Travel: €800 for this month',
    },
    {
      action: 'reject',
      body: { note: 'Use the hotel invoice' },
      title: 'Higher limit rejected',
      text: 'Travel: €800\nUse the hotel invoice',
    },
  ])('the holder gets the push "$title"', async ({ action, body, title, text }) => {
    const { admin, holder, path } = await createLimitRequest();
    await registerDevice(holder);

    await admin.post(`${path}/${action}`, body);
    await server.runJobs();

    expect(listRequestPushes(holder)).toMatchObject([{ title, body: text }]);
  });
});

describe('deciding on a new card', () => {
  test('an approval issues the requested card', async () => {
    const { admin, holder, path } = await createCardRequest({
      cardType: 'physical',
      cardLabel: 'Trade fair',
      shippingAddress: TEST_ADDRESS,
    });

    const { body: request } = await admin.post(`${path}/approve`);

    expect((await getBody(holder, '/cards')).items).toMatchObject([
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
    const { admin, holder, path } = await createCardRequest();

    const responses = await Promise.all([1, 2, 3].map(() => admin.post(`${path}/approve`)));

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 409, 409]);
    expect((await getBody(holder, '/cards')).items).toHaveLength(1);
  });

  test('a rejection fails while the issuer is creating the card', async () => {
    const { admin, path } = await createCardRequest();
    const createCard = server.cardIssuer.createCard.bind(server.cardIssuer);
    let rejection;
    const spy = vi.spyOn(server.cardIssuer, 'createCard').mockImplementation(async (card) => {
      rejection = await admin.post(`${path}/reject`);
      return createCard(card);
    });
    onTestFinished(() => spy.mockRestore());

    const approval = await admin.post(`${path}/approve`);

    expect([rejection.body.code, approval.body.status]).toEqual(['request_closed', 'approved']);
  });

  test('the request can be approved again after the issuer was unreachable', async () => {
    const { admin, path } = await createCardRequest();
    server.cardIssuer.availability = 'unreachable';
    const failedResponse = await admin.post(`${path}/approve`);
    server.cardIssuer.availability = 'available';

    const response = await admin.post(`${path}/approve`);

    expect([failedResponse.body.code, response.body.status]).toEqual(['issuer_unavailable', 'approved']);
  });

  test("an approval requires nameOnCard when the holder's name is too long to print", async () => {
    const { admin, holder, path } = await createCardRequest();
    await holder.patch('/me', { lastName: 'Leutheusser-Schnarrenberger' });

    const failedResponse = await admin.post(`${path}/approve`);
    const response = await admin.post(`${path}/approve`, { nameOnCard: 'Lena Leutheusser' });

    expect(failedResponse.body.message).toContain('nameOnCard');
    expect(response.body.status).toBe('approved');
  });
});

test('disabling an employee withdraws their open requests', async () => {
  const { admin, holder, path } = await createLimitRequest();

  await admin.patch(`/employees/${holder.id}`, { status: 'disabled' });

  expect((await getBody(admin, path)).status).toBe('withdrawn');
});

test('lists the open requests of the company, newest first, in pages', async () => {
  const { admin, holder } = await createTestCompany(server);
  for (const cardLabel of ['First', 'Second']) await requestCard(holder, { cardLabel });
  const { body: withdrawnRequest } = await requestCard(holder);
  await holder.post(`/requests/${withdrawnRequest.id}/withdraw`);
  const path = '/requests?scope=company&state=open&pageSize=1';

  const firstPage = await getBody(admin, path);
  const secondPage = await getBody(admin, `${path}&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map((request) => request.cardLabel)).toEqual([
    'Second',
    'First',
  ]);
  expect(secondPage.nextCursor).toBeNull();
});

describe('terminating a card', () => {
  test('withdraws its open request', async () => {
    const { holder, card, path } = await createLimitRequest();

    await holder.post(`/cards/${card.id}/terminate`, { reason: 'stolen' });

    expect((await getBody(holder, path)).status).toBe('withdrawn');
  });

  test("keeps the request for the holder's other card open", async () => {
    const company = await createLimitRequest();
    const otherCard = await createTestCard(company);

    await company.holder.post(`/cards/${otherCard.id}/terminate`, { reason: 'stolen' });

    expect((await getBody(company.holder, company.path)).status).toBe('open');
  });

  test('leaves no open request when one is created concurrently', async () => {
    const { holder, card } = await createCompanyWithCard();

    await Promise.all([
      requestLimit(holder, card),
      holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' }),
    ]);

    expect((await getBody(holder, '/requests?state=open')).items).toEqual([]);
  });
});
