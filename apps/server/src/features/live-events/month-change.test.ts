import { expect, test, vi } from 'vitest';
import { announceMonthChange } from './month-change.ts';

const BEFORE_BERLIN_MIDNIGHT = new Date('2027-01-31T22:59:45Z');
const AFTER_BERLIN_MIDNIGHT = new Date('2027-01-31T23:00:15Z');

function createStream(timeZone) {
  return { actor: { timeZone }, sendEvent: vi.fn() };
}

test("a stream receives `ready` when its company's month changes", () => {
  const stream = createStream('Europe/Berlin');

  announceMonthChange([stream], BEFORE_BERLIN_MIDNIGHT, AFTER_BERLIN_MIDNIGHT);

  expect(stream.sendEvent).toHaveBeenCalledExactlyOnceWith({ type: 'ready' });
});

test('a stream receives nothing when the month changes in another time zone', () => {
  const stream = createStream('Europe/London');

  announceMonthChange([stream], BEFORE_BERLIN_MIDNIGHT, AFTER_BERLIN_MIDNIGHT);

  expect(stream.sendEvent).not.toHaveBeenCalled();
});
