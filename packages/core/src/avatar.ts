import { TINT_NAMES, type TintName } from './design-tokens.ts';

export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function getTintName(name: string): TintName {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TINT_NAMES[checksum % TINT_NAMES.length] ?? 'slate';
}
