/** Each kind has a toggle in the user's settings and an Android notification channel with the same id. */
export const NOTIFICATION_KINDS = ['payments', 'declines', 'receipts', 'requests', 'cards'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The id of the notification category that has the "Add receipt" action. */
export const ADD_RECEIPT_CATEGORY_ID = 'addReceipt';
