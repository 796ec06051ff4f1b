// Playwright starts this. Its ports, database and files are its own, so runs can overlap.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { type Express } from 'express';
import { resolveServerPath } from '../src/paths.ts';
import { dropDatabase, getDatabaseUrl } from './databases.ts';
import { startLocalServer } from './localServer.ts';
import { findFreePort, listenOnFreePort, LOOPBACK_ADDRESS } from './loopback.ts';

async function serveApp(app: Express): Promise<string> {
  return `http://${LOOPBACK_ADDRESS}:${await listenOnFreePort(createServer(app))}`;
}

const dataDirectory = await mkdtemp(path.join(tmpdir(), 'sentby_e2e_'));
const databaseUrl = getDatabaseUrl(path.basename(dataDirectory));
const terminated = once(process, 'SIGTERM');

try {
  const previewFiles = express.static(resolveServerPath('../dev/preview/dist'));
  const previewUrl = await serveApp(express().use(previewFiles));

  const port = await findFreePort();
  const publicUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const server = await startLocalServer({
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: publicUrl,
      TRUST_PROXY: '1',
      IOS_APP_URL: 'https://sentby.example/ios',
      ANDROID_APP_URL: 'https://sentby.example/android',
    },
    dataDirectory,
    inboxPort: await findFreePort(),
    previewUrl,
  });

  // Parallel tests would overwrite each other's records if each wrote the DNS file itself.
  const dnsUrl = await serveApp(
    express().put('/:name', express.json(), (request, response) => {
      server.dnsFile.setTxtRecords(request.params.name, request.body);
      response.sendStatus(204);
    }),
  );

  console.log(`server=${publicUrl} preview=${previewUrl} inbox=${server.inboxUrl} dns=${dnsUrl}`);
  await terminated;
  await server.stop();
} finally {
  await rm(dataDirectory, { recursive: true });
  await dropDatabase(databaseUrl);
}
process.exit();
