export const SLOT_MS = 30 * 60_000;
export const START_MS = Date.parse('2026-10-20T00:00:00Z');
const END_MS = Date.parse('2027-04-10T00:00:00Z');
const SLOTS_PER_DAY = 48;

// Month ends, and the daylight-saving changes of Europe and the United States.
const BOUNDARY_DATES = [
  '2026-10-25',
  '2026-11-01',
  '2026-12-01',
  '2027-01-01',
  '2027-02-01',
  '2027-03-01',
  '2027-03-14',
  '2027-03-28',
  '2027-04-01',
];

function pickSlot(random) {
  if (random.nextBoolean(0.5)) return random.nextInteger(0, (END_MS - START_MS) / SLOT_MS);
  return (Date.parse(random.pickItem(BOUNDARY_DATES)) - START_MS) / SLOT_MS + random.nextInteger(-12, 14);
}

export function pickDelay(random) {
  return random.nextInteger(1, random.pickItem([2, SLOTS_PER_DAY, 10 * SLOTS_PER_DAY]));
}

/**
 * What really happened to one payment, in the issuer's order. Times are slot indexes.
 * `isDecidedByIssuer` payments send no request, so any of their events can arrive first.
 */
export function generatePayment(random, cards, index) {
  const card = random.pickItem(cards);
  const slot = pickSlot(random);
  const amountMinor = random.nextInteger(1, 300_00);
  const requestCount = random.pickItem([0, 1, 1, 1, 1, 1, 1, 2, 3]);
  const captureCount = requestCount === 0 ? 1 : random.pickItem([0, 1, 1, 1, 1, 2, 3]);
  const firstSettlementSlot = slot + requestCount;

  function generateSettlement(type, settlementIndex, isOwnCard) {
    const fraction = random.pickItem([1, 1, 0.5, 0.5, 0.3, 1.15]);
    return {
      type,
      issuerRef: `ipi_${index}_${type}_${settlementIndex}`,
      amountMinor: Math.ceil(amountMinor * fraction),
      slot: firstSettlementSlot + pickDelay(random),
      card: isOwnCard ? card : random.pickItem(cards.filter(({ companyId }) => companyId === card.companyId)),
      merchantName: type === 'refund' && random.nextBoolean(0.1) ? 'Another Merchant' : 'Hotel Alsterblick',
    };
  }

  const captures = Array.from({ length: captureCount }, (_, captureIndex) =>
    generateSettlement('capture', captureIndex, true),
  );
  const refunds = Array.from({ length: random.pickItem([0, 0, 0, 0, 1, 2, 3]) }, (_, refundIndex) =>
    generateSettlement('refund', refundIndex, random.nextBoolean(0.9)),
  );
  return {
    // Refunds name a capture without an authorization by the capture's own reference.
    reference: requestCount === 0 ? captures[0].issuerRef : `iauth_${index}`,
    card,
    slot,
    isDecidedByIssuer: random.nextBoolean(0.25),
    // The run fills in each declineReason.
    requests: Array.from({ length: requestCount }, (_, requestIndex) => ({
      amountMinor: requestIndex === 0 ? amountMinor : random.nextInteger(1, 100_00),
      original: null,
      declineReason: null,
    })),
    reversedMinor: random.nextBoolean(0.15) ? random.nextInteger(1, amountMinor) : 0,
    isClosed: random.nextBoolean(0.8),
    captures,
    refunds,
  };
}
