import { CARD_FACES, COLORS, RADII, TINTS, type ColorScheme } from '@corporate-card/core/design-tokens';
import type { Plugin } from 'vite';

const MODULE_ID = 'virtual:design-tokens.css';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;

interface Tokens {
  [name: string]: string | number | Tokens;
}

/** `{ color: { onPrimary: '#FFF' } }` becomes `--color-on-primary: #FFF;`. Numbers are pixels. */
function createDeclarations(tokens: Tokens, prefix = '-'): string {
  const declarations = Object.entries(tokens).map(([key, value]) => {
    const name = `${prefix}-${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    if (typeof value === 'object') return createDeclarations(value, name);
    return `${name}: ${typeof value === 'number' ? `${value}px` : value};`;
  });
  return declarations.join('\n');
}

function createSchemeRule(scheme: ColorScheme): string {
  return `:root { ${createDeclarations({ color: COLORS[scheme], tint: TINTS[scheme] })} }`;
}

/** Provides the design tokens of packages/core as CSS custom properties. */
export function createDesignTokensPlugin(): Plugin {
  const stylesheet = `
    :root { ${createDeclarations({ radius: RADII, face: CARD_FACES })} }
    ${createSchemeRule('light')}
    @media (prefers-color-scheme: dark) { ${createSchemeRule('dark')} }`;
  return {
    name: 'design-tokens',
    resolveId: (id) => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load: (id) => (id === RESOLVED_MODULE_ID ? stylesheet : null),
  };
}
