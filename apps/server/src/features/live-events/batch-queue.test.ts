import { expect, test } from 'vitest';
import { createBatchQueue } from './batch-queue.ts';

function createRecordingQueue(maxBatchSize) {
  const batches = [];
  const queue = createBatchQueue(maxBatchSize, async (items) => void batches.push(items));
  return { queue, batches };
}

test('the items of one tick form batches of at most the maximum size, in order', async () => {
  const { queue, batches } = createRecordingQueue(2);

  for (const item of ['a', 'b', 'c']) queue.addItem(item);
  await queue.flush();

  expect(batches).toEqual([['a', 'b'], ['c']]);
});

test('items that arrive in separate ticks after a batch share the next one', async () => {
  const { queue, batches } = createRecordingQueue(10);

  for (const item of ['a', 'b', 'c']) {
    queue.addItem(item);
    await Promise.resolve();
  }
  await queue.flush();

  expect(batches).toEqual([['a'], ['b', 'c']]);
});
