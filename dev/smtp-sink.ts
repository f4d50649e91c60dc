import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAX_EMAIL_COUNT = 2000;

interface ReceivedEmail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface SmtpSink {
  url: string;
  /** Newest first. */
  listEmails: (to?: string) => ReceivedEmail[];
  /** While false, the sink rejects every message with a temporary error. */
  setAvailable: (isAvailable: boolean) => void;
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps the latest emails in memory. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const emails: ReceivedEmail[] = [];
  let isAvailable = true;

  async function storeEmail(stream: NodeJS.ReadableStream, to: string[]): Promise<void> {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    if (!isAvailable) throw new Error('The SMTP sink is set to unavailable');
    emails.unshift({ to, subject, text, html, receivedAt: new Date().toISOString() });
    emails.splice(MAX_EMAIL_COUNT);
  }

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
      storeEmail(stream, to).then(() => callback(), callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listEmails: (to) => emails.filter((email) => !to || email.to.includes(to.trim().toLowerCase())),
    setAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
