import type { Locale } from '@corporate-card/core/locales';
import type { Email } from '../integrations/mailer.ts';
import type { EmailBlock, EmailContent } from './email-content.ts';
import { renderEmailHtml } from './email-html.ts';

export interface EmailRecipient {
  email: string;
  locale: Locale;
}

const FOOTERS: Record<Locale, string> = {
  en: 'This is an automated email.\nPlease don’t reply.',
  de: 'Diese E-Mail wurde automatisch gesendet.\nBitte antworte nicht darauf.',
};

function renderBlockText(block: EmailBlock): string {
  if (block.type === 'button') return `${block.label}:\n${block.url}`;
  if (block.type === 'fields') return block.fields.map(([label, value]) => `${label}: ${value}`).join('\n');
  if (block.type === 'list') {
    return block.items.map(({ title, subtitle, value }) => `${subtitle} · ${title}: ${value}`).join('\n');
  }
  if (block.type === 'warning') return `${block.title}: ${block.text}`;
  return block.text;
}

export function renderEmail({ email, locale }: EmailRecipient, content: EmailContent): Email {
  const { subject, heading = subject, blocks } = content;
  const footer = FOOTERS[locale];
  return {
    to: email,
    subject,
    text: [heading, ...blocks.map(renderBlockText), footer].join('\n\n'),
    html: renderEmailHtml({ locale, heading, blocks, footer }),
  };
}
