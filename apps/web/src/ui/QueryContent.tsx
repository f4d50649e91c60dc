import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null };
  skeleton: ReactNode;
  /** Names what failed in a notice. For a part of a form, where an illustration would be too large. */
  failureText?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`. A failed refetch keeps the earlier data on screen. */
export function QueryContent<Data>({ query, skeleton, failureText, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} failureText={failureText} /> : skeleton;
}
