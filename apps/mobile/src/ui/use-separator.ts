import { useIsLargeText } from './theme';

/** Joins the parts of a caption. Large text would wrap after the dot, so each part gets its own line. */
export function useSeparator(): string {
  return useIsLargeText() ? '\n' : ' · ';
}
