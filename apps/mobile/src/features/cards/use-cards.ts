import type { ApiClient } from '@corporate-card/core/client/api-client';
import { getCard, listCards } from '@corporate-card/core/client/cards';
import { MAX_PAGE_SIZE } from '@corporate-card/core/limits';
import type { Card, ListCardsQuery } from '@corporate-card/core/schemas/cards';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLiveEvent } from '../../live-events/use-live-event';
import { useApi, useSession, useSessionInstance } from '../../session/SessionContext';
import { createCardsStore } from './cards-store';

export const CARDS_QUERY_KEY = ['cards'];

async function listAllCards(api: ApiClient, query: Partial<ListCardsQuery>): Promise<Card[]> {
  const { items, nextCursor } = await listCards(api, { ...query, pageSize: MAX_PAGE_SIZE });
  return nextCursor ? [...items, ...(await listAllCards(api, { ...query, cursor: nextCursor }))] : items;
}

// Locking a card must not move it.
const STATUS_RANKS = { active: 0, locked: 0, requested: 1, terminated: 2 };

/** Usable cards first, then physical before virtual, then oldest first. */
function compareCards(first: Card, second: Card): number {
  return (
    STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
    Number(first.type === 'virtual') - Number(second.type === 'virtual') ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
    first.id.localeCompare(second.id)
  );
}

export function useHolderCards(holderId: string) {
  const { api, userId } = useSession();
  const { store, loadCards } = useSessionInstance(createCardsStore);
  const isOwn = holderId === userId;
  const query = useQuery({
    queryKey: [...CARDS_QUERY_KEY, 'holder', holderId],
    queryFn: () => loadCards(() => listAllCards(api, isOwn ? {} : { scope: 'company', holderId })),
    // The store keeps only recent cards of other holders.
    ...(isOwn ? { meta: { isPinned: true } } : { staleTime: 0 }),
  });
  const cards = useStore(
    store,
    useShallow(({ cardsById }) =>
      Object.values(cardsById)
        .filter((card) => card.holderId === holderId)
        .sort(compareCards),
    ),
  );
  return { cards, query };
}

export function useCard(cardId: string) {
  const api = useApi();
  const { store, loadCards } = useSessionInstance(createCardsStore);
  const card = useStore(store, ({ cardsById }) => cardsById[cardId]);
  const query = useQuery({
    queryKey: [...CARDS_QUERY_KEY, 'detail', cardId],
    queryFn: () => loadCards(async () => [await getCard(api, cardId)]),
    staleTime: 0,
    meta: { persist: false },
  });
  return { card, query };
}

export function useSaveCard(): (card: Card) => void {
  const { saveCards } = useSessionInstance(createCardsStore);
  return (card) => saveCards([card]);
}

export function useLiveCards(): void {
  const { userId, queryClient } = useSession();
  const { store, saveCards } = useSessionInstance(createCardsStore);
  useLiveEvent('card', ({ card }) => {
    const isStored = card.id in store.getState().cardsById;
    const isListed = queryClient.getQueryState([...CARDS_QUERY_KEY, 'holder', card.holderId]) !== undefined;
    if (card.holderId === userId || isStored || isListed) saveCards([card]);
  });
}
