const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const PACKAGE_SOURCE_PATTERN = '/node_modules/.+\\.(m?js|tsx?)$';
// Reading a global in Jest's sandbox calls a proxy. These become local variables of each module.
const INJECTED_GLOBALS = ['Array', 'Error', 'Math', 'Object', 'Map', 'Set', 'JSON', 'Number', 'String'];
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

function createProject({ watchPlugins, passWithNoTests, maxWorkers, ...preset }, testExtensions) {
  const [babelJestPath, babelOptions] = preset.transform[SOURCE_PATTERN];
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const appTransformer = [
    babelJestPath,
    { ...babelOptions, caller: { ...caller, supportsReactCompiler: true } },
  ];
  const packageTransformer = [
    babelJestPath,
    { configFile: require.resolve('./test/packages.babel.config.js'), caller },
  ];
  return {
    ...preset,
    preset: `jest-expo/${caller.platform}`,
    testMatch: [`<rootDir>/{src,test}/**/*.test.${testExtensions}`],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      [PACKAGE_SOURCE_PATTERN]: packageTransformer,
      ...preset.transform,
      [SOURCE_PATTERN]: appTransformer,
    },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      // Large files that are already plain CommonJS.
      '/node_modules/react-native/Libraries/Renderer/implementations/',
      '/node_modules/expo/virtual/streams.js',
      // Node loads the global setup's ES modules itself. Babel would erase their import.meta.
      '/test/support/dev-server-process',
      '/dev/database',
    ],
  };
}

module.exports = {
  // A test without JSX renders nothing, so it is the same on both platforms and runs once.
  projects: [createProject(iosPreset, '{ts,tsx}'), createProject(androidPreset, 'tsx')],
  globalSetup: '<rootDir>/test/global-setup.js',
  globalTeardown: '<rootDir>/test/global-teardown.js',
  maxWorkers: 2,
  testTimeout: 120_000,
  // A worker needs more than the default of 500 ms to free its heap.
  workerGracefulExitTimeout: 10_000,
};
