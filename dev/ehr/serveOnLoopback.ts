import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK } from '../emulators/addresses';

export interface LoopbackServer {
  origin: string;
  /** How many connections it has accepted. */
  connections(): number;
  close(): Promise<void>;
}

/** An HTTP server that only this machine can reach. Port 0 takes a free one. */
export async function serveOnLoopback(
  port: number,
  answer: (request: IncomingMessage, response: ServerResponse) => Promise<void>,
): Promise<LoopbackServer> {
  let connections = 0;
  const server = createServer((request, response) => {
    answer(request, response).catch((error: unknown) => {
      console.error(error);
      response.destroy();
    });
  });
  server.on('connection', () => (connections += 1));
  await once(server.listen(port, LOOPBACK), 'listening');

  return {
    origin: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    connections: () => connections,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
