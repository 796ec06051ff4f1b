import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/client.ts';
import { authorizations } from '../../src/database/schema/authorizations.ts';
import {
  context,
  createAuthorization,
  createAuthorizations,
  createUser,
  database,
  listEvents,
  PASSWORD,
  request,
  requestAs,
  requestSignUpCode,
  runConcurrently,
  runQueuedJobs,
  signInWithPassword,
} from '../support/index.ts';

describe('claiming', () => {
  it('claims nothing for an unconfirmed address', async () => {
    const authorization = await createAuthorization();

    await requestSignUpCode(authorization.repEmail, PASSWORD);
    await signInWithPassword(authorization.repEmail, PASSWORD);

    expect(await listEvents(authorization)).toEqual([]);
  });

  it('claims when a new account confirms its address', async () => {
    const { id, repEmail: email } = await createAuthorization();
    const code = await requestSignUpCode(email);

    const { body } = await request().post('/auth/confirm-email').send({ email, code });

    expect(await listEvents({ id })).toMatchObject([
      { kind: 'claimed', actorUserId: body.user.id },
    ]);
  });

  it('claims on a password sign-in', async () => {
    const user = await createUser({ password: PASSWORD });
    const authorization = await createAuthorization({ repEmail: user.email });

    await signInWithPassword(user.email, PASSWORD);

    expect(await listEvents(authorization)).toMatchObject([{ kind: 'claimed' }]);
  });

  it('lists an authorization that was issued after the sign-in', async () => {
    const user = await createUser();
    const { id } = await createAuthorization({ repEmail: user.email });

    const response = await requestAs(user).get('/authorizations');

    expect(response.body.items).toMatchObject([{ id, effective_status: 'pending' }]);
  });

  it('records one event when the list loads concurrently', async () => {
    const user = await createUser();
    const authorization = await createAuthorization({ repEmail: user.email });

    await runConcurrently(10, () => requestAs(user).get('/authorizations').expect(200));

    expect(await listEvents(authorization)).toMatchObject([{ kind: 'claimed' }]);
  });

  it('claims one batch of a backlog at sign-in, and the rest in the background', async () => {
    const user = await createUser({ password: PASSWORD });
    await createAuthorizations(450, { status: 'revoked', repEmail: user.email });
    const countClaimed = () =>
      database.$count(authorizations, eq(authorizations.repUserId, user.id));

    await signInWithPassword(user.email, PASSWORD).expect(200);
    const countAtSignIn = await countClaimed();
    await runQueuedJobs();

    expect([countAtSignIn, await countClaimed()]).toEqual([200, 450]);
  });

  it('signs in without waiting for an authorization that is locked', async () => {
    const user = await createUser({ password: PASSWORD });
    const { id } = await createAuthorization({ repEmail: user.email });

    const response = await runInTransaction(context.bulkDatabase, async (transaction) => {
      await transaction
        .select()
        .from(authorizations)
        .where(eq(authorizations.id, id))
        .for('update');
      return signInWithPassword(user.email, PASSWORD);
    });

    expect(response.status).toBe(200);
  });

  it('claims nothing that was issued to a similar address', async () => {
    const user = await createUser({ email: 'maya_o@example.test' });
    await createAuthorization({ repEmail: 'maya.o@example.test' });
    await createAuthorization({ repEmail: 'maya_o+work@example.test' });

    const response = await requestAs(user).get('/authorizations');

    expect(response.body).toEqual({ items: [] });
  });
});
