import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createCompany,
  expectError,
  ONE_DAY_AGO,
  request,
} from '../support/index.ts';

describe('GET /verify/:publicId/company', () => {
  it('returns the domain of a verified company', async () => {
    const company = await createCompany({ domain: 'cedar.example', domainVerifiedAt: ONE_DAY_AGO });
    const { publicId } = await createAuthorization({ company });

    const response = await request().get(`/verify/${publicId}/company`);

    expect(response.body).toEqual({ verified_domain: 'cedar.example' });
  });

  it('returns null when only another company has verified the same domain', async () => {
    await createCompany({ domain: 'cedar.example', domainVerifiedAt: ONE_DAY_AGO });
    const company = await createCompany({ domain: 'cedar.example' });
    const { publicId } = await createAuthorization({ company });

    const response = await request().get(`/verify/${publicId}/company`);

    expect(response.body).toEqual({ verified_domain: null });
  });

  it.each(['AU-ZZZZ-ZZZZ', 'malformed'])('returns 404 for the ID %s', async (publicId) => {
    const response = await request().get(`/verify/${publicId}/company`);

    expectError(response, 404, 'not_found');
  });

  it('forbids caching', async () => {
    const { publicId } = await createAuthorization();

    const response = await request().get(`/verify/${publicId}/company`);

    expect(response.headers['cache-control']).toBe('no-store');
  });
});
