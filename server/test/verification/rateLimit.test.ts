import { describe, expect, it } from 'vitest';
import {
  advanceRateLimitTime,
  countStatuses,
  createAuthorization,
  expectError,
  request,
  runConcurrently,
  startInstance,
} from '../support/index.ts';

const UNKNOWN_ID_PATH = '/verify/AU-ZZZZ-ZZZZ';

function exhaustLimit(options = {}) {
  return runConcurrently(30, () => request(options).get(UNKNOWN_ID_PATH).expect(404));
}

describe('verification rate limit', () => {
  it('allows exactly 30 of 40 concurrent verifications', async () => {
    const { publicId } = await createAuthorization();

    const responses = await runConcurrently(40, () => request().get(`/verify/${publicId}`));

    expect(countStatuses(responses)).toEqual({ 200: 30, 429: 10 });
  });

  it('counts unknown IDs', async () => {
    const { publicId } = await createAuthorization();
    await exhaustLimit();

    const response = await request().get(`/verify/${publicId}`);

    expectError(response, 429, 'rate_limited');
  });

  it('sends Retry-After and no-store with a 429', async () => {
    await exhaustLimit();

    const response = await request().get(UNKNOWN_ID_PATH);

    expect(response.headers).toMatchObject({
      'retry-after': expect.stringMatching(/^[1-9]\d?$/),
      'cache-control': 'no-store',
    });
  });

  it('allows verifications again after a minute', async () => {
    await exhaustLimit();
    await advanceRateLimitTime({ minutes: 1 });

    const response = await request().get(UNKNOWN_ID_PATH);

    expect(response.status).toBe(404);
  });

  it.each([
    ['192.0.2.1', '::ffff:192.0.2.1'],
    ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:ffff:ffff:ffff'],
  ])('counts %s and %s as one client', async (firstIp, secondIp) => {
    await exhaustLimit({ clientIp: firstIp });

    const response = await request({ clientIp: secondIp }).get(UNKNOWN_ID_PATH);

    expect(response.status).toBe(429);
  });

  it.each([
    ['192.0.2.2', '192.0.2.3'],
    ['::ffff:192.0.2.4', '::ffff:192.0.2.5'],
    ['2001:db8:0:2::1', '2001:db8:0:3::1'],
  ])('counts %s and %s separately', async (firstIp, secondIp) => {
    await exhaustLimit({ clientIp: firstIp });

    const response = await request({ clientIp: secondIp }).get(UNKNOWN_ID_PATH);

    expect(response.status).toBe(404);
  });

  it('ignores forwarded addresses beyond the trusted hop', async () => {
    await exhaustLimit({ clientIp: '198.51.100.1, 192.0.2.6' });

    const response = await request({ clientIp: '198.51.100.2, 192.0.2.6' }).get(UNKNOWN_ID_PATH);

    expect(response.status).toBe(429);
  });

  it('ignores X-Forwarded-For when TRUST_PROXY is unset', async () => {
    const instance = await startInstance({ TRUST_PROXY: undefined });
    await exhaustLimit({ instance, clientIp: '192.0.2.7' });

    const response = await request({ instance, clientIp: '192.0.2.8' }).get(UNKNOWN_ID_PATH);

    expect(response.status).toBe(429);
  });

  it('gives the company confirmation its own limit of 30', async () => {
    const { publicId } = await createAuthorization();
    await exhaustLimit();

    const responses = await runConcurrently(31, () => request().get(`/verify/${publicId}/company`));

    expect(countStatuses(responses)).toEqual({ 200: 30, 429: 1 });
  });
});
