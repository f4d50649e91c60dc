import path from 'node:path';
import { parseEnvironment } from '@corporate-card/server/parse-environment';
import { z } from 'zod';
import { getDatabaseUrl } from './database.ts';

const portSchema = z.coerce.number().int().min(0).max(65_535);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  DEV_CONSOLE_PORT: portSchema.default(4001),
  PREVIEW_PORT: portSchema.default(4002),
  WEB_PORT: portSchema.default(4003),
  STORAGE_DIRECTORY: z.string().default(path.join(import.meta.dirname, '../.dev-data/storage')),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
});

export function readDevConfiguration() {
  const environment = parseEnvironment(environmentSchema);
  return {
    databaseUrl: getDatabaseUrl(),
    storageDirectory: environment.STORAGE_DIRECTORY,
    host: environment.HOST,
    port: environment.PORT,
    consolePort: environment.DEV_CONSOLE_PORT,
    previewPort: environment.PREVIEW_PORT,
    webPort: environment.WEB_PORT,
    webUrl: `http://localhost:${environment.WEB_PORT}`,
    corsOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${environment.PREVIEW_PORT}`),
    logLevel: environment.LOG_LEVEL,
  };
}
