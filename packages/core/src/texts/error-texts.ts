import { ApiError } from '../client/api-error.ts';
import { defineTexts } from './define-texts.ts';

/** The user's text for each API error code. A code that is missing here shows `internal_error`. */
export const errorTexts = defineTexts({
  en: {
    network_error: 'Needs connection',
    validation_failed: 'Check your entries and try again.',
    forbidden: 'You don’t have permission to do this.',
    not_found: 'This is no longer available.',
    conflict: 'This has changed in the meantime. Refresh and try again.',
    rate_limited: 'Too many attempts. Try again in a few minutes.',
    internal_error: 'Something went wrong. Try again.',
    service_unavailable: 'The service isn’t available right now. Try again shortly.',

    account_not_found: 'No account found — ask your company admin',
    invalid_credentials: 'That password isn’t right.',
    invalid_code: 'That code isn’t right. Check it and try again.',
    code_expired: 'This code is no longer valid. Send a new one.',
    invalid_refresh_token: 'Your session has ended. Sign in again.',
    account_disabled: 'Your account is disabled — ask your company admin',
    account_not_activated: 'Activate your account first — open the link in the email we sent you.',
    wrong_password: 'That password isn’t right.',
    invalid_device_secret: 'Confirm with your password to continue.',
    email_unavailable: 'We couldn’t send the email. Try again shortly.',

    company_not_approved: 'Your company is still under review.',
    email_taken: 'This email already has an account.',
    link_invalid: 'This link has expired or has already been used.',
    phone_number_invalid:
      'Check the number. If it’s from another country, start with the country code, such as +44.',
    last_admin: 'Your company needs at least one active admin.',
    invitation_pending: 'This person hasn’t accepted the invitation yet.',
    no_missing_receipts: 'No receipts are missing any more.',
    already_reminded: 'A reminder has already gone out in the last 24 hours.',

    request_already_open: 'There’s already an open request for this card.',
    request_closed: 'This request has already been decided or withdrawn.',
    limit_not_higher: 'Enter more than the card’s current limit.',
    request_quota_reached: 'You’ve sent a lot of requests today. Try again tomorrow.',

    admin_lock: 'Only an admin can unlock this card.',
    last4_mismatch: 'These digits don’t match your card.',
    holder_not_active: 'This employee’s account isn’t active.',
    card_terminated: 'This card is terminated.',
    card_not_activated: 'Activate this card first.',
    card_not_terminated: 'Only a terminated card can be replaced.',
    card_not_virtual: 'This works for virtual cards only.',
    card_not_physical: 'This works for physical cards only.',
    issuer_rejected: 'The card issuer declined this request.',
    issuer_unavailable: 'The card issuer isn’t responding. Try again shortly.',

    transaction_exported: 'This transaction has been exported to accounting and can’t be changed.',
    receipt_limit_reached: 'This transaction already has five receipts.',
    file_too_large: 'This file is larger than 10 MB.',
    file_type_unsupported: 'This file type isn’t supported. Use a photo or a PDF.',
    file_corrupt: 'This file is damaged and can’t be opened.',
    file_password_protected: 'This PDF is password-protected. Add a copy without a password.',
    image_too_large: 'This image has too many pixels. Add a smaller one.',
    too_many_pages: 'This PDF has more than 100 pages. Add only the pages of the receipt.',

    accounting_not_configured: 'Set up accounting before you export.',
    datev_requires_eur: 'DATEV is available for companies that pay in euros.',
    account_invalid: 'This account number doesn’t fit your chart of accounts.',
    vat_sum_mismatch: 'The VAT lines must add up to the amount of the transaction.',
    nothing_to_export: 'There’s nothing left to export.',
    xero_not_connected: 'Connect Xero and choose a bank account in the accounting setup first.',
    xero_authorization_invalid: 'Xero didn’t confirm the connection. Connect again.',
    xero_unavailable: 'Xero isn’t responding. Try again shortly.',
  },
  de: {
    network_error: 'Verbindung erforderlich',
    validation_failed: 'Prüfe deine Eingaben und versuche es erneut.',
    forbidden: 'Dafür fehlt dir die Berechtigung.',
    not_found: 'Das ist nicht mehr verfügbar.',
    conflict: 'Das wurde inzwischen geändert. Aktualisiere und versuche es erneut.',
    rate_limited: 'Zu viele Versuche. Probiere es in ein paar Minuten wieder.',
    internal_error: 'Etwas ist schiefgelaufen. Versuche es erneut.',
    service_unavailable: 'Der Dienst ist gerade nicht verfügbar. Versuche es gleich noch einmal.',

    account_not_found: 'Kein Konto gefunden – frag deinen Admin',
    invalid_credentials: 'Das Passwort stimmt nicht.',
    invalid_code: 'Der Code stimmt nicht. Prüfe ihn und versuche es erneut.',
    code_expired: 'Dieser Code gilt nicht mehr. Fordere einen neuen an.',
    invalid_refresh_token: 'Deine Sitzung ist beendet. Melde dich erneut an.',
    account_disabled: 'Dein Konto ist deaktiviert – frag deinen Admin',
    account_not_activated: 'Aktiviere zuerst dein Konto – öffne den Link in unserer E-Mail.',
    wrong_password: 'Das Passwort stimmt nicht.',
    invalid_device_secret: 'Bestätige mit deinem Passwort, um fortzufahren.',
    email_unavailable: 'Wir konnten die E-Mail nicht senden. Versuche es gleich noch einmal.',

    company_not_approved: 'Dein Unternehmen wird noch geprüft.',
    email_taken: 'Für diese E-Mail-Adresse gibt es schon ein Konto.',
    link_invalid: 'Dieser Link ist abgelaufen oder wurde schon verwendet.',
    phone_number_invalid:
      'Prüfe die Nummer. Stammt sie aus dem Ausland, beginne mit der Landesvorwahl, etwa +43.',
    last_admin: 'Dein Unternehmen braucht mindestens einen aktiven Admin.',
    invitation_pending: 'Diese Person hat die Einladung noch nicht angenommen.',
    no_missing_receipts: 'Es fehlen keine Belege mehr.',
    already_reminded: 'In den letzten 24 Stunden wurde schon erinnert.',

    request_already_open: 'Für diese Karte gibt es schon eine offene Anfrage.',
    request_closed: 'Diese Anfrage wurde schon entschieden oder zurückgezogen.',
    limit_not_higher: 'Gib mehr als das aktuelle Limit der Karte ein.',
    request_quota_reached: 'Du hast heute schon viele Anfragen gestellt. Versuche es morgen wieder.',

    admin_lock: 'Nur ein Admin kann diese Karte entsperren.',
    last4_mismatch: 'Diese Ziffern passen nicht zu deiner Karte.',
    holder_not_active: 'Das Konto dieser Person ist nicht aktiv.',
    card_terminated: 'Diese Karte ist gekündigt.',
    card_not_activated: 'Aktiviere diese Karte zuerst.',
    card_not_terminated: 'Nur eine gekündigte Karte lässt sich ersetzen.',
    card_not_virtual: 'Das geht nur mit virtuellen Karten.',
    card_not_physical: 'Das geht nur mit physischen Karten.',
    issuer_rejected: 'Der Kartenherausgeber hat die Anfrage abgelehnt.',
    issuer_unavailable: 'Der Kartenherausgeber antwortet nicht. Versuche es gleich noch einmal.',

    transaction_exported:
      'Dieser Umsatz wurde an die Buchhaltung übergeben und lässt sich nicht mehr ändern.',
    receipt_limit_reached: 'Dieser Umsatz hat schon fünf Belege.',
    file_too_large: 'Diese Datei ist größer als 10 MB.',
    file_type_unsupported: 'Dieser Dateityp wird nicht unterstützt. Nimm ein Foto oder ein PDF.',
    file_corrupt: 'Diese Datei ist beschädigt und lässt sich nicht öffnen.',
    file_password_protected: 'Dieses PDF ist passwortgeschützt. Füge eine Kopie ohne Passwort hinzu.',
    image_too_large: 'Dieses Bild hat zu viele Pixel. Füge ein kleineres hinzu.',
    too_many_pages: 'Dieses PDF hat mehr als 100 Seiten. Füge nur die Seiten des Belegs hinzu.',

    accounting_not_configured: 'Richte die Buchhaltung ein, bevor du exportierst.',
    datev_requires_eur: 'DATEV steht Unternehmen zur Verfügung, die in Euro abrechnen.',
    account_invalid: 'Diese Kontonummer passt nicht zu deinem Kontenrahmen.',
    vat_sum_mismatch: 'Die Steuerzeilen müssen zusammen den Betrag des Umsatzes ergeben.',
    nothing_to_export: 'Es gibt nichts mehr zu exportieren.',
    xero_not_connected: 'Verbinde zuerst Xero und wähle in der Einrichtung ein Bankkonto.',
    xero_authorization_invalid: 'Xero hat die Verbindung nicht bestätigt. Verbinde erneut.',
    xero_unavailable: 'Xero antwortet nicht. Versuche es gleich noch einmal.',
  },
});

type ErrorTextKey = keyof typeof errorTexts.en;

function isErrorTextKey(code: string): code is ErrorTextKey {
  return Object.hasOwn(errorTexts.en, code);
}

/** Returns the key in `errorTexts` for any thrown value. */
export function getErrorTextKey(error: unknown): ErrorTextKey {
  return error instanceof ApiError && isErrorTextKey(error.code) ? error.code : 'internal_error';
}
