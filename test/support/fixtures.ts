import { randomUUID } from 'node:crypto';
import {
  createFixtureCompany,
  createFixtureSession,
  FIXTURE_COMPANY,
  type FixtureCompanyOptions,
} from '@corporate-card/dev/fixtures';
import { expect } from 'vitest';
import { createHttpClient } from './http-client.ts';
import type { TestServer } from './server.ts';

export const TEST_ADDRESS = FIXTURE_COMPANY.address;

/** Each user is signed in and is also an HTTP client. `holder` is the first cardholder. */
export async function createTestCompany(server: TestServer, options: FixtureCompanyOptions = {}) {
  const company = await createFixtureCompany(server.context, options);
  const [admin, ...cardholders] = await Promise.all(
    [company.admin, ...company.cardholders].map(async (user) => {
      const session = await createFixtureSession(server, user.id);
      return { ...user, ...session, ...createHttpClient(server.apiUrl, session.accessToken) };
    }),
  );
  return { server, companyId: company.companyId, admin, cardholders, holder: cardholders[0] };
}

type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

/** Issues a virtual card with a limit of 10,000 to `holder`, unless `fields` say otherwise. */
export async function createTestCard({ admin, holder }: TestCompany, fields = {}) {
  const response = await admin.post('/cards', {
    id: randomUUID(),
    holderId: holder?.id,
    type: 'virtual',
    nameOnCard: 'Lena Brandt',
    monthlyLimitMinor: 10_000_00,
    shippingAddress: TEST_ADDRESS,
    ...fields,
  });
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

/** Newest first. */
export async function listCardTransactions({ admin }: TestCompany, card) {
  const response = await admin.get(`/transactions?scope=company&cardId=${card.id}&pageSize=100`);
  return response.body.items;
}

/** Authorizes and captures a payment, and returns its Transaction. */
export async function createTestPurchase(company: TestCompany, card, payment = {}) {
  const { issuer } = company.server;
  const { issuerRef } = await issuer.simulateAuthorization(card, { amountMinor: 20_00, ...payment });
  await issuer.simulateCapture(issuerRef);
  const transactions = await listCardTransactions(company, card);
  return transactions.find((transaction) => transaction.issuerRef === issuerRef);
}

/** Returns the device secret of the user's session. */
export async function enrollTestDevice(user): Promise<string> {
  const response = await user.post('/devices/secret', { password: user.password });
  return response.body.deviceSecret;
}
