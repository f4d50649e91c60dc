function createEmployeeCase(suffix, body?) {
  return { createRequest: ({ holder }) => ({ path: `/employees/${holder.id}${suffix}`, body }) };
}

export const cases = {
  'GET /admin/overview': {
    isScopedToCaller: true,
    createRequest: ({ transaction }) => ({
      path: '/admin/overview',
      secrets: [`"spentMinor":${transaction.amountMinor}`],
    }),
  },
  'GET /employees': { isScopedToCaller: true, createRequest: () => ({ path: '/employees?search=lena' }) },
  'GET /employees/:id': createEmployeeCase(''),
  'PATCH /employees/:id': createEmployeeCase('', { status: 'disabled' }),
  'POST /employees/:id/reminders': createEmployeeCase('/reminders', {}),
  'POST /reminders': {
    isScopedToCaller: true,
    createRequest: () => ({ path: '/reminders', body: {}, secrets: ['"remindedCount":1'] }),
  },
};
