import type { InboxItem } from '@corporate-card/core/schemas/inbox';

/** Refines `unmatched`. A suggestion whose only signal is the date does not count as `suggested`. */
export function getDisplayState({ state, suggestions, fields }: InboxItem): InboxItem['state'] | 'suggested' {
  if (state !== 'unmatched') return state;
  if (suggestions.some(({ signals }) => signals.some((signal) => signal !== 'date'))) return 'suggested';
  return fields?.totalMinor === null ? 'unreadable' : 'unmatched';
}
