import { startServerProcess } from '@corporate-card/dev/server-process';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard } from '@corporate-card/test/support/fixtures';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { afterAll, beforeAll, expect, test } from 'vitest';

const server = useTestServer();
let instances;

beforeAll(async () => {
  instances = await Promise.all([startServerProcess(server.options), startServerProcess(server.options)]);
});

afterAll(() => Promise.all(instances.map((instance) => instance.stop())));

function authorizePayment(instance, card) {
  const payment = { cardId: card.id, amountMinor: 7_00, merchantName: 'Café Elbgold' };
  return createHttpClient(instance.consoleUrl).post('/issuer/authorizations', payment);
}

async function countDecisions(cards, requestCount) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      authorizePayment(instances[index % 2], cards[index % cards.length]),
    ),
  );
  const groups = Map.groupBy(responses, ({ body }) =>
    body.approved ? 'approved' : (body.declineReason ?? body.code),
  );
  return Object.fromEntries([...groups].map(([decision, group]) => [decision, group.length]));
}

test("200 concurrent authorizations over two instances stay within a card's limit", async () => {
  const account = await createTestAccount(server, { monthlyLimitMinor: 500_00 });

  expect(await countDecisions([account.card], 200)).toEqual({ approved: 71, limit: 129 });
  expect(await account.getSpentMinor()).toBe(497_00);
});

test("200 concurrent authorizations over two instances stay within the company's credit", async () => {
  const account = await createTestAccount(server, { companyOptions: { creditLimitMinor: 500_00 } });
  const cards = await Promise.all(Array.from({ length: 5 }, () => createTestCard(account)));

  expect(await countDecisions(cards, 200)).toEqual({ approved: 71, credit: 129 });
  expect(await account.getAvailableCreditMinor()).toBe(3_00);
});

test('an authorization on one instance reaches an event stream on the other', async () => {
  const { card, holder } = await createTestAccount(server);
  const stream = await openEventStream(instances[0], holder);

  await authorizePayment(instances[1], card);

  const event = await stream.waitForEvent(({ type }) => type === 'transaction');
  expect(event.transaction).toMatchObject({ cardId: card.id, amountMinor: 7_00 });
});
