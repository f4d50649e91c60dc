import { randomUUID } from 'node:crypto';
import { createTestPurchase } from '../../support/fixtures.ts';

export const cases = {
  'PUT /lost-receipt-declarations/:id': {
    createRequest: ({ transaction }) => ({
      path: `/lost-receipt-declarations/${randomUUID()}`,
      body: { transactionId: transaction.id, description: 'Parking', payeeAddress: 'Kiel', reason: 'lost' },
    }),
  },
  'PUT /business-meal-records/:id': {
    createRequest: async (victim) => ({
      path: `/business-meal-records/${randomUUID()}`,
      body: {
        transactionId: (await createTestPurchase(victim, victim.card, { mcc: '5812' })).id,
        occasion: 'Contract renewal',
        restaurantAddress: 'Kiel',
        attendees: ['Jonas Weber'],
        tipMinor: 0,
        tipMethod: 'card',
      },
    }),
  },
};
