import type { Queue } from 'pg-boss';
import type { z } from 'zod';
import type { ServerContext } from '../context.ts';

/** A kind of outbox message. Each job that subscribes to the topic runs at least once for each message. */
export interface Topic<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

interface JobOptions {
  name: string;
  /** Jobs that one process runs at the same time. Default: 10. */
  concurrency?: number;
  queueOptions?: Omit<Queue, 'name'>;
}

interface JobDefinition<Payload> extends JobOptions {
  topic: Topic<Payload>;
  /** Messages for which this returns false create no job. */
  filter?: (payload: Payload) => boolean;
  /** Must be idempotent. A thrown error retries the job with exponential backoff. */
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

export interface Job extends JobOptions {
  topicName: string;
  acceptsPayload: (payload: unknown) => boolean;
  run: (context: ServerContext, payload: unknown) => Promise<void>;
}

export interface Schedule {
  name: string;
  cron: string;
  /** Must be idempotent and derive what is due from context.clock, so that it catches up after downtime. */
  run: (context: ServerContext) => Promise<void>;
}

export function defineTopic<Payload>(name: string, payloadSchema: z.ZodType<Payload>): Topic<Payload> {
  return { name, payloadSchema };
}

export function defineJob<Payload>({ topic, filter, run, ...options }: JobDefinition<Payload>): Job {
  return {
    ...options,
    topicName: topic.name,
    acceptsPayload: (payload) => {
      // An invalid payload becomes a failing job instead of blocking the outbox.
      const result = topic.payloadSchema.safeParse(payload);
      return !result.success || !filter || filter(result.data);
    },
    run: async (context, payload) => run(context, topic.payloadSchema.parse(payload)),
  };
}
