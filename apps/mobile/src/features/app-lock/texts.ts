import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const appLockTexts = defineTexts({
  en: {
    methods: { faceId: 'Face ID', touchId: 'Touch ID', fingerprint: 'fingerprint', face: 'face recognition' },
    usePassword: 'Use password',
    optIn: {
      title: 'Protect the app with {{method}}',
      message: 'Only you can open your cards and spending. You can change this in Settings.',
      enable: 'Use {{method}}',
      skip: 'Not now',
      prompt: 'Confirm that it’s you',
    },
    lock: {
      title: 'Corporate Card is locked',
      message: 'Unlock it to see your cards and spending.',
      prompt: 'Unlock Corporate Card',
      unlock: 'Unlock',
      notRecognized: 'We couldn’t recognise you. Try again.',
      passwordTitle: 'Enter your password',
      passwordMessage: 'Unlock the app with the password of {{email}}.',
      signOut: 'Sign out',
    },
  },
  de: {
    methods: {
      faceId: 'Face ID',
      touchId: 'Touch ID',
      fingerprint: 'Fingerabdruck',
      face: 'Gesichtserkennung',
    },
    usePassword: 'Passwort verwenden',
    optIn: {
      title: 'Schütze die App mit {{method}}',
      message: 'Nur du kannst deine Karten und Umsätze öffnen. Das lässt sich in den Einstellungen ändern.',
      enable: '{{method}} verwenden',
      skip: 'Nicht jetzt',
      prompt: 'Bestätige, dass du es bist',
    },
    lock: {
      title: 'Corporate Card ist geschützt',
      message: 'Entsperre die App, um deine Karten und Umsätze zu sehen.',
      prompt: 'Corporate Card entsperren',
      unlock: 'Entsperren',
      notRecognized: 'Wir konnten dich nicht erkennen. Versuche es erneut.',
      passwordTitle: 'Gib dein Passwort ein',
      passwordMessage: 'Entsperre die App mit dem Passwort von {{email}}.',
      signOut: 'Abmelden',
    },
  },
});
