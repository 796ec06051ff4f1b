import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import pg from 'pg';
import { listenOnFreePort, LOOPBACK_ADDRESS } from '../../dev/loopback.ts';

/**
 * `reset` closes every connection. `stall` never forwards on a connection again, not even its
 * close, like a network that drops its packets.
 */
type ProxyMode = 'forward' | 'reset' | 'stall';

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  setMode(mode: ProxyMode): void;
  /** Includes the connections that have closed. */
  getConnectionCount(): number;
  stop(): void;
}

function getTargetAddress(targetUrl: string): NetConnectOpts {
  if (targetUrl.startsWith('smtp')) {
    const { hostname, port } = new URL(targetUrl);
    return { host: hostname, port: Number(port) };
  }
  const { host, port } = new pg.Client(targetUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const targetAddress = getTargetAddress(targetUrl);
  const upstreamByClient = new Map<Socket, Socket>();
  let currentMode: ProxyMode = 'forward';

  function setMode(mode: ProxyMode): void {
    currentMode = mode;
    for (const socket of [...upstreamByClient].flat()) {
      if (mode === 'reset') socket.destroy();
      if (mode === 'stall') socket.unpipe().resume();
    }
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    const upstream = connect(targetAddress).setNoDelay();
    upstreamByClient.set(client, upstream);
    client.pipe(upstream).pipe(client);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    setMode(currentMode);
  });

  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_ADDRESS}:${await listenOnFreePort(server)}`;
  for (const name of ['host', 'port']) url.searchParams.delete(name);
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
