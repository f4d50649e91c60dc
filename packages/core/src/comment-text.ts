/** The form in which a comment is stored and measured. */
export function normalizeComment(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim().normalize();
}

/** Counts code points, as PostgreSQL does. */
export function getCommentLength(comment: string): number {
  return Array.from(comment).length;
}
