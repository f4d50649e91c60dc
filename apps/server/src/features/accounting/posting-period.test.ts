import { expect, test } from 'vitest';
import { getMonthStart } from './posting-period.ts';

test.each([
  { month: '2027-03', timeZone: 'Europe/Berlin', expected: '2027-02-28T23:00:00Z' },
  { month: '2027-04', timeZone: 'Europe/Berlin', expected: '2027-03-31T22:00:00Z' },
  { month: '2027-01', timeZone: 'America/Los_Angeles', expected: '2027-01-01T08:00:00Z' },
  { month: '2027-01', timeZone: 'Asia/Katmandu', expected: '2026-12-31T18:15:00Z' },
  { month: '2027-01', timeZone: 'Pacific/Kiritimati', expected: '2026-12-31T10:00:00Z' },
])('$month starts at $expected in $timeZone', ({ month, timeZone, expected }) => {
  expect(getMonthStart(month, timeZone)).toEqual(new Date(expected));
});
