import { restoreClockOffset } from '../adjustable-clock.ts';
import { dropDatabase } from '../database.ts';
import { startDevServer, type DevServer, type DevServerOptions } from '../dev-server.ts';
import { seedDemo } from './seed-demo.ts';

/** Starts the dev server, and creates the demo company if the database has none yet. */
export async function startDemoServer(options: DevServerOptions): Promise<DevServer> {
  const server = await startDevServer(options);
  const companies = await server.context.database.selectFrom('companies').select('id').limit(2).execute();
  const demoState = await server.stateStore.getValue<'incomplete' | 'complete'>('demo');

  const hasOnlyIncompleteDemo = demoState === 'incomplete' && companies.length <= 1;
  if (hasOnlyIncompleteDemo) {
    await server.close();
    await dropDatabase(options.databaseUrl);
    return startDemoServer(options);
  }
  if (!demoState) {
    console.log('Creating the demo company…');
    await server.stateStore.setValue('demo', 'incomplete');
    await seedDemo(server);
    await server.stateStore.setValue('demo', 'complete');
  }
  await restoreClockOffset(server.clock, server.stateStore);
  return server;
}
