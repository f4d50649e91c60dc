import { hash, randomUUID } from 'node:crypto';
import type { Category } from '@corporate-card/core/categories';
import type { ServerContext } from '@corporate-card/server/context';
import { DAY_MS } from '@corporate-card/server/durations';
import { recordReceiptChange } from '@corporate-card/server/features/receipts/receipt-count';
import { createStoragePath, getThumbnailPath } from '@corporate-card/server/features/receipts/receipt-files';
import { updateComment } from '@corporate-card/server/features/receipts/update-comment';
import pLimit from 'p-limit';
import type { DevServer } from '../dev-server.ts';
import type { DemoCompany } from './demo-company.ts';
import { drawReceipt } from './draw-receipt.ts';
import type { TimelineStep } from './timeline.ts';

const UPLOAD_INTERVAL_MS = 7 * DAY_MS;
const RECENT_PERIOD_MS = 3 * DAY_MS;
const CONCURRENT_UPLOAD_COUNT = 8;

const LINE_NAMES: Partial<Record<Category, string[]>> = {
  restaurants: ['Speisen', 'Getränke', 'Kaffee'],
  groceries: ['Backwaren', 'Getränke'],
  hotels: ['Übernachtung', 'Frühstück'],
  travel: ['Fahrkarte', 'Reservierung'],
  flights: ['Flug', 'Gebühren'],
  taxi: ['Stadtfahrt'],
  vehicle: ['Kraftstoff'],
  software: ['Monatsabo'],
  office: ['Papier', 'Toner', 'Stifte'],
};
const COMMENTS: Partial<Record<Category, string>> = {
  restaurants: 'Dinner after the workshop with the design team.',
  hotels: 'Client visit, one night.',
};

/** Each line takes three quarters of the remainder, rounded to 10 minor units, and the last takes the rest. */
function createLines(category: Category, totalMinor: number) {
  const names = LINE_NAMES[category] ?? ['Leistung'];
  let remainingMinor = totalMinor;
  return names.map((name, index) => {
    const shareMinor = Math.round((remainingMinor * 0.75) / 10) * 10;
    const amountMinor = index === names.length - 1 ? remainingMinor : shareMinor;
    remainingMinor -= amountMinor;
    return { name, amountMinor };
  });
}

/** Bypasses storeReceipt: decoding and extracting hundreds of files would delay the first start by minutes. */
async function insertReceipt(
  { database, fileStorage, clock }: ServerContext,
  { id: transactionId, companyId, holderId }: { id: string; companyId: string; holderId: string },
  content: Buffer,
): Promise<void> {
  const file = {
    id: randomUUID(),
    companyId,
    transactionId,
    sha256: hash('sha256', content),
    mimeType: 'image/jpeg',
  } as const;
  const storagePath = createStoragePath(file);
  await Promise.all(
    [storagePath, getThumbnailPath(storagePath)].map((path) => fileStorage.writeFile(path, content)),
  );
  await database
    .insertInto('receipts')
    .values({
      ...file,
      storagePath,
      ownerId: holderId,
      kind: 'upload',
      sizeBytes: content.length,
      pageCount: 1,
      locale: 'en',
      createdAt: clock.now(),
    })
    .execute();
  await recordReceiptChange(database, transactionId, clock.now());
}

/** Adds the receipts that are missing for payments before `beforeMs`. */
async function uploadMissingReceipts({ context }: DevServer, demo: DemoCompany, beforeMs: number) {
  const transactions = await context.database
    .selectFrom('transactions')
    .innerJoin('cards', 'cards.id', 'transactions.cardId')
    .selectAll('transactions')
    .select('cards.last4')
    .where('transactions.companyId', '=', demo.companyId)
    .where('isReceiptMissing', '=', true)
    .where('occurredAt', '<', new Date(beforeMs))
    .execute();

  await pLimit(CONCURRENT_UPLOAD_COUNT).map(transactions, async (transaction) => {
    const { id: transactionId, merchantCategory, occurredAt } = transaction;
    const content = await drawReceipt({
      merchantName: transaction.merchantName,
      date: occurredAt.toLocaleString('de-DE', {
        timeZone: demo.admin.timeZone,
        dateStyle: 'medium',
        timeStyle: 'short',
      }),
      currency: transaction.originalCurrency ?? transaction.currency,
      lines: createLines(merchantCategory, transaction.originalAmountMinor ?? transaction.amountMinor),
      cardLast4: transaction.last4,
      variant: transaction.amountMinor + occurredAt.getUTCDate(),
    });
    await insertReceipt(context, transaction, content);

    const comment = COMMENTS[merchantCategory];
    if (comment && transaction.amountMinor > 60_00)
      await updateComment(context, demo.admin, transactionId, comment);
  });
}

/** The employees add their receipts once a week, so only those of the last days are missing. */
export function createReceiptSteps(server: DevServer, demo: DemoCompany, startMs: number, nowMs: number) {
  const steps: TimelineStep[] = [];
  for (let timeMs = nowMs; timeMs > startMs; timeMs -= UPLOAD_INTERVAL_MS) {
    const beforeMs = Math.min(timeMs, nowMs - RECENT_PERIOD_MS);
    steps.push({ timeMs, runStep: () => uploadMissingReceipts(server, demo, beforeMs) });
  }
  return steps;
}
