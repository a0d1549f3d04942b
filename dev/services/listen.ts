import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import getPort, { portNumbers } from 'get-port';

export interface Service {
  port: number;
  stop: () => Promise<void>;
}

export const LOOPBACK = '127.0.0.1';

/**
 * For a program that binds its port seconds later. It is below the range that the system gives to
 * outgoing connections, one of which could otherwise take it in the meantime.
 */
export const freePort = (): Promise<number> =>
  getPort({ port: portNumbers(randomInt(10_000, 30_000), 32_000) });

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
