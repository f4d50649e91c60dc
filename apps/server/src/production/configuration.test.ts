import { expect, test } from 'vitest';
import { readConfiguration } from './configuration.ts';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/cards',
  JWT_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://cards.example',
  TRUSTED_PROXIES: 'none',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  EMAIL_FROM: 'cards@cards.example',
  STORAGE_DIRECTORY: '/var/lib/cards',
  STRIPE_SECRET_KEY: 'sk_test_1',
  STRIPE_AUTHORIZATION_WEBHOOK_SECRET: 'whsec_1',
  STRIPE_EVENT_WEBHOOK_SECRET: 'whsec_2',
};

test('the required variables suffice, and the server then listens on loopback', () => {
  expect(readConfiguration(VALID_ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 });
});

test.each([
  { overrides: { JWT_SECRET: undefined }, expected: 'JWT_SECRET: Required' },
  { overrides: { JWT_SECRET: 'short' }, expected: 'JWT_SECRET: Too small' },
  { overrides: { PUBLIC_URL: 'http://cards.example' }, expected: 'PUBLIC_URL: Expected an https URL' },
  { overrides: { PUBLIC_URL: 'cards.example' }, expected: 'PUBLIC_URL: Invalid URL' },
  { overrides: { TRUSTED_PROXIES: 'true' }, expected: 'TRUSTED_PROXIES.0: Expected none, or addresses' },
  { overrides: { APNS_KEY_ID: 'ABC123' }, expected: 'APNS_BUNDLE_ID: Required' },
  { overrides: { STORAGE_DIRECTORY: '' }, expected: 'Set either STORAGE_DIRECTORY or the S3_* variables' },
])('$overrides is rejected with "$expected"', ({ overrides, expected }) => {
  expect(() => readConfiguration({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expected);
});
