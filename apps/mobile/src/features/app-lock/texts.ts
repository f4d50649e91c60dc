import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const appLockTexts = defineTexts({
  en: {
    methods: {
      faceId: 'Face\u00A0ID',
      touchId: 'Touch\u00A0ID',
      fingerprint: 'fingerprint',
      face: 'face recognition',
    },
    usePassword: 'Use password',
    optIn: {
      title: 'Protect the app with {{method}}',
      message: 'Then only you can see your cards.',
      enable: 'Use {{method}}',
      skip: 'Not now',
      prompt: 'Confirm that it’s you',
    },
    lock: {
      title: 'Welcome back',
      message: 'Unlock to see your cards.',
      prompt: 'Unlock the app',
      unlock: 'Unlock',
      notRecognized: 'We couldn’t recognise you. Try again.',
      passwordTitle: 'Enter your password',
      passwordMessage: 'Use the password that you sign in with.',
      back: 'Back',
      signOut: 'Sign out',
    },
  },
  de: {
    methods: {
      faceId: 'Face\u00A0ID',
      touchId: 'Touch\u00A0ID',
      fingerprint: 'Fingerabdruck',
      face: 'Gesichtserkennung',
    },
    usePassword: 'Passwort nutzen',
    optIn: {
      title: 'Schütze die App mit {{method}}',
      message: 'So siehst nur du deine Karten.',
      enable: '{{method}} nutzen',
      skip: 'Nicht jetzt',
      prompt: 'Bestätige, dass du es bist',
    },
    lock: {
      title: 'Willkommen zurück',
      message: 'Entsperre die App, um deine Karten zu sehen.',
      prompt: 'App entsperren',
      unlock: 'Entsperren',
      notRecognized: 'Nicht erkannt. Versuche es erneut.',
      passwordTitle: 'Passwort eingeben',
      passwordMessage: 'Nutze das Passwort, mit dem du dich anmeldest.',
      back: 'Zurück',
      signOut: 'Abmelden',
    },
  },
});
