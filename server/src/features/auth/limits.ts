import type { RateLimit } from '../../lib/rateLimiter.ts';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

/** Per network. An office of 200 people that signs up at once stays below it. */
export const AUTH_REQUEST_LIMIT: RateLimit = {
  name: 'auth_requests',
  maxCount: 1500,
  windowSeconds: 15 * MINUTE_SECONDS,
};

/** Per email address. */
export const CODE_REQUEST_LIMIT: RateLimit = {
  name: 'code_requests',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
};

/** Per email address. */
export const CODE_FAILURE_LIMIT: RateLimit = {
  name: 'code_failures',
  maxCount: 20,
  windowSeconds: 24 * HOUR_SECONDS,
};

/** Per email address and network, so that one network alone cannot reach the next limit. */
export const NETWORK_PASSWORD_FAILURE_LIMIT: RateLimit = {
  name: 'network_password_failures',
  maxCount: 10,
  windowSeconds: 15 * MINUTE_SECONDS,
};

/** Per email address. */
export const PASSWORD_FAILURE_LIMIT: RateLimit = {
  name: 'password_failures',
  maxCount: 100,
  windowSeconds: HOUR_SECONDS,
};
