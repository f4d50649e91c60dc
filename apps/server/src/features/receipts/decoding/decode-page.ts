import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
// sharp requires the main thread to load it before any worker thread does.
import sharp from 'sharp';
import { DomainError } from '../../../errors.ts';
import type { DecodedPage, DecodingResult, DecodingTask } from './decoding-worker.ts';

// Half of the cores stay free for authorizations, and half of libuv's four threads for files and passwords.
const THREAD_COUNT = availableParallelism() >= 4 ? 2 : 1;
const DECODING_TIMEOUT_MS = 30_000;
const IDLE_THREAD_TIMEOUT_MS = 5 * 60_000;

sharp.concurrency(1);
sharp.cache(false);

const pool = new Piscina<DecodingTask, DecodingResult>({
  filename: new URL('./decoding-worker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: IDLE_THREAD_TIMEOUT_MS,
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});
// Tasks wait here instead of in the pool, so that the timeout excludes the wait.
const limitConcurrency = pLimit(THREAD_COUNT);

async function runTask(task: DecodingTask): Promise<DecodingResult> {
  const signal = AbortSignal.timeout(DECODING_TIMEOUT_MS);
  try {
    return await pool.run(task, { signal });
  } catch (cause) {
    if (signal.aborted || (cause as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new DomainError('file_corrupt', 'Decoding file exceeded the time or memory limit', { cause });
    }
    throw cause;
  }
}

/** Identifies and decodes a file in a worker thread. Rejects with the DomainError that names its defect. */
export async function decodePage(task: DecodingTask): Promise<DecodedPage> {
  const result = await limitConcurrency(runTask, task);
  if ('errorCode' in result) throw new DomainError(result.errorCode, result.message);
  return result;
}
