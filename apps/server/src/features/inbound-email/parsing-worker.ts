import { hash } from 'node:crypto';
import PostalMime, { type Email } from 'postal-mime';
import { classifyAttachment } from './classify-attachment.ts';
import { containsAmount, getBodyText, renderBodyPdf, truncateHeader } from './email-body.ts';
import type { Recipient } from './forwarding-addresses.ts';
import type { Rejection } from './rejections.ts';

const MAX_FORWARDING_DEPTH = 3;
const PARSER_OPTIONS = { forceRfc822Attachments: true, maxNestingDepth: 20, maxPartCount: 200 };

export interface ParsingTask {
  message: Uint8Array;
  recipient: Recipient;
  receivedAt: Date;
}

export interface EmailFile {
  fileName: string | null;
  content: Uint8Array;
  /** Equal for each delivery of the same file. */
  fingerprint: string;
}

interface EmailContent {
  files: EmailFile[];
  rejections: Rejection[];
}

export interface ParsedEmail extends EmailContent {
  subject: string;
  /** Omits the trace headers, which differ between deliveries of one message. */
  fingerprint: string;
}

async function collectContent(email: Email, task: ParsingTask, depth: number): Promise<EmailContent> {
  const files: EmailFile[] = [];
  const rejections: Rejection[] = [];
  const smallImages: EmailFile[] = [];
  let hasReceipt = false;

  for (const attachment of email.attachments) {
    const content = new Uint8Array(attachment.content as ArrayBuffer);
    const fileName = attachment.filename && truncateHeader(attachment.filename);
    const role = await classifyAttachment(attachment, content);
    if (role === 'decoration') continue;

    const file = { fileName, content, fingerprint: hash('sha256', content) };
    if (role === 'small_image') {
      smallImages.push(file);
    } else if (role !== 'message') {
      files.push(file);
      hasReceipt ||= role === 'receipt';
    } else if (depth === MAX_FORWARDING_DEPTH) {
      rejections.push({ fileName, reason: 'nested_too_deeply' });
    } else {
      const forwarded = await collectContent(
        await PostalMime.parse(content, PARSER_OPTIONS),
        task,
        depth + 1,
      );
      files.push(...forwarded.files);
      rejections.push(...forwarded.rejections);
      hasReceipt ||= forwarded.files.length > 0;
    }
  }

  const text = hasReceipt ? '' : getBodyText(email);
  const hasAmount = containsAmount(text);
  const hasOnlyBody = files.length === 0 && rejections.length === 0;
  if (hasOnlyBody && !hasAmount) files.push(...smallImages);
  if (hasAmount || (hasOnlyBody && text !== '')) {
    const content = await renderBodyPdf(email, text, task.recipient, task.receivedAt);
    files.unshift({ fileName: null, content, fingerprint: hash('sha256', `${email.date} ${text}`) });
  }
  return { files, rejections };
}

export default async function parseEmail(task: ParsingTask): Promise<ParsedEmail> {
  const email = await PostalMime.parse(task.message, PARSER_OPTIONS);
  const { files, rejections } = await collectContent(email, task, 0);
  if (files.length === 0 && rejections.length === 0)
    rejections.push({ fileName: null, reason: 'no_content' });

  const { messageId, date, subject = '' } = email;
  const identity = [messageId, date, subject, files.map(({ fingerprint }) => fingerprint)];
  return {
    files,
    rejections,
    subject: truncateHeader(subject),
    fingerprint: hash('sha256', JSON.stringify(identity)),
  };
}
