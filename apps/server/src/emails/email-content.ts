export interface EmailListItem {
  title: string;
  subtitle: string;
  value: string;
}

/** Every value is plain text; the layout escapes it. */
export type EmailBlock =
  | { type: 'paragraph' | 'note' | 'code'; text: string }
  | { type: 'button'; label: string; url: string }
  | { type: 'warning'; title: string; text: string }
  | { type: 'list'; items: EmailListItem[] }
  | { type: 'fields'; fields: [label: string, value: string][] };

export interface EmailContent {
  subject: string;
  /** Default: the subject. */
  heading?: string;
  blocks: EmailBlock[];
}
