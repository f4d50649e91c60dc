import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '@corporate-card/core/client/api-client';
import { updateComment } from '@corporate-card/core/client/receipts';
import { createSeededRandom } from '../../../../../dev/seeded-random';
import { exportTransaction } from '../../../test/export-transaction';
import { createFakeServices } from '../../../test/fake-services';
import { createCorruptPdf, createPhoto } from '../../../test/receipt-files';
import { server } from '../../../test/test-server';
import { sendQueuedReceipt } from './send-queued-receipt';
import { createUploadQueue } from './upload-queue';
import { startUploadRunner } from './upload-runner';

const SEEDS = [1, 2, 3, 4, 5, 6];
const STEP_COUNT = 60;
const LONGEST_RETRY_DELAY_MS = 30_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date'] }));
afterEach(() => jest.useRealTimers());

/** The real queue and the real server, with a network that drops requests and responses at random. */
async function createSimulation(seed) {
  const company = await server.createCompany();
  const card = await server.issueCard(company);
  const transactions = [
    await server.settlePurchase(company, card),
    await server.settlePurchase(company, card),
  ];
  const { accessToken } = await server.createTokens(company.holder);
  const networkRandom = createSeededRandom(seed + SEEDS.length);
  const services = createFakeServices();
  const openRequests = new Set();
  const receivedIds = new Set();
  let isOnline = true;
  let queue, runner;

  async function fetchUnreliably(request) {
    if (!isOnline || networkRandom.nextBoolean(0.25)) throw new TypeError('Network request failed');
    const response = await fetch(request);
    if (response.ok && request.url.includes('/receipts/'))
      receivedIds.add((await response.clone().json()).id);
    if (!isOnline || networkRandom.nextBoolean(0.25)) throw new TypeError('Network request failed');
    return response;
  }

  const api = createApiClient({
    baseUrl: server.apiUrl,
    transport: { adapter: 'fetch', env: { fetch: fetchUnreliably } },
    accessTokens: { getAccessToken: async () => accessToken },
  });

  function sendItem(item) {
    const request =
      item.type === 'receipt'
        ? sendQueuedReceipt(api, services.files, item)
        : updateComment(api, item.transactionId, item.comment);
    openRequests.add(request);
    return request.finally(() => openRequests.delete(request));
  }

  /** Kills the running queue, also in the middle of a request, and starts one from the stored data. */
  async function restartApp() {
    runner?.stop();
    await Promise.allSettled(openRequests);
    services.files.moveContainer();
    queue = createUploadQueue({ userId: company.holder.id, services });
    runner = startUploadRunner({
      store: queue.store,
      getConnectionStatus: () => (isOnline ? 'online' : 'offline'),
      sendItem,
      onSent: (item) => item.path && services.files.documents.deleteFile(item.path),
      onProblem: () => undefined,
    });
  }

  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    runner.resumeUploads();
  }

  /** Waits for the open requests or, without any, for the longest retry delay. */
  async function advanceTime() {
    await sleep(0);
    if (openRequests.size > 0) await Promise.allSettled(openRequests);
    else await jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);
  }

  await restartApp();
  return {
    company,
    transactions,
    services,
    receivedIds,
    getQueue: () => queue,
    restartApp,
    setOnline,
    advanceTime,
  };
}

/** Returns the SHA-256 of each added receipt and the last comment of each transaction. */
async function runRandomSteps(simulation, seed) {
  const { company, transactions, services, getQueue, restartApp, setOnline, advanceTime } = simulation;
  const random = createSeededRandom(seed);
  const receiptHashes = [];
  const comments = new Map();

  async function addReceipt() {
    const { content, mimeType } = random.nextBoolean(0.1) ? createCorruptPdf() : createPhoto();
    const transactionId = random.pickItem(transactions).id;
    await getQueue().addReceipt(transactionId, { uri: services.files.writeTemporaryFile(content), mimeType });
    receiptHashes.push(calculateSha256(content));
  }

  function addComment(stepIndex) {
    const transactionId = random.pickItem(transactions).id;
    getQueue().addComment(transactionId, `Comment ${stepIndex}`);
    comments.set(transactionId, `Comment ${stepIndex}`);
  }

  const changeConnection = () => setOnline(random.nextBoolean(0.7));
  const steps = [
    addReceipt,
    addReceipt,
    addComment,
    changeConnection,
    restartApp,
    advanceTime,
    advanceTime,
    advanceTime,
  ];
  const exportStepIndex = random.nextInteger(0, STEP_COUNT - 1);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    if (stepIndex === exportStepIndex) await exportTransaction(company, transactions[0]);
    await random.pickItem(steps)(stepIndex);
  }

  setOnline(true);
  while (hasPendingItem(getQueue())) await advanceTime();
  return { receiptHashes, comments };
}

function hasPendingItem({ store }) {
  return store.getState().items.some(({ errorCode }) => errorCode === null);
}

function calculateSha256(content) {
  return createHash('sha256').update(content).digest('hex');
}

test.each(SEEDS)('every item ends up stored once, or failed and kept (seed %i)', async (seed) => {
  const simulation = await createSimulation(seed);
  const { company, services, receivedIds } = simulation;
  const getFromServer = (path) => server.callApi(company.holder, 'GET', path);

  const { receiptHashes, comments } = await runRandomSteps(simulation, seed);

  const { items: failedItems, drafts } = simulation.getQueue().store.getState();
  const storedReceipts = await Promise.all([...receivedIds].map((id) => getFromServer(`/receipts/${id}`)));
  const unstoredReceipts = failedItems.filter(({ type, id }) => type === 'receipt' && !receivedIds.has(id));
  const keptUris = await Promise.all(
    unstoredReceipts.map(({ path }) => services.files.documents.findUri(path)),
  );
  const finalHashes = [
    ...storedReceipts.map(({ sha256 }) => sha256),
    ...keptUris.map((uri) => calculateSha256(services.files.readFile(uri))),
  ];
  expect(finalHashes.sort()).toEqual(receiptHashes.sort());

  for (const [transactionId, comment] of comments) {
    const storedComment = (await getFromServer(`/transactions/${transactionId}`)).comment;
    const failedComment = failedItems.find(
      (item) => item.type === 'comment' && item.transactionId === transactionId,
    );
    expect([storedComment, failedComment?.comment, drafts[transactionId]]).toContain(comment);
  }
});
