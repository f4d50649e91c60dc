import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
// sharp requires the main thread to load it before any worker thread does.
import 'sharp';
import type { ExtractionResult } from './extracted-receipt.ts';
import type { ExtractionTask } from './extraction-worker.ts';

export const EXTRACTION_THREAD_COUNT = Math.ceil(availableParallelism() / 4);
const EXTRACTION_TIMEOUT_MS = 90_000;
// A thread holds two OCR models, and WebAssembly memory never shrinks.
const IDLE_THREAD_TIMEOUT_MS = 60_000;

const pool = new Piscina<ExtractionTask, ExtractionResult>({
  filename: new URL('./extraction-worker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: EXTRACTION_THREAD_COUNT,
  idleTimeout: IDLE_THREAD_TIMEOUT_MS,
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});
// Tasks wait here instead of in the pool, so that the timeout excludes the wait.
const limitConcurrency = pLimit(EXTRACTION_THREAD_COUNT);

/** Reads a receipt file in a worker thread. The thread is terminated after timeoutMs. */
export function extractReceipt(
  task: ExtractionTask,
  timeoutMs = EXTRACTION_TIMEOUT_MS,
): Promise<ExtractionResult> {
  return limitConcurrency(async () => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await pool.run(task, { signal });
    } catch (error) {
      if (signal.aborted)
        return { status: 'unreadable', reason: 'timeout', cause: `Extraction exceeded ${timeoutMs} ms` };
      const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      if (isOutOfMemory) return { status: 'unreadable', reason: 'too_large', cause: String(error) };
      throw error;
    }
  });
}
