import { runProcess } from '@corporate-card/server/run-process';
import { readDevConfiguration } from './configuration.ts';
import { startDevConsole } from './console/dev-console.ts';
import { getDemoEmail } from './demo/employees.ts';
import { startDemoServer } from './demo/start-demo-server.ts';
import { FIXTURE_PASSWORD } from './fixtures.ts';
import { startPushRelay } from './push/push-relay.ts';
import { startPreview } from './start-preview.ts';
import { startWebApp } from './start-web.ts';

await runProcess(async () => {
  const configuration = readDevConfiguration();
  const server = await startDemoServer(configuration);
  await server.jobs.startWorkers();
  const devConsole = await startDevConsole(server, configuration.consolePort);
  const webApp = await startWebApp(server, configuration.webPort);
  const pushRelay = await startPushRelay(server.pushSender, configuration.corsOrigins);
  const { apiUrl } = server;
  const preview = await startPreview({
    port: configuration.previewPort,
    apiUrl,
    pushRelayUrl: pushRelay.url,
  });

  console.log(`
Corporate Card is running. Ctrl-C stops it.

  Phone app preview  ${preview.url}
  Web app            ${configuration.webUrl}
  Dev console        ${devConsole.url}  (sign-in codes, payments)
  API                ${apiUrl}

  Employee  ${getDemoEmail({ firstName: 'Lena' })}
  Admin     ${getDemoEmail({ firstName: 'Mara' })}
  Password  ${FIXTURE_PASSWORD}
`);

  return async () => {
    await Promise.all([preview.stop(), pushRelay.close(), webApp.close(), devConsole.close()]);
    await server.close();
  };
});
