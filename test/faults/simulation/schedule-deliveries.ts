import { pickDelay, SLOT_MS, START_MS } from './generate-payments.ts';

export function getSlotTime(slot) {
  return new Date(START_MS + slot * SLOT_MS);
}

function createActivity(card, slot, merchantName = 'Hotel Alsterblick') {
  return {
    issuerCardId: card.issuerCardId,
    merchant: { name: merchantName, mcc: '7011' },
    occurredAt: getSlotTime(slot),
  };
}

/** Returns `{ slot, deliver }` for each event of the payment. Events are delayed, and one in five repeats. */
export function scheduleDeliveries(random, handlers, payment) {
  const { reference: authorizationRef, requests, card } = payment;
  const activity = { ...createActivity(card, payment.slot), authorizationRef };
  const deliveries = [];

  function addDelivery(slot, deliver) {
    deliveries.push({ slot, deliver });
    if (random.nextBoolean(0.2))
      deliveries.push({ slot: slot + random.pickItem([0, pickDelay(random)]), deliver });
    return slot;
  }

  function addAuthorizationEvent(slot, requestCount, state) {
    addDelivery(slot + pickDelay(random), () =>
      handlers.onPaymentEvent({
        ...activity,
        ...state,
        type: 'authorization',
        requests: requests.slice(0, requestCount),
      }),
    );
  }

  for (const [requestIndex, request] of requests.entries()) {
    const slot = payment.slot + requestIndex;
    if (!payment.isDecidedByIssuer) {
      addDelivery(slot, async () => {
        request.declineReason = (
          await handlers.onAuthorization({ ...activity, ...request, requestIndex })
        ).declineReason;
      });
    }
    addAuthorizationEvent(slot, requestIndex + 1, { reversedMinor: 0, isClosed: false });
  }
  if (requests.length > 0) {
    const { reversedMinor, isClosed } = payment;
    addAuthorizationEvent(payment.slot + requests.length, requests.length, { reversedMinor, isClosed });
  }

  for (const settlement of [...payment.captures, ...payment.refunds]) {
    const { type, issuerRef, amountMinor } = settlement;
    const event = {
      ...createActivity(settlement.card, settlement.slot, settlement.merchantName),
      type,
      issuerRef,
      amountMinor,
      original: null,
      authorizationRef: issuerRef === authorizationRef ? null : authorizationRef,
      isFinal: payment.isClosed && settlement === payment.captures.at(-1),
    };
    settlement.postedSlot = addDelivery(settlement.slot + pickDelay(random), () =>
      handlers.onPaymentEvent(event),
    );
  }
  return deliveries;
}
