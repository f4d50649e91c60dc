const CII_AGREEMENT = 'SupplyChainTradeTransaction/ApplicableHeaderTradeAgreement';
const CII_SETTLEMENT = 'SupplyChainTradeTransaction/ApplicableHeaderTradeSettlement';
const CII_TOTALS = `${CII_SETTLEMENT}/SpecifiedTradeSettlementHeaderMonetarySummation|SpecifiedTradeSettlementMonetarySummation`;

const UBL_SYNTAX = {
  root: 'Invoice|CreditNote',
  number: 'ID',
  typeCode: 'InvoiceTypeCode|CreditNoteTypeCode',
  issueDate: 'IssueDate',
  dueDate: 'DueDate',
  currency: 'DocumentCurrencyCode',
  notes: 'Note',
  paymentTerms: 'PaymentTerms/Note',
  iban: 'PaymentMeans/PayeeFinancialAccount/ID',
  netTotal: 'LegalMonetaryTotal/TaxExclusiveAmount',
  grossTotal: 'LegalMonetaryTotal/TaxInclusiveAmount',
  amountDue: 'LegalMonetaryTotal/PayableAmount',
  seller: 'AccountingSupplierParty/Party',
  buyer: 'AccountingCustomerParty/Party',
  party: {
    name: 'PartyLegalEntity/RegistrationName',
    tradingName: 'PartyName/Name',
    street: 'PostalAddress/StreetName|AdditionalStreetName',
    city: 'PostalAddress/PostalZone|CityName',
    country: 'PostalAddress/Country/IdentificationCode',
    taxIds: 'PartyTaxScheme/CompanyID',
  },
  lines: 'InvoiceLine|CreditNoteLine',
  line: {
    name: 'Item/Name',
    quantity: 'InvoicedQuantity|CreditedQuantity',
    rate: 'Item/ClassifiedTaxCategory/Percent',
    net: 'LineExtensionAmount',
  },
  taxes: 'TaxTotal/TaxSubtotal',
  tax: {
    rate: 'TaxCategory/Percent',
    net: 'TaxableAmount',
    tax: 'TaxAmount',
    exemptionReason: 'TaxCategory/TaxExemptionReason',
  },
};

/** Where a syntax of EN 16931 keeps each field, as paths for selectElements. */
export type InvoiceSyntax = typeof UBL_SYNTAX;

const CII_SYNTAX: InvoiceSyntax = {
  root: 'CrossIndustryInvoice',
  number: 'ExchangedDocument/ID',
  typeCode: 'ExchangedDocument/TypeCode',
  issueDate: 'ExchangedDocument/IssueDateTime/DateTimeString',
  dueDate: `${CII_SETTLEMENT}/SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString`,
  currency: `${CII_SETTLEMENT}/InvoiceCurrencyCode`,
  notes: 'ExchangedDocument/IncludedNote/Content',
  paymentTerms: `${CII_SETTLEMENT}/SpecifiedTradePaymentTerms/Description`,
  iban: `${CII_SETTLEMENT}/SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount/IBANID`,
  netTotal: `${CII_TOTALS}/TaxBasisTotalAmount`,
  grossTotal: `${CII_TOTALS}/GrandTotalAmount`,
  amountDue: `${CII_TOTALS}/DuePayableAmount`,
  seller: `${CII_AGREEMENT}/SellerTradeParty`,
  buyer: `${CII_AGREEMENT}/BuyerTradeParty`,
  party: {
    name: 'Name',
    tradingName: 'SpecifiedLegalOrganization/TradingBusinessName',
    street: 'PostalTradeAddress/LineOne|LineTwo',
    city: 'PostalTradeAddress/PostcodeCode|CityName',
    country: 'PostalTradeAddress/CountryID',
    taxIds: 'SpecifiedTaxRegistration/ID',
  },
  lines: 'SupplyChainTradeTransaction/IncludedSupplyChainTradeLineItem',
  line: {
    name: 'SpecifiedTradeProduct/Name',
    quantity: 'SpecifiedLineTradeDelivery/BilledQuantity',
    rate: 'SpecifiedLineTradeSettlement/ApplicableTradeTax/RateApplicablePercent',
    net: 'SpecifiedLineTradeSettlement/SpecifiedTradeSettlementLineMonetarySummation|SpecifiedTradeSettlementMonetarySummation/LineTotalAmount',
  },
  taxes: `${CII_SETTLEMENT}/ApplicableTradeTax`,
  tax: {
    rate: 'RateApplicablePercent',
    net: 'BasisAmount',
    tax: 'CalculatedAmount',
    exemptionReason: 'ExemptionReason',
  },
};

export const INVOICE_SYNTAXES = [UBL_SYNTAX, CII_SYNTAX];
