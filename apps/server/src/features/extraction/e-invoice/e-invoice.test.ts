import { createUblInvoice } from '@corporate-card/test/support/generated-receipts';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { extractEInvoice } from './extract-e-invoice.ts';
import { renderEInvoicePdf } from './render-e-invoice.ts';

const CII_INVOICE = `<rsm:CrossIndustryInvoice xmlns:rsm="urn:rsm" xmlns="urn:ram">
  <rsm:ExchangedDocument>
    <ID>007</ID><TypeCode>380</TypeCode>
    <IssueDateTime><DateTimeString format="102">20260312</DateTimeString></IssueDateTime>
  </rsm:ExchangedDocument>
  <rsm:SupplyChainTradeTransaction>
    <ApplicableHeaderTradeAgreement><SellerTradeParty><Name>Hotel Elbblick</Name></SellerTradeParty></ApplicableHeaderTradeAgreement>
    <ApplicableHeaderTradeSettlement>
      <InvoiceCurrencyCode>EUR</InvoiceCurrencyCode>
      <ApplicableTradeTax>
        <CalculatedAmount>7</CalculatedAmount><BasisAmount>100.0</BasisAmount><RateApplicablePercent>7.00</RateApplicablePercent>
      </ApplicableTradeTax>
      <SpecifiedTradeSettlementHeaderMonetarySummation>
        <GrandTotalAmount>107.00</GrandTotalAmount><DuePayableAmount>57.00</DuePayableAmount>
      </SpecifiedTradeSettlementHeaderMonetarySummation>
    </ApplicableHeaderTradeSettlement>
  </rsm:SupplyChainTradeTransaction>
</rsm:CrossIndustryInvoice>`;

function editUblInvoice(search, replacement) {
  return Buffer.from(createUblInvoice().toString().replace(search, replacement));
}

test('reads a CII invoice', () => {
  expect(extractEInvoice(Buffer.from(CII_INVOICE))).toMatchObject({
    totalMinor: 107_00,
    alternativeTotalsMinor: [57_00],
    currency: 'EUR',
    date: '2026-03-12',
    merchantName: 'Hotel Elbblick',
    vatLines: [{ rateBasisPoints: 7_00, grossMinor: 107_00 }],
    documentId: '007',
  });
});

test('gives a credit note a negative total and positive VAT lines', () => {
  expect(extractEInvoice(createUblInvoice({ totalMinor: 119_00, isCreditNote: true }))).toMatchObject({
    totalMinor: -119_00,
    vatLines: [{ grossMinor: 119_00 }],
  });
});

test('decodes character references', () => {
  const invoice = createUblInvoice({ merchantName: 'M&#252;ller &amp; S&#xF6;hne' });

  expect(extractEInvoice(invoice).merchantName).toBe('Müller & Söhne');
});

test('decodes the encoding that the XML declaration names', () => {
  const xml = createUblInvoice({ merchantName: 'Müller' }).toString().replace('UTF-8', 'ISO-8859-1');

  expect(extractEInvoice(Buffer.from(xml, 'latin1')).merchantName).toBe('Müller');
});

test.each([
  [
    'an entity declaration',
    editUblInvoice('<Invoice', '<!DOCTYPE Invoice [<!ENTITY a "b">]><Invoice'),
    'not_an_invoice',
  ],
  ['another kind of XML', Buffer.from('<html><body>119.00</body></html>'), 'not_an_invoice'],
  ['a truncated file', createUblInvoice().subarray(0, 900), 'corrupt'],
  ['deep nesting', Buffer.from('<a>'.repeat(50_000) + '</a>'.repeat(50_000)), 'corrupt'],
  ['a total with a decimal comma', editUblInvoice(/119\.00/g, '119,00'), 'no_total'],
])('rejects %s', (_, content, reason) => {
  expect(() => extractEInvoice(content)).toThrow(expect.objectContaining({ reason }));
});

test('renders the quantity and VAT rate of an item', async () => {
  const pdf = await renderEInvoicePdf(createUblInvoice(), 'en');

  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  expect(text).toContain('Team plan 1 19% €100.00');
});

test('renders the number, seller, items and total in the given language', async () => {
  const pdf = await renderEInvoicePdf(createUblInvoice(), 'de');

  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  expect(text).toMatch(/Rechnung RE-1001.*Nordwolke Software GmbH.*Team plan.*Gesamtbetrag.*119,00\s€/s);
});
