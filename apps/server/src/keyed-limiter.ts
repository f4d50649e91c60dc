import pLimit, { type LimitFunction } from 'p-limit';
import { DomainError } from './errors.ts';

export type KeyedLimiter = <Result>(key: string, runTask: () => Promise<Result>) => Promise<Result>;

/** Runs at most `concurrency` tasks with the same key at a time, and rejects beyond `maxTaskCount` of them. */
export function createKeyedLimiter(concurrency: number, maxTaskCount: number): KeyedLimiter {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();

  return async (key, runTask) => {
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
    if (queue.taskCount >= maxTaskCount) {
      throw new DomainError('service_unavailable', `${maxTaskCount} tasks are already queued for ${key}`);
    }
    queues.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limit(runTask);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) queues.delete(key);
    }
  };
}
