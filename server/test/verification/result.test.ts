import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createCompany,
  createUser,
  expectError,
  FINAL_STATUSES,
  NOW,
  request,
  requestAs,
  TOMORROW,
} from '../support/index.ts';

describe('GET /verify/:publicId', () => {
  it('returns the twelve public fields and no other', async () => {
    const company = await createCompany({
      website: 'https://cedar.example',
      description: 'Gas and electricity',
      logoKey: 'logos/cedar.png',
    });
    const authorization = await createAuthorization({
      status: 'active',
      company,
      representative: await createUser({ photoKey: 'photos/maya.jpg' }),
      expiresAt: TOMORROW,
    });

    const response = await request().get(`/verify/${authorization.publicId}`);

    expect(response.body).toEqual({
      public_id: authorization.publicId,
      effective_status: 'active',
      rep_name: authorization.repName,
      role: authorization.role,
      rep_photo_url: 'http://sentby.test/media/photos/maya.jpg',
      company_name: company.name,
      company_logo_url: 'http://sentby.test/media/logos/cedar.png',
      company_website: 'https://cedar.example',
      company_description: 'Gas and electricity',
      issued_at: authorization.issuedAt.toISOString(),
      expires_at: TOMORROW.toISOString(),
      checked_at: NOW.toISOString(),
    });
  });

  it('returns the issued name, not the display name', async () => {
    const representative = await createUser({ displayName: 'Chief Inspector' });
    const authorization = await createAuthorization({ representative, repName: 'Maya Okafor' });

    const response = await request().get(`/verify/${authorization.publicId}`);

    expect(response.body.rep_name).toBe('Maya Okafor');
  });

  it.each(['pending', ...FINAL_STATUSES] as const)('omits the photo while %s', async (status) => {
    const representative = await createUser({ photoKey: 'photos/maya.jpg' });
    const authorization = await createAuthorization({ status, representative });

    const response = await request().get(`/verify/${authorization.publicId}`);

    expect(response.body.rep_photo_url).toBeNull();
  });

  it('accepts an ID in lower case with spaces', async () => {
    await createAuthorization({ publicId: 'AU-7K4M-Q9TX' });

    const response = await request().get('/verify/au%207k4m%20q9tx');

    expect(response.body.public_id).toBe('AU-7K4M-Q9TX');
  });

  it.each(['AU-ZZZZ-ZZZZ', 'AU-0000-1111', 'AU-7K4M', '%25', '%00', "AU-ZZZZ-ZZZ'"])(
    'returns 404 for the unknown or malformed ID %s',
    async (publicId) => {
      const response = await request().get(`/verify/${publicId}`);

      expectError(response, 404, 'not_found');
    },
  );

  it('ignores an invalid bearer token', async () => {
    const { publicId } = await createAuthorization();

    const response = await requestAs({ accessToken: 'invalid' }).get(`/verify/${publicId}`);

    expect(response.status).toBe(200);
  });

  it('forbids caching a result', async () => {
    const authorization = await createAuthorization();

    const response = await request().get(`/verify/${authorization.publicId}`);

    expect(response.headers['cache-control']).toBe('no-store');
    expect(response.headers).not.toHaveProperty('etag');
  });

  it('forbids caching a 404', async () => {
    const response = await request().get('/verify/AU-ZZZZ-ZZZZ');

    expect(response.headers['cache-control']).toBe('no-store');
  });
});
