import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  expectError,
  expectFieldErrors,
  FINAL_STATUSES,
  inbox,
  issueAuthorization,
  listEvents,
  listMail,
  ONE_MINUTE_AGO,
  request,
  requestAs,
  runQueuedJobs,
  TOMORROW,
} from '../support/index.ts';

function editAuthorization({ id, company }, fields) {
  return requestAs(company.admin).patch(`/company/authorizations/${id}`).send(fields);
}

describe.each([
  { field: 'rep_name', oldValue: 'Maya Okafor', newValue: 'Maja Ødegård', kind: 'name_changed' },
  { field: 'role', oldValue: 'Field Technician', newValue: 'Surveyor', kind: 'role_changed' },
])('correcting $field', ({ field, oldValue, newValue, kind }) => {
  it('shows verifiers the new value under the same ID, status and expiry', async () => {
    const authorization = await createAuthorization({ status: 'active', expiresAt: TOMORROW });
    const { body: before } = await request().get(`/verify/${authorization.publicId}`);

    await editAuthorization(authorization, { [field]: newValue }).expect(200);

    const { body } = await request().get(`/verify/${authorization.publicId}`);
    expect(body).toEqual({ ...before, [field]: newValue });
  });

  it('adds both values to the history', async () => {
    const { id, company } = await createAuthorization();

    await editAuthorization({ id, company }, { [field]: newValue });

    const { body } = await requestAs(company.admin).get(`/company/authorizations/${id}/events`);
    expect(body.items).toMatchObject([
      { kind, old_value: oldValue, new_value: newValue, actor_email: company.admin.email },
    ]);
  });

  it('emails the representative the new value', async () => {
    const authorization = await createAuthorization();

    await editAuthorization(authorization, { [field]: newValue });
    await runQueuedJobs();

    expect(listMail(authorization.repEmail)).toMatchObject([
      { text: expect.stringContaining(newValue) },
    ]);
  });

  it.each([
    [newValue, 1],
    [oldValue, 0],
  ])('gives a search for %s %i matches', async (search, matchCount) => {
    const authorization = await createAuthorization();

    await editAuthorization(authorization, { [field]: newValue });

    const { body } = await requestAs(authorization.company.admin)
      .get('/company/authorizations')
      .query({ search });
    expect(body.items).toHaveLength(matchCount);
  });

  it.each(FINAL_STATUSES)('is refused for an authorization that is %s', async (status) => {
    const response = await editAuthorization(await createAuthorization({ status }), {
      [field]: newValue,
    });

    expectError(response, 409, 'invalid_transition');
  });

  it('applies the rules of the issue form', async () => {
    const response = await editAuthorization(await createAuthorization(), { [field]: 'M' });

    expectFieldErrors(response, { [field]: 'too_short' });
  });
});

describe('a correction', () => {
  it('records and sends nothing when every value is unchanged', async () => {
    const authorization = await createAuthorization({ expiresAt: TOMORROW });
    const { repName, role } = authorization;

    await editAuthorization(authorization, {
      rep_name: ` ${repName} `,
      role,
      expires_at: TOMORROW,
    }).expect(200);
    await runQueuedJobs();

    expect([await listEvents(authorization), inbox]).toEqual([[], []]);
  });

  it('changes nothing when its expiry is refused', async () => {
    const authorization = await createAuthorization();

    await editAuthorization(authorization, { role: 'Surveyor', expires_at: ONE_MINUTE_AGO }).expect(
      400,
    );

    expect(await listEvents(authorization)).toEqual([]);
  });

  it("is refused when it would duplicate the person's other role", async () => {
    const { id, company, repEmail } = await createAuthorization({ role: 'Surveyor' });
    const authorization = await createAuthorization({ company, repEmail });

    const response = await editAuthorization(authorization, { role: 'SURVEYOR' });

    expectError(response, 409, 'duplicate_authorization');
    expect(response.body.details).toEqual({ authorization_id: id });
  });

  it.each(FINAL_STATUSES)('may take the role of an authorization that is %s', async (status) => {
    const { company, repEmail } = await createAuthorization({ role: 'Surveyor', status });
    const authorization = await createAuthorization({ company, repEmail });

    expect((await editAuthorization(authorization, { role: 'Surveyor' })).status).toBe(200);
  });

  it('may change only the case of the role', async () => {
    const authorization = await createAuthorization({ role: 'surveyor' });

    expect((await editAuthorization(authorization, { role: 'Surveyor' })).body.role).toBe(
      'Surveyor',
    );
  });

  it('gives a role to only one of two authorizations that take it at once', async () => {
    const first = await createAuthorization({ role: 'Installer' });
    const second = await createAuthorization({ company: first.company, repEmail: first.repEmail });

    const responses = await Promise.all(
      [first, second].map((row) => editAuthorization(row, { role: 'Surveyor' })),
    );

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it.each([
    ['Surveyor', 409],
    ['Field Technician', 201],
  ])('makes issuing the role %s answer %i', async (role, expectedStatus) => {
    const { id, company, repEmail } = await createAuthorization({ role: 'Field Technician' });
    await editAuthorization({ id, company }, { role: 'Surveyor' });

    const response = await issueAuthorization(company.admin, { rep_email: repEmail, role });

    expect(response.status).toBe(expectedStatus);
  });
});
