import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the port, which is a free one unless `port` is given. */
export async function listenOnLoopback(server: Server, port: number = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}
