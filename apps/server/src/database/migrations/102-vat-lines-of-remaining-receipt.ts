import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- VAT lines apply only while vat_receipt_id is attached. Point it at an attached receipt with the same lines.
    update transaction_codings as codings
    set vat_receipt_id = remaining_receipts.id
    from transactions
      join receipts as remaining_receipts on remaining_receipts.transaction_id = transactions.id
      join receipt_extractions on receipt_extractions.receipt_id = remaining_receipts.id
    where transactions.id = codings.transaction_id
      and transactions.exported_at is null
      -- An exported refund has reversed no input VAT.
      and not exists (
        select from transactions as refunds
        where refunds.linked_purchase_id = transactions.id and refunds.exported_at is not null
      )
      and codings.vat_source = 'receipt'
      and not exists (
        select from receipts
        where id = codings.vat_receipt_id and transaction_id = codings.transaction_id and deleted_at is null
      )
      and remaining_receipts.deleted_at is null
      and receipt_extractions.result -> 'vatLines' = codings.vat_lines
      and coalesce(receipt_extractions.result ->> 'currency', transactions.currency) = transactions.currency;
  `.execute(database);
}
