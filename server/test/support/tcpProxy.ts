import { connect, createServer, type Socket } from 'node:net';
import { listenOnFreePort, LOOPBACK_ADDRESS } from '../../dev/loopback.ts';

/** `reset` closes every connection. `stall` keeps each one open, and never forwards on it again. */
type ProxyMode = 'forward' | 'reset' | 'stall';

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  setMode(mode: ProxyMode): void;
  getConnectionCount(): number;
  stop(): void;
}

export async function startTcpProxy(targetUrl: string, defaultPort?: number): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const upstreamByClient = new Map<Socket, Socket>();
  let currentMode: ProxyMode = 'forward';

  function setMode(mode: ProxyMode): void {
    currentMode = mode;
    for (const [client, upstream] of upstreamByClient) {
      if (mode === 'reset') client.destroy();
      if (mode === 'stall') for (const socket of [client, upstream]) socket.unpipe().resume();
    }
  }

  const server = createServer((client) => {
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    upstreamByClient.set(client, upstream);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) socket.on('error', () => client.destroy());
    client.on('close', () => {
      upstream.destroy();
      upstreamByClient.delete(client);
    });
    setMode(currentMode);
  });

  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_ADDRESS}:${await listenOnFreePort(server)}`;
  return {
    url: url.href,
    setMode,
    getConnectionCount: () => upstreamByClient.size,
    stop() {
      setMode('reset');
      server.close();
    },
  };
}
