import { expect, test } from 'vitest';
import { getNextExportDate } from './export-schedule.ts';

test.each([
  { schedule: 'daily', today: '2026-12-31', expected: '2027-01-01' },
  { schedule: 'weekly', today: '2027-01-10', expected: '2027-01-11' },
  { schedule: 'weekly', today: '2027-01-11', expected: '2027-01-18' },
  { schedule: 'monthly', today: '2027-01-04', expected: '2027-01-05' },
  { schedule: 'monthly', today: '2026-12-05', expected: '2027-01-05' },
  { schedule: 'manual', today: '2027-01-10', expected: null },
])('the $schedule export after $today is on $expected', ({ schedule, today, expected }) => {
  expect(getNextExportDate(schedule, today)).toBe(expected);
});
