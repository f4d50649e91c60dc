import type { TransactionState } from './payment.ts';

// The payment path uses named prepared statements instead of Kysely: it runs within the issuer's
// deadline while holding the company's lock, and planning would cost more than executing.

/** The PostgreSQL type of each field. Its column has the same name in snake_case. */
type FieldTypes = Record<string, string>;

const STATE_FIELDS = {
  id: 'uuid',
  cardId: 'uuid',
  rootCardId: 'uuid',
  holderId: 'uuid',
  kind: 'transaction_kind',
  issuerRef: 'text',
  merchantName: 'text',
  mcc: 'text',
  authorizationFacts: 'jsonb',
  settlementFacts: 'jsonb',
  status: 'transaction_status',
  declineReason: 'decline_reason',
  shortfallMinor: 'bigint',
  amountMinor: 'bigint',
  originalAmountMinor: 'bigint',
  originalCurrency: 'text',
  authorizedMinor: 'bigint',
  heldMinor: 'bigint',
  refundedMinor: 'bigint',
  linkedPurchaseId: 'uuid',
  cashbackMinor: 'bigint',
  occurredAt: 'timestamptz',
  spendDate: 'date',
  settledAt: 'timestamptz',
} satisfies Record<keyof TransactionState, string>;

const TRANSACTION_FIELDS = {
  ...STATE_FIELDS,
  companyId: 'uuid',
  paymentRef: 'text',
  currency: 'text',
  merchantCategory: 'text',
  merchantSearchText: 'text',
};

const ENTRY_FIELDS = {
  companyId: 'uuid',
  type: 'ledger_entry_type',
  amountMinor: 'bigint',
  transactionId: 'uuid',
  holderId: 'uuid',
  rootCardId: 'uuid',
  spendDate: 'date',
  postedAt: 'timestamptz',
  postedDate: 'date',
};

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, '_$&').toLowerCase();
}

function joinFields(fields: FieldTypes, formatField: (field: string, type: string) => string): string {
  return Object.entries(fields)
    .map(([field, type]) => formatField(field, type))
    .join(', ');
}

/** `parameter` holds the rows as a JSON array. */
function formatInsert(table: string, fields: FieldTypes, parameter: string): string {
  const definitions = joinFields(fields, (field, type) => `"${field}" ${type}`);
  return `
    insert into ${table} (${joinFields(fields, toColumnName)})
    select * from jsonb_to_recordset(${parameter}) as new_rows (${definitions})`;
}

export const FIND_CARD = {
  name: 'find-card',
  text: `
    select cards.id as "cardId", root_card_id as "rootCardId", holder_id as "holderId",
           company_id as "companyId", currency, time_zone as "timeZone"
    from cards join companies on companies.id = cards.company_id
    where issuer_card_id = $1`,
};

export const LOCK_CARD_AND_BALANCE = {
  name: 'lock-card-and-balance',
  text: `
    select cards.status as "cardStatus", users.status = 'active' as "isHolderActive",
           monthly_limit_minor as "monthlyLimitMinor", temporary_limit_minor as "temporaryLimitMinor",
           temporary_limit_month as "temporaryLimitMonth", max_transaction_minor as "maxTransactionMinor",
           allowed_categories as "allowedCategories", cashback_basis_points as "cashbackBasisPoints",
           credit_limit_minor as "creditLimitMinor", held_minor as "heldMinor", owed_minor as "owedMinor"
    from cards
    join users on users.id = cards.holder_id
    join companies on companies.id = cards.company_id
    join company_balances on company_balances.company_id = cards.company_id
    where cards.id = $1
    for no key update of cards, company_balances`,
};

// The next two are separate from the locking statement, whose snapshot predates its wait for the lock.

export const SELECT_PAYMENT = {
  name: 'select-payment',
  text: `
    select ${joinFields(STATE_FIELDS, (field) => `${toColumnName(field)} as "${field}"`)}
    from transactions where company_id = $1 and payment_ref = $2`,
};

export const SELECT_SPEND = {
  name: 'select-spend',
  text: 'select spent_minor as "spentMinor" from card_spend where root_card_id = $1 and month = $2',
};

export const SAVE_PAYMENT = {
  name: 'save-payment',
  text: `
    with saved_transactions as (
      ${formatInsert('transactions', TRANSACTION_FIELDS, '$1')}
      on conflict (id) do update set (${joinFields(TRANSACTION_FIELDS, toColumnName)})
        = (${joinFields(TRANSACTION_FIELDS, (field) => `excluded.${toColumnName(field)}`)})
    ), saved_entries as (
      ${formatInsert('ledger_entries', ENTRY_FIELDS, '$2')}
    )
    insert into outbox (topic, payload) select $3, jsonb_array_elements($4)`,
};
