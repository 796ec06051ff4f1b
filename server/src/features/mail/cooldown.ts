import { ApiError } from '../../lib/errors.ts';
import { addDuration } from '../../lib/time.ts';

const RESEND_COOLDOWN = { minutes: 5 };

export function assertCooldownElapsed(lastSentAt: Date | null | undefined, now: Date): void {
  if (!lastSentAt) return;
  const retryAfterMs = addDuration(lastSentAt, RESEND_COOLDOWN).getTime() - now.getTime();
  if (retryAfterMs > 0) {
    const message = `The email was last sent at ${lastSentAt.toISOString()}`;
    throw new ApiError('resend_cooldown', message, { retryAfterMs });
  }
}
