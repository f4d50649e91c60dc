import type { LiveEvent } from '@corporate-card/core/live-events';
import type { ServerContext } from '../../context.ts';
import { findActors } from '../access/actor.ts';
import { selectCards, toCard } from '../cards/card-queries.ts';
import { selectTransactions, toTransaction } from '../transactions/transaction-queries.ts';
import { createBatchQueue } from './batch-queue.ts';
import type { LiveChange } from './publisher.ts';
import type { EventStream, StreamRegistry } from './stream-registry.ts';

const MAX_BATCH_SIZE = 500;

/** Closes the streams whose session has ended, and updates the role of the others. */
export async function refreshAccess(
  context: ServerContext,
  registry: StreamRegistry,
  streams: EventStream[],
) {
  if (streams.length === 0) return;
  const actors = await findActors(context, [...new Set(streams.map((stream) => stream.actor.sessionId))]);
  const actorsBySessionId = new Map(actors.map((actor) => [actor.sessionId, actor]));
  for (const stream of streams) {
    const actor = actorsBySessionId.get(stream.actor.sessionId);
    if (actor) registry.updateActor(stream, actor);
    else stream.close();
  }
}

function listIds(changes: LiveChange[], type: 'transaction' | 'card'): string[] {
  return changes.flatMap((change) => (change.type === type ? [change.id] : []));
}

async function loadEventsById(
  context: ServerContext,
  changes: LiveChange[],
): Promise<Map<string, LiveEvent>> {
  const transactionIds = listIds(changes, 'transaction');
  const cardIds = listIds(changes, 'card');
  const [transactionRows, cardRows] = await Promise.all([
    transactionIds.length > 0
      ? selectTransactions(context.database).where('transactions.id', 'in', transactionIds).execute()
      : [],
    cardIds.length > 0 ? selectCards(context).where('cards.id', 'in', cardIds).execute() : [],
  ]);
  const events = new Map<string, LiveEvent>();
  for (const row of transactionRows) {
    events.set(`transaction ${row.id}`, { type: 'transaction', transaction: toTransaction(row) });
  }
  for (const row of cardRows) events.set(`card ${row.id}`, { type: 'card', card: toCard(row) });
  return events;
}

async function deliverChanges(context: ServerContext, registry: StreamRegistry, changes: LiveChange[]) {
  const candidates = changes.flatMap((change) => registry.listRecipients(change));
  const [events] = await Promise.all([
    loadEventsById(context, changes),
    refreshAccess(context, registry, candidates),
  ]);

  for (const change of changes) {
    const event: LiveEvent | undefined =
      change.type === 'invalidation'
        ? { type: 'invalidation', topic: change.topic }
        : events.get(`${change.type} ${change.id}`);
    if (!event) continue;
    for (const stream of registry.listRecipients(change)) stream.sendEvent(event);
  }
}

/** Delivers one batch at a time, so that a client never receives an older state after a newer one. */
export function createDispatcher(
  context: ServerContext,
  registry: StreamRegistry,
): (changes: LiveChange[]) => void {
  const queue = createBatchQueue<LiveChange>(MAX_BATCH_SIZE, async (changes) => {
    try {
      await deliverChanges(context, registry, changes);
    } catch (error) {
      // A client refetches when it reconnects.
      context.logger.warn(error, 'Delivering live events failed');
      for (const stream of changes.flatMap((change) => registry.listRecipients(change))) stream.close();
    }
  });

  return (changes) => {
    for (const change of changes) {
      if (registry.listRecipients(change).length > 0) queue.addItem(change);
    }
  };
}
