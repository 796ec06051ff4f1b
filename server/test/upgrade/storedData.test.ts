import { describe, expect, it } from 'vitest';
import { listMail, request, runQueuedJobs } from '../support/index.ts';
import values from './format-1/values.json' with { type: 'json' };
import { signInAs, startUpgradedInstance } from './format1.ts';

const { active, revoked } = values.authorizations;

describe('data that release 1.0.0 stored, after the migrations', () => {
  it.each(Object.entries(values.authorizations))(
    'keeps the status %s',
    async (status, { publicId }) => {
      const instance = await startUpgradedInstance();

      const { body } = await request({ instance }).get(`/verify/${publicId}`);

      expect(body).toMatchObject({ effective_status: status, company_name: 'Cedar Energy' });
    },
  );

  it.each([
    ['rep_photo_url', 'image/jpeg'],
    ['company_logo_url', 'image/png'],
  ])("serves an active card's %s", async (field, contentType) => {
    const instance = await startUpgradedInstance();
    const { body } = await request({ instance }).get(`/verify/${active.publicId}`);

    const response = await request({ instance }).get(new URL(body[field]).pathname);

    expect(response.type).toBe(contentType);
  });

  it('keeps the confirmed domain', async () => {
    const instance = await startUpgradedInstance();

    const { body } = await request({ instance }).get(`/verify/${active.publicId}/company`);

    expect(body.verified_domain).toBe('cedar.example');
  });

  it('keeps the history', async () => {
    const admin = await signInAs(await startUpgradedInstance(), 'ops@cedar.example');

    const { body } = await admin.get(`/company/authorizations/${active.id}/events`);

    expect(body.items).toMatchObject([
      { kind: 'viewed_by_verifier', count: 2 },
      { kind: 'expiry_changed', expires_at: '2035-01-01T00:00:00.000Z' },
      { kind: 'accepted', actor_email: 'maya@cedar.example' },
      { kind: 'claimed' },
      { kind: 'issued', actor_email: 'ops@cedar.example' },
    ]);
  });

  it('keeps the revoke reason', async () => {
    const admin = await signInAs(await startUpgradedInstance(), 'ops@cedar.example');

    const { body } = await admin.get(`/company/authorizations/${revoked.id}`);

    expect(body.revoke_reason).toBe('Changed teams');
  });

  it("lists a representative's authorizations after a sign-in with their password", async () => {
    const representative = await signInAs(await startUpgradedInstance(), 'maya@cedar.example');

    const { body } = await representative.get('/authorizations');

    const statuses = body.items.map((item) => item.effective_status);
    expect(statuses.toSorted()).toEqual(['active', 'expired', 'rejected', 'revoked']);
  });

  it('keeps a session', async () => {
    const instance = await startUpgradedInstance();

    const { body } = await request({ instance })
      .post('/auth/refresh')
      .send({ refresh_token: values.refreshToken });

    expect(body.user).toMatchObject({ email: 'maya@cedar.example', display_name: 'Maya' });
  });

  it('keeps an invitation', async () => {
    const admin = await signInAs(await startUpgradedInstance(), 'ops@cedar.example');

    const { body } = await admin.get('/company/admins');

    expect(body.invitations).toMatchObject([{ email: 'invitee@cedar.example' }]);
  });

  it.each([
    ['lo@cedar.example', 'sent you an authorization'],
    ['so@cedar.example', 'revoked your authorization'],
    ['invitee@cedar.example', 'invited to manage Cedar Energy'],
    ['ops@cedar-energy.example', 'is your Sentby code'],
    ['new@cedar.example', 'is your Sentby code'],
  ])('delivers the mail queued for %s', async (recipient, subject) => {
    const instance = await startUpgradedInstance();

    await runQueuedJobs(instance.context);

    expect(listMail(recipient)).toMatchObject([{ subject: expect.stringContaining(subject) }]);
  });
});
