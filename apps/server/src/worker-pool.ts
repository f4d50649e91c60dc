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

/**
 * Returns a callback that runs a task in a child process, which starts on demand and ends when idle.
 * Unlike a thread, a process returns all of its memory, and a crash in a native decoder ends only the task.
 */
export function createWorkerPool<Task, Result>({
  workerUrl,
  processCount,
  idleTimeoutMs,
}: WorkerPoolOptions): (task: Task, timeoutMs: number) => Promise<Result> {
  const pool = new Tinypool({
    filename: workerUrl.href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${MAX_HEAP_SIZE_MB}`, `--import=${SETUP_URL.href}`],
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: processCount,
    idleTimeout: idleTimeoutMs,
  });
  // The pool reports the exit of an idle process here. The next task starts a new one.
  pool.on('error', () => undefined);
  // Tasks wait here instead of in the pool, so that the timeout excludes the wait.
  const limitConcurrency = pLimit(processCount);

  async function runTask(task: Task, timeoutMs: number): Promise<Result> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return (await pool.run(task, { signal })) as Result;
    } catch (cause) {
      if (signal.aborted) throw new WorkerLimitError('time', { cause });
      // The pool rejects with an Error of its own after a crash, and with a plain copy of an error of the task.
      if (cause instanceof Error) throw new WorkerLimitError('memory', { cause });
      throw Object.assign(new Error(), cause);
    }
  }
  return (task, timeoutMs) => limitConcurrency(runTask, task, timeoutMs);
}
