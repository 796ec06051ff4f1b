import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}

/** For a server whose configuration needs the port before it listens. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}
