import { describe, expect, it } from 'vitest';
import {
  clock,
  countStatuses,
  createAdmin,
  createCompany,
  createUser,
  expectError,
  requestAs,
} from '../support/index.ts';

function removeAdmin(caller, admin) {
  return requestAs(caller).delete(`/company/admins/${admin.id}`);
}

async function createTwoAdmins() {
  const company = await createCompany();
  clock.advanceTime({ minutes: 1 });
  return [company.admin, await createAdmin(company)];
}

describe('GET /company/admins', () => {
  it('lists the admins in the order in which they joined', async () => {
    const admins = await createTwoAdmins();

    const response = await requestAs(admins[1]).get('/company/admins');

    expect(response.body.admins).toMatchObject(
      admins.map(({ id, email }) => ({ user_id: id, email })),
    );
  });
});

describe('DELETE /company/admins/:id', () => {
  it('denies a removed admin on their next request', async () => {
    const [first, second] = await createTwoAdmins();
    await requestAs(second).get('/company').expect(200);

    await removeAdmin(first, second).expect(204);

    expectError(await requestAs(second).get('/company'), 404, 'company_not_found');
  });

  it('lets an admin leave', async () => {
    const [admin] = await createTwoAdmins();

    await removeAdmin(admin, admin).expect(204);

    expectError(await requestAs(admin).get('/company'), 404, 'company_not_found');
  });

  it('refuses to let the last admin leave', async () => {
    const { admin } = await createCompany();

    expectError(await removeAdmin(admin, admin), 409, 'last_company_admin');
  });

  it('keeps one of two admins who leave at once', { repeats: 8 }, async () => {
    const admins = await createTwoAdmins();

    const responses = await Promise.all(admins.map((admin) => removeAdmin(admin, admin)));

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
  });

  it('keeps one of two admins who remove each other at once', { repeats: 8 }, async () => {
    const [first, second] = await createTwoAdmins();

    await Promise.all([removeAdmin(first, second), removeAdmin(second, first)]);

    const responses = await Promise.all(
      [first, second].map((admin) => requestAs(admin).get('/company')),
    );
    expect(countStatuses(responses)).toEqual({ 200: 1, 404: 1 });
  });

  it("cancels the removed admin's invitations", async () => {
    const [first, second] = await createTwoAdmins();
    const invitee = await createUser();
    await requestAs(second).post('/company/invitations').send({ email: invitee.email }).expect(201);

    await removeAdmin(first, second);

    expect((await requestAs(invitee).get('/me/invitations')).body).toEqual({ items: [] });
  });
});
