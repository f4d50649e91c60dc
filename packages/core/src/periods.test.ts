import { expect, test } from 'vitest';
import { addMonths, getCalendarDate, getLastDateOfMonth } from './periods.ts';

test.each([
  { instant: '2027-01-14T23:30:00Z', timeZone: 'Asia/Tokyo', expected: '2027-01-15' },
  { instant: '2027-01-31T22:59:59Z', timeZone: 'Europe/Berlin', expected: '2027-01-31' },
  { instant: '2027-03-31T22:00:00Z', timeZone: 'Europe/Berlin', expected: '2027-04-01' },
  { instant: '2027-01-01T03:00:00Z', timeZone: 'America/New_York', expected: '2026-12-31' },
])('$instant is $expected in $timeZone', ({ instant, timeZone, expected }) => {
  expect(getCalendarDate(new Date(instant), timeZone)).toBe(expected);
});

test('addMonths crosses the year in both directions', () => {
  expect([addMonths('2026-12', 1), addMonths('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
});

test('February of a leap year ends on the 29th', () => {
  expect(getLastDateOfMonth('2028-02')).toBe('2028-02-29');
});

test('changes the date between the last millisecond of a day and the first of the next', () => {
  const instants = ['2027-01-31T18:14:59.999Z', '2027-01-31T18:15:00.000Z'];

  const dates = instants.map((instant) => getCalendarDate(new Date(instant), 'Asia/Kathmandu'));

  expect(dates).toEqual(['2027-01-31', '2027-02-01']);
});
