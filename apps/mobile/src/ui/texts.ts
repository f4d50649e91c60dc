import { categoryTexts } from '@corporate-card/core/texts/category-texts';
import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const uiTexts = defineTexts({
  en: {
    loading: 'Loading',
    loadMore: 'Show more',
    clearSearch: 'Clear search',
    offline: { title: 'You’re offline', message: 'This shows up as soon as you’re connected again.' },
    error: { title: 'This didn’t load', message: 'Something went wrong on our side.' },
    connection: {
      offline: 'Offline',
      unreachable: 'Can’t reach the server',
      lastUpdated: '{{status}} — last updated {{time}}',
    },
    today: 'Today',
    yesterday: 'Yesterday',
    endingIn: 'ending in {{last4}}',
    cardTypes: { physical: 'Physical', virtual: 'Virtual' },
    cardTitles: { physical: 'Physical card', virtual: 'Virtual card' },
    cardStatuses: {
      new: 'New',
      requested: 'Requested',
      shipped: 'Shipped',
      active: 'Active',
      locked: 'Locked',
      adminLocked: 'Admin lock',
      terminated: 'Terminated',
    },
    limit: {
      levels: { normal: 'available', near: 'left', reached: 'left', exceeded: 'over the limit' },
      usage: '{{spent}} / {{limit}} this month',
      spoken: '{{spent}} of {{limit}} spent this month',
      renews: 'Renews {{date}}',
    },
    categories: categoryTexts.en,
  },
  de: {
    loading: 'Wird geladen',
    loadMore: 'Mehr anzeigen',
    clearSearch: 'Suche löschen',
    offline: { title: 'Du bist offline', message: 'Sobald du wieder verbunden bist, geht es hier weiter.' },
    error: {
      title: 'Laden fehlgeschlagen',
      message: 'Bei uns ist etwas schiefgelaufen.',
    },
    connection: {
      offline: 'Offline',
      unreachable: 'Server nicht erreichbar',
      lastUpdated: '{{status}} – zuletzt aktualisiert {{time}}',
    },
    today: 'Heute',
    yesterday: 'Gestern',
    endingIn: 'Endziffern {{last4}}',
    cardTypes: { physical: 'Physisch', virtual: 'Virtuell' },
    cardTitles: { physical: 'Physische Karte', virtual: 'Virtuelle Karte' },
    cardStatuses: {
      new: 'Neu',
      requested: 'Bestellt',
      shipped: 'Versandt',
      active: 'Aktiv',
      locked: 'Gesperrt',
      adminLocked: 'Admin-Sperre',
      terminated: 'Gekündigt',
    },
    limit: {
      levels: { normal: 'verfügbar', near: 'übrig', reached: 'übrig', exceeded: 'über dem Limit' },
      usage: '{{spent}} / {{limit}} diesen Monat',
      spoken: '{{spent}} von {{limit}} in diesem Monat ausgegeben',
      renews: 'Neu am {{date}}',
    },
    categories: categoryTexts.de,
  },
});
