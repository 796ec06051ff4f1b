import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createUser,
  listEvents,
  PASSWORD,
  request,
  requestAs,
  requestSignUpCode,
  runConcurrently,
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

  it('claims nothing that was issued to a similar address', async () => {
    const user = await createUser({ email: 'maya_o@example.test' });
    await createAuthorization({ repEmail: 'maya.o@example.test' });
    await createAuthorization({ repEmail: 'maya_o+work@example.test' });

    const response = await requestAs(user).get('/authorizations');

    expect(response.body).toEqual({ items: [] });
  });
});
