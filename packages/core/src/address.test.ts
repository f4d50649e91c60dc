import { expect, test } from 'vitest';
import { formatAddressLines } from './format-address.ts';
import { addressSchema } from './schemas/primitives.ts';

const US_ADDRESS = { line1: '350 Fifth Avenue', postalCode: '10118', city: 'New York', country: 'US' };
const GERMAN_ADDRESS = { line1: 'Hafenweg 12', postalCode: '20457', city: 'Hamburg', country: 'DE' };

test.each(['NY', ' ny', 'N.Y.', 'new york'])('the state "%s" is stored as NY', (state) => {
  expect(addressSchema.parse({ ...US_ADDRESS, state }).state).toBe('NY');
});

test.each([undefined, 'Bavaria'])('a US address with the state %s is rejected', (state) => {
  expect(addressSchema.safeParse({ ...US_ADDRESS, state }).error.issues).toMatchObject([{ path: ['state'] }]);
});

test('a German address needs no state', () => {
  expect(addressSchema.parse(GERMAN_ADDRESS)).toEqual(GERMAN_ADDRESS);
});

test.each([
  { address: GERMAN_ADDRESS, lines: ['Hafenweg 12', '20457 Hamburg', 'Germany'] },
  {
    address: { ...US_ADDRESS, state: 'NY' },
    lines: ['350 Fifth Avenue', 'New York, NY 10118', 'United States'],
  },
])('an address in $address.country is written as $lines', ({ address, lines }) => {
  expect(formatAddressLines(address, 'en')).toEqual(lines);
});
