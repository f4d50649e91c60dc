const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'eventsource-parser',
  'any-ascii',
];

function createProject({ watchPlugins, passWithNoTests, maxWorkers, ...preset }) {
  const [babelJestPath, babelOptions] = preset.transform[SOURCE_PATTERN];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  const transformer = [babelJestPath, { ...babelOptions, caller }];
  return {
    ...preset,
    preset: `jest-expo/${caller.platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { ...preset.transform, [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      // Node loads the global setup's ES modules itself. Babel would erase their import.meta.
      '/test/support/dev-server-process',
      '/dev/database',
    ],
  };
}

module.exports = {
  projects: [createProject(iosPreset), createProject(androidPreset)],
  globalSetup: '<rootDir>/test/global-setup.js',
  globalTeardown: '<rootDir>/test/global-teardown.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
