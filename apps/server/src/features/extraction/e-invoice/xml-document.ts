import { parseXml, XmlElement, type XmlDocument } from '@rgrove/parse-xml';
import { UnreadableReceiptError } from '../extracted-receipt.ts';

export type XmlParent = XmlDocument | XmlElement;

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

function decodeXml(content: Uint8Array): string {
  const declaration = new TextDecoder().decode(content.subarray(0, 200));
  const encoding = /^<\?xml[^>]* encoding=["'](iso-8859-15?|windows-1252)["']/i.exec(declaration)?.[1];
  return new TextDecoder(encoding).decode(content).trimStart();
}

/** The parser resolves no entities. A DOCTYPE, which no e-invoice needs, is rejected with its own message. */
export function parseXmlDocument(content: Uint8Array): XmlDocument {
  const xml = decodeXml(content);
  if (xml.includes('<!DOCTYPE')) {
    throw new UnreadableReceiptError('not_an_invoice', 'XML document must not contain a DOCTYPE declaration');
  }
  try {
    return parseXml(xml);
  } catch (cause) {
    const [description] = String(cause).split('\n');
    throw new UnreadableReceiptError('corrupt', `XML document is not well-formed: ${description}`, { cause });
  }
}

function getLocalName({ name }: XmlElement): string {
  const localName = name.slice(name.indexOf(':') + 1);
  return CII_NAMES_BY_ZUGFERD_1_NAME.get(localName) ?? localName;
}

function getChildren(parent: XmlParent, name: string): XmlElement[] {
  return parent.children
    .filter((child) => child instanceof XmlElement)
    .filter((child) => getLocalName(child) === name);
}

/** path is a list of local names separated by slashes; `|` separates alternative names of one step. */
export function selectElements(parent: XmlParent, path: string): XmlElement[] {
  const [step = '', ...laterSteps] = path.split('/');
  const children = step.split('|').flatMap((name) => getChildren(parent, name));
  return laterSteps.length === 0
    ? children
    : children.flatMap((child) => selectElements(child, laterSteps.join('/')));
}

export function selectTexts(parent: XmlParent, path: string): string[] {
  return selectElements(parent, path)
    .map(({ text }) =>
      text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .slice(0, MAX_TEXT_LENGTH)
        .toWellFormed(),
    )
    .filter((text) => text !== '');
}

export function selectText(parent: XmlParent, path: string): string | null {
  return selectTexts(parent, path)[0] ?? null;
}
