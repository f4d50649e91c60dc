import { setTimeout as sleep } from 'node:timers/promises';
import { PgBoss, type Job as QueuedJob, type JobResult, type QueueResult } from 'pg-boss';
import type { ServerContext } from '../context.ts';
import { FEATURES } from '../feature-list.ts';
import type { Job } from './definitions.ts';
import { relayOutbox } from './relay-outbox.ts';

const RELAY_INTERVAL_MS = 200;
const DEFAULT_CONCURRENCY = 10;
const DAY_SECONDS = 24 * 60 * 60;

// Retries span about two days. The heartbeat returns the jobs of a killed worker to their queue.
const JOB_QUEUE_OPTIONS = {
  retryLimit: 55,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  heartbeatSeconds: 30,
  deleteAfterSeconds: DAY_SECONDS,
};
const SCHEDULE_QUEUE_OPTIONS = { policy: 'stately', retryLimit: 0, heartbeatSeconds: 30 } as const;

export interface JobRunner {
  /** Starts the outbox relay, the workers and the schedules in the background. */
  startWorkers: () => Promise<void>;
  /** Waits for running jobs to finish. */
  stopWorkers: () => Promise<void>;
  /** Runs each schedule and all queued jobs, delayed retries included. Requires stopped workers. */
  runPendingJobs: () => Promise<void>;
  listQueues: () => Promise<QueueResult[]>;
  close: () => Promise<void>;
}

export async function createJobRunner(context: ServerContext, features = FEATURES): Promise<JobRunner> {
  const { database, logger } = context;
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const schedules = features.flatMap((feature) => feature.schedules ?? []);
  let relay: { controller: AbortController; completion: Promise<void> } | null = null;

  const boss = new PgBoss({
    connectionString: context.settings.databaseUrl,
    max: 4,
    superviseIntervalSeconds: 15,
    monitorIntervalSeconds: 15,
  });
  boss.on('error', (error) => logger.error({ reason: error.message }, 'Job queue error'));
  await boss.start();
  for (const job of jobs) await boss.createQueue(job.name, { ...JOB_QUEUE_OPTIONS, ...job.queueOptions });
  for (const schedule of schedules) await boss.createQueue(schedule.name, SCHEDULE_QUEUE_OPTIONS);

  async function runAndLogFailure(name: string, runTask: () => Promise<void>): Promise<boolean> {
    try {
      await runTask();
      return true;
    } catch (error) {
      logger.warn({ err: error, job: name }, 'Job failed');
      return false;
    }
  }

  async function runBatch(job: Job, batch: QueuedJob[]): Promise<JobResult[]> {
    return Promise.all(
      batch.map(async ({ id, data }) => {
        const isCompleted = await runAndLogFailure(job.name, () => job.run(context, data));
        return { id, status: isCompleted ? 'completed' : 'failed' };
      }),
    );
  }

  async function relayUntilAborted(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await runAndLogFailure('relay-outbox', () => relayOutbox(database, boss, jobs));
      await sleep(RELAY_INTERVAL_MS);
    }
  }

  async function startWorkers(): Promise<void> {
    const controller = new AbortController();
    relay = { controller, completion: relayUntilAborted(controller.signal) };
    for (const job of jobs) {
      const options = {
        batchSize: job.concurrency ?? DEFAULT_CONCURRENCY,
        pollingIntervalSeconds: 0.5,
        burstWhenBatchFull: true,
        perJobResults: true,
      } as const;
      await boss.work(job.name, options, (batch: QueuedJob[]) => runBatch(job, batch));
    }
    for (const { name, cron, run } of schedules) {
      await boss.schedule(name, cron);
      await boss.work(name, () => runAndLogFailure(name, () => run(context)));
    }
  }

  async function stopWorkers(): Promise<void> {
    if (!relay) return;
    relay.controller.abort();
    await Promise.all([relay.completion, ...[...jobs, ...schedules].map(({ name }) => boss.offWork(name))]);
    relay = null;
  }

  async function runQueuedBatches(job: Job, ignoreStartAfter: boolean): Promise<number> {
    // One fetch takes all delayed retries, so a job that fails again is not fetched a second time.
    const queuedJobs = await boss.fetch<object>(job.name, { batchSize: 10_000, ignoreStartAfter });
    const concurrency = job.concurrency ?? DEFAULT_CONCURRENCY;
    for (let offset = 0; offset < queuedJobs.length; offset += concurrency) {
      for (const { id, status } of await runBatch(job, queuedJobs.slice(offset, offset + concurrency))) {
        await (status === 'completed' ? boss.complete(job.name, id) : boss.fail(job.name, id));
      }
    }
    return queuedJobs.length;
  }

  async function runQueuedJobs(ignoreStartAfter: boolean): Promise<void> {
    await relayOutbox(database, boss, jobs);
    let jobCount = 0;
    for (const job of jobs) jobCount += await runQueuedBatches(job, ignoreStartAfter);
    if (jobCount > 0) await runQueuedJobs(false);
  }

  return {
    startWorkers,
    stopWorkers,
    listQueues: () => boss.getQueues(),
    async runPendingJobs() {
      await runQueuedJobs(true);
      for (const { name, run } of schedules) await runAndLogFailure(name, () => run(context));
      await runQueuedJobs(false);
    },
    async close() {
      await stopWorkers();
      await boss.stop();
    },
  };
}
