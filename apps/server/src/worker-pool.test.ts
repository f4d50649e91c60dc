import { expect, test } from 'vitest';
import { createWorkerPool } from './worker-pool.ts';

const TIMEOUT_MS = 60_000;

function createPool(taskSource) {
  const workerUrl = new URL(`data:text/javascript,export default ${taskSource}`);
  return createWorkerPool({ workerUrl, processCount: 1, idleTimeoutMs: 100 });
}

test('rejects with the error that the task throws', async () => {
  const runTask = createPool('() => { throw new Error("No page") }');

  await expect(runTask(null, TIMEOUT_MS)).rejects.toThrow('No page');
});

test('ends a task that exceeds its timeout', async () => {
  const runTask = createPool('() => { while (true); }');

  await expect(runTask(null, 300)).rejects.toMatchObject({ limit: 'time' });
});

test('terminates the process before it reports a timeout', async () => {
  const runTask = createPool('(task) => { while (task === "loop"); return process.pid }');
  const processId = await runTask('first', TIMEOUT_MS);

  await runTask('loop', 300).catch(() => undefined);

  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
});

test('rejects when the process exits during its start', async () => {
  const runTask = createPool('process.exit(1)');

  await expect(runTask(null, TIMEOUT_MS)).rejects.toThrow('exited before it received the task');
});

test('runs the next task when a timed-out task returns while its process is being terminated', async () => {
  const runTask = createPool(
    '(task) => { if (task === "slow") return new Promise((resolve) => process.on("SIGTERM", resolve)); return task }',
  );
  await runTask('first', TIMEOUT_MS);
  await expect(runTask('slow', 300)).rejects.toMatchObject({ limit: 'time' });

  expect(await runTask('next', TIMEOUT_MS)).toBe('next');
});

test('runs the next task after a process crashed', async () => {
  const runTask = createPool('(task) => { if (task === "crash") process.exit(1); return task }');
  await expect(runTask('crash', TIMEOUT_MS)).rejects.toMatchObject({ limit: 'memory' });

  expect(await runTask('next', TIMEOUT_MS)).toBe('next');
});

test('finishes a task whose process receives the shutdown signal', async () => {
  const runTask = createPool('() => { process.kill(process.pid, "SIGTERM"); return "done" }');

  expect(await runTask(null, TIMEOUT_MS)).toBe('done');
});
