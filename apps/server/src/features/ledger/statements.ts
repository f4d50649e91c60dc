// The payment path uses named prepared statements instead of Kysely: it runs within the issuer's
// deadline while holding the company's lock, and planning would cost more than executing.

const STATE_FIELDS = [
  'id',
  'cardId',
  'rootCardId',
  'holderId',
  'kind',
  'issuerRef',
  'merchantName',
  'mcc',
  'authorizationFacts',
  'settlementFacts',
  'status',
  'declineReason',
  'shortfallMinor',
  'amountMinor',
  'originalAmountMinor',
  'originalCurrency',
  'authorizedMinor',
  'heldMinor',
  'refundedMinor',
  'linkedPurchaseId',
  'cashbackMinor',
  'occurredAt',
  'spendDate',
  'settledAt',
];
const TRANSACTION_FIELDS = [
  ...STATE_FIELDS,
  'companyId',
  'paymentRef',
  'currency',
  'merchantCategory',
  'merchantSearchText',
];
const ENTRY_FIELDS = [
  'companyId',
  'type',
  'amountMinor',
  'transactionId',
  'holderId',
  'rootCardId',
  'spendDate',
  'postedAt',
  'postedDate',
];

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, '_$&').toLowerCase();
}

const COLUMN_NAMES = new Map(
  [...TRANSACTION_FIELDS, ...ENTRY_FIELDS].map((field) => [field, toColumnName(field)]),
);
const STATE_SELECTION = STATE_FIELDS.map((field) => `${toColumnName(field)} as "${field}"`).join(', ');
const TRANSACTION_COLUMNS = TRANSACTION_FIELDS.map(toColumnName).join(', ');
const EXCLUDED_COLUMNS = TRANSACTION_FIELDS.map((field) => `excluded.${toColumnName(field)}`).join(', ');
const ENTRY_COLUMNS = ENTRY_FIELDS.map(toColumnName).join(', ');

/** Serializes rows with snake_case keys, as jsonb_populate_recordset expects. */
export function serializeRows(rows: object[]): string {
  const snakeCaseRows = rows.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([field, value]) => [COLUMN_NAMES.get(field) ?? field, value]),
    ),
  );
  return JSON.stringify(snakeCaseRows);
}

export const BEGIN = { name: 'begin', text: 'begin' };
export const COMMIT = { name: 'commit', text: 'commit' };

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
    select ${STATE_SELECTION}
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
      insert into transactions (${TRANSACTION_COLUMNS})
      select ${TRANSACTION_COLUMNS} from jsonb_populate_recordset(null::transactions, $1)
      on conflict (id) do update set (${TRANSACTION_COLUMNS}) = (${EXCLUDED_COLUMNS})
    ), saved_entries as (
      insert into ledger_entries (${ENTRY_COLUMNS})
      select ${ENTRY_COLUMNS} from jsonb_populate_recordset(null::ledger_entries, $2)
    )
    insert into outbox (topic, payload) select $3, jsonb_array_elements($4)`,
};
