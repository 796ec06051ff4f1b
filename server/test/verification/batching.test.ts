import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/client.ts';
import { incrementCounters } from '../../src/database/counters.ts';
import { authorizations } from '../../src/database/schema/authorizations.ts';
import { verifyAuthorization } from '../../src/features/verification/verify.ts';
import { context, createAuthorization, database, NOW, TOMORROW } from '../support/index.ts';

/** Calls the service, because requests over HTTP need not arrive in the same batch. */
function verifyInOneBatch(publicIds) {
  return Promise.allSettled(publicIds.map((publicId) => verifyAuthorization(context, publicId)));
}

describe('a batch of verifications', () => {
  it('gives each ID its own answer', async () => {
    const active = await createAuthorization({ status: 'active' });
    const revoked = await createAuthorization({ status: 'revoked' });

    const outcomes = await verifyInOneBatch([revoked.publicId, 'AU-ZZZZ-ZZZZ', active.publicId]);

    expect(outcomes).toMatchObject([
      { value: { effective_status: 'revoked' } },
      { reason: { code: 'not_found' } },
      { value: { effective_status: 'active' } },
    ]);
  });

  it("does not wait for another authorization's deletion", async () => {
    const [deleted, kept] = [await createAuthorization(), await createAuthorization()];

    const [, outcome] = await runInTransaction(context.bulkDatabase, async (transaction) => {
      await transaction.delete(authorizations).where(eq(authorizations.id, deleted.id));
      return verifyInOneBatch([deleted.publicId, kept.publicId]);
    });

    expect(outcome).toMatchObject({ value: { public_id: kept.publicId } });
  });
});

describe('a batch of rate limit counts', () => {
  it('counts interleaved keys separately and in order', async () => {
    await incrementCounters(database, ['b'], NOW, TOMORROW);

    const counters = await incrementCounters(database, ['b', 'a', 'b', 'a'], NOW, TOMORROW);

    expect(counters.map(({ points }) => points)).toEqual([2, 1, 3, 2]);
  });
});
