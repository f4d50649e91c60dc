import { expect, test } from 'vitest';
import { parseFiscalCode } from './fiscal-code.ts';

function createTseCode({ amounts = '11.90_5.35_0.00_0.00_0.00', end = '2026-03-12T11:40:00.000Z' } = {}) {
  return `V0;till-1;Kassenbeleg-V1;Beleg^${amounts}^17.25:Unbar;18;112;${end};${end};ecdsa-plain-SHA256;unixTime;c2ln;a2V5`;
}

test('reads a German TSE code', () => {
  expect(parseFiscalCode(createTseCode())).toEqual({
    totalMinor: 17_25,
    date: '2026-03-12',
    time: '12:40',
    vatLines: [
      { rateBasisPoints: 19_00, grossMinor: 11_90 },
      { rateBasisPoints: 7_00, grossMinor: 5_35 },
    ],
    signature: 'c2ln',
  });
});

test('dates a TSE code in German time', () => {
  expect(parseFiscalCode(createTseCode({ end: '2026-07-01T22:30:00.000Z' })).date).toBe('2026-07-02');
});

test('omits the VAT lines if an amount has no known rate', () => {
  const code = parseFiscalCode(createTseCode({ amounts: '11.90_0.00_5.00_0.00_0.00' }));

  expect(code).toMatchObject({ totalMinor: 16_90, vatLines: [] });
});

test('reads a refund as a negative total', () => {
  expect(parseFiscalCode(createTseCode({ amounts: '-11.90_0.00_0.00_0.00_0.00' })).totalMinor).toBe(-11_90);
});

test('reads an Austrian RKSV code', () => {
  const code = '_R1-AT1_till-1_83_2026-03-12T12:40:07_12,00_5,50_0,00_0,00_0,00_Y291bnQ=_3a5c_cHJldg==_c2ln';

  expect(parseFiscalCode(code)).toEqual({
    totalMinor: 17_50,
    date: '2026-03-12',
    time: '12:40',
    vatLines: [
      { rateBasisPoints: 20_00, grossMinor: 12_00 },
      { rateBasisPoints: 10_00, grossMinor: 5_50 },
    ],
    signature: 'c2ln',
  });
});

test('ignores any other QR code', () => {
  expect(parseFiscalCode('https://example.com/feedback')).toBeNull();
});
