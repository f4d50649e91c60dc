import { randomUUID } from 'node:crypto';
import { createTestCard, enrollTestDevice } from '../../support/fixtures.ts';

function createCardCase(suffix, body?) {
  return { createRequest: ({ card }) => ({ path: `/cards/${card.id}${suffix}`, body }) };
}

export const cases = {
  'GET /cards': { isScopedToCaller: true, createRequest: () => ({ path: '/cards?scope=company' }) },
  'GET /issuer/status': { isScopedToCaller: true, createRequest: () => ({ path: '/issuer/status' }) },
  'POST /cards': {
    createRequest: ({ holder }) => ({
      path: '/cards',
      body: {
        id: randomUUID(),
        holderId: holder.id,
        type: 'virtual',
        nameOnCard: 'Lena',
        monthlyLimitMinor: 500_00,
      },
    }),
  },
  'GET /cards/:id': createCardCase(''),
  'PATCH /cards/:id': { ...createCardCase('', { monthlyLimitMinor: 500_00 }), isAdminOwned: true },
  'GET /cards/:id/history': createCardCase('/history'),
  'POST /cards/:id/lock': createCardCase('/lock', {}),
  'POST /cards/:id/unlock': createCardCase('/unlock', {}),
  'POST /cards/:id/terminate': createCardCase('/terminate', { reason: 'lost' }),
  'POST /cards/:id/wallet': createCardCase('/wallet', { wallet: 'apple_pay', sdkApiVersion: '2020-08-27' }),
  'POST /cards/:id/replacement': {
    async createRequest({ card, holder }) {
      await holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' });
      return { path: `/cards/${card.id}/replacement`, body: {} };
    },
  },
  'POST /cards/:id/activate': {
    async createRequest(victim) {
      const card = await createTestCard(victim, { type: 'physical' });
      return { path: `/cards/${card.id}/activate`, body: { last4: card.last4 } };
    },
  },
  'POST /cards/:id/details': {
    createRequest: async ({ card, holder }) => ({
      path: `/cards/${card.id}/details`,
      body: { deviceSecret: await enrollTestDevice(holder) },
    }),
  },
  'POST /cards/:id/pin': {
    async createRequest(victim) {
      const card = await createTestCard(victim, { type: 'physical' });
      await victim.holder.post(`/cards/${card.id}/activate`, { last4: card.last4 });
      return {
        path: `/cards/${card.id}/pin`,
        body: { deviceSecret: await enrollTestDevice(victim.holder), pin: '4927' },
      };
    },
  },
};
