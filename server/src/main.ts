import { once } from 'node:events';
import { loadConfig } from './config.ts';
import { createContext } from './context.ts';
import { startServer } from './server.ts';

const SHUTDOWN_DEADLINE_MS = 30_000;

const context = createContext(loadConfig(process.env));
const server = await startServer(context);
const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
context.logger.info({ host: context.config.host, port: server.port }, 'Listening');

await stopSignal;
setTimeout(() => {
  context.logger.error(`Not stopped within ${SHUTDOWN_DEADLINE_MS} ms`);
  process.exit(1);
}, SHUTDOWN_DEADLINE_MS);
await server.stop();
context.logger.info('Stopped');
// A socket whose peer never answers its close would keep the process alive.
process.exit();
