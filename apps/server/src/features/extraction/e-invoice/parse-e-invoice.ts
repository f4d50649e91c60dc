import { getCurrencyExponent } from '@corporate-card/core/currencies';
import { z } from 'zod';
import { UnreadableReceiptError } from '../extracted-receipt.ts';
import { INVOICE_SYNTAXES, type InvoiceSyntax } from './invoice-syntaxes.ts';
import { parseXmlDocument, selectElements, selectText, selectTexts, type XmlParent } from './xml-document.ts';

// UNTDID 1001. These documents state positive amounts that the seller pays back.
const CREDIT_NOTE_TYPE_CODES = new Set([
  '81',
  '83',
  '261',
  '262',
  '296',
  '308',
  '381',
  '396',
  '420',
  '458',
  '532',
]);
// UBL puts the subject code of a note, such as #AAI#, before its text.
const SUBJECT_CODE_PATTERN = /^#[A-Z]{3}#/;
const DECIMAL_PATTERN = /^[+-]?(\d{1,11}(\.\d*)?|\.\d+)$/;

export interface InvoiceParty {
  name: string | null;
  tradingName: string | null;
  addressLines: string[];
  taxIds: string[];
}

/** Amounts have the sign that the document gives them. */
export interface EInvoice {
  number: string | null;
  isCreditNote: boolean;
  issueDate: string | null;
  dueDate: string | null;
  currency: string;
  seller: InvoiceParty;
  buyer: InvoiceParty;
  lines: { name: string; quantity: string | null; rateBasisPoints: number | null; netMinor: number | null }[];
  taxes: { rateBasisPoints: number; netMinor: number; taxMinor: number }[];
  netMinor: number | null;
  grossMinor: number;
  dueMinor: number | null;
  iban: string | null;
  notes: string[];
}

function parseDecimal(text: string | null, exponent: number): number | null {
  return text !== null && DECIMAL_PATTERN.test(text) ? Math.round(Number(`${text}e${exponent}`)) : null;
}

/** UBL writes 2024-03-05, optionally with a time zone, and CII writes 20240305. */
function parseDate(text: string | null): string | null {
  const date = text?.replace(/^(\d{4})-?(\d{2})-?(\d{2}).*$/, '$1-$2-$3');
  return z.iso.date().safeParse(date).data ?? null;
}

function readParty(root: XmlParent, path: string, paths: InvoiceSyntax['party']): InvoiceParty {
  const tradingName = selectText(root, `${path}/${paths.tradingName}`);
  const city = selectTexts(root, `${path}/${paths.city}`).join(' ');
  return {
    name: selectText(root, `${path}/${paths.name}`) ?? tradingName,
    tradingName,
    addressLines: [
      ...selectTexts(root, `${path}/${paths.street}`),
      city,
      ...selectTexts(root, `${path}/${paths.country}`),
    ].filter(Boolean),
    taxIds: selectTexts(root, `${path}/${paths.taxIds}`),
  };
}

function readInvoice(root: XmlParent, syntax: InvoiceSyntax): EInvoice {
  const currency = selectText(root, syntax.currency)?.toUpperCase() ?? '';
  const readAmount = (element: XmlParent, path: string) =>
    parseDecimal(selectText(element, path), getCurrencyExponent(currency));
  const readRate = (element: XmlParent, path: string) => parseDecimal(selectText(element, path), 2);

  const grossMinor = readAmount(root, syntax.grossTotal);
  if (grossMinor === null || !/^[A-Z]{3}$/.test(currency)) {
    throw new UnreadableReceiptError(
      'no_total',
      `Invoice needs a valid ${syntax.grossTotal} and ${syntax.currency}`,
    );
  }
  return {
    number: selectText(root, syntax.number),
    isCreditNote: CREDIT_NOTE_TYPE_CODES.has(selectText(root, syntax.typeCode) ?? ''),
    issueDate: parseDate(selectText(root, syntax.issueDate)),
    dueDate: parseDate(selectText(root, syntax.dueDate)),
    currency,
    seller: readParty(root, syntax.seller, syntax.party),
    buyer: readParty(root, syntax.buyer, syntax.party),
    lines: selectElements(root, syntax.lines)
      .map((line) => ({
        name: selectText(line, syntax.line.name) ?? '',
        quantity: selectText(line, syntax.line.quantity),
        rateBasisPoints: readRate(line, syntax.line.rate),
        netMinor: readAmount(line, syntax.line.net),
      }))
      .filter((line) => line.name !== '' || line.netMinor !== null),
    taxes: selectElements(root, syntax.taxes).map((tax) => ({
      rateBasisPoints: readRate(tax, syntax.tax.rate) ?? 0,
      netMinor: readAmount(tax, syntax.tax.net) ?? 0,
      taxMinor: readAmount(tax, syntax.tax.tax) ?? 0,
    })),
    netMinor: readAmount(root, syntax.netTotal),
    grossMinor,
    dueMinor: readAmount(root, syntax.amountDue),
    iban: selectText(root, syntax.iban),
    notes: [syntax.paymentTerms, `${syntax.taxes}/${syntax.tax.exemptionReason}`, syntax.notes].flatMap(
      (path) => selectTexts(root, path).map((note) => note.replace(SUBJECT_CODE_PATTERN, '')),
    ),
  };
}

/** Reads UBL (invoice or credit note), CII and ZUGFeRD 1. Throws UnreadableReceiptError for anything else. */
export function parseEInvoice(content: Uint8Array): EInvoice {
  const document = parseXmlDocument(content);
  for (const syntax of INVOICE_SYNTAXES) {
    const [root] = selectElements(document, syntax.root);
    if (root) return readInvoice(root, syntax);
  }
  throw new UnreadableReceiptError('not_an_invoice', 'XML root element is neither a UBL nor a CII invoice');
}
