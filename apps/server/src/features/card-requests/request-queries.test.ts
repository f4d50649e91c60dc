import { requestCard } from '@corporate-card/test/support/card-requests';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test("lists the company's open requests without the closed ones", async () => {
  const { admin, holder } = await createTestCompany(server);
  await requestCard(holder, { cardLabel: 'Open' });
  const { body: withdrawnRequest } = await requestCard(holder, { cardLabel: 'Withdrawn' });
  await holder.post(`/requests/${withdrawnRequest.id}/withdraw`);

  expect((await admin.get('/requests?scope=company&state=open')).body.items).toMatchObject([
    { cardLabel: 'Open' },
  ]);
});

test('returns pages from the newest request to the oldest', async () => {
  const { admin, holder } = await createTestCompany(server);
  await requestCard(holder, { cardLabel: 'Older' });
  await requestCard(holder, { cardLabel: 'Newer' });
  const path = '/requests?scope=company&state=open&pageSize=1';

  const { body: firstPage } = await admin.get(path);
  const { body: secondPage } = await admin.get(`${path}&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ cardLabel: 'Newer' }]);
  expect(secondPage).toMatchObject({ items: [{ cardLabel: 'Older' }], nextCursor: null });
});
