import { getCalendarDate } from '@corporate-card/core/periods';
import { defineTexts } from '@corporate-card/core/texts/define-texts';
import { compile } from 'html-to-text';
import type { Email } from 'postal-mime';
import { formatLongDate } from '../../date-texts.ts';
import { renderPdf, type PdfBlock } from '../../pdf/render-pdf.ts';
import type { Recipient } from './forwarding-addresses.ts';

const MAX_BODY_LENGTH = 40_000;
const MAX_HEADER_LENGTH = 200;

const CURRENCY = String.raw`(\p{Sc}|(?<!\p{L})(${Intl.supportedValuesOf('currency').join('|')})(?!\p{L}))`;
const AMOUNT_PATTERN = new RegExp(String.raw`\d[.,]\d{2}(?![.,]?\d)|${CURRENCY} ?\d|\d ?${CURRENCY}`, 'u');
const FORWARD_SUBJECT_PATTERN = /^(fwd?|wg):/i;
const QUOTED_ADDRESS_PATTERN = /^[> *]*(?:From|Von):.*@/m;
const QUOTED_SENDER_PATTERN = /^[> *]*(?:From|Von):[ *"]*([^"<[\n]+)/m;

const TEXTS = defineTexts({
  en: {
    email: 'Email',
    date: 'Date',
    sender: 'Received from',
    truncated: 'The rest of the email is omitted.',
  },
  de: {
    email: 'E-Mail',
    date: 'Datum',
    sender: 'Erhalten von',
    truncated: 'Der Rest der E-Mail ist gekürzt.',
  },
});

const LINE_OPTIONS = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
// A table row becomes one line, which keeps an amount beside its label.
const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'tr', format: 'block', options: LINE_OPTIONS },
    { selector: 'td', format: 'inlineSurround', options: { prefix: ' ', suffix: ' ' } },
    { selector: 'th', format: 'inlineSurround', options: { prefix: ' ', suffix: ' ' } },
  ],
});

/** Prefers the HTML, because the text alternative often only links to it. */
export function getBodyText({ html, text = '' }: Email): string {
  return (html ? convertHtml(html) : text)
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function containsAmount(text: string): boolean {
  return AMOUNT_PATTERN.test(text);
}

export function truncateHeader(text: string): string {
  return text
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/\p{Cc}/gu, ' ')
    .toWellFormed()
    .trim();
}

/** The headers of a message that was forwarded as text name the employee and the day of forwarding. */
function getOrigin({ from, subject = '', date = '' }: Email, text: string) {
  if (FORWARD_SUBJECT_PATTERN.test(subject) || QUOTED_ADDRESS_PATTERN.test(text)) {
    return { senderName: QUOTED_SENDER_PATTERN.exec(text)?.[1], sentAt: null };
  }
  return { senderName: from?.name, sentAt: Number.isNaN(Date.parse(date)) ? null : new Date(date) };
}

/** Extraction takes the merchant from the title. */
export function renderBodyPdf(email: Email, text: string, { locale, timeZone }: Recipient, createdAt: Date) {
  const texts = TEXTS[locale];
  const { senderName = '', sentAt } = getOrigin(email, text);
  const fields: [string, string][] = [];
  if (email.from?.address) fields.push([texts.sender, truncateHeader(email.from.address)]);
  if (sentAt) fields.push([texts.date, formatLongDate(getCalendarDate(sentAt, timeZone), locale)]);

  const blocks: PdfBlock[] = [
    { type: 'fields', fields },
    { type: 'paragraph', text: text.slice(0, MAX_BODY_LENGTH) },
  ];
  if (text.length > MAX_BODY_LENGTH) blocks.push({ type: 'note', text: texts.truncated });
  const title = truncateHeader(senderName) || texts.email;
  return renderPdf({ title, subtitle: truncateHeader(email.subject ?? ''), locale, createdAt, blocks });
}
