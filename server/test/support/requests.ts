import supertest, { type Agent } from 'supertest';
import { beforeEach } from 'vitest';
import { defaultInstance } from './instance.ts';

export interface RequestOptions {
  instance?: { url: string };
  /** Defaults to an address that only the current test uses, so tests share no rate limit. */
  clientIp?: string;
}

let clientIpCount = 0;
let testClientIp = generateClientIp();

export function generateClientIp(): string {
  clientIpCount += 1;
  return `10.0.${clientIpCount >> 8}.${clientIpCount & 255}`;
}

export function request({
  instance = defaultInstance,
  clientIp = testClientIp,
}: RequestOptions = {}): Agent {
  return supertest.agent(instance.url).set('X-Forwarded-For', clientIp);
}

export function requestAs(user: { accessToken: string }, options?: RequestOptions): Agent {
  return request(options).set('Authorization', `Bearer ${user.accessToken}`);
}

export function runConcurrently<Result>(
  callCount: number,
  callback: (index: number) => PromiseLike<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)));
}

/** Returns, for example, `{ 200: 30, 429: 1 }`. */
export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

beforeEach(() => {
  testClientIp = generateClientIp();
});
