import { idSchema, instantSchema, type Page } from '@corporate-card/core/schemas/primitives';
import { z } from 'zod';
import { DomainError } from '../errors.ts';

/** Returns the sort key that createPage stored in the cursor. */
export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new DomainError('validation_failed', 'cursor: Expected the nextCursor of a previous page', {
      cause,
    });
  }
}

// PostgreSQL rejects the year 0000, which is a valid ISO instant.
const timeSortKeySchema = z.tuple([instantSchema.regex(/^[12]/), idSchema]);

/** For a list that is sorted by a time, then by id. */
export function decodeTimeCursor(cursor: string): [instant: string, id: string] {
  return decodeCursor(cursor, timeSortKeySchema);
}

/** `rows` is the result of a keyset query with LIMIT pageSize + 1; the extra row indicates a next page. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= pageSize) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}
