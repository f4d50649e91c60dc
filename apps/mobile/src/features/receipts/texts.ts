import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const receiptTexts = defineTexts({
  en: {
    title: 'Receipts',
    countOfLimit: '{{count}} of {{limit}}',
    add: 'Add',
    addReceipt: 'Add receipt',
    addHint: 'Take a photo, or choose a photo or PDF',
    numberedName: 'Receipt {{number}}',
    added: 'Receipt added',
    addedOffline: 'Receipt saved. It uploads when you’re back online.',
    waitsForConnection: 'Uploads by itself when you’re back online.',
    limitReached: 'Five is the maximum. Delete a receipt to add another.',
    exported: 'Exported to accounting. Receipts and the comment can no longer be changed.',
    kinds: {
      upload: 'Receipt',
      lost_receipt_declaration: 'Declaration',
      business_meal_record: 'Meal record',
    },
    formats: { pdf: 'PDF', xml: 'E-invoice' },
    failure: {
      title: 'Receipt {{number}} wasn’t uploaded',
      retryHint: 'It’s still on this phone. Tap it to try again.',
      view: 'View receipt',
    },
    rejection: {
      title: 'Your receipt goes to your inbox',
      exported: 'This transaction was exported to accounting before the upload finished.',
      limit: 'This transaction already had five receipts.',
      other: 'It couldn’t be attached to this transaction.',
      dismiss: 'Got it',
    },
    sources: { camera: 'Take photo', library: 'Choose from library', document: 'Choose a file' },
    documentHint: 'PDF or e-invoice, up to 10 MB',
    crop: { title: 'Crop receipt', confirm: 'Use photo' },
    openSettings: 'Open settings',
    problems: {
      camera_denied: {
        title: 'Camera access is off',
        message:
          'Allow it in your phone’s settings to photograph receipts. You can still choose a photo or a file.',
      },
      library_denied: {
        title: 'Photo access is off',
        message:
          'Allow it in your phone’s settings to choose a photo. You can still take one or choose a file.',
      },
      camera_unavailable: {
        title: 'The camera isn’t available',
        message: 'Choose a photo or a file instead.',
      },
      too_large: {
        title: 'This file is larger than 10 MB',
        message: 'Choose a smaller file or take a photo of it.',
      },
      compression_failed: {
        title: 'This photo couldn’t be prepared',
        message: 'It wasn’t uploaded. Try again or choose another photo.',
      },
      unknown: {
        title: 'The receipt couldn’t be added',
        message: 'Check that your phone has free storage and try again.',
      },
    },
    viewer: {
      page: 'Page {{number}} of {{count}}',
      previousPage: 'Previous page',
      nextPage: 'Next page',
      zoomHint: 'Pinch or double-tap to zoom',
      noPreview: 'No preview',
      noPreviewMessage: 'This file can be shown after it has been uploaded.',
      delete: 'Delete receipt',
      deleteTitle: 'Delete this receipt?',
      deleteMessage: 'It won’t be passed on to accounting.',
      deleteQueuedMessage: 'It hasn’t been uploaded, so it will be gone for good.',
      deleted: 'Receipt deleted',
      deleteFailed: 'The receipt wasn’t deleted',
    },
    missing: {
      title: 'Missing receipts',
      banner_one: '{{count}} receipt missing',
      banner_other: '{{count}} receipts missing',
      emptyTitle: 'All receipts are in',
      emptyMessage: 'Payments that still need a receipt appear here.',
    },
  },
  de: {
    title: 'Belege',
    countOfLimit: '{{count}} von {{limit}}',
    add: 'Neu',
    addReceipt: 'Beleg hinzufügen',
    addHint: 'Fotografieren oder Foto oder PDF wählen',
    numberedName: 'Beleg {{number}}',
    added: 'Beleg hinzugefügt',
    addedOffline: 'Beleg gesichert. Er wird hochgeladen, sobald du online bist.',
    waitsForConnection: 'Wird von selbst hochgeladen, sobald du online bist.',
    limitReached: 'Mehr als fünf gehen nicht. Lösche einen Beleg, um Platz zu schaffen.',
    exported: 'An die Buchhaltung übergeben. Belege und Kommentar lassen sich nicht mehr ändern.',
    kinds: { upload: 'Beleg', lost_receipt_declaration: 'Eigenbeleg', business_meal_record: 'Bewirtung' },
    formats: { pdf: 'PDF', xml: 'E-Rechnung' },
    failure: {
      title: 'Beleg {{number}} wurde nicht hochgeladen',
      retryHint: 'Er ist noch auf diesem Handy. Tippe ihn an, um es erneut zu versuchen.',
      view: 'Beleg ansehen',
    },
    rejection: {
      title: 'Dein Beleg kommt in den Eingang',
      exported: 'Dieser Umsatz wurde an die Buchhaltung übergeben, bevor der Beleg hochgeladen war.',
      limit: 'Dieser Umsatz hatte schon fünf Belege.',
      other: 'Er ließ sich nicht an diesen Umsatz anhängen.',
      dismiss: 'Verstanden',
    },
    sources: { camera: 'Foto aufnehmen', library: 'Aus Fotos wählen', document: 'Datei wählen' },
    documentHint: 'PDF oder E-Rechnung, bis 10 MB',
    crop: { title: 'Beleg zuschneiden', confirm: 'Verwenden' },
    openSettings: 'Einstellungen öffnen',
    problems: {
      camera_denied: {
        title: 'Kein Zugriff auf die Kamera',
        message:
          'Erlaube ihn in den Einstellungen, um Belege zu fotografieren. Ein Foto oder eine Datei kannst du trotzdem wählen.',
      },
      library_denied: {
        title: 'Kein Zugriff auf deine Fotos',
        message:
          'Erlaube ihn in den Einstellungen, um ein Foto zu wählen. Fotografieren oder eine Datei wählen kannst du trotzdem.',
      },
      camera_unavailable: {
        title: 'Die Kamera ist nicht verfügbar',
        message: 'Wähle stattdessen ein Foto oder eine Datei.',
      },
      too_large: {
        title: 'Diese Datei ist größer als 10 MB',
        message: 'Wähle eine kleinere Datei oder fotografiere den Beleg.',
      },
      compression_failed: {
        title: 'Das Foto ließ sich nicht verarbeiten',
        message: 'Es wurde nicht hochgeladen. Versuche es erneut oder wähle ein anderes Foto.',
      },
      unknown: {
        title: 'Der Beleg ließ sich nicht hinzufügen',
        message: 'Prüfe, ob auf deinem Handy Speicher frei ist, und versuche es erneut.',
      },
    },
    viewer: {
      page: 'Seite {{number}} von {{count}}',
      previousPage: 'Vorherige Seite',
      nextPage: 'Nächste Seite',
      zoomHint: 'Zum Zoomen aufziehen oder doppelt tippen',
      noPreview: 'Keine Vorschau',
      noPreviewMessage: 'Diese Datei lässt sich erst nach dem Hochladen anzeigen.',
      delete: 'Beleg löschen',
      deleteTitle: 'Diesen Beleg löschen?',
      deleteMessage: 'Er wird nicht an die Buchhaltung übergeben.',
      deleteQueuedMessage: 'Er ist noch nicht hochgeladen und geht endgültig verloren.',
      deleted: 'Beleg gelöscht',
      deleteFailed: 'Der Beleg wurde nicht gelöscht',
    },
    missing: {
      title: 'Fehlende Belege',
      banner_one: '{{count}} Beleg fehlt',
      banner_other: '{{count}} Belege fehlen',
      emptyTitle: 'Alle Belege sind da',
      emptyMessage: 'Zahlungen, denen noch ein Beleg fehlt, erscheinen hier.',
    },
  },
});
