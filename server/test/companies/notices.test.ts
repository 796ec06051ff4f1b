import { describe, expect, it } from 'vitest';
import { dailyEmailCounts } from '../../src/database/schema/limits.ts';
import { getUtcDay } from '../../src/lib/time.ts';
import {
  clock,
  createAdmin,
  createUser,
  createVerifiedCompany,
  database,
  expectError,
  NOW,
  requestAs,
  runScheduledTask,
  signIn,
} from '../support/index.ts';
import { deliverMailTo, saveCompany } from './steps.ts';

async function createTwoAdmins() {
  const company = await createVerifiedCompany();
  return { company, actor: company.admin, colleague: await createAdmin(company) };
}

async function addInvitee({ actor }) {
  const invitee = await createUser();
  const { body } = await requestAs(actor)
    .post('/company/invitations')
    .send({ email: invitee.email });
  await requestAs(invitee).post(`/me/invitations/${body.id}/accept`).expect(200);
}

function removeColleague({ actor, colleague }) {
  return requestAs(actor).delete(`/company/admins/${colleague.id}`).expect(204);
}

function leaveCompany({ actor }) {
  return requestAs(actor).delete(`/company/admins/${actor.id}`).expect(204);
}

function removeCompany({ actor }) {
  return requestAs(actor).delete('/company').expect(204);
}

function editProfile({ actor, company: { name, website } }, fields) {
  return saveCompany(actor, { name, website, ...fields }).expect(200);
}

async function fetchAccessLoss(user) {
  return (await requestAs(user).get('/me/access-loss').expect(200)).body.access_loss;
}

describe('every admin', () => {
  it.each([
    [/has a new admin/, addInvitee],
    [/An admin was removed/, removeColleague],
    [/An admin left/, leaveCompany],
    [/The name of .+ changed/, (team) => editProfile(team, { name: 'Birch Water' })],
    [/The website of .+ changed/, (team) => editProfile(team, { website: 'birch.example' })],
    [/is no longer confirmed/, () => runScheduledTask('recheck_domains')],
    [/was removed from Sentby/, removeCompany],
  ])('gets the email %s', async (subject, causeNotice) => {
    const team = await createTwoAdmins();

    await causeNotice(team);

    for (const { email } of [team.actor, team.colleague]) {
      expect(await deliverMailTo(email)).toMatchObject([
        { subject: expect.stringMatching(subject) },
      ]);
    }
  });

  it.each(['actor', 'colleague'])('is told of a deleted admin account, as its %s', async (role) => {
    const team = await createTwoAdmins();

    await requestAs(team.actor).delete('/account').expect(204);

    expect((await deliverMailTo(team[role].email))[0].text).toContain(team.actor.email);
  });

  it('is told that a website change dropped the confirmation', async () => {
    const team = await createTwoAdmins();

    await editProfile(team, { website: 'birch.example' });

    expect((await deliverMailTo(team.colleague.email))[0].text).toContain('no longer confirmed');
  });

  it('gets no email about a new description', async () => {
    const team = await createTwoAdmins();

    await editProfile(team, { description: 'Gas and power' });

    expect(await deliverMailTo(team.colleague.email)).toEqual([]);
  });

  it("gets a notice after the actor's daily email limit is exhausted", async () => {
    const team = await createTwoAdmins();
    await database
      .insert(dailyEmailCounts)
      .values({ userId: team.actor.id, day: getUtcDay(NOW), emailCount: 50_000 });

    await removeColleague(team);

    expect(await deliverMailTo(team.colleague.email)).toHaveLength(1);
  });
});

describe('after 20 name changes in an hour', () => {
  async function renameRepeatedly() {
    const { admin, name, website } = await createVerifiedCompany();
    for (let changeNumber = 1; changeNumber <= 20; changeNumber++) {
      await saveCompany(admin, { name: `${name} ${changeNumber}`, website }).expect(200);
    }
    return { admin, profile: { name: `${name} 20`, website } };
  }

  it('another is refused, which bounds the notices', async () => {
    const { admin, profile } = await renameRepeatedly();

    expectError(await saveCompany(admin, { ...profile, name: 'Alder Gas' }), 429, 'rate_limited');
  });

  it('the description can still change', async () => {
    const { admin, profile } = await renameRepeatedly();

    expect((await saveCompany(admin, { ...profile, description: 'Gas' })).status).toBe(200);
  });
});

describe('GET /me/access-loss', () => {
  it.each([
    ['admin_removed', removeColleague],
    ['company_removed', removeCompany],
  ])('says %s, and by whom', async (reason, causeLoss) => {
    const team = await createTwoAdmins();

    await causeLoss(team);

    expect(await fetchAccessLoss(team.colleague)).toEqual({
      reason,
      company_name: team.company.name,
      actor_email: team.actor.email,
      at: NOW.toISOString(),
    });
  });

  it.each([
    ['left', leaveCompany],
    ['removed the company', removeCompany],
  ])('is null for an admin who %s', async (_description, causeLoss) => {
    const team = await createTwoAdmins();

    await causeLoss(team);

    expect(await fetchAccessLoss(team.actor)).toBeNull();
  });

  it('is null once the user has another company', async () => {
    const team = await createTwoAdmins();
    await removeColleague(team);

    await saveCompany(team.colleague, { name: 'Larch Gas' }).expect(200);

    expect(await fetchAccessLoss(team.colleague)).toBeNull();
  });

  it('is null after 30 days', async () => {
    const team = await createTwoAdmins();
    await removeColleague(team);
    clock.advanceTime({ days: 31 });

    await runScheduledTask('prune_expired_rows');

    expect(await fetchAccessLoss(await signIn(team.colleague))).toBeNull();
  });
});
