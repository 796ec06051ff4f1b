import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createCompany,
  generateEmail,
  inbox,
  issueAuthorization,
  requestAs,
  revokeAuthorization,
  runQueuedJobs,
  startInstance,
} from '../support/index.ts';

const MARKUP = '<img src=x onerror=alert(1)>';

async function receiveOnlyMail() {
  await runQueuedJobs();
  expect(inbox).toHaveLength(1);
  return inbox[0];
}

describe('the issue email', () => {
  it('goes from MAIL_FROM to the representative only', async () => {
    const { admin } = await createCompany();

    await issueAuthorization(admin, { rep_email: 'new@example.test' });

    const mail = await receiveOnlyMail();
    expect(mail.from.value).toEqual([{ name: 'Sentby', address: 'no-reply@sentby.test' }]);
    expect(mail.recipients).toEqual(['new@example.test']);
  });

  it.each(['text', 'html'])(
    'names the company, role, ID and sign-up address in its %s',
    async (part) => {
      const company = await createCompany();

      const { body } = await issueAuthorization(company.admin);

      const mail = await receiveOnlyMail();
      for (const value of [company.name, body.role, body.public_id, body.rep_email]) {
        expect(mail[part]).toContain(value);
      }
    },
  );

  it.each(['IOS_APP_URL', 'ANDROID_APP_URL'])('links to %s', async (variable) => {
    const instance = await startInstance({ [variable]: 'https://store.example/sentby' });
    await issueAuthorization((await createCompany()).admin);

    await runQueuedJobs(instance.context);

    expect(inbox[0].text).toContain('https://store.example/sentby');
    expect(inbox[0].html).toContain('href="https://store.example/sentby"');
  });

  it('keeps a non-Latin company name in the subject', async () => {
    const { admin } = await createCompany({ name: '東京ガス & Söhne' });

    await issueAuthorization(admin);

    expect((await receiveOnlyMail()).subject).toContain('東京ガス & Söhne');
  });

  it('attaches its logo instead of loading a remote image', async () => {
    await issueAuthorization((await createCompany()).admin);

    const { html, attachments } = await receiveOnlyMail();

    expect(html.match(/(?<=src=")[^"]+/g)).toEqual([`cid:${attachments[0].cid}`]);
  });
});

describe('the revoke email', () => {
  it('tells the representative which authorization ended', async () => {
    const authorization = await createAuthorization({ status: 'active' });

    await revokeAuthorization(authorization);

    expect(await receiveOnlyMail()).toMatchObject({
      recipients: [authorization.repEmail],
      subject: expect.stringContaining('revoked'),
      text: expect.stringContaining(authorization.publicId),
    });
  });
});

describe('markup in a name', () => {
  function expectMarkupAsText({ html, text }) {
    expect(html).not.toContain(MARKUP);
    expect(html).toContain('&lt;img src=x onerror=alert(1)&gt;');
    expect(text).toContain(MARKUP);
  }

  it('stays text in the issue email', async () => {
    const { admin } = await createCompany({ name: MARKUP });

    await issueAuthorization(admin, { rep_name: MARKUP, role: MARKUP });

    expectMarkupAsText(await receiveOnlyMail());
  });

  it('stays text in the revoke email', async () => {
    const company = await createCompany({ name: MARKUP });

    await revokeAuthorization(
      await createAuthorization({ company, repName: MARKUP, role: MARKUP }),
    );

    expectMarkupAsText(await receiveOnlyMail());
  });

  it('stays text in the invitation email', async () => {
    const { admin } = await createCompany({ name: MARKUP });

    await requestAs(admin).post('/company/invitations').send({ email: generateEmail() });

    expectMarkupAsText(await receiveOnlyMail());
  });
});
