import { addEmployee } from '@corporate-card/test/support/employees';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

async function listNames({ admin }, query = {}) {
  const response = await admin.get(`/employees?${new URLSearchParams(query)}`);
  return response.body.items.map((employee) => employee.displayName);
}

describe('GET /employees', () => {
  test('sorts active, invited and disabled employees, each by name', async () => {
    const company = await createTestCompany(server, { cardholderCount: 0 });
    await addEmployee(company, { firstName: 'Anna', status: 'disabled' });
    await addEmployee(company, { email: 'ben@sorted.example', status: 'invited' });
    await addEmployee(company, { firstName: 'Zoe' });
    await addEmployee(company, { firstName: 'Özlem' });

    expect(await listNames(company)).toEqual(['Mara Albers', 'Özlem', 'Zoe', 'ben@sorted.example', 'Anna']);
  });

  test('returns each employee once across pages, also with equal names', async () => {
    const company = await createTestCompany(server, { cardholderCount: 0 });
    const ids = await Promise.all([1, 2, 3, 4].map(() => addEmployee(company, { firstName: 'Tom' })));

    const { body: firstPage } = await company.admin.get('/employees?pageSize=3');
    const { body: secondPage } = await company.admin.get(
      `/employees?pageSize=3&cursor=${firstPage.nextCursor}`,
    );

    const listedIds = [...firstPage.items, ...secondPage.items].map((employee) => employee.id);
    expect(listedIds).toEqual([company.admin.id, ...ids.toSorted()]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test.each(['muller', 'MUELLER', ' müller  jürgen ', 'jurg'])(
    'finds Jürgen Müller by "%s"',
    async (search) => {
      const company = await createTestCompany(server);
      await addEmployee(company, { firstName: 'Jürgen', lastName: 'Müller' });

      expect(await listNames(company, { search })).toEqual(['Jürgen Müller']);
    },
  );

  test('finds an invited employee by email address', async () => {
    const company = await createTestCompany(server);
    await addEmployee(company, { email: 'tom.n@search.example', status: 'invited' });

    expect(await listNames(company, { search: 'tom.n@search' })).toEqual(['tom.n@search.example']);
  });

  test('finds an employee by a changed name', async () => {
    const company = await createTestCompany(server);
    await company.holder.patch('/me', { lastName: 'Sommer' });

    expect(await listNames(company, { search: 'sommer' })).toEqual(['Lena Sommer']);
  });

  test('filters by status', async () => {
    const company = await createTestCompany(server, { cardholderCount: 0 });
    await addEmployee(company, { status: 'invited' });

    expect(await listNames(company, { status: 'active' })).toEqual(['Mara Albers']);
  });

  test('rejects a malformed cursor', async () => {
    const { admin } = await createTestCompany(server);

    expect((await admin.get('/employees?cursor=abc')).body.code).toBe('validation_failed');
  });
});

describe('GET /employees/:id', () => {
  function terminateCard({ admin }, card) {
    return admin.post(`/cards/${card.id}/terminate`, { reason: 'admin' });
  }

  async function getHolderAsEmployee({ admin, holder }) {
    return (await admin.get(`/employees/${holder.id}`)).body;
  }

  test("sums this month's spend over all cards, terminated ones included", async () => {
    const company = await createTestCompany(server);
    const card = await createTestCard(company);
    const terminatedCard = await createTestCard(company);
    server.clock.set('2027-02-15T12:00:00Z');
    await createTestPurchase(company, card, { amountMinor: 900_00 });
    server.clock.set('2027-03-15T12:00:00Z');
    await createTestPurchase(company, terminatedCard, { amountMinor: 30_00 });
    await server.issuer.simulateAuthorization(card, { amountMinor: 12_00 });
    await terminateCard(company, terminatedCard);

    expect((await getHolderAsEmployee(company)).spentThisPeriodMinor).toBe(42_00);
  });

  test('does not count a terminated card', async () => {
    const company = await createTestCompany(server);
    await createTestCard(company);
    await terminateCard(company, await createTestCard(company));

    expect((await getHolderAsEmployee(company)).cardCount).toBe(1);
  });

  test('counts the missing receipts of earlier months and of terminated cards', async () => {
    const company = await createTestCompany(server);
    const terminatedCard = await createTestCard(company);
    server.clock.set('2027-02-15T12:00:00Z');
    await createTestPurchase(company, await createTestCard(company));
    server.clock.set('2027-03-15T12:00:00Z');
    await createTestPurchase(company, terminatedCard);
    await terminateCard(company, terminatedCard);

    expect((await getHolderAsEmployee(company)).missingReceiptCount).toBe(2);
  });
});
