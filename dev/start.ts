import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

const { DEV_HOST, PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

// Runs first, because the server's file watcher would keep running after a failed connection.
if (spawnSync('tsx server/dev/createDatabase.ts', { shell: true, stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

const expoEnvironment = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  EXPO_PUBLIC_API_URL: `http://${DEV_HOST || 'localhost'}:${PORT}`,
};

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false dev/main.ts',
      cwd: 'server',
    },
    {
      name: 'preview',
      command: `expo start --localhost --port ${PREVIEW_PORT} dev/preview`,
      env: expoEnvironment,
    },
    {
      name: 'phone',
      command: `expo start --dev-client --host ${DEV_HOST ? 'lan' : 'localhost'} --port ${METRO_PORT}`,
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
    },
  ],
  { killOthersOn: 'failure', prefixColors: ['blue', 'magenta', 'green'] },
);

result.catch(() => {
  process.exitCode = 1;
});
