import { z } from 'zod';
import {
  DEFAULT_PAGE_SIZE,
  MAX_ADDRESS_LINE_LENGTH,
  MAX_PAGE_SIZE,
  MAX_POSTAL_CODE_LENGTH,
  MAX_SEARCH_LENGTH,
} from '../limits.ts';
import { findStateCode, requiresState } from '../us-states.ts';

/** UUIDs compare case-insensitively; iOS generates them in upper case. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM');

/** A token or device secret that the server generated. */
export const secretSchema = z.string().min(1).max(200);

/** Digits as a user types or pastes them. The spaces among them are removed. */
export const digitsSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d+$/, 'Expected digits');

function isTimeZone(name: string): boolean {
  // Intl also accepts offsets and abbreviations, such as +01:00 and BST, which PostgreSQL reads differently.
  if (name !== 'UTC' && !name.includes('/')) return false;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(100).refine(isTimeZone, 'Expected an IANA time zone');

/** Trimmed, single-line user text. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Must not contain control characters');
}

export const addressSchema = z
  .object({
    line1: createLineSchema(MAX_ADDRESS_LINE_LENGTH),
    line2: createLineSchema(MAX_ADDRESS_LINE_LENGTH).optional(),
    postalCode: createLineSchema(MAX_POSTAL_CODE_LENGTH),
    city: createLineSchema(MAX_ADDRESS_LINE_LENGTH),
    state: createLineSchema(MAX_ADDRESS_LINE_LENGTH)
      .optional()
      .describe('Required in the US: its name or abbreviation'),
    country: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'Expected an ISO 3166 alpha-2 code'),
  })
  .overwrite((address) =>
    requiresState(address.country) ? { ...address, state: findStateCode(address.state) } : address,
  )
  .refine(({ country, state }) => !requiresState(country) || state !== undefined, {
    path: ['state'],
    error: 'Expected a US state such as NY or New York',
  });
export type Address = z.infer<typeof addressSchema>;

export const listScopeSchema = z.enum(['own', 'company']).default('own');

export const searchSchema = z
  .string()
  .max(MAX_SEARCH_LENGTH)
  .overwrite((text) => text.replace(/\p{Cc}/gu, ' '));

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
