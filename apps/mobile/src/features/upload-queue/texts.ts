import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const uploadTexts = defineTexts({
  en: {
    states: {
      queued: 'Queued',
      uploading: 'Uploading…',
      failed: 'Failed — retry',
      invalid: 'Not accepted',
      done: 'Uploaded',
    },
    uploadFailed: 'Upload failed',
    failed: { receipt: 'A receipt couldn’t be uploaded.', comment: 'A comment couldn’t be saved.' },
    rejected: {
      receipt: 'A receipt couldn’t be attached. It goes to your inbox.',
      comment: 'A comment couldn’t be saved. It’s kept as a draft.',
    },
    signOut: {
      title_one: '{{count}} item hasn’t been uploaded',
      title_other: '{{count}} items haven’t been uploaded',
      message:
        'Receipts and comments can stay on this phone and upload when you sign in again. If you discard them, they’re gone for good.',
      keep: 'Keep and sign out',
      discard: 'Discard and sign out',
    },
  },
  de: {
    states: {
      queued: 'Wartet',
      uploading: 'Lädt hoch\u00A0…',
      failed: 'Fehler – wiederholen',
      invalid: 'Ungültig',
      done: 'Hochgeladen',
    },
    uploadFailed: 'Upload-Fehler',
    failed: {
      receipt: 'Ein Beleg konnte nicht hochgeladen werden.',
      comment: 'Ein Kommentar konnte nicht gespeichert werden.',
    },
    rejected: {
      receipt: 'Ein Beleg ließ sich nicht anhängen. Er kommt in deinen Eingang.',
      comment: 'Ein Kommentar konnte nicht gespeichert werden. Er bleibt als Entwurf erhalten.',
    },
    signOut: {
      title_one: '{{count}} Eintrag ist noch nicht hochgeladen',
      title_other: '{{count}} Einträge sind noch nicht hochgeladen',
      message:
        'Belege und Kommentare können auf diesem Handy bleiben und werden bei deiner nächsten Anmeldung hochgeladen. Verwirfst du sie, sind sie endgültig weg.',
      keep: 'Behalten und abmelden',
      discard: 'Verwerfen und abmelden',
    },
  },
});
