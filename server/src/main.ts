import { once } from 'node:events';
import { loadConfig } from './config.ts';
import { createContext } from './context.ts';
import { startServer } from './server.ts';

const context = createContext(loadConfig(process.env));
const server = await startServer(context);
context.logger.info({ host: context.config.host, port: server.port }, 'Listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
context.logger.info('Stopped');
