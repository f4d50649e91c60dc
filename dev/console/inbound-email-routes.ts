import { idSchema } from '@corporate-card/core/schemas/primitives';
import { DomainError } from '@corporate-card/server/errors';
import { getForwardingAddress } from '@corporate-card/server/features/inbound-email/forwarding-addresses';
import type { Api } from '@corporate-card/server/http/api';
import nodemailer from 'nodemailer';
import { z } from 'zod';
import type { DevServer } from '../dev-server.ts';

const BODY_LIMIT_BYTES = 50 * 1024 * 1024;

const emailSchema = z.object({
  userId: idSchema,
  senderName: z.string().default('Trattoria Luna'),
  subject: z.string().default('Your receipt'),
  text: z.string().default(''),
  attachments: z.array(z.object({ filename: z.string(), content: z.base64() })).default([]),
});

export function registerInboundEmailRoutes(api: Api, { context, smtpListener }: DevServer): void {
  const transport = nodemailer.createTransport({ host: '127.0.0.1', port: smtpListener.port });

  api.post(
    '/inbound-emails',
    { bodyLimit: BODY_LIMIT_BYTES, schema: { body: emailSchema } },
    async ({ body }) => {
      const { address } = await getForwardingAddress(context, body.userId);
      await transport
        .sendMail({
          from: { name: body.senderName, address: 'receipts@merchant.example' },
          to: address ?? undefined,
          date: context.clock.now(),
          subject: body.subject,
          text: body.text,
          attachments: body.attachments.map((attachment) => ({ ...attachment, encoding: 'base64' })),
        })
        .catch((cause: unknown) => {
          throw new DomainError('conflict', (cause as Error).message, { cause });
        });
      return { address };
    },
  );
}
