import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface LocalHttpServer {
  origin: string;
  stopServer(): void;
}

/** Starts a mock server on a free loopback port. */
export async function startHttpServer(
  handleRequest: RequestListener
): Promise<LocalHttpServer> {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
