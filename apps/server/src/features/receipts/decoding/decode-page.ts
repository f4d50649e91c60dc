import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '../../../durations.ts';
import { DomainError } from '../../../errors.ts';
import { createWorkerPool, WorkerLimitError } from '../../../worker-pool.ts';
import type { DecodedPage, DecodingRequest, DecodingResult } from './decoding-worker.ts';

const DECODING_TIMEOUT_MS = 30_000;

const runInWorker = createWorkerPool<DecodingRequest, DecodingResult>({
  workerUrl: new URL('./decoding-worker.ts', import.meta.url),
  // Half of the cores stay free for authorizations.
  processCount: availableParallelism() >= 4 ? 2 : 1,
  idleTimeoutMs: 5 * MINUTE_MS,
});

async function runRequest(request: DecodingRequest): Promise<DecodingResult> {
  try {
    return await runInWorker(request, DECODING_TIMEOUT_MS);
  } catch (cause) {
    if (!(cause instanceof WorkerLimitError)) throw cause;
    throw new DomainError('file_corrupt', `Decoding file exceeded the ${cause.limit} limit`, { cause });
  }
}

/** Identifies and decodes a file in a worker process. Rejects with the DomainError that names its defect. */
export async function decodePage(request: DecodingRequest): Promise<DecodedPage> {
  const result = await runRequest(request);
  if ('errorCode' in result) throw new DomainError(result.errorCode, result.message);
  return result;
}
