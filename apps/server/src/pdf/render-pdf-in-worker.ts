import { createWorkerPool } from '../worker-pool.ts';
import type { PdfContent } from './render-pdf.ts';

const RENDERING_TIMEOUT_MS = 30_000;

const runInWorker = createWorkerPool<PdfContent, Uint8Array>({
  workerUrl: new URL('./pdf-worker.ts', import.meta.url),
  processCount: 1,
  idleTimeoutMs: 60_000,
});

/** For the API process, whose event loop and memory must stay free for authorizations. */
export async function renderPdfInWorker(content: PdfContent): Promise<Uint8Array> {
  return runInWorker(content, RENDERING_TIMEOUT_MS);
}
