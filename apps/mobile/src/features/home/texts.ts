import { defineTexts } from '../../i18n/define-texts';

export const homeTexts = defineTexts({
  en: {
    cards: 'Your cards',
    latest: 'Latest',
    seeAll: 'See all',
    empty: {
      title: 'No cards yet — your admin can issue one',
      message: 'It shows up here the moment it’s ready.',
    },
  },
  de: {
    cards: 'Deine Karten',
    latest: 'Zuletzt',
    seeAll: 'Alle anzeigen',
    empty: {
      title: 'Noch keine Karte – dein Admin kann eine ausstellen',
      message: 'Sie erscheint hier, sobald sie bereit ist.',
    },
  },
});
