import type { RateLimit, RateLimiter } from '../../lib/rateLimiter.ts';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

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

/** Per user. These two are separate, so that the public routes cannot exhaust them. */
export const REAUTHENTICATION_REQUEST_LIMIT: RateLimit = {
  ...CODE_REQUEST_LIMIT,
  name: 'reauthentication_requests',
};
export const REAUTHENTICATION_FAILURE_LIMIT: RateLimit = {
  name: 'reauthentication_failures',
  maxCount: 20,
  windowSeconds: DAY_SECONDS,
};

/** One network alone cannot reach `overall`, so a stranger cannot lock the owner out. */
interface FailureLimits {
  perNetwork: RateLimit;
  overall: RateLimit;
}

export const CODE_FAILURE_LIMITS: FailureLimits = {
  perNetwork: { name: 'network_code_failures', maxCount: 20, windowSeconds: DAY_SECONDS },
  overall: { name: 'code_failures', maxCount: 60, windowSeconds: DAY_SECONDS },
};

export const PASSWORD_FAILURE_LIMITS: FailureLimits = {
  perNetwork: {
    name: 'network_password_failures',
    maxCount: 10,
    windowSeconds: 15 * MINUTE_SECONDS,
  },
  overall: { name: 'password_failures', maxCount: 100, windowSeconds: HOUR_SECONDS },
};

/** Counts `attempt` before it runs and refunds it on success, so that parallel guesses all count. */
export async function limitFailures<Result>(
  rateLimiter: RateLimiter,
  { perNetwork, overall }: FailureLimits,
  { subject, clientNetwork }: { subject: string; clientNetwork: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  await rateLimiter.consumePoint(perNetwork, `${subject} ${clientNetwork}`);
  await rateLimiter.consumePoint(overall, subject);
  const result = await attempt();
  await rateLimiter.refundPoint(perNetwork, `${subject} ${clientNetwork}`);
  await rateLimiter.refundPoint(overall, subject);
  return result;
}
