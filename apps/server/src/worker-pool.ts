import pLimit from 'p-limit';
import { Piscina } from 'piscina';
// sharp requires the main thread to load it before any worker thread does.
import sharp from 'sharp';

const MAX_HEAP_SIZE_MB = 512;

sharp.concurrency(1);
sharp.cache(false);

interface WorkerPoolOptions {
  /** A module whose default export runs one task. */
  workerUrl: URL;
  threadCount: number;
  idleTimeoutMs: number;
}

/** A task exceeded its time or the heap size, and its thread was terminated. */
export class WorkerLimitError extends Error {
  readonly limit: 'time' | 'memory';

  constructor(limit: 'time' | 'memory', options: ErrorOptions) {
    super(`Worker task exceeded its ${limit} limit`, options);
    this.limit = limit;
  }
}

/** Returns a function that runs a task in a worker thread. Threads start on demand. */
export function createWorkerPool<Task, Result>({
  workerUrl,
  threadCount,
  idleTimeoutMs,
}: WorkerPoolOptions): (task: Task, timeoutMs: number) => Promise<Result> {
  const pool = new Piscina<Task, Result>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_SIZE_MB },
  });
  // Tasks wait here instead of in the pool, so that the timeout excludes the wait.
  const limitConcurrency = pLimit(threadCount);

  async function runTask(task: Task, timeoutMs: number): Promise<Result> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await pool.run(task, { signal });
    } catch (cause) {
      if (signal.aborted) throw new WorkerLimitError('time', { cause });
      const isOutOfMemory = (cause as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isOutOfMemory ? new WorkerLimitError('memory', { cause }) : cause;
    }
  }
  return (task, timeoutMs) => limitConcurrency(runTask, task, timeoutMs);
}
