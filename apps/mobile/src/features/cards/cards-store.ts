import type { Card } from '@corporate-card/core/schemas/cards';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Session } from '../../session/session';

// An admin receives events for every card of the company.
const MAX_OTHER_CARD_COUNT = 100;

interface CardsState {
  /** Ordered from the least to the most recently written. */
  cardsById: Record<string, Card>;
}

export function createCardsStore({ userId, cacheStorage }: Session) {
  const store = createStore<CardsState>()(
    persist((): CardsState => ({ cardsById: {} }), {
      name: 'cards',
      version: 1,
      storage: createJSONStorage(() => cacheStorage),
    }),
  );

  function saveCards(newCards: Card[]): void {
    const newIds = new Set(newCards.map((card) => card.id));
    const unchangedCards = Object.values(store.getState().cardsById).filter((card) => !newIds.has(card.id));
    const cards = [...unchangedCards, ...newCards];
    const ownCards = cards.filter((card) => card.holderId === userId);
    const otherCards = cards
      .filter((card) => card.holderId !== userId)
      .slice(-Math.max(MAX_OTHER_CARD_COUNT, newCards.length));
    store.setState({
      cardsById: Object.fromEntries([...ownCards, ...otherCards].map((card) => [card.id, card])),
    });
  }

  /** Saves the result of `fetchCards`, except for a card that a live event changed during the request. */
  async function loadCards(fetchCards: () => Promise<Card[]>): Promise<string[]> {
    const cardsAtStart = store.getState().cardsById;
    const cards = await fetchCards();
    const cardsAtEnd = store.getState().cardsById;
    saveCards(cards.filter(({ id }) => !cardsAtEnd[id] || cardsAtEnd[id] === cardsAtStart[id]));
    return cards.map((card) => card.id);
  }

  function removeOtherHoldersCards(): void {
    const ownEntries = Object.entries(store.getState().cardsById).filter(
      ([, card]) => card.holderId === userId,
    );
    store.setState({ cardsById: Object.fromEntries(ownEntries) });
  }

  return { store, saveCards, loadCards, removeOtherHoldersCards };
}
