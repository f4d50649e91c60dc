/** Every `code` that the API returns, with its HTTP status. */
export const ERROR_STATUSES = {
  // General
  validation_failed: 400,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Sign-in and sessions
  unauthenticated: 401,
  account_not_found: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  code_expired: 401,
  invalid_refresh_token: 401,
  account_disabled: 403,
  account_not_activated: 403,
  wrong_password: 403,
  invalid_device_secret: 403,
  invalid_enrollment_token: 403,
  email_unavailable: 503,

  // Companies and employees
  company_not_approved: 409,
  email_taken: 409,
  last_admin: 409,
  invitation_pending: 409,
  no_missing_receipts: 409,
  already_reminded: 429,

  // Requests
  request_already_open: 409,
  request_closed: 409,
  limit_not_higher: 422,
  request_quota_reached: 429,
  link_invalid: 410,
  phone_number_invalid: 422,

  // Cards
  admin_lock: 403,
  last4_mismatch: 422,
  holder_not_active: 409,
  card_terminated: 409,
  card_not_activated: 409,
  card_not_terminated: 409,
  card_not_virtual: 409,
  card_not_physical: 409,
  issuer_rejected: 422,
  issuer_unavailable: 503,

  // Receipts and comments
  transaction_exported: 409,
  receipt_limit_reached: 409,
  file_too_large: 413,
  file_type_unsupported: 415,
  file_corrupt: 422,
  file_password_protected: 422,
  image_too_large: 422,
  too_many_pages: 422,

  // Accounting
  accounting_not_configured: 409,
  datev_requires_eur: 422,
  account_invalid: 422,
  vat_sum_mismatch: 422,
  nothing_to_export: 409,
  xero_not_connected: 409,
  xero_authorization_invalid: 422,
  xero_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The codes that name a defect of an uploaded file. The same file always fails in the same way. */
export const FILE_ERROR_CODES = [
  'file_too_large',
  'file_type_unsupported',
  'file_corrupt',
  'file_password_protected',
  'image_too_large',
  'too_many_pages',
] as const satisfies ErrorCode[];
