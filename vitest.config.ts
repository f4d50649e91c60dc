import { defineConfig } from 'vitest/config';

const globalSetup = './test/support/global-setup.ts';
const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Each worker runs a server with its pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'core',
          isolate: false,
          include: ['packages/core/**/*.test.ts', 'apps/web/src/**/*.test.ts'],
        },
      },
      {
        test: {
          name: 'server',
          // Each file has its own database and server. Sharing the loaded modules saves seconds a file.
          isolate: false,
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
          isolate: false,
          include: ['test/browser/**/*.test.ts'],
          globalSetup: [globalSetup, './test/support/build-web-app.ts'],
          ...timeouts,
        },
      },
      {
        test: {
          name: 'screenshots',
          include: ['test/screenshots/*.test.ts'],
          globalSetup,
          maxConcurrency: 3,
          testTimeout: 300_000,
          hookTimeout: 600_000,
        },
      },
      { test: { name: 'conformance', include: ['test/conformance/**/*.test.ts'], globalSetup, ...timeouts } },
    ],
  },
});
