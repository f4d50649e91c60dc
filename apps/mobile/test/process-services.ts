/** Returns `services` as one app process sees them: after `killSignal`, it writes and sends nothing. */
export function bindServicesToProcess(services, killSignal: AbortSignal) {
  function bindStore(store) {
    return {
      getItem: store.getItem,
      setItem: (key, value) => killSignal.aborted || store.setItem(key, value),
      removeItem: (key) => killSignal.aborted || store.removeItem(key),
      clear: () => killSignal.aborted || store.clear(),
    };
  }

  const suspendIfKilled = () => (killSignal.aborted ? new Promise(() => undefined) : undefined);

  async function fetchUntilKilled(input, init) {
    await suspendIfKilled();
    return services.network.streamingFetch(input, init).finally(suspendIfKilled);
  }

  killSignal.addEventListener('abort', services.network.closeConnections);
  return {
    ...services,
    storage: { openStore: (name) => bindStore(services.storage.openStore(name)) },
    secureStorage: bindStore(services.secureStorage),
    network: {
      subscribe: services.network.subscribe,
      streamingFetch: fetchUntilKilled,
      httpTransport: { adapter: 'fetch', env: { fetch: fetchUntilKilled } },
    },
  };
}
