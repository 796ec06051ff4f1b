import { describe, expect, it } from 'vitest';
import { request, runConcurrently, startInstanceWithWorker } from '../support/index.ts';

const UNKNOWN_ID_PATH = '/verify/AU-ZZZZ-ZZZZ';

describe('behind a proxy, the server', () => {
  it.each([
    ['192.0.2.1:50001', '192.0.2.1:50002', 429],
    ['192.0.2.2:50001', '192.0.2.2', 429],
    ['[2001:db8:0:1::1]:50001', '[2001:db8:0:1::2]:50002', 429],
    ['[2001:db8:0:2::1]', '2001:db8:0:2::1', 429],
    ['192.0.2.3:50001', '192.0.2.4:50001', 404],
  ])('after %s has used its limit answers %s with %i', async (firstIp, secondIp, status) => {
    await runConcurrently(30, () => request({ clientIp: firstIp }).get(UNKNOWN_ID_PATH));

    const response = await request({ clientIp: secondIp }).get(UNKNOWN_ID_PATH);

    expect(response.status).toBe(status);
  });

  it('keeps an idle connection for longer than ten minutes', async () => {
    const instance = await startInstanceWithWorker();

    const response = await fetch(`${instance.url}/health`);

    expect(response.headers.get('Keep-Alive')).toBe('timeout=620');
  });
});
