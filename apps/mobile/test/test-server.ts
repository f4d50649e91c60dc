import { createDevConsoleClient } from '@corporate-card/test/support/dev-console-client';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

/** The real server of this worker, controlled through its dev console. */
export const server = createDevConsoleClient(JSON.parse(process.env.DEV_SERVER_URLS)[workerIndex]);

afterEach(() => server.reset());
