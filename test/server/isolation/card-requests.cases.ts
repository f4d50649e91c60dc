import { randomUUID } from 'node:crypto';

function createRequestBody(card) {
  return { id: randomUUID(), kind: 'higher_limit', cardId: card.id, requestedLimitMinor: 20_000_00 };
}

function createOpenRequestCase(suffix, body?) {
  return {
    async createRequest({ holder, card }) {
      const response = await holder.post('/requests', createRequestBody(card));
      return { path: `/requests/${response.body.id}${suffix}`, body };
    },
  };
}

export const cases = {
  'GET /requests': {
    isScopedToCaller: true,
    async createRequest({ holder, card }) {
      const response = await holder.post('/requests', createRequestBody(card));
      return { path: '/requests?scope=company', secrets: [response.body.id] };
    },
  },
  'POST /requests': { createRequest: ({ card }) => ({ path: '/requests', body: createRequestBody(card) }) },
  'GET /requests/:id': createOpenRequestCase(''),
  'POST /requests/:id/withdraw': createOpenRequestCase('/withdraw', {}),
  'POST /requests/:id/approve': createOpenRequestCase('/approve', { duration: 'permanent' }),
  'POST /requests/:id/reject': createOpenRequestCase('/reject', {}),
};
