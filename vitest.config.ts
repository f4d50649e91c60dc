import { defineConfig } from 'vitest/config';

const globalSetup = './test/support/global-setup.ts';
const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['packages/core/**/*.test.ts', 'apps/web/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts', 'dev/**/*.test.ts', 'test/server/**/*.test.ts'],
          globalSetup,
          ...timeouts,
        },
      },
      { test: { name: 's3', include: ['test/s3/**/*.test.ts'], ...timeouts } },
      { test: { name: 'faults', include: ['test/faults/**/*.test.ts'], globalSetup, ...timeouts } },
      { test: { name: 'native', include: ['test/native/**/*.test.ts'], ...timeouts } },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: [globalSetup, './test/support/build-web-app.ts'],
          ...timeouts,
        },
      },
      { test: { name: 'conformance', include: ['test/conformance/**/*.test.ts'], globalSetup, ...timeouts } },
    ],
  },
});
