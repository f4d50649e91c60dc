import type { PushToken } from '@corporate-card/core/schemas/devices';
import type { PushMessage, PushResult, PushSender } from '@corporate-card/server/integrations/push-sender';

const MAX_STORED_PUSH_COUNT = 1_000;

export type SentPush = PushMessage & Pick<PushToken, 'platform' | 'token'>;

/** Keeps the latest pushes in memory. */
export class FakePushSender implements PushSender {
  isAvailable = true;
  readonly unregisteredTokens = new Set<string>();
  readonly listeners = new Set<(push: SentPush) => void>();
  readonly #pushes: SentPush[] = [];

  sendPush({ platform, token }: PushToken, message: PushMessage): Promise<PushResult> {
    if (!this.isAvailable) return Promise.reject(new Error('The push service is unavailable'));
    if (this.unregisteredTokens.has(token)) return Promise.resolve({ status: 'unregistered' });
    const push = { ...message, platform, token };
    this.#pushes.unshift(push);
    this.#pushes.splice(MAX_STORED_PUSH_COUNT);
    for (const listener of this.listeners) listener(push);
    return Promise.resolve({ status: 'sent' });
  }

  /** Newest first. */
  listPushes(userId?: string): SentPush[] {
    return this.#pushes.filter((push) => userId === undefined || push.data.userId === userId);
  }
}
