import { getCalendarDate } from '@corporate-card/core/periods';
import { z } from 'zod';
import type { VatLine } from './extracted-receipt.ts';

export interface FiscalCode {
  totalMinor: number;
  date: string;
  /** Local time of day as HH:MM. */
  time: string;
  /** Empty unless every amount has a known rate. */
  vatLines: VatLine[];
  signature: string;
}

const GERMAN_TIME_ZONE = 'Europe/Berlin';
const germanTimeFormat = new Intl.DateTimeFormat('en-GB', { timeZone: GERMAN_TIME_ZONE, timeStyle: 'short' });

// DSFinV-K, appendix I: V0;till;process type;process data;number;counter;start;end;algorithm;time format;signature;key
const TSE_PATTERN =
  /^V0;[^;]*;Kassenbeleg-V1;Beleg\^(?<amounts>(?:-?\d{1,9}\.\d{2}_){4}-?\d{1,9}\.\d{2})\^[^;]*;[^;]*;[^;]*;[^;]*;(?<end>[^;]+);[^;]*;[^;]*;(?<signature>[\w+/=-]*)/;
// RKSV, annex 1: _algorithm_till_number_time_five amounts_counter_certificate_previous signature_signature
const RKSV_PATTERN =
  /^_R1-AT\d+_.+_(?<date>\d{4}-\d{2}-\d{2})T(?<time>\d{2}:\d{2}):\d{2}_(?<amounts>(?:-?[\d.]{1,11},\d{2}_){5}).*_(?<signature>[\w+/=-]+)$/;

/** The codes name classes of rates. null is a class with several possible rates. */
type ClassRates = (number | null)[];
const AUSTRIAN_RATES: ClassRates = [20_00, 10_00, 13_00, 0, null];

function getGermanRates(date: string): ClassRates {
  const hasTemporaryRates = date >= '2020-07-01' && date <= '2020-12-31';
  return hasTemporaryRates ? [16_00, 5_00, null, null, 0] : [19_00, 7_00, null, null, 0];
}

function parseGrossAmounts(text: string, rates: ClassRates): Pick<FiscalCode, 'totalMinor' | 'vatLines'> {
  const amounts = text.split('_').map((amount) => Number(amount.replace(/[.,]/g, '')));
  const totalMinor = amounts.reduce((sum, amount) => sum + amount, 0);
  const vatLines = rates.flatMap((rateBasisPoints, index) => {
    const grossMinor = Math.sign(totalMinor) * (amounts[index] ?? 0);
    return rateBasisPoints !== null && grossMinor > 0 ? { rateBasisPoints, grossMinor } : [];
  });
  const isComplete = vatLines.reduce((sum, line) => sum + line.grossMinor, 0) === Math.abs(totalMinor);
  return { totalMinor, vatLines: isComplete ? vatLines : [] };
}

function parseTseCode(text: string): FiscalCode | null {
  const { amounts, end = '', signature = '' } = TSE_PATTERN.exec(text)?.groups ?? {};
  const endedAt = new Date(/(Z|[+-]\d{2}:?\d{2})$/.test(end) ? end : `${end}Z`);
  if (!amounts || Number.isNaN(endedAt.getTime())) return null;
  const date = getCalendarDate(endedAt, GERMAN_TIME_ZONE);
  return {
    ...parseGrossAmounts(amounts, getGermanRates(date)),
    date,
    time: germanTimeFormat.format(endedAt),
    signature,
  };
}

function parseRksvCode(text: string): FiscalCode | null {
  const { amounts, date = '', time = '', signature = '' } = RKSV_PATTERN.exec(text)?.groups ?? {};
  if (!amounts) return null;
  return { ...parseGrossAmounts(amounts, AUSTRIAN_RATES), date, time, signature };
}

/** Reads the text of a German TSE or an Austrian RKSV QR code. Amounts are in EUR. The signature is not verified. */
export function parseFiscalCode(text: string): FiscalCode | null {
  const code = parseTseCode(text) ?? parseRksvCode(text);
  return code && code.totalMinor !== 0 && z.iso.date().safeParse(code.date).success ? code : null;
}
