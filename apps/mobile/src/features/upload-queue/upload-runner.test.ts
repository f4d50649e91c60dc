import { ApiError } from '@corporate-card/core/client/api-error';
import { createMemoryStore } from '../../../test/fake-storage';
import { startUploadRunner } from './upload-runner';
import { createUploadStore } from './upload-store';

const ONE_HOUR_MS = 60 * 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `errorCodes` maps an item's id to the error with which every attempt fails. */
function startRunner(items, { errorCodes = {}, connectionStatus = 'online' } = {}) {
  const store = createUploadStore(createMemoryStore());
  store.setState({
    items: items.map((item) => ({ type: 'receipt', retryCount: 0, errorCode: null, ...item })),
  });
  const attemptedIds = [];
  const runner = startUploadRunner({
    store,
    getConnectionStatus: () => connectionStatus,
    async sendItem({ id }) {
      attemptedIds.push(id);
      if (errorCodes[id]) throw new ApiError(errorCodes[id], 'Simulated failure');
    },
    onSent: () => undefined,
    onProblem: () => undefined,
  });
  return { runner, attemptedIds, getItems: () => store.getState().items };
}

test('fails an item after three retries', async () => {
  const { attemptedIds, getItems } = startRunner([{ id: 'a' }], { errorCodes: { a: 'internal_error' } });

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(attemptedIds).toHaveLength(4);
  expect(getItems()).toMatchObject([{ errorCode: 'internal_error' }]);
});

test('does not retry a file that the server rejected', async () => {
  const { attemptedIds } = startRunner([{ id: 'a' }], { errorCodes: { a: 'file_password_protected' } });

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(attemptedIds).toHaveLength(1);
});

test.each(['offline', 'unreachable'])(
  'uses no retry while the connection is %s',
  async (connectionStatus) => {
    const { getItems } = startRunner([{ id: 'a' }], { errorCodes: { a: 'network_error' }, connectionStatus });

    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(getItems()).toMatchObject([{ retryCount: 0, errorCode: null }]);
  },
);

test('an item that waits for a retry blocks only the items of its own transaction', async () => {
  const items = [
    { id: 'a', transactionId: 'hotel' },
    { id: 'b', transactionId: 'hotel' },
    { id: 'c', transactionId: 'taxi' },
  ];
  const { attemptedIds } = startRunner(items, { errorCodes: { a: 'internal_error' } });

  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

  expect(attemptedIds).toEqual(['a', 'c', 'a', 'a', 'a', 'b']);
});

test('sends an item that failed with a network error when the connection returns', async () => {
  const errorCodes = { a: 'network_error' };
  const { runner, getItems } = startRunner([{ id: 'a' }], { errorCodes });
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  errorCodes.a = null;

  runner.resumeUploads();
  await jest.advanceTimersByTimeAsync(0);

  expect(getItems()).toEqual([]);
});

test('opens a queue that version 1 stored', () => {
  const state = {
    items: [
      {
        type: 'receipt',
        id: 'a',
        transactionId: 't',
        path: 'uploads/u/a.jpg',
        mimeType: 'image/jpeg',
        retryCount: 0,
        errorCode: null,
      },
      {
        type: 'comment',
        id: 'b',
        transactionId: 't',
        comment: 'Taxi',
        retryCount: 3,
        errorCode: 'internal_error',
      },
    ],
    drafts: { t: 'Taxi to the' },
    rejections: { s: 'transaction_exported' },
  };
  const storage = createMemoryStore();
  storage.setItem('upload-queue', JSON.stringify({ version: 1, state }));

  expect(createUploadStore(storage).getState()).toMatchObject(state);
});
