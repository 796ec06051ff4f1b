import { DateTime } from 'luxon';
import { addDuration } from '../../src/lib/time.ts';
import type { SampleAuthorization } from './files.ts';

export interface Timeline {
  issuedAt: Date;
  claimedAt: Date | null;
  respondedAt: Date | null;
  revokedAt: Date | null;
  expiresAt: Date | null;
  checkTimes: Date[];
}

/** Turns a sample's day counts into plausible times, so that the data never ages out of use. */
export function buildTimeline(sample: SampleAuthorization, now: Date): Timeline {
  const today = DateTime.fromJSDate(now).startOf('day');
  const daysAgo = sample.issued_days_ago;
  const hasResponded = sample.status !== 'pending';

  const issuedAt = today
    .minus({ days: daysAgo })
    .set({ hour: 9 + (daysAgo % 7), minute: (daysAgo * 13) % 60 })
    .toJSDate();
  const revokedAt =
    sample.status === 'revoked'
      ? addDuration(issuedAt, { days: Math.floor(daysAgo / 2), hours: 2 })
      : null;
  const expiresAt =
    sample.expires_in_days === null
      ? null
      : today.plus({ days: sample.expires_in_days }).endOf('day').toJSDate();
  const activeUntil = revokedAt ?? (expiresAt && expiresAt < now ? expiresAt : now);

  return {
    issuedAt,
    claimedAt: hasResponded ? addDuration(issuedAt, { minutes: 47 }) : null,
    respondedAt: hasResponded ? addDuration(issuedAt, { minutes: 49 }) : null,
    revokedAt,
    expiresAt,
    checkTimes: Array.from({ length: sample.check_count }, (_, index) =>
      addDuration(activeUntil, { days: -Math.floor(index / 4), minutes: -38 * (index + 1) }),
    ),
  };
}
