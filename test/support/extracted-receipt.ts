/** The OCR result of a till receipt. */
export function createExtractedReceipt(fields = {}) {
  return {
    source: 'ocr',
    documentType: 'till_receipt',
    totalMinor: 46_00,
    alternativeTotalsMinor: [],
    currency: 'EUR',
    date: '2026-03-12',
    alternativeDates: [],
    isDateConfirmed: true,
    time: '12:40',
    merchantName: 'Trattoria Luna',
    vatLines: [],
    documentId: null,
    searchText: 'trattoria luna hafenweg hamburg summe',
    ...fields,
  };
}
