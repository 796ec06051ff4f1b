import { once } from 'node:events';
import { resolveServerPath } from '../src/paths.ts';
import { getDatabaseUrl } from './databases.ts';
import { startLocalServer } from './localServer.ts';
import { LOOPBACK_ADDRESS } from './loopback.ts';
import { printOverview } from './overview.ts';
import { createViteMiddleware } from './viteMiddleware.ts';

const {
  DEV_HOST,
  PORT = '3000',
  INBOX_PORT = '1080',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
} = process.env;
const hostName = DEV_HOST || 'localhost';
const publicUrl = `http://${hostName}:${PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

const server = await startLocalServer({
  environment: {
    DATABASE_URL: getDatabaseUrl(),
    HOST: DEV_HOST || LOOPBACK_ADDRESS,
    PORT,
    PUBLIC_URL: publicUrl,
  },
  dataDirectory: resolveServerPath('../.data'),
  inboxPort: Number(INBOX_PORT),
  previewUrl,
  dashboard: await createViteMiddleware(),
});

printOverview({
  'App preview': previewUrl,
  Dashboard: `${publicUrl}/dashboard/`,
  'Check page': `${publicUrl}/check`,
  'Company page': `${publicUrl}/check/northgate.example`,
  API: publicUrl,
  'Phone bundler': `http://${hostName}:${METRO_PORT}`,
  'Mail inbox': server.inboxUrl,
  'DNS records': server.dnsFile.path,
});

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
process.exit();
