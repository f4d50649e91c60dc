import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createSearchPatterns } from '../../database/search-patterns.ts';

const MAX_LISTED_MERCHANT_COUNT = 1000;

/**
 * Returns the condition on `transactions` for a merchant search. It looks the merchants up first, because
 * PostgreSQL cannot estimate how rare a combination of patterns is and would scan the company's whole feed.
 */
export async function createSearchCondition(
  database: Database,
  companyId: string,
  search: string,
): Promise<RawBuilder<boolean>> {
  const patterns = createSearchPatterns(search);
  if (patterns.length === 0) return sql`false`;

  const merchants = await database
    .selectFrom('companyMerchants')
    .select('searchText')
    .where('companyId', '=', companyId)
    .where((expression) =>
      expression.and(patterns.map((pattern) => expression('searchText', 'like', pattern))),
    )
    .limit(MAX_LISTED_MERCHANT_COUNT)
    .execute();

  // So many merchants match that a scan of the feed fills a page soon.
  if (merchants.length === MAX_LISTED_MERCHANT_COUNT)
    return sql`transactions.merchant_search_text like all (${patterns})`;
  return sql`transactions.merchant_search_text = any(${merchants.map((merchant) => merchant.searchText)})`;
}
