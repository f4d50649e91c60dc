import type { NotificationTarget } from './schemas/notifications.ts';

export const APP_SCHEME = 'corporatecard';

/** Opens the phone app without a target. */
export const APP_URL = `${APP_SCHEME}://`;
export const MISSING_RECEIPTS_URL = `${APP_URL}missing-receipts`;

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
// Mail clients can append a slash, a query or a fragment.
const DEEP_LINK_PATTERN = new RegExp(`^${APP_URL}([a-z-]+)(?:/(${UUID_PATTERN}))?/?(?:[?#].*)?$`);

/** Returns the screen that `url` points to, or null if `url` is not a known deep link. */
export function parseDeepLink(url: string): NotificationTarget | null {
  const [, resource, id] = DEEP_LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  if (resource === 'transactions' && id) return { type: 'transaction', transactionId: id };
  if (resource === 'cards' && id) return { type: 'card', cardId: id };
  if (resource === 'requests' && id) return { type: 'request', requestId: id };
  if (resource === 'missing-receipts') return { type: 'missing_receipts' };
  if (resource === 'inbox') return { type: 'inbox' };
  return null;
}
