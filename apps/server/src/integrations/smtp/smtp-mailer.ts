import nodemailer from 'nodemailer';
import type { Mailer } from '../mailer.ts';

const TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ from, ...email });
    },
  };
}
