/** Inserts a zero-width space, so that a long address wraps before its domain. */
export function toWrappableEmail(email: string): string {
  return email.replace('@', '\u200B@');
}
