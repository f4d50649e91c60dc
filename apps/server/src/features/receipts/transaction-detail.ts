import type { TransactionDetail } from '@corporate-card/core/schemas/transactions';
import type { ServerContext } from '../../context.ts';
import type { Actor } from '../access/actor.ts';
import { getTransaction } from '../transactions/transaction-queries.ts';
import { listTransactionReceipts, toReceipt } from './receipt-queries.ts';

export async function getTransactionDetail(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<TransactionDetail> {
  const transaction = await getTransaction(context, actor, id);
  const receipts = await listTransactionReceipts(context.database, id);
  return { ...transaction, receipts: receipts.map(toReceipt) };
}
