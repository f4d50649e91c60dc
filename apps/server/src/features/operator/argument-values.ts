import { parseAmountInput } from '@corporate-card/core/amount-input';
import type { CompanyCurrency } from '@corporate-card/core/currencies';
import { formatMoney } from '@corporate-card/core/money';
import { createLineSchema } from '@corporate-card/core/schemas/primitives';
import { DomainError } from '../../errors.ts';

const MAX_AMOUNT_MINOR = 1_000_000_000_00;
const MAX_CASHBACK_BASIS_POINTS = 1_000;
const MAX_IDENTIFIER_LENGTH = 140;

function createArgumentError(name: string, text: string, expectation: string): DomainError {
  return new DomainError('validation_failed', `${name}: Expected ${expectation}, received "${text}"`);
}

/** Returns minor units. */
export function parseAmount(name: string, text: string, currency: CompanyCurrency): number {
  const { amountMinor, error } = parseAmountInput(text, 'en', currency);
  if (error === 'ambiguous_separator') {
    throw createArgumentError(
      name,
      text,
      'an amount whose point cannot be both a decimal and a thousands separator',
    );
  }
  if (error === 'wrong_currency')
    throw createArgumentError(name, text, `the company's currency, ${currency}`);
  if (error) throw createArgumentError(name, text, 'an amount such as 25000, 25,000.50 or 25.000,50');
  if (amountMinor < 0 || amountMinor > MAX_AMOUNT_MINOR) {
    throw createArgumentError(
      name,
      text,
      `an amount from 0 to ${formatMoney(MAX_AMOUNT_MINOR, currency, 'en')}`,
    );
  }
  return amountMinor;
}

export function formatRate(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}

/** Returns basis points. The percent sign is required, because 0.01 could mean 1% or 0.01%. */
export function parseRate(name: string, text: string): number {
  const match = /^(\d+)(?:[.,](\d{1,2})0*)?\s*%$/.exec(text.normalize('NFKC').trim());
  if (!match)
    throw createArgumentError(name, text, 'a percentage with at most two decimals, such as 1% or 0.75%');

  const [, integerPart = '', fraction = ''] = match;
  const basisPoints = Number(integerPart + fraction.padEnd(2, '0'));
  if (basisPoints > MAX_CASHBACK_BASIS_POINTS) {
    throw createArgumentError(name, text, `at most ${formatRate(MAX_CASHBACK_BASIS_POINTS)}`);
  }
  return basisPoints;
}

export function parseIdentifier(name: string, text: string): string {
  const result = createLineSchema(MAX_IDENTIFIER_LENGTH).safeParse(text);
  if (!result.success)
    throw createArgumentError(name, text, `one line of 1 to ${MAX_IDENTIFIER_LENGTH} characters`);
  return result.data;
}
