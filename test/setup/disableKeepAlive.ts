// An emulator closes an idle socket after 5 s. A worker that is busy meanwhile,
// compiling for example, would not notice and would send on the closed socket.
const fetchWithKeepAlive = globalThis.fetch;

globalThis.fetch = (resource, options) => {
  const headers = new Headers(options?.headers);
  headers.set("Connection", "close");
  return fetchWithKeepAlive(resource, { ...options, headers });
};
