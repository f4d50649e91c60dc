import { normalizeSearchText } from '@corporate-card/core/search-text';

/** Returns one LIKE pattern for each term of `search`. Normalized text contains no wildcard to escape. */
export function createSearchPatterns(search: string): string[] {
  return normalizeSearchText(search)
    .split(' ')
    .filter(Boolean)
    .map((term) => `%${term}%`);
}
