import { XMLParser } from 'fast-xml-parser';
import { UnreadableReceiptError } from '../extracted-receipt.ts';

/** An element's children by local name. Its text is under TEXT_KEY and its attributes start with `@_`. */
export interface XmlElement {
  [name: string]: XmlElement[] | string | undefined;
}

const TEXT_KEY = '#text';
const MAX_TEXT_LENGTH = 1000;

// ZUGFeRD 1 is an earlier version of CII with the same structure and other element names.
const CII_NAMES_BY_ZUGFERD_1_NAME = new Map([
  ['CrossIndustryDocument', 'CrossIndustryInvoice'],
  ['HeaderExchangedDocument', 'ExchangedDocument'],
  ['SpecifiedSupplyChainTradeTransaction', 'SupplyChainTradeTransaction'],
  ['ApplicableSupplyChainTradeAgreement', 'ApplicableHeaderTradeAgreement'],
  ['ApplicableSupplyChainTradeSettlement', 'ApplicableHeaderTradeSettlement'],
  ['SpecifiedSupplyChainTradeDelivery', 'SpecifiedLineTradeDelivery'],
  ['SpecifiedSupplyChainTradeSettlement', 'SpecifiedLineTradeSettlement'],
  ['ApplicablePercent', 'RateApplicablePercent'],
]);

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  // Enables numeric character references such as &#228;.
  htmlEntities: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  transformTagName: (name) => CII_NAMES_BY_ZUGFERD_1_NAME.get(name) ?? name,
});

function decodeXml(content: Uint8Array): string {
  const declaration = new TextDecoder().decode(content.subarray(0, 200));
  const encoding = /^<\?xml[^>]* encoding=["'](iso-8859-15?|windows-1252)["']/i.exec(declaration)?.[1];
  return new TextDecoder(encoding).decode(content).trimStart();
}

/** Refuses a DOCTYPE, which no e-invoice needs, so that no entity can be declared or resolved. */
export function parseXmlDocument(content: Uint8Array): XmlElement {
  const xml = decodeXml(content);
  if (xml.includes('<!DOCTYPE')) {
    throw new UnreadableReceiptError('not_an_invoice', 'XML document must not contain a DOCTYPE declaration');
  }
  try {
    return parser.parse(xml, true) as XmlElement;
  } catch (error) {
    throw new UnreadableReceiptError('corrupt', 'XML document is not well-formed', { cause: error });
  }
}

function getChildren(parent: XmlElement, name: string): XmlElement[] {
  const children = parent[name];
  return Array.isArray(children) ? children : [];
}

/** path is a list of local names separated by slashes; `|` separates alternative names of one step. */
export function selectElements(element: XmlElement, path: string): XmlElement[] {
  let elements = [element];
  for (const step of path.split('/')) {
    elements = elements.flatMap((parent) => step.split('|').flatMap((name) => getChildren(parent, name)));
  }
  return elements;
}

export function selectTexts(element: XmlElement, path: string): string[] {
  return selectElements(element, path)
    .map((child) => child[TEXT_KEY])
    .filter((text) => typeof text === 'string')
    .map((text) =>
      text
        .slice(0, MAX_TEXT_LENGTH)
        .toWellFormed()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .filter((text) => text !== '');
}

export function selectText(element: XmlElement, path: string): string | null {
  return selectTexts(element, path)[0] ?? null;
}
