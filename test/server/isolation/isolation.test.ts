import { describe, expect, test } from 'vitest';
import { createTestCard, createTestCompany, createTestPurchase } from '../../support/fixtures.ts';
import { useTestServer } from '../../support/server.ts';

// Each route has a case in a *.cases.ts file, keyed by `METHOD /path`. A case is one of:
// - `{ isPublic: reason }`
// - `{ createRequest }`, whose request names data of `victim`. An intruder must get 404, or 403 on an admin
//   route, and the request must then succeed for its owner: `victim.holder`, or `victim.admin` if `isAdminOwned`.
// - `{ isScopedToCaller: true, createRequest }`, whose request names no resource. The response to an
//   intruder must contain no id of the victim and none of the request's `secrets`.
// createRequest(victim) returns `{ path, body?, secrets? }`; a stream returns `{ readResponse }`.
const CASES = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.cases.ts', { eager: true, import: 'cases' })),
);

const server = useTestServer();

async function createVictim() {
  const company = await createTestCompany(server, { cardholderCount: 2 });
  const card = await createTestCard(company);
  return { ...company, card, transaction: await createTestPurchase(company, card) };
}

const INTRUDERS = {
  'another employee': async (victim) => victim.cardholders[1],
  "another company's admin": async () => (await createTestCompany(server)).admin,
};

function getAccess(route) {
  return server.api.routeAccessList.find((entry) => entry.route === route)?.access;
}

test('every route has an isolation case', () => {
  const routes = server.api.routeAccessList
    .map(({ route }) => route)
    .filter((route) => !route.startsWith('OPTIONS'));

  expect(Object.keys(CASES).toSorted()).toEqual(routes.toSorted());
});

test('only the routes declared public are public', () => {
  const routes = Object.keys(CASES);

  expect(routes.filter((route) => getAccess(route) === 'public')).toEqual(
    routes.filter((route) => CASES[route].isPublic),
  );
});

const PROTECTED_CASES = Object.entries(CASES).filter(([, routeCase]) => !routeCase.isPublic);

/** Sends the route's request for a new victim's data as the intruder. */
async function sendAsIntruder(route, intruderName) {
  const [method] = route.split(' ');
  const victim = await createVictim();
  const intruder = await INTRUDERS[intruderName](victim);
  const request = { ...(await CASES[route].createRequest(victim)), method };
  const response = await (request.readResponse?.(intruder) ??
    intruder.sendRequest(method, request.path, request.body));
  const isForbidden = getAccess(route) === 'admin' && intruder.actor.role !== 'admin';
  return { victim, request, response, isForbidden };
}

test.each(PROTECTED_CASES)('%s rejects a request without an access token', async (route) => {
  const [method, pathPattern] = route.split(' ');

  const response = await server.anonymous.sendRequest(method, pathPattern.replaceAll(':', ''));

  expect(response.status).toBe(401);
});

describe.each(PROTECTED_CASES.filter(([, routeCase]) => routeCase.isScopedToCaller))('%s', (route) => {
  test.each(Object.keys(INTRUDERS))("returns none of the victim's data to %s", async (intruderName) => {
    const { victim, request, response, isForbidden } = await sendAsIntruder(route, intruderName);

    const responseText = Buffer.isBuffer(response.body)
      ? response.body.toString()
      : JSON.stringify(response.body);
    const { holder, card, transaction } = victim;
    const secrets = [holder.id, holder.email, card.id, transaction.id, ...(request.secrets ?? [])];
    expect(secrets.filter((secret) => responseText.includes(secret))).toEqual([]);
    expect(response.status).toBeLessThan(500);
    if (isForbidden) expect(response.status).toBe(403);
  });
});

describe.each(PROTECTED_CASES.filter(([, routeCase]) => !routeCase.isScopedToCaller))(
  '%s',
  (route, routeCase) => {
    test.each(Object.keys(INTRUDERS))("rejects the owner's request from %s", async (intruderName) => {
      const { victim, request, response, isForbidden } = await sendAsIntruder(route, intruderName);

      const owner = routeCase.isAdminOwned || getAccess(route) === 'admin' ? victim.admin : victim.holder;
      const ownerResponse = await owner.sendRequest(request.method, request.path, request.body);
      expect(response.status).toBe(isForbidden ? 403 : 404);
      expect([200, 201, 202, 204]).toContain(ownerResponse.status);
    });
  },
);
