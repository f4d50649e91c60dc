import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'apps/mobile/test/**'];
const UNTYPED_FILES = [...TEST_FILES, '**/*.{js,cjs,mjs}', '**/*.config.ts'];

const DEV_IMPORTS = {
  regex: '^@corporate-card/(dev|preview|test|bench)|^(\\.\\./)+(dev|test|bench)/',
  message: 'Production code must not import dev, test or bench code.',
};
const APP_IMPORTS = {
  regex: '^@corporate-card/(server|mobile|web)|^(\\.\\./)+apps/',
  message: 'An app and packages/core must not import another app.',
};
const NATIVE_IMPORTS = {
  regex: '^\\.\\.?/(.*/)?native/',
  message: 'Only apps/mobile/index.ts imports native services; use the service interface.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons by path: lucide-react-native/icons/<name>.',
};

const HERMES_RESTRICTIONS = [
  'MemberExpression[property.name=/^(toSorted|formatToParts)$/]',
  'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter)$/]',
  'Property[key.name=/^(signDisplay|notation)$/]',
].map((selector) => ({ selector, message: 'Hermes does not implement this API on every platform.' }));
const WEB_PLATFORM_RESTRICTION = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'Production code must not branch on the browser preview.',
};
const COLOR_LITERAL_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a design token instead of a colour literal.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.dev-data', 'screenshots', 'apps/mobile/{ios,android}']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    // tsc does not check these files, so only no-undef finds a missing import.
    rules: { 'no-undef': 'error', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**/*.test.{ts,tsx}', 'apps/mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, requestAnimationFrame: 'readonly' } },
  },
  { files: ['dev/console/page/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['apps/**', 'packages/**'],
    ignores: UNTYPED_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, APP_IMPORTS] }] },
  },
  {
    files: ['packages/core/**'],
    ignores: UNTYPED_FILES,
    rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS] },
  },
  {
    files: ['apps/{mobile,web}/src/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/{mobile,web}/src/**/*.tsx'],
    ignores: UNTYPED_FILES,
    extends: [i18next.configs['flat/recommended']],
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, APP_IMPORTS, NATIVE_IMPORTS, ICON_BARREL_IMPORT] },
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTIONS,
        WEB_PLATFORM_RESTRICTION,
        COLOR_LITERAL_RESTRICTION,
      ],
    },
  },
);
