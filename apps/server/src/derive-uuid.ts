import { hash } from 'node:crypto';

/** Returns a name-based UUID (RFC 9562, version 8): the same `name` always gives the same id. */
export function deriveUuid(name: string): string {
  return hash('sha256', name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
