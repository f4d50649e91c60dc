import { normalizeSearchText } from '@corporate-card/core/search-text';

const MAX_SEARCH_TEXT_LENGTH = 6000;

/** Keeps only words: digits would put card and customer numbers into the database. */
export function createSearchText(text: string): string {
  const tokens = normalizeSearchText(text).match(/\p{L}+/gu) ?? [];
  return tokens.join(' ').slice(0, MAX_SEARCH_TEXT_LENGTH).toWellFormed();
}
