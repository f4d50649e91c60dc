import { describe, expect, test } from 'vitest';
import { createTestCard, createTestCompany, createTestPurchase } from '../../support/fixtures.ts';
import { useTestServer } from '../../support/server.ts';

// Each route has a case in a *.cases.ts file, keyed by `METHOD /path`. A case is one of:
// - `{ isPublic: reason }`
// - `{ createRequest }`, whose request names data of `victim`. An intruder must get 404, or 403 on an admin
//   route, and the request must then succeed for its owner: `victim.holder`, or `victim.admin` if `isAdminOwned`.
// - `{ isScopedToCaller: true, createRequest }`, whose request names no resource. The response to an
//   intruder must contain no id of the victim and none of the request's `secrets`.
// createRequest(victim) returns `{ path, body?, secrets?, ownerStatus? }`; a stream returns `{ readResponse }`.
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

describe.each(Object.entries(CASES).filter(([, routeCase]) => !routeCase.isPublic))(
  '%s',
  (route, routeCase) => {
    const [method, pathPattern] = route.split(' ');

    test('rejects a request without an access token', async () => {
      const response = await server.anonymous.sendRequest(method, pathPattern.replaceAll(':', ''));

      expect(response.status).toBe(401);
    });

    test.each(Object.keys(INTRUDERS))('does not expose data to %s', async (intruderName) => {
      const victim = await createVictim();
      const intruder = await INTRUDERS[intruderName](victim);
      const { path, body, secrets = [], ownerStatus, readResponse } = await routeCase.createRequest(victim);
      const isForbidden = getAccess(route) === 'admin' && intruder.actor.role !== 'admin';

      const response = await (readResponse
        ? readResponse(intruder)
        : intruder.sendRequest(method, path, body));

      if (routeCase.isScopedToCaller) {
        const responseText = Buffer.isBuffer(response.body)
          ? response.body.toString()
          : JSON.stringify(response.body);
        const victimIds = [
          victim.holder.id,
          victim.holder.email,
          victim.card.id,
          victim.transaction.id,
          ...secrets,
        ];
        expect(victimIds.filter((id) => responseText.includes(id))).toEqual([]);
        expect(response.status).toBeLessThan(500);
        if (isForbidden) expect(response.status).toBe(403);
        return;
      }
      expect(response.status).toBe(isForbidden ? 403 : 404);
      const owner = routeCase.isAdminOwned || getAccess(route) === 'admin' ? victim.admin : victim.holder;
      const ownerResponse = await owner.sendRequest(method, path, body);
      expect(ownerStatus ? [ownerStatus] : [200, 201, 202, 204]).toContain(ownerResponse.status);
    });
  },
);
