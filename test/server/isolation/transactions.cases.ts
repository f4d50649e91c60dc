import { openEventStream } from '../../support/event-stream.ts';

async function readEventsDuringPayment({ server, card, holder }, intruder) {
  const [intruderStream, holderStream] = await Promise.all([
    openEventStream(server, intruder),
    openEventStream(server, holder),
  ]);
  await server.issuer.simulateAuthorization(card, { amountMinor: 5_00 });
  await holderStream.waitForEvent(
    (event) => event.type === 'transaction' && event.transaction.amountMinor === 5_00,
  );

  // Events are delivered in order, so this one follows any that the intruder received for the payment.
  const { companyId, userId } = intruder.actor;
  server.context.liveEvents.publishChange({
    type: 'invalidation',
    topic: 'profile',
    audience: 'user',
    companyId,
    userId,
  });
  await intruderStream.waitForEvent((event) => event.type === 'invalidation');
  return { status: 200, body: intruderStream.events };
}

export const cases = {
  'GET /transactions': {
    isScopedToCaller: true,
    createRequest: () => ({ path: '/transactions?scope=company' }),
  },
  'GET /transactions/summary': {
    isScopedToCaller: true,
    createRequest: () => ({ path: '/transactions/summary', secrets: ['"missingReceiptCount":1'] }),
  },
  'GET /events': {
    isScopedToCaller: true,
    createRequest: (victim) => ({ readResponse: (intruder) => readEventsDuringPayment(victim, intruder) }),
  },
};
