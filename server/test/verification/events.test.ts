import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/client.ts';
import { authorizations } from '../../src/database/schema/authorizations.ts';
import {
  context,
  createAuthorization,
  createUser,
  dumpDatabase,
  listEvents,
  NOW,
  request,
  requestAs,
  runConcurrently,
} from '../support/index.ts';

describe('verification events', () => {
  it('records one event with no actor, even for a signed-in verifier', async () => {
    const authorization = await createAuthorization();

    await requestAs(await createUser()).get(`/verify/${authorization.publicId}`);

    expect(await listEvents(authorization)).toMatchObject([
      { kind: 'viewed_by_verifier', at: NOW, actorUserId: null },
    ]);
  });

  it("does not store the verifier's IP address", async () => {
    const { publicId } = await createAuthorization();

    await request({ clientIp: '203.0.113.77' }).get(`/verify/${publicId}`).expect(200);

    expect(await dumpDatabase()).not.toContain('203.0.113.77');
  });

  it('records each successful verification and no rate-limited one', async () => {
    const authorization = await createAuthorization();

    await runConcurrently(35, () => request().get(`/verify/${authorization.publicId}`));

    expect(await listEvents(authorization)).toHaveLength(30);
  });

  it('does not wait for a deletion in progress', async () => {
    const { id, publicId } = await createAuthorization();

    const response = await runInTransaction(context.bulkDatabase, async (transaction) => {
      await transaction.delete(authorizations).where(eq(authorizations.id, id));
      return request().get(`/verify/${publicId}`);
    });

    expect(response.status).toBe(200);
  });

  it('records nothing for the company confirmation', async () => {
    const authorization = await createAuthorization();

    await request().get(`/verify/${authorization.publicId}/company`).expect(200);

    expect(await listEvents(authorization)).toEqual([]);
  });
});
