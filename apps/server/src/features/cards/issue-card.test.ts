import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

function createCardInput({ holder }, fields = {}) {
  return {
    id: randomUUID(),
    holderId: holder.id,
    type: 'virtual',
    nameOnCard: 'Lena Brandt',
    monthlyLimitMinor: 500_00,
    ...fields,
  };
}

describe('issuing', () => {
  test('a virtual card is active at once', async () => {
    const company = await createTestCompany(server);

    await company.admin.post('/cards', createCardInput(company));

    expect((await company.holder.get('/cards')).body.items).toMatchObject([
      {
        status: 'active',
        monthlyLimitMinor: 500_00,
        spentThisPeriodMinor: 0,
        last4: expect.stringMatching(/^\d{4}$/),
      },
    ]);
  });

  test('concurrent requests with one id issue one card', async () => {
    const company = await createTestCompany(server);
    const input = createCardInput(company);

    const responses = await Promise.all([1, 2, 3].map(() => company.admin.post('/cards', input)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await company.holder.get('/cards')).body.items).toHaveLength(1);
  });

  test('an id that belongs to a different card is a conflict', async () => {
    const company = await createTestCompany(server);
    const card = await createTestCard(company);

    const response = await company.admin.post(
      '/cards',
      createCardInput(company, { id: card.id, holderId: company.admin.id }),
    );

    expect(response.body.code).toBe('conflict');
  });

  test('the name on the card is transliterated', async () => {
    const company = await createTestCompany(server);

    const card = await createTestCard(company, { nameOnCard: ' Jürgen  Weiß-Yılmaz ' });

    expect(card.nameOnCard).toBe('Juergen Weiss-Yilmaz');
  });

  test.each([
    { field: 'monthlyLimitMinor', fields: { monthlyLimitMinor: 0 } },
    { field: 'monthlyLimitMinor', fields: { monthlyLimitMinor: 12_50 } },
    { field: 'monthlyLimitMinor', fields: { monthlyLimitMinor: 100_001_00 } },
    { field: 'nameOnCard', fields: { nameOnCard: 'Agent 007' } },
    { field: 'nameOnCard', fields: { nameOnCard: 'Jürgen Müller-Lüdenscheid' } },
    { field: 'label', fields: { label: 'a\u0000b' } },
    { field: 'shippingAddress', fields: { type: 'physical' } },
  ])('$fields is rejected by naming $field, and issues nothing', async ({ field, fields }) => {
    const company = await createTestCompany(server);

    const response = await company.admin.post('/cards', createCardInput(company, fields));

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
    expect((await company.holder.get('/cards')).body.items).toEqual([]);
  });

  test('a company under review issues no card', async () => {
    const company = await createTestCompany(server);
    await server.context.database
      .updateTable('companies')
      .set({ status: 'under_review' })
      .where('id', '=', company.companyId)
      .execute();

    const response = await company.admin.post('/cards', createCardInput(company));

    expect(response.body.code).toBe('company_not_approved');
  });

  test('a disabled employee gets no card', async () => {
    const company = await createTestCompany(server);
    await company.admin.patch(`/employees/${company.holder.id}`, { status: 'disabled' });

    const response = await company.admin.post('/cards', createCardInput(company));

    expect(response.body.code).toBe('holder_not_active');
  });

  test('an unreachable issuer leaves no card', async () => {
    const company = await createTestCompany(server);
    server.cardIssuer.availability = 'unreachable';

    const response = await company.admin.post('/cards', createCardInput(company));

    expect(response).toMatchObject({ status: 503, body: { code: 'issuer_unavailable' } });
    expect((await company.holder.get('/cards')).body.items).toEqual([]);
  });
});

describe('updating', () => {
  test('a limit below the spend blocks further spending', async () => {
    const account = await createTestAccount(server);
    await account.authorizePayment(300_00);

    await account.admin.patch(`/cards/${account.card.id}`, { monthlyLimitMinor: 200_00 });

    expect(await account.authorizePayment(1)).toMatchObject({ declineReason: 'limit' });
  });

  test('the holder cannot change the limit', async () => {
    const { holder, card } = await createTestAccount(server);

    const response = await holder.patch(`/cards/${card.id}`, { monthlyLimitMinor: 200_00 });

    expect(response.status).toBe(403);
  });

  test('a limit change is audited with its old and new value', async () => {
    const { admin, card } = await createTestAccount(server, { monthlyLimitMinor: 500_00 });

    await admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 200_00 });

    const [event] = (await admin.get(`/cards/${card.id}/history`)).body.items;
    expect(event).toMatchObject({ action: 'card.updated', actorId: admin.id });
    expect([event.oldValues, event.newValues]).toEqual([
      { monthlyLimitMinor: 500_00 },
      { monthlyLimitMinor: 200_00 },
    ]);
  });

  test("a temporary limit that equals last month's is audited", async () => {
    server.clock.set('2027-01-20T12:00:00Z');
    const { admin, card } = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
    await admin.patch(`/cards/${card.id}`, { temporaryLimitMinor: 500_00 });
    server.clock.set('2027-02-20T12:00:00Z');

    await admin.patch(`/cards/${card.id}`, { temporaryLimitMinor: 500_00 });

    expect((await admin.get(`/cards/${card.id}/history`)).body.items[0]).toMatchObject({
      at: expect.stringContaining('2027-02-20'),
      oldValues: { temporaryLimitMinor: null },
      newValues: { temporaryLimitMinor: 500_00 },
    });
  });

  test('a temporary limit ends with the month', async () => {
    server.clock.set('2027-01-31T12:00:00Z');
    const account = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
    await account.admin.patch(`/cards/${account.card.id}`, { temporaryLimitMinor: 500_00 });

    const januaryDecision = await account.authorizePayment(400_00);
    server.clock.set('2027-02-01T12:00:00Z');
    const februaryDecision = await account.authorizePayment(400_00);

    expect([januaryDecision.declineReason, februaryDecision.declineReason]).toEqual([null, 'limit']);
  });

  test('a new monthly limit replaces a temporary limit', async () => {
    const { admin, card } = await createTestAccount(server);
    await admin.patch(`/cards/${card.id}`, { temporaryLimitMinor: 50_000_00 });

    const response = await admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 200_00 });

    expect(response.body).toMatchObject({ effectiveLimitMinor: 200_00, temporaryLimitMinor: null });
  });

  test('null removes the controls', async () => {
    const account = await createTestAccount(server, {
      maxTransactionMinor: 1_00,
      allowedCategories: ['software'],
    });

    await account.admin.patch(`/cards/${account.card.id}`, {
      maxTransactionMinor: null,
      allowedCategories: null,
    });

    expect(await account.authorizePayment(20_00)).toMatchObject({ approved: true });
  });

  test('a misspelled field is rejected by name', async () => {
    const { admin, card } = await createTestAccount(server);

    const response = await admin.patch(`/cards/${card.id}`, { monthlyLimit: 200_00 });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('monthlyLimit') },
    });
  });
});
