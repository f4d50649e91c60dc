import { isDeepStrictEqual } from 'node:util';
import { getCategory } from '@corporate-card/core/categories';
import { getCalendarDate } from '@corporate-card/core/periods';
import { normalizeSearchText } from '@corporate-card/core/search-text';
import type { PoolClient } from 'pg';
import type { ServerContext } from '../../context.ts';
import type { CardLimits } from '../cards/card-limit.ts';
import { calculateEntries } from './calculate-entries.ts';
import type { CompanyCredit } from './company-balance.ts';
import type { SpendingState } from './decide-authorization.ts';
import { deriveStates } from './derive-states.ts';
import { detectChange } from './detect-change.ts';
import type { TransactionFacts, TransactionState } from './payment.ts';
import {
  FIND_CARD,
  LOCK_CARD_AND_BALANCE,
  SAVE_PAYMENT,
  SELECT_PAYMENT,
  SELECT_SPEND,
} from './prepared-statements.ts';
import { transactionChangedTopic, type TransactionChange } from './topics.ts';

// Normalization can lengthen a name beyond the size of an index entry.
const MAX_SEARCH_TEXT_LENGTH = 400;

export interface PaymentCard {
  cardId: string;
  rootCardId: string;
  holderId: string;
  companyId: string;
  currency: string;
  timeZone: string;
}

export interface PaymentKey {
  card: PaymentCard;
  paymentRef: string;
  /** The month whose spend is loaded. */
  month: string;
}

type LockedAccount = CardLimits &
  CompanyCredit &
  Pick<SpendingState, 'cardStatus' | 'isHolderActive' | 'maxTransactionMinor' | 'allowedCategories'> & {
    cashbackBasisPoints: number;
  };

export interface LockedPayment {
  payment: TransactionState[];
  account: LockedAccount;
  spentMinor: number;
  postedAt: Date;
}

type PaymentUpdate<Result> = (locked: LockedPayment) => { payment: TransactionFacts[]; result: Result };

interface StateChange {
  previous: TransactionState | undefined;
  next: TransactionState;
}

export async function findPaymentCard(
  context: ServerContext,
  issuerCardId: string,
): Promise<PaymentCard | undefined> {
  const { rows } = await context.ledgerPool.query<PaymentCard>({ ...FIND_CARD, values: [issuerCardId] });
  return rows[0];
}

async function beginAndLoad(client: PoolClient, { card, paymentRef, month }: PaymentKey) {
  // The client pipelines these statements: one round trip, executed in order.
  const [, accounts, transactions, spend] = await Promise.all([
    client.query('begin'),
    client.query<LockedAccount>({ ...LOCK_CARD_AND_BALANCE, values: [card.cardId] }),
    client.query<TransactionState>({ ...SELECT_PAYMENT, values: [card.companyId, paymentRef] }),
    client.query<{ spentMinor: number }>({ ...SELECT_SPEND, values: [card.rootCardId, month] }),
  ]);
  const [account] = accounts.rows;
  if (!account) throw new Error(`Company ${card.companyId} has no row in company_balances`);
  return { account, payment: transactions.rows, spentMinor: spend.rows[0]?.spentMinor ?? 0 };
}

function createSaveValues(
  { card, paymentRef }: PaymentKey,
  changes: StateChange[],
  postedAt: Date,
): string[] {
  const { companyId, currency, timeZone } = card;
  const postedDate = getCalendarDate(postedAt, timeZone);

  const transactions = changes.map(({ next }) => ({
    ...next,
    companyId,
    paymentRef,
    currency,
    merchantCategory: getCategory(next.mcc),
    merchantSearchText: normalizeSearchText(next.merchantName)
      .slice(0, MAX_SEARCH_TEXT_LENGTH)
      .toWellFormed(),
  }));
  const entries = changes.flatMap(({ previous, next }) => {
    const { id: transactionId, holderId, rootCardId } = next;
    const fields = { companyId, transactionId, holderId, rootCardId, postedAt, postedDate };
    return calculateEntries(previous, next).map((entry) => ({ ...entry, ...fields }));
  });
  const messages = changes.flatMap(({ previous, next }): TransactionChange[] => {
    const change = detectChange(previous, next);
    return change ? [{ transactionId: next.id, holderId: next.holderId, change, isNew: !previous }] : [];
  });
  return [
    JSON.stringify(transactions),
    JSON.stringify(entries),
    transactionChangedTopic.name,
    JSON.stringify(messages),
  ];
}

function publishTransactions(
  { liveEvents }: ServerContext,
  card: PaymentCard,
  transactions: TransactionState[],
): void {
  const { companyId, cardId, holderId } = card;
  for (const transaction of transactions) {
    liveEvents.publishChange({
      type: 'transaction',
      id: transaction.id,
      holderId: transaction.holderId,
      companyId,
    });
  }
  if (transactions.length > 0) liveEvents.publishChange({ type: 'card', id: cardId, holderId, companyId });
}

/** Applies `addFacts` under the card's and the company's lock, and posts the resulting ledger entries. */
export async function updatePayment<Result>(
  context: ServerContext,
  key: PaymentKey,
  addFacts: PaymentUpdate<Result>,
): Promise<Result> {
  const client = await context.ledgerPool.connect();
  let isCommitted = false;
  try {
    const loaded = await beginAndLoad(client, key);
    const postedAt = context.clock.now();
    const { payment, result } = addFacts({ ...loaded, postedAt });
    const changes = deriveStates(payment, key.card.timeZone)
      .map((next) => ({ previous: loaded.payment.find(({ id }) => id === next.id), next }))
      .filter(({ previous, next }) => !isDeepStrictEqual(previous, next));

    await Promise.all([
      changes.length > 0 &&
        client.query({ ...SAVE_PAYMENT, values: createSaveValues(key, changes, postedAt) }),
      client.query('commit'),
    ]);
    isCommitted = true;
    // A redelivery publishes too: the instance that committed the first delivery may have died before it did.
    publishTransactions(
      context,
      key.card,
      changes.length > 0 ? changes.map(({ next }) => next) : loaded.payment,
    );
    return result;
  } finally {
    // Closing the connection rolls back a failed transaction.
    client.release(!isCommitted);
  }
}
