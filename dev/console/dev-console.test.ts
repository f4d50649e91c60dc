import { once } from 'node:events';
import { get } from 'node:http';
import {
  createCompletePurchase,
  runExport,
} from '@corporate-card/test/support/accounting/accounting-company';
import { createXeroCompany } from '@corporate-card/test/support/accounting/xero-company';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createAdjustableClock, restoreClockOffset } from '../adjustable-clock.ts';
import { startDevConsole } from './dev-console.ts';

const server = useTestServer();
let devConsole;
let client;

beforeAll(async () => {
  devConsole = await startDevConsole(server, 0);
  client = createHttpClient(devConsole.url);
});

afterAll(() => devConsole.close());

test('rejects a Host that is not loopback', async () => {
  const [response] = await once(
    get(devConsole.url, { headers: { host: 'other.example' }, agent: false }),
    'response',
  );
  response.resume();

  expect(response.statusCode).toBe(403);
});

test('rejects a request from another origin', async () => {
  const response = await client.sendRequest('POST', '/companies', {}, { origin: 'https://other.example' });

  expect(response.status).toBe(403);
});

test('repeating an issuerRef redelivers the request', async () => {
  const account = await createTestAccount(server);
  const payment = {
    cardId: account.card.id,
    amountMinor: 9_00,
    merchantName: 'Café Elbgold',
    issuerRef: 'iauth_repeated',
  };

  await client.post('/issuer/authorizations', payment);
  const response = await client.post('/issuer/authorizations', payment);

  expect(response.body).toEqual({ issuerRef: 'iauth_repeated', approved: true, declineReason: null });
  expect(await account.getSpentMinor()).toBe(9_00);
});

test('a payment with an unknown card returns 404', async () => {
  const response = await client.post('/issuer/authorizations', {
    cardId: crypto.randomUUID(),
    amountMinor: 1,
    merchantName: 'Shop',
  });

  expect(response.status).toBe(404);
});

test('a JSON content type without a body counts as no body', async () => {
  const response = await client.sendRequest('POST', '/companies', undefined, {
    'content-type': 'application/json',
  });

  expect(response.status).toBe(200);
});

test('a company can be in Asia/Kolkata, which Intl lists under another name', async () => {
  expect((await client.post('/companies', { timeZone: 'Asia/Kolkata' })).status).toBe(200);
});

test('the issuer provisions a wallet once wallets are offered', async () => {
  const { holder, card } = await createTestAccount(server);
  onTestFinished(() => client.put('/issuer/wallets', { isOffered: false }));

  await client.put('/issuer/wallets', { isOffered: true });

  const request = { wallet: 'apple_pay', sdkApiVersion: 'fake' };
  expect((await holder.post(`/cards/${card.id}/wallet`, request)).body.status).toBe('available');
});

test("the issuer's wallet event marks the card as added", async () => {
  const { holder, card } = await createTestAccount(server);

  await client.post(`/issuer/cards/${card.id}/wallet`);

  expect((await holder.get(`/cards/${card.id}`)).body.walletAdded).toBe(true);
});

test('lists what an export booked in the Xero mock', async () => {
  const company = await createXeroCompany(server);
  await createCompletePurchase(company, { merchantName: 'Taxi Yilmaz', amountMinor: 38_20 });
  await runExport(company);

  const { body } = await client.get('/xero/bank-transactions');

  expect(body.items).toMatchObject([
    {
      Contact: { Name: 'Taxi Yilmaz' },
      LineItems: [{ UnitAmount: 38.2 }],
      attachmentNames: [expect.stringContaining('Taxi-Yilmaz')],
    },
  ]);
});

test('a new clock continues from the time that PUT /clock set', async () => {
  await client.put('/clock', { now: '2031-03-05T12:00:00Z' });
  const clock = createAdjustableClock();

  await restoreClockOffset(clock, server.stateStore);

  expect(clock.now().toISOString()).toMatch(/^2031-03-05/);
});
