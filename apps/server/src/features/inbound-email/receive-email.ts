import type { ServerContext } from '../../context.ts';
import { deriveUuid } from '../../derive-uuid.ts';
import { MINUTE_MS } from '../../durations.ts';
import { DomainError } from '../../errors.ts';
import { createWorkerPool, WorkerStartError } from '../../worker-pool.ts';
import { storeReceipt } from '../receipts/store-receipt.ts';
import type { Recipient } from './forwarding-addresses.ts';
import type { EmailFile, ParsedEmail, ParsingTask } from './parsing-worker.ts';
import {
  fileErrorCodeSchema,
  MAX_FILE_COUNT,
  reportRejectedMessage,
  reportRejections,
  type Rejection,
} from './rejections.ts';

const PARSING_TIMEOUT_MS = 60_000;

const parseInWorker = createWorkerPool<ParsingTask, ParsedEmail>({
  workerUrl: new URL('./parsing-worker.ts', import.meta.url),
  processCount: 1,
  idleTimeoutMs: 5 * MINUTE_MS,
});

async function parseEmail(context: ServerContext, task: ParsingTask): Promise<ParsedEmail> {
  try {
    return await parseInWorker(task, PARSING_TIMEOUT_MS);
  } catch (cause) {
    if (cause instanceof WorkerStartError) throw cause;
    await reportRejectedMessage(context, task.recipient.userId, 'message_unreadable');
    throw new DomainError('file_corrupt', 'Message is malformed or too complex', { cause });
  }
}

async function storeFile(
  context: ServerContext,
  ownerId: string,
  email: ParsedEmail,
  { fileName, content, fingerprint }: EmailFile,
): Promise<Rejection | null> {
  // Each delivery of a file has the same id.
  const id = deriveUuid(`${ownerId} ${email.fingerprint} ${fingerprint}`);
  try {
    await storeReceipt(context, { id, ownerId, transactionId: null, content });
    return null;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // An earlier delivery stored the body's PDF, which contains its creation time.
    if (error.code === 'conflict') return null;
    const { data: reason } = fileErrorCodeSchema.safeParse(error.code);
    if (!reason) throw error;
    return { fileName, reason };
  }
}

/** Resolves once each file of the message is in the recipient's inbox or reported as rejected. */
export async function receiveEmail(
  context: ServerContext,
  recipient: Recipient,
  message: Uint8Array,
): Promise<void> {
  const { userId } = recipient;
  const email = await parseEmail(context, { message, recipient, receivedAt: context.clock.now() });
  const rejections = email.rejections.slice(0, MAX_FILE_COUNT);
  let storedCount = 0;

  for (const file of email.files.slice(0, MAX_FILE_COUNT)) {
    const rejection = await storeFile(context, userId, email, file);
    if (rejection) rejections.push(rejection);
    else storedCount += 1;
  }
  const firstExcessFile = email.files[MAX_FILE_COUNT];
  if (firstExcessFile) rejections.push({ fileName: firstExcessFile.fileName, reason: 'too_many_files' });

  if (rejections.length === 0) return;
  await reportRejections(context, email.fingerprint, {
    userId,
    subject: email.subject,
    storedCount,
    rejections,
  });
}
