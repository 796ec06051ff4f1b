import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { resolveServerPath } from '../../src/paths.ts';
import { environment } from '../support/environment.ts';

/** Starts the production entry, in which SIGUSR2 then rejects a promise with `errorSource`. */
async function startServerProcess(errorSource = 'null') {
  const preload = `data:text/javascript,process.on('SIGUSR2', () => Promise.reject(${errorSource}))`;
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', '--import', preload, resolveServerPath('src/main.ts')],
    { env: environment },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output).toContain('Listening');
  return { child, getOutput: () => output };
}

describe('the server process', () => {
  it('exits with 0 on SIGTERM', async () => {
    const { child } = await startServerProcess();

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  it('ends on an unhandled rejection', async () => {
    const { child } = await startServerProcess(`new TypeError('A programming error')`);

    child.kill('SIGUSR2');

    const [exitCode] = await once(child, 'exit');
    expect(exitCode).toBeGreaterThan(0);
  });

  it("survives the queue's unhandled loss of its database connection", async () => {
    const { child, getOutput } = await startServerProcess(`new Error('Connection terminated')`);

    child.kill('SIGUSR2');

    await expect.poll(getOutput).toContain('Job outcome not recorded');
    expect(child.exitCode).toBeNull();
  });
});
