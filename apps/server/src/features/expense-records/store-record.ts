import { hash } from 'node:crypto';
import { formatAddressLines } from '@corporate-card/core/format-address';
import type { Locale } from '@corporate-card/core/locales';
import { getCalendarDate } from '@corporate-card/core/periods';
import type { Receipt, ReceiptKind } from '@corporate-card/core/schemas/receipts';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import type { ServerContext } from '../../context.ts';
import { formatLongDate } from '../../date-texts.ts';
import { DomainError } from '../../errors.ts';
import { renderPdfInWorker } from '../../pdf/render-pdf-in-worker.ts';
import type { PdfBlock } from '../../pdf/render-pdf.ts';
import type { Actor } from '../access/actor.ts';
import { toReceipt } from '../receipts/receipt-queries.ts';
import { storeReceipt } from '../receipts/store-receipt.ts';
import { assertNotExported } from '../receipts/transaction-edits.ts';
import { getTransaction } from '../transactions/transaction-queries.ts';

/** What a record states besides the user's input. The dates are formatted. */
export interface RecordFacts {
  transaction: Transaction;
  locale: Locale;
  paymentDate: string;
  issueDate: string;
}

interface NewRecord {
  id: string;
  kind: ReceiptKind;
  input: { transactionId: string };
  /** Throws if the transaction cannot have this record. A retry skips it. */
  assertApplicable: (transaction: Transaction) => void;
  createContent: (facts: RecordFacts) => { title: string; blocks: PdfBlock[] };
}

const NUMBER_LABELS: Record<Locale, string> = { en: 'No.', de: 'Nr.' };

/** Renders a statement of the cardholder as a PDF and attaches it. A retry returns the first record. */
export async function storeRecord(context: ServerContext, actor: Actor, record: NewRecord): Promise<Receipt> {
  const { database, clock } = context;
  const { id, kind, input } = record;
  const { transactionId } = input;
  const transaction = await getTransaction(context, actor, transactionId);
  if (transaction.holderId !== actor.userId) {
    throw new DomainError('forbidden', `Only the cardholder can create a ${kind}`);
  }

  const earlierRecord = await database
    .selectFrom('receipts')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!earlierRecord) {
    assertNotExported(transaction);
    record.assertApplicable(transaction);
  }

  const { locale, name, address, timeZone } = await database
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['locale', 'name', 'address', 'timeZone'])
    .where('users.id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  const issueDate = getCalendarDate(clock.now(), timeZone);
  const paymentDate = getCalendarDate(new Date(transaction.occurredAt), timeZone);

  const content = await renderPdfInWorker({
    ...record.createContent({
      transaction,
      locale,
      paymentDate: formatLongDate(paymentDate, locale),
      issueDate: formatLongDate(issueDate, locale),
    }),
    subtitle: `${NUMBER_LABELS[locale]} ${issueDate}-${id.slice(0, 8).toUpperCase()}`,
    letterhead: [name, ...formatAddressLines(address, locale)],
    locale,
    createdAt: new Date(issueDate),
  });
  const inputSha256 = hash('sha256', JSON.stringify(input));
  const ownerId = actor.userId;
  return toReceipt(await storeReceipt(context, { id, kind, transactionId, ownerId, content, inputSha256 }));
}
