import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { listenOnFreePort, LOOPBACK_ADDRESS } from '../../dev/loopback.ts';
import { request, runConcurrently, startInstance } from '../support/index.ts';

const UNKNOWN_ID = 'AU-ZZZZ-ZZZZ';

it.each([
  ['', 'Type the ID from their card.'],
  [' - ', 'Type the ID from their card.'],
  ['AU-7K4M', 'Too short.'],
  ['au-7k4m-q9', 'Too short.'],
  ['repauth:v1:AU-7K4M-Q9T', 'Too short.'],
  ['AU-7K4M-Q9TXX', 'Too long.'],
  ['au-7k4m-qotx', 'IDs never contain 0, O, 1 or I.'],
  ['AU-7K4M-Q9TЖ', 'An ID has only the letters A to Z and digits.'],
  ['AU-7K4M-Q9T\0', 'An ID has only the letters A to Z and digits.'],
  [[UNKNOWN_ID, UNKNOWN_ID], 'An ID has only the letters A to Z and digits.'],
])('answers 400 to the id %j with "%s"', async (id, message) => {
  const response = await request().get('/check').query({ id });

  expect(response.status).toBe(400);
  expect(response.text).toContain(message);
});

it('echoes only the start of an oversized id', async () => {
  const response = await request().get(`/check?id=${'Z'.repeat(10_000)}`);

  expect(response.text).toContain(`value="${'Z'.repeat(64)}"`);
});

it('answers 404 to an unknown ID', async () => {
  const response = await request().get(`/check?id=${UNKNOWN_ID}`);

  expect(response.status).toBe(404);
  expect(response.text).toContain('No authorization found with this ID');
});

it('advises not to let in the holder of an unknown ID', async () => {
  const response = await request().get(`/check?id=${UNKNOWN_ID}`);

  expect(response.text).toContain('don&#39;t let them in or pay');
});

it('says that characters may be missing when AU has six after it and no separator', async () => {
  const response = await request().get('/check?id=AU7K4MQ9');

  expect(response.text).toContain('Two characters may be missing.');
});

it("answers 429 once the API's verifications reach the limit", async () => {
  await runConcurrently(30, () => request().get(`/verify/${UNKNOWN_ID}`));

  const response = await request().get(`/check?id=${UNKNOWN_ID}`);

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toMatch(/^\d+$/);
  expect(response.text).toContain('Too many checks, try again shortly');
});

it("counts its checks against the API's limit", async () => {
  await runConcurrently(30, () => request().get(`/check?id=${UNKNOWN_ID}`));

  const response = await request().get(`/verify/${UNKNOWN_ID}`);

  expect(response.status).toBe(429);
});

it.each(['/check', '/check?id=0'])('does not count %s against the limit', async (path) => {
  await runConcurrently(30, () => request().get(path));

  const response = await request().get(`/check?id=${UNKNOWN_ID}`);

  expect(response.status).toBe(404);
});

it('answers 503 in HTML when the database is unavailable', async () => {
  const failingDatabase = createServer((socket) => socket.destroy());
  onTestFinished(() => void failingDatabase.close());
  const port = await listenOnFreePort(failingDatabase);
  const instance = await startInstance({
    DATABASE_URL: `postgres://sentby@${LOOPBACK_ADDRESS}:${port}/sentby`,
  });

  const response = await request({ instance }).get(`/check?id=${UNKNOWN_ID}`);

  expect(response.status).toBe(503);
  expect(response.text).toContain('The check didn&#39;t work');
});
