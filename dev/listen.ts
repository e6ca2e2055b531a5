import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOST } from './addresses';

export type LocalServer = { url: string; close: () => Promise<void> };

/** Serves on loopback. Without a port it takes a free one. */
export async function listen(
  handler: RequestListener,
  port = 0,
): Promise<LocalServer> {
  const server = createServer(handler).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
