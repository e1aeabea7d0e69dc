// Jest transforms modules on the test's own thread. While that blocks, an emulator can close an
// idle connection unnoticed, and the next request on it fails. Each request gets its own.
const fetchWithKeepAlive = globalThis.fetch;

globalThis.fetch = (input, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(input, { ...options, headers });
};

export {};
