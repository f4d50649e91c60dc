import { createNotFoundError } from '@corporate-card/server/errors';
import { createKeyedLimiter } from '@corporate-card/server/keyed-limiter';
import type { StateStore } from '../state-store.ts';
import type { FakeAuthorization } from './fake-authorization.ts';

function getStateKey(issuerRef: string): string {
  return `authorization ${issuerRef}`;
}

/** Persists the fake issuer's authorizations, and serializes the changes of each. */
export class AuthorizationStore {
  readonly runExclusively = createKeyedLimiter(1, Infinity);
  readonly #store: StateStore;

  constructor(store: StateStore) {
    this.#store = store;
  }

  findAuthorization(issuerRef: string): Promise<FakeAuthorization | undefined> {
    return this.#store.getValue(getStateKey(issuerRef));
  }

  saveAuthorization(authorization: FakeAuthorization): Promise<void> {
    return this.#store.setValue(getStateKey(authorization.authorizationRef), authorization);
  }

  /** Runs `applyUpdate` exclusively on the stored authorization. It must save its own changes. */
  updateAuthorization<Result>(
    issuerRef: string,
    applyUpdate: (authorization: FakeAuthorization) => Promise<Result>,
  ) {
    return this.runExclusively(issuerRef, async () => {
      const authorization = await this.findAuthorization(issuerRef);
      if (!authorization) throw createNotFoundError('Authorization', issuerRef);
      return applyUpdate(authorization);
    });
  }
}
