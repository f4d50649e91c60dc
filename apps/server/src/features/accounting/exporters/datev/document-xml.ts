import type { ArchivedBooking } from '../receipt-archives.ts';
import { formatLocalTime } from './datev-text.ts';

const NAMESPACE = 'http://xml.datev.de/bedi/tps/document/v06.0';
const INCOMING_INVOICE_TYPE = 1;
// Archives the document. Process 1 would put it into the inbox, where it could be booked a second time.
const ARCHIVE_PROCESS_ID = 2;

function formatDocument({ booking, receiptFileNames }: ArchivedBooking): string[] {
  return [
    `    <document guid="${booking.id.toUpperCase()}" type="${INCOMING_INVOICE_TYPE}" processID="${ARCHIVE_PROCESS_ID}">`,
    ...(booking.receiptStatus === 'declaration' ? ['      <keywords>Eigenbeleg</keywords>'] : []),
    ...receiptFileNames.map((name) => `      <extension xsi:type="File" name="${name}"/>`),
    '    </document>',
  ];
}

/** Nothing needs escaping: ids and file names consist of ASCII letters, digits, `-`, `_` and `.`. */
export function formatDocumentXml(documents: ArchivedBooking[], createdAt: Date, timeZone: string): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<archive xmlns="${NAMESPACE}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"`,
    `  xsi:schemaLocation="${NAMESPACE} Document_v060.xsd" version="6.0" generatingSystem="Corporate Card">`,
    `  <header><date>${formatLocalTime(createdAt, timeZone)}</date></header>`,
    '  <content>',
    ...documents.flatMap(formatDocument),
    '  </content>',
    '</archive>',
    '',
  ].join('\n');
}
