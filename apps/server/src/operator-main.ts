import { pino } from 'pino';
import { z } from 'zod';
import { systemClock } from './clock.ts';
import { connectOrFail } from './database/check-connection.ts';
import { createDatabase, createPool } from './database/connection.ts';
import { parseEnvironment } from './parse-environment.ts';
import { StartupError } from './errors.ts';
import { createLiveEventPublisher } from './features/live-events/publisher.ts';
import { formatHelp, parseCommandLine } from './features/operator/command-line.ts';

const environmentSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

async function assertDatabaseIsInitialized(databaseUrl: string): Promise<void> {
  const client = await connectOrFail(databaseUrl);
  const { rowCount } = await client
    .query(`select where to_regclass('companies') is not null`)
    .finally(() => client.end());
  if (rowCount === 0)
    throw new StartupError('The database in DATABASE_URL has no schema; start the server once');
}

async function runCommandLine(args: string[]): Promise<string> {
  if (args.length === 0 || args[0] === 'help' || args.includes('--help')) return formatHelp();
  const { command, values } = parseCommandLine(args);

  const { DATABASE_URL: databaseUrl } = parseEnvironment(environmentSchema);
  await assertDatabaseIsInitialized(databaseUrl);

  const logger = pino({ level: 'warn' }, process.stderr);
  const database = createDatabase(createPool({ connectionString: databaseUrl }, logger));
  const liveEvents = createLiveEventPublisher(database, logger);
  try {
    return await command.run({ database, liveEvents, clock: systemClock }, values);
  } finally {
    await liveEvents.flush();
    await database.destroy();
  }
}

try {
  console.log(await runCommandLine(process.argv.slice(2)));
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`Error: ${message.replace(/[\s\p{Cc}]+/gu, ' ')}`);
  process.exitCode = 1;
}
