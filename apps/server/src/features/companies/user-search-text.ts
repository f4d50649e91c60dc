import type { User } from '@corporate-card/core/schemas/accounts';
import { normalizeSearchText } from '@corporate-card/core/search-text';

/** The value of users.search_text. Store it again whenever one of these fields changes. */
export function getUserSearchText({
  firstName,
  lastName,
  email,
}: Pick<User, 'firstName' | 'lastName' | 'email'>): string {
  return normalizeSearchText(`${firstName} ${lastName} ${email}`);
}
