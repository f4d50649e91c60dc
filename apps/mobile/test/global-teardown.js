module.exports = async function stopServers() {
  await Promise.all(globalThis.devServers.map((server) => server.stop()));
};
