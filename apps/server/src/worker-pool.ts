import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';

const MAX_HEAP_SIZE_MB = 512;
const SETUP_URL = new URL('./worker-process-setup.ts', import.meta.url);

interface WorkerPoolOptions {
  /** A module whose default export runs one task. */
  workerUrl: URL;
  processCount: number;
  idleTimeoutMs: number;
}

/** A task exceeded its time, or its process crashed, which is how it ends when it exceeds the heap size. */
export class WorkerLimitError extends Error {
  readonly limit: 'time' | 'memory';

  constructor(limit: 'time' | 'memory', options: ErrorOptions) {
    super(`Worker task exceeded its ${limit} limit`, options);
    this.limit = limit;
  }
}

/** A fault of the server, whatever the task was. */
export class WorkerStartError extends Error {}

/** A Tinypool with at most one process, which starts on demand and ends when idle. */
function createWorker({ workerUrl, idleTimeoutMs }: WorkerPoolOptions): Tinypool {
  const worker = new Tinypool({
    filename: workerUrl.href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${MAX_HEAP_SIZE_MB}`, `--import=${SETUP_URL.href}`],
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
  });
  // Tinypool reports the exit of an idle process here. The next task starts a new one.
  worker.on('error', () => undefined);
  return worker;
}

/** If its process exits during the start, Tinypool only emits an error and leaves the task in its queue. */
async function rejectOnStartFailure<Result>(worker: Tinypool, response: Promise<Result>): Promise<Result> {
  const { promise: startFailure, reject } = Promise.withResolvers<never>();
  function handleError(cause: Error) {
    reject(new WorkerStartError('Worker process exited before it received the task', { cause }));
  }
  worker.on('error', handleError);
  try {
    return await Promise.race([response, startFailure]);
  } finally {
    worker.off('error', handleError);
  }
}

/**
 * Returns a callback that runs a task in a child process.
 * Unlike a thread, a process returns all of its memory, and a crash in a native decoder ends only the task.
 */
export function createWorkerPool<Task, Result>(
  options: WorkerPoolOptions,
): (task: Task, timeoutMs: number) => Promise<Result> {
  // Only a worker whose process responded in time is reused. After a late response, Tinypool would send
  // the next task to the process that it is terminating.
  const idleWorkers: Tinypool[] = [];
  // Tasks wait here instead of in Tinypool, so that the timeout excludes the wait.
  const limitConcurrency = pLimit(options.processCount);

  async function runTask(task: Task, timeoutMs: number): Promise<Result> {
    const worker = idleWorkers.pop() ?? createWorker(options);
    const signal = AbortSignal.timeout(timeoutMs);
    const response = worker.run(task, { signal }) as Promise<Result>;
    const [childProcess] = worker.threads;
    try {
      const result = await rejectOnStartFailure(worker, response);
      idleWorkers.push(worker);
      return result;
    } catch (cause) {
      if (cause instanceof WorkerStartError) throw cause;
      if (signal.aborted) {
        await childProcess?.terminate();
        throw new WorkerLimitError('time', { cause });
      }
      // Tinypool rejects with an Error of its own after a crash, and with a plain copy of an error of the task.
      if (cause instanceof Error) throw new WorkerLimitError('memory', { cause });
      idleWorkers.push(worker);
      throw Object.assign(new Error(), cause);
    }
  }
  return (task, timeoutMs) => limitConcurrency(runTask, task, timeoutMs);
}
