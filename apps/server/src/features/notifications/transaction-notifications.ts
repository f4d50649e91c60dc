import { formatMoney } from '@corporate-card/core/money';
import type { DeclineReason } from '@corporate-card/core/schemas/transactions';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { AuthorizationFacts } from '../ledger/payment.ts';
import type { TransactionChange } from '../ledger/topics.ts';
import { NOTIFICATION_TEXTS } from './notification-texts.ts';
import { notifyUser, type UserNotification } from './notify-user.ts';

type NotificationContent = Pick<UserNotification, 'kind' | 'getText' | 'hasAddReceiptAction'>;
type NotifiedTransaction = Awaited<ReturnType<typeof loadTransaction>>;

async function loadTransaction(database: Database, transactionId: string) {
  return database
    .selectFrom('transactions')
    .innerJoin('cards', 'cards.id', 'transactions.cardId')
    .select(['amountMinor', 'currency', 'merchantName', 'declineReason', 'receiptCount', 'last4'])
    .select((row) =>
      row.ref('authorizationFacts').$castTo<AuthorizationFacts | null>().as('authorizationFacts'),
    )
    .where('transactions.id', '=', transactionId)
    .executeTakeFirstOrThrow();
}

function describePayment(transaction: NotifiedTransaction): NotificationContent {
  const { amountMinor, currency, merchantName, last4 } = transaction;
  return {
    kind: 'payments',
    hasAddReceiptAction: transaction.receiptCount === 0,
    getText: (locale) => ({
      title: NOTIFICATION_TEXTS[locale].formatPaymentTitle(
        formatMoney(amountMinor, currency, locale),
        merchantName,
      ),
      body: NOTIFICATION_TEXTS[locale].formatPaymentBody(last4),
    }),
  };
}

function describeRefund({
  amountMinor,
  currency,
  merchantName,
  last4,
}: NotifiedTransaction): NotificationContent {
  return {
    kind: 'payments',
    getText: (locale) => ({
      title: NOTIFICATION_TEXTS[locale].formatRefundTitle(
        formatMoney(-amountMinor, currency, locale),
        merchantName,
      ),
      body: NOTIFICATION_TEXTS[locale].formatRefundBody(last4),
    }),
  };
}

function describeDecline(
  { currency, merchantName }: NotifiedTransaction,
  request: { amountMinor: number; declineReason: DeclineReason | null } | undefined,
): NotificationContent | null {
  if (!request?.declineReason) return null;
  const { amountMinor, declineReason } = request;
  return {
    kind: 'declines',
    getText: (locale) => ({
      title: NOTIFICATION_TEXTS[locale].formatDeclineTitle(
        formatMoney(amountMinor, currency, locale),
        merchantName,
      ),
      body: NOTIFICATION_TEXTS[locale].declineReasons[declineReason],
    }),
  };
}

/** Returns null if a later issuer event has made the notification untrue. */
function describeChange(
  change: TransactionChange['change'],
  transaction: NotifiedTransaction,
): NotificationContent | null {
  switch (change) {
    case 'authorized':
    case 'settled':
      return transaction.declineReason ? null : describePayment(transaction);
    case 'released':
      return null;
    case 'refunded':
      return describeRefund(transaction);
    case 'declined':
      return describeDecline(transaction, transaction);
    case 'increment_declined':
      return describeDecline(
        transaction,
        transaction.authorizationFacts?.requests.findLast((request) => request.declineReason),
      );
  }
}

/** The holder already knows of a settled payment whose authorization was announced. */
export function requiresNotification({ change, isNew }: TransactionChange): boolean {
  if (change === 'released') return false;
  return change !== 'settled' || isNew;
}

export async function notifyTransactionChange(
  { database }: ServerContext,
  { transactionId, holderId, change }: TransactionChange,
): Promise<void> {
  const content = describeChange(change, await loadTransaction(database, transactionId));
  if (!content) return;
  await notifyUser(database, {
    ...content,
    userId: holderId,
    target: { type: 'transaction', transactionId },
  });
}
