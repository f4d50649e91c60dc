import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { storeReceipt } from '@corporate-card/server/features/receipts/store-receipt';
import { renderPdf } from '@corporate-card/server/pdf/render-pdf';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const require = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  'Inter',
);

function formatDecimal(amountMinor: number, separator = '.') {
  return (amountMinor / 100).toFixed(2).replace('.', separator);
}

/** The rows of a German till receipt with 19% VAT, each a label and an optional amount. */
export function createReceiptRows({
  merchantName = 'Trattoria Luna',
  totalMinor = 46_00,
  date = '2026-03-12',
  time = '12:40',
} = {}): string[][] {
  const netMinor = Math.round(totalMinor / 1.19);
  const formatAmount = (amountMinor) => formatDecimal(amountMinor, ',');
  return [
    [merchantName],
    ['Hafenweg 12, 20457 Hamburg'],
    [`Datum ${date.split('-').toReversed().join('.')} ${time}`],
    ['Tagesgericht', formatAmount(totalMinor - 2_50)],
    ['Mineralwasser', '2,50'],
    ['Summe EUR', formatAmount(totalMinor)],
    ['Netto', formatAmount(netMinor)],
    ['MwSt 19%', formatAmount(totalMinor - netMinor)],
    ['Kartenzahlung', formatAmount(totalMinor)],
    ['Vielen Dank und auf Wiedersehen'],
  ];
}

/** A PDF with a text layer, which is read without OCR. Takes the fields of createReceiptRows. */
export function createReceiptPdf(fields = {}): Promise<Buffer> {
  const [[title], ...rows] = createReceiptRows(fields);
  const text = rows.map((row) => row.join(' ')).join('\n');
  return renderPdf({ title, locale: 'de', createdAt: new Date(0), blocks: [{ type: 'paragraph', text }] });
}

/** A PNG of a till receipt, as a flatbed scanner would make it. */
export function createReceiptImage(rows = createReceiptRows()): Buffer {
  const canvas = createCanvas(700, rows.length * 48 + 100);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.font = '32px Inter';
  for (const [index, [label, amount = '']] of rows.entries()) {
    context.fillText(label, 40, 80 + index * 48);
    context.fillText(amount, 660 - context.measureText(amount).width, 80 + index * 48);
  }
  return canvas.toBuffer('image/png');
}

/** A UBL invoice with one line at 19% VAT. merchantName is inserted as XML. */
export function createUblInvoice({
  merchantName = 'Nordwolke Software GmbH',
  totalMinor = 119_00,
  date = '2026-03-12',
  number = 'RE-1001',
  isCreditNote = false,
} = {}): Buffer {
  const root = isCreditNote ? 'CreditNote' : 'Invoice';
  const quantityName = isCreditNote ? 'CreditedQuantity' : 'InvoicedQuantity';
  const netMinor = Math.round(totalMinor / 1.19);
  const createAmount = (name, amountMinor) =>
    `<cbc:${name} currencyID="EUR">${formatDecimal(amountMinor)}</cbc:${name}>`;
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="urn:oasis:names:specification:ubl:schema:xsd:${root}-2"
  xmlns:cac="urn:oasis:names:specification:ubl:schema:xsd:CommonAggregateComponents-2"
  xmlns:cbc="urn:oasis:names:specification:ubl:schema:xsd:CommonBasicComponents-2">
  <cbc:ID>${number}</cbc:ID>
  <cbc:IssueDate>${date}</cbc:IssueDate>
  <cbc:${root}TypeCode>${isCreditNote ? 381 : 380}</cbc:${root}TypeCode>
  <cbc:DocumentCurrencyCode>EUR</cbc:DocumentCurrencyCode>
  <cac:AccountingSupplierParty><cac:Party>
    <cac:PostalAddress>
      <cbc:StreetName>Wolkenweg 5</cbc:StreetName><cbc:CityName>Kiel</cbc:CityName><cbc:PostalZone>24103</cbc:PostalZone>
    </cac:PostalAddress>
    <cac:PartyLegalEntity><cbc:RegistrationName>${merchantName}</cbc:RegistrationName></cac:PartyLegalEntity>
  </cac:Party></cac:AccountingSupplierParty>
  <cac:AccountingCustomerParty><cac:Party>
    <cac:PartyLegalEntity><cbc:RegistrationName>Nordlicht GmbH</cbc:RegistrationName></cac:PartyLegalEntity>
  </cac:Party></cac:AccountingCustomerParty>
  <cac:TaxTotal><cac:TaxSubtotal>
    ${createAmount('TaxableAmount', netMinor)}
    ${createAmount('TaxAmount', totalMinor - netMinor)}
    <cac:TaxCategory><cbc:Percent>19</cbc:Percent></cac:TaxCategory>
  </cac:TaxSubtotal></cac:TaxTotal>
  <cac:LegalMonetaryTotal>
    ${createAmount('TaxExclusiveAmount', netMinor)}
    ${createAmount('TaxInclusiveAmount', totalMinor)}
    ${createAmount('PayableAmount', totalMinor)}
  </cac:LegalMonetaryTotal>
  <cac:${root}Line>
    <cbc:${quantityName} unitCode="C62">1</cbc:${quantityName}>
    ${createAmount('LineExtensionAmount', netMinor)}
    <cac:Item>
      <cbc:Name>Team plan</cbc:Name>
      <cac:ClassifiedTaxCategory><cbc:Percent>19</cbc:Percent></cac:ClassifiedTaxCategory>
    </cac:Item>
  </cac:${root}Line>
</${root}>`);
}

/** Stores a file in the user's inbox and returns the receipt's id. Its extraction runs with the next jobs. */
export async function storeInboxReceipt({ context }, user, content: Buffer): Promise<string> {
  const receipt = await storeReceipt(context, {
    id: randomUUID(),
    ownerId: user.id,
    transactionId: null,
    content,
  });
  return receipt.id;
}
