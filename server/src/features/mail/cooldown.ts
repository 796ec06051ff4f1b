import { ApiError } from '../../lib/errors.ts';
import { addDuration } from '../../lib/time.ts';

const RESEND_COOLDOWN = { minutes: 5 };

/** Returns the time until the email may be sent again. */
export function getCooldownMs(lastSentAt: Date | null | undefined, now: Date): number {
  if (!lastSentAt) return 0;
  return Math.max(0, addDuration(lastSentAt, RESEND_COOLDOWN).getTime() - now.getTime());
}

export function assertCooldownElapsed(lastSentAt: Date | null | undefined, now: Date): void {
  const retryAfterMs = getCooldownMs(lastSentAt, now);
  if (retryAfterMs > 0) {
    const message = `The email was last sent at ${lastSentAt?.toISOString()}`;
    throw new ApiError('resend_cooldown', message, { retryAfterMs });
  }
}
