import { expect, test } from 'vitest';
import { createAmountCell, formatCsv } from './format-csv.ts';

const BYTE_ORDER_MARK = '\ufeff';

test.each(['=1+1', '+49 40 123', '-2+3', '@SUM(A1)'])('keeps %s from being run as a formula', (text) => {
  expect(formatCsv([[text]], 'en').toString()).toBe(`${BYTE_ORDER_MARK}"'${text}"\r\n`);
});

test('writes a negative amount as a number', () => {
  expect(formatCsv([[createAmountCell(-30_05, 'EUR')]], 'en').toString()).toBe(
    `${BYTE_ORDER_MARK}-30.05\r\n`,
  );
});

test('uses a semicolon and a decimal comma in German', () => {
  const csv = formatCsv([['Büro', createAmountCell(1234_50, 'EUR')]], 'de');

  expect(csv.toString()).toBe(`${BYTE_ORDER_MARK}"Büro";1234,50\r\n`);
});

test('writes each amount with the decimals of its currency', () => {
  const csv = formatCsv([[createAmountCell(1500, 'JPY'), createAmountCell(1500, 'JOD')]], 'en');

  expect(csv.toString()).toBe(`${BYTE_ORDER_MARK}1500,1.500\r\n`);
});
