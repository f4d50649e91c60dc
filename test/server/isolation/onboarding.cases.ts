import { createUniqueEmail, inviteTestEmployee } from '../../support/onboarding.ts';

const REQUIRES_LINK = { isPublic: 'Requires the token of an emailed link' };
const REQUIRES_COOKIE = { isPublic: 'Acts on the session of the cookie' };

export const cases = {
  'POST /registrations': { isPublic: 'Returns no data' },
  'POST /registrations/preview': REQUIRES_LINK,
  'POST /registrations/confirm': REQUIRES_LINK,
  'POST /password-resets': { isPublic: 'Returns no data' },
  'POST /password-resets/preview': REQUIRES_LINK,
  'POST /password-resets/confirm': REQUIRES_LINK,
  'POST /invitations/preview': REQUIRES_LINK,
  'POST /invitations/accept': REQUIRES_LINK,
  'POST /auth/web/verify': { isPublic: 'Requires the emailed code' },
  'POST /auth/web/refresh': REQUIRES_COOKIE,
  'POST /auth/web/logout': REQUIRES_COOKIE,
  'POST /invitations': {
    isScopedToCaller: true,
    createRequest: () => ({ path: '/invitations', body: { invitees: [{ email: createUniqueEmail() }] } }),
  },
  'POST /invitations/:id/resend': {
    createRequest: async (victim) => ({
      path: `/invitations/${(await inviteTestEmployee(victim)).id}/resend`,
    }),
  },
  'DELETE /invitations/:id': {
    createRequest: async (victim) => ({ path: `/invitations/${(await inviteTestEmployee(victim)).id}` }),
  },
};
