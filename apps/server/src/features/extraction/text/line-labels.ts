import { normalizeSearchText } from '@corporate-card/core/search-text';
import { isSimilarWord } from './similar-words.ts';

// German, English, French, Spanish, Italian, Dutch, Portuguese, Polish, Czech and the Nordic languages.
// The first matching label wins, so "total savings" is a discount and "total incl. VAT" is not a tax.
const KEYWORDS_BY_LABEL = [
  [
    'change',
    'rückgeld, zurück, wechselgeld, restgeld, retourgeld, change, rendu, cambio, resto, troco, wisselgeld, växel, reszta',
  ],
  ['subtotal', 'subtotal, sub total, zwischensumme, zw summe, subtotaal, sous total, subtotale, delsumma'],
  [
    'final_total',
    'zu zahlen, zahlbetrag, endbetrag, endsumme, rechnungsbetrag, gesamtsumme, bruttobetrag, grand total, final total, amount due, total due, balance due, payable, to pay, amount paid, total paid, total charged, rounded, nett total, à payer, total ttc, a pagar, te betalen, totaalbedrag, totale complessivo, att betala, do zapłaty',
  ],
  ['rounding', 'rounding, round, rundung, afronding, arrondi, avrundning'],
  [
    'discount',
    'discount, rabatt, saving, saved, gespart, ersparnis, nachlass, coupon, remise, descuento, sconto, korting, punkte, points',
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

const INCLUSIVE_PATTERN = /\b(in[ck][li]?|including|inclusive|inklusive|inclusief|incluido|with|mit)\b/;

function containsKeyword(words: string[], keyword: string): boolean {
  if (keyword.includes(' '))
    return ` ${words.join(' ')} `.includes(` ${keyword} `) || words.includes(keyword.replace(' ', ''));
  return words.some((word) => isSimilarWord(word, keyword));
}

/** Says what the amounts on a line of a receipt are. */
export function getLineLabel(text: string): LineLabel | null {
  const words: string[] = normalizeSearchText(text).match(/\p{L}+/gu) ?? [];
  const labels = LABEL_RULES.filter(({ keywords }) =>
    keywords.some((keyword) => containsKeyword(words, keyword)),
  ).map(({ label }) => label);
  const isTotalWithTax =
    labels[0] === 'tax' && labels.includes('total') && INCLUSIVE_PATTERN.test(words.join(' '));
  return isTotalWithTax ? 'total' : (labels[0] ?? null);
}
