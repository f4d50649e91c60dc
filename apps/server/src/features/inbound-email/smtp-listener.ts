import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { ErrorCode } from '@corporate-card/core/error-codes';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { ServerContext } from '../../context.ts';
import { HOUR_MS, MINUTE_MS } from '../../durations.ts';
import { DomainError, StartupError } from '../../errors.ts';
import { consumeRateLimit } from '../rate-limits/rate-limit.ts';
import { findRecipient, type Recipient } from './forwarding-addresses.ts';
import { receiveEmail } from './receive-email.ts';
import { reportRejectedMessage } from './rejections.ts';

// Holds 25 MB of attachments in base64, the limit of the large mail providers.
const MAX_MESSAGE_SIZE_BYTES = 35 * 1024 * 1024;
const MAX_CONNECTION_COUNT = 20;
const CLOSE_TIMEOUT_MS = 5_000;

const CLIENT_RATE_LIMIT = { name: 'inbound-email-client', maxCount: 120, windowMs: MINUTE_MS };
const RECIPIENT_RATE_LIMIT = { name: 'inbound-email-recipient', maxCount: 60, windowMs: HOUR_MS };

// After a 4xx reply the sending server retries. After a 5xx reply it returns the message to its sender.
const REPLY_CODES: Partial<Record<ErrorCode, number>> = {
  rate_limited: 450,
  conflict: 452,
  not_found: 550,
  file_too_large: 552,
  file_corrupt: 554,
};
const LOCAL_ERROR_REPLY_CODE = 451;

interface SmtpListenerOptions {
  host: string;
  port: number;
  /** PEM texts for STARTTLS, which is not offered without them. */
  tls?: { cert: string; key: string };
}

export interface SmtpListener {
  port: number;
  close: () => Promise<void>;
}

async function getRecipient(context: ServerContext, address = ''): Promise<Recipient> {
  const recipient = await findRecipient(context, address);
  if (!recipient) throw new DomainError('not_found', 'Recipient address does not exist');
  return recipient;
}

async function checkRecipient(context: ServerContext, address: string, session: SMTPServerSession) {
  await consumeRateLimit(context, CLIENT_RATE_LIMIT, session.remoteAddress);
  const { userId } = await getRecipient(context, address);
  // The sending server delivers to further recipients in separate transactions (RFC 5321, 4.5.3.1.10).
  if (session.envelope.rcptTo.length > 0) throw new DomainError('conflict', 'Too many recipients');
  await consumeRateLimit(context, RECIPIENT_RATE_LIMIT, userId);
}

async function receiveMessage(
  context: ServerContext,
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
) {
  const chunks: Buffer[] = [];
  // SMTP allows a reply only after the whole message, so the excess is read and discarded.
  for await (const chunk of stream) if (!stream.sizeExceeded) chunks.push(chunk as Buffer);
  const recipient = await getRecipient(context, session.envelope.rcptTo[0]?.address);
  if (stream.sizeExceeded) {
    await reportRejectedMessage(context, recipient.userId, 'message_too_large');
    throw new DomainError('file_too_large', `Message must have at most ${MAX_MESSAGE_SIZE_BYTES} bytes`);
  }
  await receiveEmail(context, recipient, Buffer.concat(chunks));
}

function toSmtpError({ logger }: ServerContext, error: unknown): Error {
  if (error instanceof DomainError && REPLY_CODES[error.code]) {
    logger.info({ err: error }, 'Rejected an email');
    return Object.assign(new Error(error.message), { responseCode: REPLY_CODES[error.code] });
  }
  logger.error({ err: error }, 'Receiving an email failed');
  return Object.assign(new Error('Local error; retry later'), { responseCode: LOCAL_ERROR_REPLY_CODE });
}

/** Receives email for the forwarding addresses, and for no other address. */
export async function startSmtpListener(
  context: ServerContext,
  { host, port, tls }: SmtpListenerOptions,
): Promise<SmtpListener> {
  function sendReply(result: Promise<void>, callback: (error?: Error) => void): void {
    result.then(
      () => callback(),
      (error: unknown) => callback(toSmtpError(context, error)),
    );
  }

  const server = new SMTPServer({
    ...tls,
    name: context.settings.inboundEmailDomain,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MESSAGE_SIZE_BYTES,
    maxClients: MAX_CONNECTION_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onRcptTo: ({ address }, session, callback) =>
      sendReply(checkRecipient(context, address, session), callback),
    onData: (stream, session, callback) => sendReply(receiveMessage(context, stream, session), callback),
  });
  server.on('error', (error) => context.logger.info({ err: error }, 'SMTP connection failed'));

  const listener = server.listen(port, host);
  await once(listener, 'listening').catch((cause: unknown) => {
    throw new StartupError(`Cannot listen on ${host}:${port} (${(cause as Error).message}).`, { cause });
  });
  return {
    port: (listener.address() as AddressInfo).port,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
