import { describe, expect, it } from 'vitest';
import {
  clock,
  countStatuses,
  createCompany,
  createUser,
  expectError,
  listMail,
  requestAs,
  runQueuedJobs,
  signIn,
  smtpRefusalCodes,
} from '../support/index.ts';

function inviteAdmin(company, email) {
  return requestAs(company.admin).post('/company/invitations').send({ email });
}

async function createInvitation() {
  const company = await createCompany();
  const invitee = await createUser();
  const { body } = await inviteAdmin(company, invitee.email).expect(201);
  return { id: body.id, company, invitee };
}

function acceptInvitation(user, id) {
  return requestAs(user).post(`/me/invitations/${id}/accept`);
}

describe('inviting an admin', () => {
  it('emails a link to the dashboard', async () => {
    const { invitee } = await createInvitation();

    await runQueuedJobs();

    expect(listMail(invitee.email)[0].text).toContain('http://sentby.test/dashboard/');
  });

  it('says so when the email failed', async () => {
    const { company, invitee } = await createInvitation();
    smtpRefusalCodes.set(invitee.email, 550);

    await runQueuedJobs();

    const { body } = await requestAs(company.admin).get('/company/admins');
    expect(body.invitations).toMatchObject([{ email_status: 'failed' }]);
  });

  it('lists the invitation for the company', async () => {
    const { id, company, invitee } = await createInvitation();

    const response = await requestAs(company.admin).get('/company/admins');

    expect(response.body.invitations).toMatchObject([{ id, email: invitee.email }]);
  });

  it('shows the invitation to someone who signs up later', async () => {
    const company = await createCompany();
    await inviteAdmin(company, ' Later@Example.test');
    const invitee = await createUser({ email: 'later@example.test' });

    const response = await requestAs(invitee).get('/me/invitations');

    expect(response.body.items).toMatchObject([
      { company_name: company.name, invited_by_email: company.admin.email },
    ]);
  });

  it('grants no access before the invitee accepts', async () => {
    const { invitee } = await createInvitation();

    expectError(await requestAs(invitee).get('/company'), 404, 'company_not_found');
  });

  it('refuses an admin of the same company', async () => {
    const company = await createCompany();

    expectError(await inviteAdmin(company, company.admin.email), 409, 'already_company_admin');
  });

  it('does not reveal that the address administers another company', async () => {
    const { admin } = await createCompany();

    expect((await inviteAdmin(await createCompany(), admin.email)).status).toBe(201);
  });

  it('refuses to repeat an invitation during the cooldown', async () => {
    const { company, invitee } = await createInvitation();

    expectError(await inviteAdmin(company, invitee.email), 429, 'resend_cooldown');
  });

  it('renews an expired invitation', async () => {
    const { company, invitee } = await createInvitation();
    clock.advanceTime({ days: 8 });

    const { body } = await inviteAdmin({ admin: await signIn(company.admin) }, invitee.email);

    expect((await acceptInvitation(await signIn(invitee), body.id)).status).toBe(200);
  });
});

describe('answering an invitation', () => {
  it('makes the invitee an admin and closes the invitation', async () => {
    const { id, invitee } = await createInvitation();

    await acceptInvitation(invitee, id);

    const { body } = await requestAs(invitee).get('/company/admins');
    expect(body.admins).toHaveLength(2);
    expect(body.invitations).toEqual([]);
  });

  it.each([
    [6.99, 200],
    [7.01, 404],
  ])('gets, after %d days, status %i', async (days, expectedStatus) => {
    const { id, invitee } = await createInvitation();

    clock.advanceTime({ days });

    expect((await acceptInvitation(await signIn(invitee), id)).status).toBe(expectedStatus);
  });

  it('keeps the invitation of someone who administers another company', async () => {
    const { admin } = await createCompany();
    const { body: invitation } = await inviteAdmin(await createCompany(), admin.email);

    const response = await acceptInvitation(admin, invitation.id);

    expectError(response, 409, 'already_company_admin');
    expect((await requestAs(admin).get('/me/invitations')).body.items).toHaveLength(1);
  });

  it('accepts only one of two invitations at once', async () => {
    const { id, invitee } = await createInvitation();
    const { body } = await inviteAdmin(await createCompany(), invitee.email);

    const responses = await Promise.all([
      acceptInvitation(invitee, id),
      acceptInvitation(invitee, body.id),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });

  it('returns 404 to a user with another address', async () => {
    const { id } = await createInvitation();
    const otherUser = await createUser();

    expectError(await acceptInvitation(otherUser, id), 404, 'not_found');
    expectError(await requestAs(otherUser).delete(`/me/invitations/${id}`), 404, 'not_found');
  });

  it('returns 404 after the company cancelled it', async () => {
    const { id, company, invitee } = await createInvitation();

    await requestAs(company.admin).delete(`/company/invitations/${id}`).expect(204);

    expectError(await acceptInvitation(invitee, id), 404, 'not_found');
  });

  it('returns 404 after the invitee declined it', async () => {
    const { id, invitee } = await createInvitation();

    await requestAs(invitee).delete(`/me/invitations/${id}`).expect(204);

    expectError(await acceptInvitation(invitee, id), 404, 'not_found');
  });
});
