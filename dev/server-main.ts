import { runProcess } from '@corporate-card/server/run-process';
import { readDevConfiguration } from './configuration.ts';
import { startDevConsole } from './console/dev-console.ts';
import { startDevServer } from './dev-server.ts';

await runProcess(async () => {
  const configuration = readDevConfiguration();
  const server = await startDevServer(configuration);
  await server.jobs.startWorkers();
  const devConsole = await startDevConsole(server, configuration.consolePort);
  console.log(`API          ${server.apiUrl}\nDev console  ${devConsole.url}`);

  return async () => {
    await devConsole.close();
    await server.close();
  };
});
