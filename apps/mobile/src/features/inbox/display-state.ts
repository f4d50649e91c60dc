import type { InboxItem } from '@corporate-card/core/schemas/inbox';

/** Refines `unmatched`. A suggestion that shares only its date with the receipt is not worth announcing. */
export function getDisplayState({ state, suggestions, fields }: InboxItem): InboxItem['state'] | 'suggested' {
  if (state !== 'unmatched') return state;
  if (suggestions.some(({ signals }) => signals.some((signal) => signal !== 'date'))) return 'suggested';
  return fields?.totalMinor === null ? 'unreadable' : 'unmatched';
}
