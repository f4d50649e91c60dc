const { spawnDevServer } = require('../../../test/support/dev-server-process.ts');

/** Starts one server for each worker, because a test can change its server's clock or issuer. */
module.exports = async function startServers({ maxWorkers }) {
  const servers = await Promise.all(Array.from({ length: maxWorkers }, () => spawnDevServer()));
  globalThis.devServers = servers;
  process.env.DEV_SERVER_URLS = JSON.stringify(
    servers.map(({ apiUrl, consoleUrl }) => ({ apiUrl, consoleUrl })),
  );
};
