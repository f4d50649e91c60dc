// Runs the queued jobs of a test server in a separate process, until the parent process kills it.
import { once } from 'node:events';
import { startDevServer } from '@corporate-card/dev/dev-server';

const [{ options, xeroSettings, now, pauseAt }] = await once(process, 'message');
const { context, clock, jobs } = await startDevServer(options);
context.settings.xero = xeroSettings;
clock.set(now);

if (pauseAt) {
  const callStorage = context.fileStorage[pauseAt.method];
  let callCount = 0;
  context.fileStorage[pauseAt.method] = async (...parameters) => {
    const result = await callStorage(...parameters);
    if (++callCount < pauseAt.callCount) return result;
    process.send('paused');
    return new Promise(() => {});
  };
}
await jobs.runPendingJobs();
