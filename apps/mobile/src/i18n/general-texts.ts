import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const generalTexts = defineTexts({
  en: {
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    done: 'Done',
    retry: 'Try again',
    save: 'Save',
    tabs: { home: 'Home', transactions: 'Transactions', cashback: 'Cashback', admin: 'Admin' },
    crash: {
      title: 'Something went wrong',
      message: 'Your cards and queued receipts are safe.',
      restart: 'Restart the app',
    },
  },
  de: {
    cancel: 'Abbrechen',
    close: 'Schließen',
    continue: 'Weiter',
    delete: 'Löschen',
    done: 'Fertig',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    tabs: { home: 'Start', transactions: 'Umsätze', cashback: 'Cashback', admin: 'Admin' },
    crash: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Deine Karten und Belege sind sicher.',
      restart: 'App neu starten',
    },
  },
});
