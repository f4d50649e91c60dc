import type { Locale } from '@corporate-card/core/locales';
import type { Statement } from '@corporate-card/core/schemas/statements';
import { formatMonth } from '../../date-texts.ts';
import type { StatementEntry } from './statement-details.ts';

const ENGLISH_TEXTS = {
  title: 'Statement',
  preliminary: 'Preliminary, the month is still open',
  openingBalance: 'Opening balance',
  purchases: 'Purchases',
  refunds: 'Refunds',
  cashback: 'Cashback',
  repayments: 'Repayments',
  amountDue: 'Amount due',
  balanceSoFar: 'Balance so far',
  creditBalance: 'Balance in your favour',
  dueOn: 'Due on',
  nothingDue: 'Nothing to pay',
  summary: 'Summary',
  entries: 'Transactions',
  noEntries: 'There were no transactions this month.',
  total: 'Total',
  date: 'Date',
  type: 'Type',
  description: 'Description',
  holder: 'Cardholder',
  card: 'Card',
  amount: 'Amount',
  currency: 'Currency',
  originalAmount: 'Original amount',
  originalCurrency: 'Original currency',
  id: 'ID',
  note: 'Dates are booking dates. Pending payments appear in the month in which they settle. Cashback is credited on the 5th of the following month.',
  entryTypes: { capture: 'Purchase', refund: 'Refund', cashback_credit: 'Cashback', repayment: 'Repayment' },
};

export const STATEMENT_TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  de: {
    title: 'Abrechnung',
    preliminary: 'Vorläufig, der Monat läuft noch',
    openingBalance: 'Anfangssaldo',
    purchases: 'Einkäufe',
    refunds: 'Erstattungen',
    cashback: 'Cashback',
    repayments: 'Rückzahlungen',
    amountDue: 'Fälliger Betrag',
    balanceSoFar: 'Bisheriger Saldo',
    creditBalance: 'Guthaben',
    dueOn: 'Fällig am',
    nothingDue: 'Keine Zahlung nötig',
    summary: 'Übersicht',
    entries: 'Umsätze',
    noEntries: 'In diesem Monat gab es keine Umsätze.',
    total: 'Summe',
    date: 'Datum',
    type: 'Art',
    description: 'Beschreibung',
    holder: 'Karteninhaber',
    card: 'Karte',
    amount: 'Betrag',
    currency: 'Währung',
    originalAmount: 'Originalbetrag',
    originalCurrency: 'Originalwährung',
    id: 'ID',
    note: 'Angegeben ist das Buchungsdatum. Vorgemerkte Zahlungen erscheinen im Monat ihrer Buchung. Cashback wird am 5. des Folgemonats gutgeschrieben.',
    entryTypes: {
      capture: 'Einkauf',
      refund: 'Erstattung',
      cashback_credit: 'Cashback',
      repayment: 'Rückzahlung',
    },
  },
};

/** The merchant, the month that earned the cashback, or the bank reference of a repayment. */
export function describeEntry({ type, merchantName, reference }: StatementEntry, locale: Locale): string {
  if (type === 'cashback_credit' && reference) return formatMonth(reference, locale);
  return merchantName ?? reference ?? '';
}

/** The signed amounts that add up to the amount due, each with its label. */
export function listSummaryLines(
  statement: Statement,
  locale: Locale,
): [label: string, amountMinor: number][] {
  const texts = STATEMENT_TEXTS[locale];
  return [
    [texts.openingBalance, statement.openingBalanceMinor],
    [texts.purchases, statement.purchasesMinor],
    [texts.refunds, -statement.refundsMinor],
    [texts.cashback, -statement.cashbackMinor],
    [texts.repayments, -statement.repaymentsMinor],
  ];
}

export function getBalanceLabel({ isFinal }: Statement, locale: Locale): string {
  return isFinal ? STATEMENT_TEXTS[locale].amountDue : STATEMENT_TEXTS[locale].balanceSoFar;
}
