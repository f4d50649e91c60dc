import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '../../durations.ts';
import { createWorkerPool, WorkerLimitError } from '../../worker-pool.ts';
import type { ExtractionResult } from './extracted-receipt.ts';
import type { ExtractionTask } from './extraction-worker.ts';

export const EXTRACTION_PROCESS_COUNT = Math.ceil(availableParallelism() / 4);
const EXTRACTION_TIMEOUT_MS = 90_000;

const runInWorker = createWorkerPool<ExtractionTask, ExtractionResult>({
  workerUrl: new URL('./extraction-worker.ts', import.meta.url),
  processCount: EXTRACTION_PROCESS_COUNT,
  // A process holds two OCR models, and WebAssembly memory never shrinks.
  idleTimeoutMs: MINUTE_MS,
});

/** Reads a receipt file in a worker process. The process is terminated after timeoutMs. */
export async function extractReceipt(
  task: ExtractionTask,
  timeoutMs = EXTRACTION_TIMEOUT_MS,
): Promise<ExtractionResult> {
  try {
    return await runInWorker(task, timeoutMs);
  } catch (error) {
    if (!(error instanceof WorkerLimitError)) throw error;
    return {
      status: 'unreadable',
      reason: error.limit === 'time' ? 'timeout' : 'too_large',
      cause: error.message,
    };
  }
}
