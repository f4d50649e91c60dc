import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const onboardingTexts = defineTexts({
  en: {
    password: 'Password',
    company: {
      title: 'Register your company',
      description: 'Step 1 of 2: your company, as it’s officially registered.',
      name: 'Company name',
      line1: 'Street and number',
      line2: 'Floor or c/o',
      postalCode: 'Postcode',
      city: 'City',
      state: 'State',
      country: 'Country',
      currency: 'Currency',
      currencyHint: 'Can’t be changed later.',
      timeZone: 'Time zone',
      timeZoneHint: 'Decides when a month ends.',
      submit: 'Continue',
      signInPrompt: 'Already registered?',
    },
    admin: {
      title: 'About you',
      description: 'Step 2 of 2: you’ll be the first admin of {{companyName}}.',
      submit: 'Register',
    },
    person: {
      firstName: 'First name',
      lastName: 'Last name',
      phoneNumber: 'Mobile number',
      phoneNumberHint: 'The card issuer uses it to confirm online payments.',
    },
    sent: {
      title: 'Check your email',
      description: 'We sent a link to {{email}}. It works for 24 hours.',
      repeat: 'Change address or resend',
    },
    confirm: {
      title: 'Choose your password',
      description: 'This confirms {{email}} and registers {{companyName}}.',
      submit: 'Finish registration',
      invalidLink: 'A confirmation link expires after 24 hours. If you’ve already used it, sign in.',
      registerAgain: 'Register again',
    },
    review: {
      title: 'Your company is under review',
      description: 'We’ll write to {{email}} as soon as {{companyName}} is approved.',
    },
    steps: {
      confirmation: { title: 'Confirm your email', description: 'Open the link and choose your password.' },
      review: {
        title: 'We review your company',
        description: 'We check your details and set your credit limit.',
      },
      start: { title: 'Invite your team', description: 'Then issue the first cards in the phone app.' },
    },
    invitation: {
      title: 'Join {{companyName}}',
      description: 'Set up your account for {{email}}. Enter your name as it appears on your ID.',
      submit: 'Create account',
      doneTitle: 'Welcome, {{firstName}}',
      doneDescription: 'Your account is ready. Continue on your phone.',
      openApp: 'Already installed? Open the app',
      invalidLink:
        'An invitation expires after seven days. Ask your admin to send it again, or sign in if you’ve already accepted it.',
    },
    cardholder: {
      title: 'Your cards are on your phone',
      description: 'This site is for admins. Your cards, payments and receipts are in the phone app.',
    },
    phoneApp: {
      install: {
        title: 'Install the app',
        description: 'Search for “Corporate Card” in the App Store or on Google Play.',
      },
      signIn: { title: 'Sign in', description: 'Use {{email}} and your password. We’ll email you a code.' },
      card: { title: 'Start paying', description: 'Your card shows up the moment an admin issues it.' },
    },
  },
  de: {
    password: 'Passwort',
    company: {
      title: 'Unternehmen registrieren',
      description: 'Schritt 1 von 2: die offiziellen Firmendaten.',
      name: 'Firmenname',
      line1: 'Straße und Hausnummer',
      line2: 'Adresszusatz',
      postalCode: 'Postleitzahl',
      city: 'Ort',
      state: 'Bundesstaat',
      country: 'Land',
      currency: 'Währung',
      currencyHint: 'Lässt sich später nicht ändern.',
      timeZone: 'Zeitzone',
      timeZoneHint: 'Bestimmt das Monatsende.',
      submit: 'Weiter',
      signInPrompt: 'Schon registriert?',
    },
    admin: {
      title: 'Über dich',
      description: 'Schritt 2 von 2: Du wirst erster Admin von {{companyName}}.',
      submit: 'Registrieren',
    },
    person: {
      firstName: 'Vorname',
      lastName: 'Nachname',
      phoneNumber: 'Handynummer',
      phoneNumberHint: 'Damit bestätigst du Online-Zahlungen.',
    },
    sent: {
      title: 'Schau in dein Postfach',
      description: 'Wir haben einen Link an {{email}} gesendet. Er gilt 24\u00a0Stunden.',
      repeat: 'Ändern oder erneut senden',
    },
    confirm: {
      title: 'Wähle dein Passwort',
      description: 'Damit bestätigst du {{email}} und registrierst {{companyName}}.',
      submit: 'Registrierung abschließen',
      invalidLink:
        'Der Link läuft nach 24\u00a0Stunden ab. Falls du ihn schon verwendet hast, melde dich an.',
      registerAgain: 'Erneut registrieren',
    },
    review: {
      title: 'Dein Unternehmen wird geprüft',
      description: 'Wir schreiben an {{email}}, sobald {{companyName}} freigeschaltet ist.',
    },
    steps: {
      confirmation: {
        title: 'E-Mail-Adresse bestätigen',
        description: 'Öffne den Link und wähle dein Passwort.',
      },
      review: {
        title: 'Wir prüfen dein Unternehmen',
        description: 'Dabei legen wir deinen Kreditrahmen fest.',
      },
      start: { title: 'Team einladen', description: 'Danach stellst du in der App die ersten Karten aus.' },
    },
    invitation: {
      title: '{{companyName}} lädt dich ein',
      description: 'Richte dein Konto für {{email}} ein. Gib deinen Namen so an, wie er im Ausweis steht.',
      submit: 'Konto erstellen',
      doneTitle: 'Willkommen, {{firstName}}',
      doneDescription: 'Dein Konto ist bereit. Weiter geht es auf dem Handy.',
      openApp: 'Schon installiert? App öffnen',
      invalidLink:
        'Eine Einladung läuft nach sieben Tagen ab. Bitte deinen Admin, sie erneut zu senden, oder melde dich an, falls du sie schon angenommen hast.',
    },
    cardholder: {
      title: 'Deine Karten sind in der App',
      description: 'Diese Seite ist für Admins. Deine Karten, Umsätze und Belege findest du auf dem Handy.',
    },
    phoneApp: {
      install: {
        title: 'App installieren',
        description: 'Suche im App Store oder bei Google Play nach „Corporate Card“.',
      },
      signIn: {
        title: 'Anmelden',
        description: 'Nutze {{email}} und dein Passwort. Wir senden dir einen Code.',
      },
      card: { title: 'Bezahlen', description: 'Deine Karte erscheint, sobald ein Admin sie ausstellt.' },
    },
  },
});
