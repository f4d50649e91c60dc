/** The pages of the web app. They share an origin with the API, so none may equal an API path. */
export const WEB_PATHS = {
  home: '/',
  signIn: '/sign-in',
  register: '/register',
  confirmRegistration: '/confirm-registration',
  acceptInvitation: '/accept-invitation',
  resetPassword: '/reset-password',
  newPassword: '/new-password',
  monthEnd: '/month-end',
  exports: '/exports',
  statements: '/monthly-statements',
  team: '/team',
  accountingSetup: '/accounting-setup',
  xeroCallback: '/accounting-setup/xero',
} as const;
