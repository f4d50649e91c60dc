import { getForwardingAddress } from '../../support/inbound-email.ts';

export const cases = {
  'GET /me/forwarding-address': {
    isScopedToCaller: true,
    createRequest: async ({ holder }) => ({
      path: '/me/forwarding-address',
      secrets: [await getForwardingAddress(holder)],
    }),
  },
  'POST /me/forwarding-address/replace': {
    isScopedToCaller: true,
    createRequest: async ({ holder }) => ({
      path: '/me/forwarding-address/replace',
      secrets: [await getForwardingAddress(holder)],
    }),
  },
};
