import { randomUUID } from 'node:crypto';
import { updateCompanyRow } from '@corporate-card/test/support/database-rows';
import { createTestCard, createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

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

test('a virtual card is active at once', async () => {
  const company = await createTestCompany(server);

  await company.admin.post('/cards', createCardInput(company, { monthlyLimitMinor: 500_00 }));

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
  await updateCompanyRow(server, company.companyId, { status: 'under_review' });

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
