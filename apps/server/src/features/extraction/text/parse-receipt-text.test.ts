import { describe, expect, test } from 'vitest';
import { parseReceiptText } from './parse-receipt-text.ts';

const LATEST_DATE = '2026-12-31';

/** ` | ` separates lines. */
function parseText(text, source = 'pdf_text') {
  return parseReceiptText([text.split(' | ')], source, LATEST_DATE).receipt;
}

describe('total', () => {
  test.each([
    ['the cash tendered', 'Kaffee 3,20 | Kuchen 4,10 | SUMME 7,30 | Bar 20,00 | Rückgeld 12,70', 7_30],
    ['a subtotal before tax', 'Subtotal $40.00 | Sales tax $3.55 | Total $43.55', 43_55],
    ['the total before a discount', 'Summe 50,00 | Rabatt -5,00 | Zu zahlen 45,00', 45_00],
    ['the total before rounding', 'Total 28.72 | Rounding -0.02 | Total 28.70', 28_70],
    ['the total before a printed tip', 'Total 46.00 | Tip 4.00 | Total 50.00', 50_00],
    ['suggested tips', 'Total 40.00 | Suggested tip | 18% 7.20 Total 47.20 | 20% 8.00 Total 48.00', 40_00],
    ['the total of savings', 'Total 12.40 | Total savings 15.10', 12_40],
    ['the number of items', 'Total qty 12.00 | Total 9.50', 9_50],
    ['the tax payable', 'Total 10.60 | GST payable 0.60', 10_60],
    ['the net invoice amount', 'Rechnungsbetrag netto 100,00 | Rechnungsbetrag 119,00', 119_00],
    ['a tendered amount that is called a total', 'Total 1.50 | Total received 2.00 | Change 0.50', 1_50],
    ['the total of tax', 'Total incl. VAT 12.00 | Total VAT 2.00', 12_00],
    [
      'a zero balance after payment',
      'Room 2 nights 240.00 | Total 240.00 | Visa -240.00 | Balance due 0.00',
      240_00,
    ],
    ['a date that looks like an amount', 'Gesamt 12.03.26 | Gesamt 9,90', 9_90],
  ])('is found despite %s', (_, text, expectedMinor) => {
    expect(parseText(text).totalMinor).toBe(expectedMinor);
  });

  test.each([
    ['Gesamtbetrag 1.234,56 €', 1234_56],
    ['Total $1,234.56', 1234_56],
    ['Total TTC 1 234,56 €', 1234_56],
    ["Total CHF 1'234.55", 1234_55],
    ['Summe 20,- EUR', 20_00],
    ['Total charge 20.00 | Cash 50.00', 20_00],
    ['Net à payer 12,00 €', 12_00],
    ['Total $20', 20_00],
    ['Total ¥1,280', 1280],
    ['SUNME EUR 56, 70', 56_70],
    ['Amount paid | €18.00', 18_00],
  ])('is read from "%s"', (text, expectedMinor) => {
    expect(parseText(text).totalMinor).toBe(expectedMinor);
  });

  test('is found by arithmetic if it has no label', () => {
    expect(parseText('Burger 15.50 | Bier 6.40 | 21.90 | Gutschein ab 50.00').totalMinor).toBe(21_90);
  });

  test('is negative on a refund slip', () => {
    expect(parseText('Retoure Kabel -9,99 | Summe -9,99').totalMinor).toBe(-9_99);
  });

  test('is negative on a credit note with positive amounts', () => {
    expect(parseText('Gutschrift Nr. 17 | Gesamtbetrag 119,00 €').totalMinor).toBe(-119_00);
  });

  test('is positive on a till that prints payments with a minus sign', () => {
    expect(parseText('SUMME EUR 5,60 | Visa EUR -5,60').totalMinor).toBe(5_60);
  });

  test('has the card payment as an alternative if a voucher paid a part', () => {
    expect(parseText('Summe 20,00 | Gutschein 5,00 | Visa 15,00')).toMatchObject({
      totalMinor: 20_00,
      alternativeTotalsMinor: [15_00],
    });
  });

  test('is the amount on which the OCR passes agree', () => {
    const readings = [['Summe 19,16', 'Visa 19,46'], ['Summe 19,46']];

    expect(parseReceiptText(readings, 'ocr', LATEST_DATE).receipt.totalMinor).toBe(19_46);
  });
});

describe('date', () => {
  test.each([
    ['Datum 05.03.26 14:02', '2026-03-05'],
    ['5.3.2026', '2026-03-05'],
    ['05. 03. 2026', '2026-03-05'],
    ['2026-03-05T14:02:11', '2026-03-05'],
    ['5. März 2026', '2026-03-05'],
    ['March 5th, 2026', '2026-03-05'],
    ['05-Mar-2026', '2026-03-05'],
    ['5 de marzo de 2026', '2026-03-05'],
    ['05/03/2026 | Total €5.00', '2026-03-05'],
    ['03/05/2026 | Total $5.00', '2026-03-05'],
    ['Date 03/05/2026 | Due 03/20/2026', '2026-03-05'],
    ['Bestelldatum 01.03.2026 | Rechnungsdatum 05.03.2026 | Fällig am 19.03.2026', '2026-03-05'],
    ['Gültig bis 30.06.2026 | 05.03.2026', '2026-03-05'],
    ['Date du 05/03/2026 | Échéance 19/03/2026', '2026-03-05'],
    ['Due Apr 4, 2026 | Mar 5, 2026', '2026-03-05'],
    ['Bon K1/05.03.2026/19:17/276', '2026-03-05'],
    ['Datum 05 03.26', '2026-03-05'],
    ['05.03 26 14:02', '2026-03-05'],
    ['Pils 05 03.26', null],
    ['05.03.2062', null],
    ['31.02.2026', null],
  ])('is read from "%s"', (text, expectedDate) => {
    expect(parseText(text).date).toBe(expectedDate);
  });

  test('has the other order of day and month as an alternative', () => {
    expect(parseText('05/03/2026').alternativeDates).toEqual(['2026-05-03']);
  });

  test('has its time on a 24-hour clock', () => {
    expect(parseText('05-Mar-2026 03:17:50 PM').time).toBe('15:17');
  });
});

describe('currency', () => {
  test('prefers a code to the dollar sign', () => {
    expect(parseText('Tea $2.00 | Cake $3.00 | Pie $3.00 | Total $8.00 CAD').currency).toBe('CAD');
  });

  test('is the one charged if the receipt also converts its VAT', () => {
    const text =
      'Plan $20.00 | Subtotal $20.00 | VAT 19% $3.80 (EUR 3.50) | Total $23.80 | Amount paid $23.80';

    expect(parseText(text).currency).toBe('USD');
  });

  test('ignores a single symbol in OCR text', () => {
    expect(parseText('Total 4.00 | Cash £ 5.00', 'ocr').currency).toBeNull();
  });
});

describe('VAT lines', () => {
  test.each([
    ['net, tax, gross', 'A 19% 10,00 1,90 11,90 | B 7% 5,00 0,35 5,35'],
    ['tax, gross', 'A 19,00% 1,90 11,90 | B 7,00% 0,35 5,35'],
    ['rate without a percent sign, gross, net, tax', '1 19,00 11,90 10,00 1,90 | 2 7,00 5,35 5,00 0,35'],
  ])('are read from the columns %s', (_, table) => {
    expect(parseText(`Summe 17,25 | ${table}`).vatLines).toEqual([
      { rateBasisPoints: 19_00, grossMinor: 11_90 },
      { rateBasisPoints: 7_00, grossMinor: 5_35 },
    ]);
  });

  test('are omitted if they do not add up to the total', () => {
    expect(parseText('Summe 17,25 | Visa 17,25 | A 19% 10,00 1,90 11,90').vatLines).toEqual([]);
  });

  test('do not include a discount rate', () => {
    expect(parseText('Rabatt 10% 1,00 | Summe 11,00').vatLines).toEqual([]);
  });
});

describe('document type', () => {
  test.each([
    ['Invoice 17 | Date 05.03.2026', 'pdf_text', 'invoice'],
    ['Invoice 17 | Date 05.03.2026 14:02', 'pdf_text', 'till_receipt'],
    ['Café Morgenrot | 05.03.2026', 'pdf_text', 'till_receipt'],
    ['Rechnung | 05.03.2026', 'ocr', 'till_receipt'],
  ])('of "%s" from %s is %s', (text, source, expectedType) => {
    expect(parseText(text, source).documentType).toBe(expectedType);
  });
});

describe('merchant', () => {
  test('is the first line with a plausible name', () => {
    expect(parseText('%~ il | Rechnung | Café Morgenrot | Hafenweg 12').merchantName).toBe('Café Morgenrot');
  });

  test('is a name with a legal form if there is one', () => {
    expect(parseText('Guten Appetit | Luna Gastro GmbH, Hafenweg 12').merchantName).toBe('Luna Gastro GmbH');
  });
});

test('keeps card numbers out of the search text', () => {
  expect(parseText('VISA 4242 4242 4242 4242').searchText).toBe('visa');
});
