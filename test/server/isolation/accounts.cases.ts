const PUSH_TOKEN = { platform: 'ios', token: 'a1b2c3' };

function createCallerCase(path, body?) {
  return { isScopedToCaller: true, createRequest: () => ({ path, body }) };
}

export const cases = {
  'POST /auth/login': { isPublic: 'Requires the password' },
  'POST /auth/verify': { isPublic: 'Requires the emailed code' },
  'POST /auth/refresh': { isPublic: 'Requires a refresh token' },
  'POST /auth/logout': { isPublic: 'Requires a refresh token' },
  'GET /me': createCallerCase('/me'),
  'PATCH /me': createCallerCase('/me', { locale: 'de' }),
  'POST /me/password': {
    isScopedToCaller: true,
    createRequest: ({ holder }) => ({
      path: '/me/password',
      body: { currentPassword: holder.password, newPassword: 'another long password' },
    }),
  },
  'POST /me/password/verify': createCallerCase('/me/password/verify', { password: 'wrong password' }),
  'GET /devices': {
    isScopedToCaller: true,
    createRequest: ({ holder }) => ({ path: '/devices', secrets: [holder.actor.sessionId] }),
  },
  'DELETE /devices/:id': { createRequest: ({ holder }) => ({ path: `/devices/${holder.actor.sessionId}` }) },
  'POST /devices/secret': createCallerCase('/devices/secret', { enrollmentToken: 'unknown' }),
  'PUT /devices/push-token': createCallerCase('/devices/push-token', PUSH_TOKEN),
  'DELETE /devices/push-token': createCallerCase('/devices/push-token'),
  'GET /cashback': {
    isScopedToCaller: true,
    createRequest: ({ transaction }) => ({
      path: '/cashback',
      secrets: [`"amountMinor":${transaction.cashbackMinor}`],
    }),
  },
  'GET /perks': createCallerCase('/perks'),
};
