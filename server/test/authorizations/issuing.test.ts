import { describe, expect, it, vi } from 'vitest';
import {
  clock,
  context,
  createAuthorization,
  createCompany,
  expectFieldErrors,
  issueAuthorization,
  listEvents,
  NOW,
  ONE_MINUTE_AGO,
  requestAs,
} from '../support/index.ts';

describe('POST /authorizations', () => {
  it('creates a pending authorization with a public ID', async () => {
    const { admin } = await createCompany();
    const fields = { rep_name: 'Noor Haddad', rep_email: 'new@example.test', role: 'Surveyor' };

    const response = await issueAuthorization(admin, fields);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...fields,
      public_id: expect.stringMatching(/^AU-[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$/),
      effective_status: 'pending',
      email_status: 'pending',
      issued_at: NOW.toISOString(),
      expires_at: null,
    });
  });

  it('records who issued it', async () => {
    const { admin } = await createCompany();

    const { body } = await issueAuthorization(admin);

    expect(await listEvents(body)).toMatchObject([{ kind: 'issued', actorUserId: admin.id }]);
  });

  it('normalizes the name, address and role', async () => {
    const { admin } = await createCompany();

    const response = await issueAuthorization(admin, {
      rep_name: ' Zoe\u0308 Adler ',
      rep_email: ' Zoe@Example.TEST ',
      role: ' Surveyor ',
    });

    expect(response.body).toMatchObject({
      rep_name: 'Zo\u00EB Adler',
      rep_email: 'zoe@example.test',
      role: 'Surveyor',
    });
  });

  it('accepts an expiry one minute ahead and returns it in UTC', async () => {
    clock.setTime('2030-06-15T12:00:00Z');
    const { admin } = await createCompany();

    const response = await issueAuthorization(admin, { expires_at: '2030-06-15T14:01:00+02:00' });

    expect(response.body.expires_at).toBe('2030-06-15T12:01:00.000Z');
  });

  it.each([
    ['rep_name', '李明'],
    ['rep_name', 'x'.repeat(80)],
    ['rep_name', '𠮷'.repeat(80)],
    ['rep_email', "sean.o'neil+work@mail.example.test"],
    ['role', 'QA'],
    ['role', 'x'.repeat(60)],
  ])('accepts the %s %s', async (field, value) => {
    const { admin } = await createCompany();

    const response = await issueAuthorization(admin, { [field]: value });

    expect(response.body[field]).toBe(value);
  });

  it.each([
    'sean.o’neil@example.test',
    "Sean O’Neil <Sean.O'Neil@example.test>",
    "mailto:sean.o'neil@example.test",
  ])('reads the address in %s', async (pastedText) => {
    const { admin } = await createCompany();

    const response = await issueAuthorization(admin, { rep_email: pastedText });

    expect(response.body.rep_email).toBe("sean.o'neil@example.test");
  });

  it.each([
    ['rep_name', 'required', undefined],
    ['rep_name', 'too_short', ' M '],
    ['rep_name', 'too_short', '𠮷'],
    ['rep_name', 'too_long', 'x'.repeat(81)],
    ['rep_name', 'forbidden_characters', 'Maya\r\nOkafor'],
    ['rep_name', 'forbidden_characters', 'Jos\uFFFD'],
    ['rep_email', 'required', ''],
    ['rep_email', 'invalid', 'maya'],
    ['rep_email', 'invalid', 'maya@example'],
    ['rep_email', 'invalid', 'maya@example.test, noor@example.test'],
    ['rep_email', 'invalid', 'Maya <maya@example.test>; Noor <noor@example.test>'],
    ['role', 'required', '  '],
    ['role', 'too_short', 'Q'],
    ['role', 'too_long', 'x'.repeat(61)],
    ['role', 'forbidden_characters', 'Field\u202ETechnician'],
    ['expires_at', 'in_past', ONE_MINUTE_AGO.toISOString()],
    ['expires_at', 'in_past', NOW.toISOString()],
    ['expires_at', 'invalid', '2031-02-30T00:00:00Z'],
    ['expires_at', 'invalid', '2031-01-01T00:00:00'],
  ] as const)('refuses %s as %s for %j', async (field, expectedCode, value) => {
    const { admin } = await createCompany();

    const response = await issueAuthorization(admin, { [field]: value });

    expectFieldErrors(response, { [field]: expectedCode });
  });

  it('reports every invalid field at once', async () => {
    const { admin } = await createCompany();

    const response = await requestAs(admin).post('/authorizations').send({});

    expectFieldErrors(response, { rep_name: 'required', rep_email: 'required', role: 'required' });
  });

  it('ignores a status in the body', async () => {
    const { admin } = await createCompany();

    const response = await issueAuthorization(admin, { status: 'active' });

    expect(response.body.effective_status).toBe('pending');
  });

  it('generates another public ID after a collision', async () => {
    const { company, publicId } = await createAuthorization();
    vi.spyOn(context, 'generatePublicId')
      .mockReturnValueOnce(publicId)
      .mockReturnValueOnce('AU-2345-6789');

    const response = await issueAuthorization(company.admin);

    expect(response.body.public_id).toBe('AU-2345-6789');
  });
});
