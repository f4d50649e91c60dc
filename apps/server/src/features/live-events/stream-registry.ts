import type { LiveEvent } from '@corporate-card/core/live-events';
import type { Actor } from '../access/actor.ts';
import type { LiveChange } from './publisher.ts';

export interface EventStream {
  actor: Actor;
  sendEvent: (event: LiveEvent) => void;
  close: () => void;
}

function getUserKey(userId: string): string {
  return `user ${userId}`;
}

function getAdminsKey(companyId: string): string {
  return `admins ${companyId}`;
}

function getCompanyKey(companyId: string): string {
  return `company ${companyId}`;
}

function getStreamKeys({ userId, companyId, role }: Actor): string[] {
  const keys = [getUserKey(userId), getCompanyKey(companyId)];
  return role === 'admin' ? [...keys, getAdminsKey(companyId)] : keys;
}

function getRecipientKeys(change: LiveChange): string[] {
  const adminsKey = getAdminsKey(change.companyId);
  if (change.type !== 'invalidation') return [getUserKey(change.holderId), adminsKey];
  if (change.audience === 'company') return [getCompanyKey(change.companyId)];
  const userKeys = change.userId ? [getUserKey(change.userId)] : [];
  return change.audience === 'user' ? userKeys : [...userKeys, adminsKey];
}

/** The open event streams of this instance, indexed by recipient. */
export class StreamRegistry {
  readonly #streams = new Set<EventStream>();
  readonly #streamsByKey = new Map<string, Set<EventStream>>();

  addStream(stream: EventStream): void {
    this.#streams.add(stream);
    for (const key of getStreamKeys(stream.actor)) {
      this.#streamsByKey.set(key, (this.#streamsByKey.get(key) ?? new Set()).add(stream));
    }
  }

  removeStream(stream: EventStream): void {
    this.#streams.delete(stream);
    for (const key of getStreamKeys(stream.actor)) {
      const streams = this.#streamsByKey.get(key);
      streams?.delete(stream);
      if (streams?.size === 0) this.#streamsByKey.delete(key);
    }
  }

  updateActor(stream: EventStream, actor: Actor): void {
    if (!this.#streams.has(stream) || stream.actor.role === actor.role) return;
    this.removeStream(stream);
    stream.actor = actor;
    this.addStream(stream);
  }

  listStreams(): EventStream[] {
    return [...this.#streams];
  }

  /** Oldest first. */
  listUserStreams(userId: string): EventStream[] {
    return [...(this.#streamsByKey.get(getUserKey(userId)) ?? [])];
  }

  listRecipients(change: LiveChange): EventStream[] {
    return [...new Set(getRecipientKeys(change).flatMap((key) => [...(this.#streamsByKey.get(key) ?? [])]))];
  }
}
