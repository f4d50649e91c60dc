import { createReceiptImage, storeInboxReceipt } from '../../support/generated-receipts.ts';

function storeVictimReceipt({ server, holder }) {
  return storeInboxReceipt(server, holder, createReceiptImage([]));
}

export const cases = {
  'GET /inbox': {
    isScopedToCaller: true,
    createRequest: async (victim) => ({ path: '/inbox', secrets: [await storeVictimReceipt(victim)] }),
  },
  'GET /inbox/summary': {
    isScopedToCaller: true,
    createRequest: async (victim) => {
      await storeVictimReceipt(victim);
      return { path: '/inbox/summary', secrets: ['"itemCount":1'] };
    },
  },
  'GET /inbox/:id': {
    createRequest: async (victim) => ({ path: `/inbox/${await storeVictimReceipt(victim)}` }),
  },
  'PUT /inbox/:id/transaction': {
    createRequest: async (victim) => ({
      path: `/inbox/${await storeVictimReceipt(victim)}/transaction`,
      body: { transactionId: victim.transaction.id },
    }),
  },
  'DELETE /inbox/:id/transaction': {
    createRequest: async (victim) => ({ path: `/inbox/${await storeVictimReceipt(victim)}/transaction` }),
  },
};
