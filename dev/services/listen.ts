import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Service {
  port: number;
  stop: () => Promise<void>;
}

export const LOOPBACK = '127.0.0.1';

/** Port 0 takes any that is free. */
export async function listen(server: Server, port = 0): Promise<Service> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
    },
  };
}
