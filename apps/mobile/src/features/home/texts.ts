import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const homeTexts = defineTexts({
  en: {
    cards: 'Your cards',
    cardStates: {
      requested: 'Track and activate this card',
      delivered: 'Delivery details',
      undelivered: 'Delivery failed',
      terminated: 'This card no longer works',
    },
    emptyAdmin: {
      title: 'You have no card yet',
      message: 'Issue one to yourself or to your team.',
      action: 'Go to Admin',
    },
    latest: 'Latest',
    seeAll: 'See all',
    empty: {
      title: 'No cards yet — your admin can issue one',
      message: 'It shows up here the moment it’s ready.',
    },
  },
  de: {
    cards: 'Deine Karten',
    cardStates: {
      requested: 'Versand & Aktivierung',
      delivered: 'Details zur Zustellung',
      undelivered: 'Zustellung fehlgeschlagen',
      terminated: 'Nicht mehr gültig',
    },
    emptyAdmin: {
      title: 'Du hast noch keine Karte',
      message: 'Im Admin-Bereich stellst du Karten für dich und dein Team aus.',
      action: 'Admin öffnen',
    },
    latest: 'Zuletzt',
    seeAll: 'Alle anzeigen',
    empty: {
      title: 'Noch keine Karte',
      message: 'Dein Admin kann dir eine ausstellen. Sie erscheint dann hier.',
    },
  },
});
