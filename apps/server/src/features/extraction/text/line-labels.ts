import { normalizeSearchText } from '@corporate-card/core/search-text';
import { isSimilarToken } from './similar-tokens.ts';

// German, English, French, Spanish, Italian, Dutch, Portuguese, Polish, Czech and the Nordic languages.
// The first matching label wins, so "total savings" is a discount and "total incl. VAT" is not a tax.
const KEYWORDS_BY_LABEL = [
  [
    'change',
    'rückgeld, zurück, wechselgeld, restgeld, retourgeld, change, rendu, cambio, resto, troco, wisselgeld, växel, reszta',
  ],
  ['subtotal', 'subtotal, sub total, zwischensumme, zw summe, subtotaal, sous total, subtotale, delsumma'],
  ['quantity', 'qty, quantity, anzahl, total items, total item, item count'],
  [
    'final_total',
    'à payer, nett total, rounded, after rounding, after adj, after adjustment, after discount',
  ],
  ['rounding', 'rounding, round, rundung, afronding, arrondi, avrundning'],
  [
    'discount',
    'discount, disc, rabatt, saving, saved, gespart, ersparnis, nachlass, coupon, remise, descuento, sconto, korting, punkte, points',
  ],
  ['tip', 'tip, gratuity, trinkgeld, pourboire, propina, mancia, fooi, dricks'],
  [
    'net',
    'netto, net, nettobetrag, nettoumsatz, nettosumme, excl, excluding, exclusive, exkl, exclusief, ex, ohne, before, ht, imponible, imponibile',
  ],
  [
    'tax',
    'mwst, must, ust, steuer, steuersumme, umsatzsteuer, mehrwertsteuer, vat, tax, taxes, gst, hst, tva, iva, btw, moms, mva, dph, ptu',
  ],
  [
    'final_total',
    'zu zahlen, zahlbetrag, endbetrag, endsumme, rechnungsbetrag, gesamtsumme, bruttobetrag, grand total, final total, amount due, total due, balance due, payable, to pay, amount paid, total paid, total charged, total ttc, a pagar, te betalen, totaalbedrag, totale complessivo, att betala, do zapłaty',
  ],
  [
    'cash',
    'bar, bargeld, barzahlung, gegeben, geg, cash, tendered, tender, espèces, efectivo, contanti, contant, kontant, gotówka',
  ],
  [
    'total',
    'total, summe, gesamt, gesamtbetrag, gesamtpreis, betrag, brutto, amount, totaal, totale, totalt, summa, suma, importe, importo, montant, bedrag, celkem, razem, i alt, yhteensä',
  ],
  [
    'card',
    'mastercard, master, visa, amex, maestro, girocard, ec, karte, kreditkarte, kartenzahlung, card, credit, debit, carte, cb, tarjeta, carta, kort, pin, payment, paid, zahlung, bezahlt, unbar',
  ],
] as const;

export type LineLabel = (typeof KEYWORDS_BY_LABEL)[number][0];

const LABEL_RULES = KEYWORDS_BY_LABEL.map(([label, keywords]) => ({
  label,
  keywords: keywords.split(', ').map(normalizeSearchText),
}));

// Real words that are one letter away from a keyword.
const LOOKALIKE_TOKENS = new Set(['charge', 'summer', 'pesto', 'ground', 'pound', 'cart', 'mount']);
const INCLUSIVE_PATTERN = /\b(in[ck][li]?|including|inclusive|inklusive|inclusief|incluido|with|mit)\b/;

function containsKeyword(tokens: string[], keyword: string): boolean {
  if (keyword.includes(' '))
    return ` ${tokens.join(' ')} `.includes(` ${keyword} `) || tokens.includes(keyword.replace(' ', ''));
  return tokens.some((token) => isSimilarToken(token, keyword));
}

/** Classifies the amounts on a line of a receipt by the line's keywords. */
export function getLineLabel(text: string): LineLabel | null {
  const allTokens: string[] = normalizeSearchText(text).match(/\p{L}+/gu) ?? [];
  const tokens = allTokens.filter((token) => !LOOKALIKE_TOKENS.has(token));
  const labels = LABEL_RULES.filter(({ keywords }) =>
    keywords.some((keyword) => containsKeyword(tokens, keyword)),
  ).map(({ label }) => label);
  const totalLabel = labels.find((label) => label === 'final_total' || label === 'total');
  const isInclusive =
    (labels[0] === 'tax' || labels[0] === 'tip') && INCLUSIVE_PATTERN.test(tokens.join(' '));
  return isInclusive && totalLabel ? totalLabel : (labels[0] ?? null);
}
