import { startDevConsole } from '@corporate-card/dev/console/dev-console';
import { onTestFinished, test } from 'vitest';
import { useWebApp, waitForText } from '../support/web-app.ts';

const { server, createPage } = await useWebApp();

test('clears the connection error once the dev server responds again', async () => {
  const devConsole = await startDevConsole(server, 0);
  onTestFinished(devConsole.close);
  const page = await createPage();
  await page.route('**/state*', (route) => route.abort());
  await page.goto(devConsole.url);
  await waitForText(page, 'The dev server is not running.');

  await page.unrouteAll();

  await page.getByText('The dev server is not running.').waitFor({ state: 'detached' });
});
