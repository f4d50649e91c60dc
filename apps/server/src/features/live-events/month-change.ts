import { getCalendarMonth } from '@corporate-card/core/periods';
import type { EventStream } from './stream-registry.ts';

/**
 * Repeats `ready` on each stream whose company is in another month at `now` than at `previousCheckTime`.
 * Limits and spend renew without a write, so no other event makes an open app refetch them.
 */
export function announceMonthChange(streams: EventStream[], previousCheckTime: Date, now: Date): void {
  for (const [timeZone, zoneStreams] of Map.groupBy(streams, ({ actor }) => actor.timeZone)) {
    if (getCalendarMonth(previousCheckTime, timeZone) === getCalendarMonth(now, timeZone)) continue;
    for (const stream of zoneStreams) stream.sendEvent({ type: 'ready' });
  }
}
